import { t as translate } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import { useRoutineContext } from '../../../../app/routineContext';
import { getDeviceName } from '../../../../format/routines/context';
import type { ActionOf } from '../../../../protocol/routineTypes';
import { ListCard } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { SectionLabel } from '../../../components/SectionLabel';
import { useForm } from '../../../hooks/useForm';
import { durationSchema, readNumber } from '../../numberFields';
import { MAX_STEP_COUNT } from '../limits';
import { sortKindFirst, type DeviceChoice } from './DevicePickerList';
import { PartSheet, type PartSheetProps } from './PartSheet';
import { SequenceStepRow } from './SequenceStepRow';

type StepValues = { deviceId: string; durationMin: string };

const DEFAULT_STEP_DURATION = '15';

const validationSchema = object({
  steps: array(object({ durationMin: durationSchema })).min(1, () =>
    translate('routines.sequence.stepRequired'),
  ),
});

export function SequenceSheet(props: PartSheetProps<ActionOf<'sequence'>>): ReactNode {
  const { part, onDone, callbacks } = props;
  const { t } = useTranslation();
  const context = useRoutineContext();
  const [chosenRole, setChosenRole] = useState<'pump' | 'valve' | null>(null);
  const form = useForm({
    initialValues: {
      pumpDeviceId: part?.pumpDeviceId ?? '',
      steps: (part?.steps ?? []).map((step) => ({ ...step, durationMin: `${step.durationMin}` })),
    },
    validationSchema,
    onSubmit: (values) =>
      onDone({
        type: 'sequence',
        ...(values.pumpDeviceId && { pumpDeviceId: values.pumpDeviceId }),
        steps: values.steps.map((step) => ({ ...step, durationMin: readNumber(step.durationMin) })),
      }),
  });
  const { pumpDeviceId, steps } = form.values;
  const setSteps = (nextSteps: StepValues[]): void => void form.setFieldValue('steps', nextSteps);
  const unusedDevices = context.devices.filter(
    ({ id, hasOutput }) => hasOutput && !steps.some((step) => step.deviceId === id),
  );
  const deviceChoices: Record<'pump' | 'valve', DeviceChoice> = {
    pump: {
      title: t('routines.sequence.choosePump'),
      devices: sortKindFirst(unusedDevices, 'pump'),
      selectedId: pumpDeviceId,
      onSelect: ({ id }) => void form.setFieldValue('pumpDeviceId', id),
    },
    valve: {
      title: t('routines.sequence.addValve'),
      devices: sortKindFirst(unusedDevices, 'valve').filter(({ id }) => id !== pumpDeviceId),
      onSelect: ({ id }) =>
        setSteps([
          ...steps,
          { deviceId: id, durationMin: steps.at(-1)?.durationMin ?? DEFAULT_STEP_DURATION },
        ]),
    },
  };

  function swapSteps(index: number, targetIndex: number): void {
    const nextSteps = [...steps];
    [nextSteps[index], nextSteps[targetIndex]] = [steps[targetIndex]!, steps[index]!];
    setSteps(nextSteps);
  }

  return (
    <PartSheet
      title={t('routines.types.sequence.title')}
      form={form}
      callbacks={callbacks}
      deviceChoice={chosenRole && deviceChoices[chosenRole]}
      onDeviceChoiceEnd={() => setChosenRole(null)}
    >
      <ListCard>
        <ListRow
          hasIconTile
          icon={pumpDeviceId ? 'pump' : 'pump-off'}
          title={
            pumpDeviceId ? getDeviceName(context, pumpDeviceId) : t('routines.sequence.noPump')
          }
          subtitle={t(pumpDeviceId ? 'routines.sequence.pumpHint' : 'routines.sequence.noPumpHint')}
          onPress={() => setChosenRole('pump')}
          trailing={
            pumpDeviceId ? (
              <IconButton
                icon="close"
                label={t('routines.sequence.removePump')}
                onPress={() => void form.setFieldValue('pumpDeviceId', '')}
              />
            ) : undefined
          }
        />
      </ListCard>
      <SectionLabel>{t('routines.sequence.valves')}</SectionLabel>
      <ListCard>
        {steps.map((step, index) => (
          <SequenceStepRow
            key={step.deviceId}
            name={getDeviceName(context, step.deviceId)}
            index={index}
            stepCount={steps.length}
            duration={form.bindField(`steps.${index}.durationMin`)}
            onMove={(targetIndex) => swapSteps(index, targetIndex)}
            onRemove={() => setSteps(steps.filter((other) => other !== step))}
          />
        ))}
        {steps.length < MAX_STEP_COUNT && (
          <ListRow
            tone="action"
            icon="plus"
            title={t('routines.sequence.addValve')}
            error={steps.length === 0 ? form.getError('steps') : undefined}
            onPress={() => setChosenRole('valve')}
          />
        )}
      </ListCard>
    </PartSheet>
  );
}
