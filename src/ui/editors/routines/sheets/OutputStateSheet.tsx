import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { ConditionOf } from '../../../../protocol/routineTypes';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useForm } from '../../../hooks/useForm';
import { deviceIdSchema } from './fieldSchemas';
import { OutputPartSheet } from './OutputPartSheet';
import type { PartSheetProps } from './PartSheet';

type OutputCondition = ConditionOf<'output_state'>;

const DEFAULT_CONDITION: OutputCondition = { type: 'output_state', deviceId: '', state: 'off' };

export function OutputStateSheet(props: PartSheetProps<OutputCondition>): ReactNode {
  const { part, onDone, callbacks } = props;
  const { t } = useTranslation();
  const form = useForm({
    initialValues: part ?? DEFAULT_CONDITION,
    validationSchema: object({ deviceId: deviceIdSchema }),
    onSubmit: onDone,
  });
  return (
    <OutputPartSheet
      title={t('routines.types.output_state.title')}
      form={form}
      callbacks={callbacks}
    >
      <SegmentedControl
        label={t('routines.types.output_state.title')}
        options={[
          { value: 'on', label: t('routines.fields.isOn') },
          { value: 'off', label: t('routines.fields.isOff') },
        ]}
        value={form.values.state}
        onChange={(state) => void form.setFieldValue('state', state)}
      />
    </OutputPartSheet>
  );
}
