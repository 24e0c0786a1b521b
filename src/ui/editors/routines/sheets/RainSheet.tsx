import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useUser } from '../../../../app/account';
import { useMetrics } from '../../../../app/metrics';
import type { ConditionOf } from '../../../../protocol/routineTypes';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { SliderField } from '../../../components/SliderField';
import { useForm } from '../../../hooks/useForm';
import { createRangeSchema, readNumber, readQuantity } from '../../numberFields';
import { getDefaultPrecipMm } from '../defaultLimits';
import { ForecastNotice } from '../ForecastNotice';
import { forecastWindowSchema } from './fieldSchemas';
import { ForecastWindowField } from './ForecastWindowField';
import { PartSheet, type PartSheetProps } from './PartSheet';

const sliderScales = {
  metric: { min: 0.5, max: 30, step: 0.5 },
  imperial: { min: 0.05, max: 1.2, step: 0.05 },
};
const MIN_AMOUNT = 0.01;

interface RainSheetProps extends PartSheetProps<ConditionOf<'rain'>> {
  isCondition?: boolean;
}

export function RainSheet({ part, onDone, callbacks, isCondition }: RainSheetProps): ReactNode {
  const { t } = useTranslation();
  const metrics = useMetrics();
  const { units } = useUser();
  const form = useForm({
    initialValues: {
      isNegated: part ? part.isNegated === true : true,
      amount: metrics.formatInput('precipitation', part?.minPrecipMm ?? getDefaultPrecipMm(units)),
      windowHours: String(part?.forecastWindowHours ?? 12),
    },
    validationSchema: object({
      amount: createRangeSchema(MIN_AMOUNT, metrics.getDisplayRange('precipitation').max),
      windowHours: forecastWindowSchema,
    }),
    onSubmit: ({ isNegated, amount, windowHours }) =>
      onDone({
        type: 'rain',
        forecastWindowHours: readNumber(windowHours),
        minPrecipMm: readQuantity(metrics, 'precipitation', amount, part?.minPrecipMm),
        ...(isCondition && { isNegated }),
      }),
  });
  return (
    <PartSheet title={t('routines.types.rain.title')} form={form} callbacks={callbacks}>
      <ForecastNotice />
      {isCondition && (
        <SegmentedControl
          label={t('routines.types.rain.title')}
          options={[
            { value: true, label: t('routines.fields.unlessRain') },
            { value: false, label: t('routines.fields.onlyIfRain') },
          ]}
          value={form.values.isNegated}
          onChange={(isNegated) => void form.setFieldValue('isNegated', isNegated)}
        />
      )}
      <SliderField
        label={t('routines.fields.atLeast')}
        suffix={metrics.getUnit('precipitation')}
        {...sliderScales[units]}
        {...form.bindField('amount')}
      />
      <ForecastWindowField {...form.bindField('windowHours')} />
    </PartSheet>
  );
}
