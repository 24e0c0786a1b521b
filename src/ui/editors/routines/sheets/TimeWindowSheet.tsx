import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object, ref, string } from 'yup';
import type { ConditionOf } from '../../../../protocol/routineTypes';
import { ListCard } from '../../../components/Card';
import { DateTimeRow } from '../../../components/DateTimeRow';
import { Notice } from '../../../components/Notice';
import { useForm } from '../../../hooks/useForm';
import { PartSheet, type PartSheetProps } from './PartSheet';
import { TimeZoneNote } from './TimeZoneNote';

type TimeWindow = ConditionOf<'time_window'>;

const DEFAULT_WINDOW: TimeWindow = { type: 'time_window', startTime: '06:00', endTime: '20:00' };

export function TimeWindowSheet({
  part,
  onDone,
  callbacks,
}: PartSheetProps<TimeWindow>): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: part ?? DEFAULT_WINDOW,
    validationSchema: object({
      endTime: string().notOneOf([ref('startTime')], t('routines.fields.emptyWindow')),
    }),
    onSubmit: onDone,
  });
  return (
    <PartSheet title={t('routines.types.time_window.title')} form={form} callbacks={callbacks}>
      <ListCard>
        {(['startTime', 'endTime'] as const).map((field) => (
          <DateTimeRow
            key={field}
            mode="time"
            label={t(`routines.fields.${field}`)}
            value={form.values[field]}
            error={form.getError(field)}
            onChange={(localTime) => void form.setFieldValue(field, localTime)}
          />
        ))}
      </ListCard>
      {form.values.endTime < form.values.startTime && (
        <Notice icon="weather-night" message={t('routines.fields.overnightWindow')} />
      )}
      <TimeZoneNote />
    </PartSheet>
  );
}
