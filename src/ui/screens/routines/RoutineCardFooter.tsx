import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRoutineContext } from '../../../app/routineContext';
import { joinDetails } from '../../../format/details';
import { describeRun } from '../../../format/routines/runs';
import { describeNextRun, getRoutineStatus } from '../../../format/routines/status';
import { attachUnits } from '../../../format/routines/text';
import type { Routine } from '../../../protocol/routineTypes';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useNow } from '../../hooks/useNow';
import { spacing } from '../../theme/tokens';
import { getRunIcon, NEXT_RUN_ICON, statusIcons, type StatusIcon } from './statusIcons';

const DISABLED_ICON: StatusIcon = { name: 'pause-circle', color: 'textSecondary' };
const NO_RUN_ICON: StatusIcon = { name: 'circle-outline', color: 'textSecondary' };

/** The last run, and the next one or what the routine waits for. Opens the run log. */
export function RoutineCardFooter({ routine }: { routine: Routine }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const context = useRoutineContext();
  const nowMs = useNow(60_000);
  const { id, name, lastRun, nextRunAt } = routine;
  const lastRunText = lastRun ? describeRun(context, lastRun) : t('routines.neverRan');
  const status = getRoutineStatus(context, routine);
  const scheduleText = routine.enabled
    ? nextRunAt && describeNextRun(context, nextRunAt, nowMs)
    : t('routines.off');
  const scheduleIcon = routine.enabled ? NEXT_RUN_ICON : DISABLED_ICON;
  const statusText = status?.text ?? scheduleText;
  const statusIcon = status ? statusIcons[status.type] : scheduleIcon;
  const summary = joinDetails(lastRunText, statusText);

  return (
    <Touchable
      aria-label={t('routines.log.open', { name, summary })}
      onPress={() => navigation.navigate('RoutineRuns', { routineId: id })}
      style={styles.footer}
    >
      <View style={styles.lines}>
        <View style={styles.line}>
          <Icon {...(lastRun ? getRunIcon(lastRun) : NO_RUN_ICON)} size={18} />
          <Text variant="caption" style={styles.text}>
            {attachUnits(lastRunText)}
          </Text>
        </View>
        {statusText ? (
          <View style={styles.line}>
            <Icon {...statusIcon} size={18} />
            <Text variant="caption" color={statusIcon.color} style={styles.text}>
              {statusText}
            </Text>
          </View>
        ) : null}
      </View>
      <Icon name="chevron-right" size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: 10 },
  lines: { flex: 1, gap: 6 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
