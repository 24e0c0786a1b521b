import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { LogEntry } from '../../../app/history';
import { useMetrics } from '../../../app/metrics';
import { useSiteTime } from '../../../app/siteTime';
import { joinDetails } from '../../../format/details';
import { Divider } from '../../components/Card';
import type { DayRow } from '../../components/DayGroupedList';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createStyles } from '../../theme/theme';
import { radius, spacing } from '../../theme/tokens';
import { describeLogEntry } from './describeLogEntry';

interface LogEntryRowProps extends DayRow<LogEntry> {
  /** True in the log of a whole site. */
  hasDeviceName: boolean;
}

/** The rows of one day join to form a card. */
export function LogEntryRow(props: LogEntryRowProps): ReactNode {
  const { item: entry, isFirstOfDay, isLastOfDay, hasDeviceName } = props;
  const styles = useStyles();
  const { formatTime } = useSiteTime();
  const { icon, iconColor, title, details, problem } = describeLogEntry(entry, useMetrics());
  // An alert's title names its device already.
  const deviceName = hasDeviceName && entry.type !== 'alert' ? entry.deviceName : null;
  return (
    <View style={[styles.card, isFirstOfDay && styles.first, isLastOfDay && styles.last]}>
      {!isFirstOfDay && <Divider />}
      <View accessible style={styles.row}>
        <Icon name={icon} size={20} color={iconColor} />
        <View style={styles.texts}>
          <View style={styles.titleRow}>
            <Text variant="bodyStrong" style={styles.title}>
              {deviceName ? `${deviceName}: ${title}` : title}
            </Text>
            <Text variant="caption" color="textSecondary">
              {formatTime(entry.at)}
            </Text>
          </View>
          <Text variant="caption" color="textSecondary">
            {joinDetails(...details)}
          </Text>
          {problem && (
            <Text variant="captionStrong" color="warning">
              {problem}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: { paddingHorizontal: spacing.md, backgroundColor: colors.surface },
  first: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  last: {
    marginBottom: spacing.sm,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md, paddingVertical: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  title: { flex: 1 },
  texts: { flex: 1, gap: 1 },
}));
