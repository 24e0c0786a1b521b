import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RowText } from '../../../format/routines/text';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/tokens';
import type { StatusIcon } from './statusIcons';

interface DetailRowProps extends RowText {
  icon: StatusIcon;
  isIndented?: boolean;
}

/** One line of a run's explanation. */
export function DetailRow({ icon, title, subtitle, isIndented }: DetailRowProps): ReactNode {
  return (
    <View accessible style={[styles.row, isIndented && styles.indented]}>
      <Icon {...icon} size={20} />
      <View style={styles.texts}>
        <Text>{title}</Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingHorizontal: 2 },
  indented: { marginLeft: 32 },
  texts: { flex: 1 },
});
