import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './Text';

/** The negative bottom margin draws it closer to the next card in a column with 12 dp gaps. */
export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text role="heading" variant="captionStrong" color="accent" style={styles.label}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ label: { marginBottom: -6 } });
