import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSiteTime } from '../../app/siteTime';
import { spacing } from '../theme/tokens';
import { Text } from './Text';

/** The chip rows above a timed list. It names the site's time zone when the phone's differs. */
export function FilterBar({ children }: PropsWithChildren): ReactNode {
  const { timeZoneNote } = useSiteTime();
  return (
    <View style={styles.bar}>
      {children}
      {timeZoneNote && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {timeZoneNote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
  note: { marginHorizontal: spacing.xs },
});
