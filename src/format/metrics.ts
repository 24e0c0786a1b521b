import { t } from 'i18next';
import type { Metric, MetricDefinition, User } from '../protocol/types';
import { formatExactNumber, formatFixedNumber } from './numbers';

/** Rain comes from forecasts only, so the catalog of device metrics lacks it. */
const PRECIPITATION = {
  metric: 'precipitation',
  unit: 'mm',
  precision: 1,
  min: 0,
  max: 500,
  imperial: { unit: 'in', factor: 1 / 25.4, offset: 0, precision: 2 },
} as const;

type Quantity = Metric | typeof PRECIPITATION.metric;

/** Every `value` parameter is in API (metric) units; a `displayValue` is in the user's units. */
export interface MetricFormatter {
  /** "Soil moisture" */
  getLabel: (quantity: Quantity) => string;
  /** "°F" */
  getUnit: (quantity: Quantity) => string;
  /** The plausible range, in the user's units. */
  getDisplayRange: (quantity: Quantity) => { min: number; max: number };
  toDisplayValue: (quantity: Quantity, value: number) => number;
  /** Not rounded, so that an imperial value reads back as typed. */
  fromDisplayValue: (quantity: Quantity, displayValue: number) => number;
  /** "21.0": a reading at display precision, without its unit. */
  formatNumber: (quantity: Quantity, value: number) => string;
  /** "21.0 °C" */
  formatReading: (quantity: Quantity, value: number) => string;
  /** "78": a configured limit as the user typed it, for a NumberField. */
  formatInput: (quantity: Quantity, value: number) => string;
  /** "78 °F" */
  formatLimit: (quantity: Quantity, value: number) => string;
}

export function createMetricFormatter(
  catalog: MetricDefinition[],
  units: User['units'],
): MetricFormatter {
  const scales = Object.fromEntries(
    [PRECIPITATION, ...catalog].map(({ metric, imperial, ...definition }) => [
      metric,
      { ...definition, ...(units === 'imperial' ? imperial : { factor: 1, offset: 0 }) },
    ]),
  ) as Record<Quantity, MetricDefinition['imperial'] & { min: number; max: number }>;

  const getUnit = (quantity: Quantity): string => scales[quantity].unit;
  const toDisplayValue = (quantity: Quantity, value: number): number =>
    value * scales[quantity].factor + scales[quantity].offset;
  const formatNumber = (quantity: Quantity, value: number): string =>
    formatFixedNumber(toDisplayValue(quantity, value), scales[quantity].precision);
  const formatInput = (quantity: Quantity, value: number): string =>
    formatExactNumber(toDisplayValue(quantity, value));

  return {
    getLabel: (quantity) => t(`metrics.${quantity}`),
    getUnit,
    getDisplayRange: (quantity) => ({
      min: Math.ceil(toDisplayValue(quantity, scales[quantity].min)),
      max: Math.floor(toDisplayValue(quantity, scales[quantity].max)),
    }),
    toDisplayValue,
    fromDisplayValue: (quantity, displayValue) =>
      (displayValue - scales[quantity].offset) / scales[quantity].factor,
    formatNumber,
    formatReading: (quantity, value) => `${formatNumber(quantity, value)} ${getUnit(quantity)}`,
    formatInput,
    formatLimit: (quantity, value) => `${formatInput(quantity, value)} ${getUnit(quantity)}`,
  };
}
