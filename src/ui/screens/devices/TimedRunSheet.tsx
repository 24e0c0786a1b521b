import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import type { Device } from '../../../app/dashboard';
import { parseDecimal } from '../../../format/numbers';
import { formatDuration } from '../../../format/time';
import { Notice } from '../../components/Notice';
import { SubmitButton } from '../../components/SubmitButton';
import { Sheet } from '../../components/Sheet';
import { SliderField } from '../../components/SliderField';
import { durationSchema, readNumber } from '../../editors/numberFields';
import { useForm } from '../../hooks/useForm';

const SLIDER_RANGE = { min: 5, max: 240, step: 5 };
const schema = object({ durationMin: durationSchema });

interface TimedRunSheetProps {
  device: Device;
  onStart: (durationMin: number) => void;
  onClose: () => void;
}

export function TimedRunSheet({ device, onStart, onClose }: TimedRunSheetProps): ReactNode {
  const { t } = useTranslation();
  const { maxRunDurationMin } = device;
  const form = useForm({
    initialValues: { durationMin: '20' },
    validationSchema: schema,
    onSubmit: (values) => {
      onClose();
      onStart(readNumber(values.durationMin));
    },
  });
  const durationMin = parseDecimal(form.values.durationMin) ?? 0;

  return (
    <Sheet
      title={t('devices.timedRun.title')}
      subtitle={device.name}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('devices.timedRun.start')} />}
    >
      <SliderField
        label={t('devices.timedRun.duration')}
        suffix={t('time.minuteUnit')}
        hint={t('devices.timedRun.hint')}
        isWholeNumber
        {...SLIDER_RANGE}
        {...form.bindField('durationMin')}
      />
      {maxRunDurationMin !== null && durationMin > maxRunDurationMin && (
        <Notice
          tone="warning"
          message={t('devices.timedRun.cutShort', { duration: formatDuration(maxRunDurationMin) })}
        />
      )}
    </Sheet>
  );
}
