import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { ALL_WEEKDAYS } from '../../../../format/routines/triggers';
import type { TriggerOf } from '../../../../protocol/routineTypes';
import { ListCard } from '../../../components/Card';
import { DateTimeRow } from '../../../components/DateTimeRow';
import { useForm } from '../../../hooks/useForm';
import { weekdaysSchema } from './fieldSchemas';
import { PartSheet, type PartSheetProps } from './PartSheet';
import { TimeZoneNote } from './TimeZoneNote';
import { WeekdaysField } from './WeekdaysField';

const DEFAULT_TRIGGER: TriggerOf<'time'> = {
  type: 'time',
  weekdays: ALL_WEEKDAYS,
  localTime: '07:00',
};

export function TimeSheet({
  part,
  onDone,
  callbacks,
}: PartSheetProps<TriggerOf<'time'>>): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: part ?? DEFAULT_TRIGGER,
    validationSchema: object({ weekdays: weekdaysSchema }),
    onSubmit: onDone,
  });
  return (
    <PartSheet title={t('routines.types.time.title')} form={form} callbacks={callbacks}>
      <ListCard>
        <DateTimeRow
          mode="time"
          label={t('routines.fields.time')}
          value={form.values.localTime}
          onChange={(localTime) => void form.setFieldValue('localTime', localTime)}
        />
      </ListCard>
      <WeekdaysField
        weekdays={form.values.weekdays}
        onChange={(weekdays) => void form.setFieldValue('weekdays', weekdays)}
        error={form.getError('weekdays')}
      />
      <TimeZoneNote />
    </PartSheet>
  );
}
