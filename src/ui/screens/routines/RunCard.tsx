import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../app/connectivity';
import { useRoutineContext } from '../../../app/routineContext';
import { joinDetails } from '../../../format/details';
import { summarizeConditionCheck } from '../../../format/routines/conditions';
import {
  describeRunReason,
  getResultLabel,
  summarizeRunSource,
} from '../../../format/routines/runs';
import { capitalize, formatDayAndTime } from '../../../format/routines/text';
import type { RoutineRun } from '../../../protocol/routineTypes';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getPartIcon } from '../../editors/routines/routineIcons';
import { spacing } from '../../theme/tokens';
import { DetailRow } from './DetailRow';
import { OutcomeRows } from './OutcomeRows';
import { getRunIcon, statusIcons } from './statusIcons';
import { isSequenceRunning, StopRunButton } from './StopRunButton';

const REPEATABLE_RESULTS: RoutineRun['result'][] = ['partial', 'failed', 'missed'];

interface RunDetailsProps {
  run: RoutineRun;
  /** Undefined when the user cannot run the routine. */
  onRunNow: (() => void) | undefined;
}

function DetailLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="captionStrong" color="accent">
      {children}
    </Text>
  );
}

function RunDetails({ run, onRunNow }: RunDetailsProps): ReactNode {
  const { t } = useTranslation();
  const context = useRoutineContext();
  const isOffline = useIsOffline();
  const sourceIcon = run.trigger ? getPartIcon(context, run.trigger.definition) : 'account-outline';
  return (
    <View style={styles.details}>
      <Divider />
      <DetailLabel>{t('routines.editor.when')}</DetailLabel>
      <DetailRow icon={{ name: sourceIcon, color: 'info' }} {...summarizeRunSource(context, run)} />
      {run.conditions.length > 0 && <DetailLabel>{t('routines.editor.conditions')}</DetailLabel>}
      {run.conditions.map((check, index) => (
        <DetailRow
          key={index}
          icon={statusIcons[check.isMet ? 'ok' : 'skipped']}
          {...summarizeConditionCheck(context, check)}
        />
      ))}
      <DetailLabel>{t('routines.editor.then')}</DetailLabel>
      {run.actions.length > 0 ? (
        <OutcomeRows outcomes={run.actions} />
      ) : (
        <DetailRow
          icon={{ name: 'minus-circle-outline', color: 'textSecondary' }}
          title={t('routines.log.nothingSwitched')}
        />
      )}
      {isSequenceRunning(run) && <StopRunButton key={run.id} runId={run.id} />}
      {onRunNow && run.source !== 'test' && REPEATABLE_RESULTS.includes(run.result) && (
        <Button
          variant="secondary"
          icon="play"
          label={t('routines.log.runNow')}
          isDisabled={isOffline}
          onPress={onRunNow}
        />
      )}
    </View>
  );
}

interface RunCardProps extends RunDetailsProps {
  isExpanded: boolean;
  onToggle: () => void;
}

/** A run's result and reason. It expands to the trigger, conditions and outcomes. */
export function RunCard({ run, isExpanded, onToggle, onRunNow }: RunCardProps): ReactNode {
  const { t } = useTranslation();
  const context = useRoutineContext();
  const reason = describeRunReason(context, run);
  const result = getResultLabel(run);
  return (
    <Card style={styles.card}>
      <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
        <IconTile {...getRunIcon(run)} />
        <View style={styles.texts}>
          <Text variant="bodyStrong">{reason ? `${result}: ${reason}` : result}</Text>
          <Text variant="caption" color="textSecondary">
            {joinDetails(
              capitalize(formatDayAndTime(context, run.at)),
              run.source !== 'trigger' && t(`routines.log.${run.source}`),
            )}
          </Text>
        </View>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
      </Touchable>
      {isExpanded && <RunDetails run={run} onRunNow={onRunNow} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, marginBottom: spacing.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: 1 },
  details: { gap: spacing.sm, paddingBottom: spacing.md },
});
