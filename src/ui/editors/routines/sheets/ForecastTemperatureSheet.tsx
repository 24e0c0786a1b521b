import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useUser } from '../../../../app/account';
import { useMetrics } from '../../../../app/metrics';
import type { ConditionOf } from '../../../../protocol/routineTypes';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { useForm } from '../../../hooks/useForm';
import { createRangeSchema, readNumber, readQuantity } from '../../numberFields';
import { getFrostTempC } from '../defaultLimits';
import { ForecastNotice } from '../ForecastNotice';
import { MAX_FORECAST_TEMP_C } from '../limits';
import { forecastWindowSchema } from './fieldSchemas';
import { ForecastWindowField } from './ForecastWindowField';
import { LimitField } from './LimitField';
import { PartSheet, type PartSheetProps } from './PartSheet';

export function ForecastTemperatureSheet(
  props: PartSheetProps<ConditionOf<'forecast_temperature'>> & { isCondition?: boolean },
): ReactNode {
  const { part, onDone, callbacks, isCondition } = props;
  const { t } = useTranslation();
  const metrics = useMetrics();
  const { units } = useUser();
  const form = useForm({
    initialValues: {
      operator: part?.operator ?? '<',
      limit: metrics.formatInput('temperature', part?.tempC ?? getFrostTempC(units)),
      windowHours: String(part?.forecastWindowHours ?? 12),
    },
    validationSchema: object({
      limit: createRangeSchema(
        metrics.getDisplayRange('temperature').min,
        metrics.toDisplayValue('temperature', MAX_FORECAST_TEMP_C),
      ),
      windowHours: forecastWindowSchema,
    }),
    onSubmit: ({ operator, limit, windowHours }) =>
      onDone({
        type: 'forecast_temperature',
        operator,
        forecastWindowHours: readNumber(windowHours),
        tempC: readQuantity(metrics, 'temperature', limit, part?.tempC),
      }),
  });
  return (
    <PartSheet
      title={t('routines.types.forecast_temperature.title')}
      isCondition={isCondition}
      form={form}
      callbacks={callbacks}
    >
      <ForecastNotice />
      <SegmentedControl
        label={t('routines.fields.comparison')}
        options={[
          { value: '<', label: t('routines.fields.below') },
          { value: '>', label: t('routines.fields.above') },
        ]}
        value={form.values.operator}
        onChange={(operator) => void form.setFieldValue('operator', operator)}
      />
      <LimitField metric="temperature" {...form.bindField('limit')} />
      <ForecastWindowField {...form.bindField('windowHours')} />
    </PartSheet>
  );
}
