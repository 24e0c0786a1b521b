import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../../app/connectivity';
import { usePermissions } from '../../../app/currentSite';
import { useRoutineContext } from '../../../app/routineContext';
import { useRoutineActions } from '../../../app/routines';
import { describeRoutine } from '../../../format/routines/sentence';
import { attachUnits } from '../../../format/routines/text';
import type { Routine } from '../../../protocol/routineTypes';
import { Card, Divider } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Switch } from '../../components/Switch';
import { Text } from '../../components/Text';
import { useToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { getRoutineIcon } from '../../editors/routines/routineIcons';
import { spacing } from '../../theme/tokens';
import { RoutineCardFooter } from './RoutineCardFooter';
import { SequenceProgress } from './SequenceProgress';

function RoutineSwitch({ routine }: { routine: Routine }): ReactNode {
  const isOffline = useIsOffline();
  const { showError } = useToast();
  const { updateRoutine } = useRoutineActions();
  const toggle = useMutation({
    mutationFn: (enabled: boolean) => updateRoutine(routine.id, { enabled }),
    onError: (error) => showError(error),
  });
  return (
    <Switch
      label={routine.name}
      isOn={routine.enabled}
      isBusy={toggle.isPending}
      isDisabled={isOffline}
      onChange={toggle.mutate}
    />
  );
}

export function RoutineCard({ routine }: { routine: Routine }): ReactNode {
  const navigation = useNavigation();
  const context = useRoutineContext();
  const { canControl } = usePermissions();
  const { id, name, enabled, sequenceProgress } = routine;
  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          onPress={() => navigation.navigate('RoutineEditor', { routineId: id })}
          style={styles.summary}
        >
          <IconTile
            name={getRoutineIcon(context, routine)}
            color={enabled ? 'accent' : 'textSecondary'}
          />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption" color="textSecondary">
              {attachUnits(describeRoutine(context, routine))}
            </Text>
          </View>
        </Touchable>
        {/* The key keeps a recycled card from showing another routine's pending change. */}
        {canControl && <RoutineSwitch key={id} routine={routine} />}
      </View>
      {sequenceProgress && (
        <SequenceProgress
          key={sequenceProgress.runId}
          routineName={name}
          progress={sequenceProgress}
        />
      )}
      <Divider />
      <RoutineCardFooter routine={routine} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: 0, marginBottom: spacing.md },
  header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  summary: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
  texts: { flex: 1, gap: 2 },
});
