import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetrics } from '../../../../app/metrics';
import type { Metric } from '../../../../protocol/types';
import { SliderField } from '../../../components/SliderField';

/** The usual values of each metric, in API units. The exact entry accepts the whole plausible range. */
const sliderRanges: Record<Metric, [min: number, max: number, step: number]> = {
  temperature: [-15, 45, 1],
  humidity: [0, 100, 1],
  soil_moisture: [0, 100, 1],
  water_level: [0, 100, 1],
  battery: [0, 100, 1],
  current: [0, 20, 0.1],
  voltage: [0, 260, 1],
  power: [0, 5000, 50],
  pressure: [0, 800, 1],
  flow_rate: [0, 200, 1],
  illuminance: [0, 50_000, 100],
  co2: [400, 5000, 50],
};

interface LimitFieldProps {
  metric: Metric;
  value: string;
  onChangeText: (text: string) => void;
  error: string | undefined;
  hint?: string;
}

export function LimitField({ metric, ...props }: LimitFieldProps): ReactNode {
  const { t } = useTranslation();
  const metrics = useMetrics();
  const [min, max, step] = sliderRanges[metric];
  return (
    <SliderField
      {...props}
      label={t('routines.fields.limit')}
      min={Math.round(metrics.toDisplayValue(metric, min))}
      max={Math.round(metrics.toDisplayValue(metric, max))}
      step={step}
      suffix={metrics.getUnit(metric)}
    />
  );
}
