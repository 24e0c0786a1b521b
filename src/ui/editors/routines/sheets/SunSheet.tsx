import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { ALL_WEEKDAYS } from '../../../../format/routines/triggers';
import type { TriggerOf } from '../../../../protocol/routineTypes';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useForm } from '../../../hooks/useForm';
import { createWholeNumberSchema, readNumber } from '../../numberFields';
import { MAX_OFFSET_MIN } from '../limits';
import { weekdaysSchema } from './fieldSchemas';
import { MinutesField } from './MinutesField';
import { PartSheet, type PartSheetProps } from './PartSheet';
import { WeekdaysField } from './WeekdaysField';

const validationSchema = object({
  weekdays: weekdaysSchema,
  distanceMin: createWholeNumberSchema(0, MAX_OFFSET_MIN),
});

export function SunSheet({ part, onDone, callbacks }: PartSheetProps<TriggerOf<'sun'>>): ReactNode {
  const { t } = useTranslation();
  const offsetMin = part?.offsetMin ?? 0;
  const form = useForm({
    initialValues: {
      event: part?.event ?? 'sunrise',
      weekdays: part?.weekdays ?? ALL_WEEKDAYS,
      isBefore: offsetMin <= 0,
      distanceMin: String(Math.abs(offsetMin)),
    },
    validationSchema,
    onSubmit: ({ event, weekdays, isBefore, distanceMin }) =>
      onDone({
        type: 'sun',
        event,
        weekdays,
        offsetMin: readNumber(distanceMin) * (isBefore ? -1 : 1),
      }),
  });
  return (
    <PartSheet title={t('routines.types.sun.title')} form={form} callbacks={callbacks}>
      <SegmentedControl
        label={t('routines.types.sun.title')}
        options={[
          { value: 'sunrise', label: t('routines.fields.sunrise') },
          { value: 'sunset', label: t('routines.fields.sunset') },
        ]}
        value={form.values.event}
        onChange={(event) => void form.setFieldValue('event', event)}
      />
      <SegmentedControl
        label={t('routines.fields.offsetDirection')}
        options={[
          { value: true, label: t('routines.fields.before') },
          { value: false, label: t('routines.fields.after') },
        ]}
        value={form.values.isBefore}
        onChange={(isBefore) => void form.setFieldValue('isBefore', isBefore)}
      />
      <MinutesField
        label={t(form.values.isBefore ? 'routines.fields.timeBefore' : 'routines.fields.timeAfter')}
        min={0}
        {...form.bindField('distanceMin')}
      />
      <WeekdaysField
        weekdays={form.values.weekdays}
        onChange={(weekdays) => void form.setFieldValue('weekdays', weekdays)}
        error={form.getError('weekdays')}
      />
    </PartSheet>
  );
}
