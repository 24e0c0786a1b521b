import { z } from 'zod';
import type { UnitSystem } from '../database/schema.generated.js';

export const metricDefinitionSchema = z.object({
  unit: z.string(),
  precision: z.int().describe('Decimal places shown'),
  min: z.number().describe('Lowest plausible value'),
  max: z.number().describe('Highest plausible value'),
  imperial: z
    .object({ unit: z.string(), factor: z.number(), offset: z.number(), precision: z.int() })
    .describe('imperial value = metric value × factor + offset'),
});

type MetricDefinition = z.infer<typeof metricDefinitionSchema>;

function defineMetric(
  definition: Omit<MetricDefinition, 'imperial'>,
  imperial: Partial<MetricDefinition['imperial']> = {},
): MetricDefinition {
  const { unit, precision } = definition;
  return { ...definition, imperial: { unit, precision, factor: 1, offset: 0, ...imperial } };
}

const PERCENTAGE = { unit: '%', min: -5, max: 110 };

/** The ranges are wide on purpose: they reject sensor error codes, such as -127 °C, and no more. */
export const METRIC_CATALOG = {
  temperature: defineMetric(
    { unit: '°C', precision: 1, min: -80, max: 200 },
    { unit: '°F', factor: 1.8, offset: 32 },
  ),
  humidity: defineMetric({ ...PERCENTAGE, precision: 0 }),
  soil_moisture: defineMetric({ ...PERCENTAGE, precision: 1 }),
  water_level: defineMetric({ ...PERCENTAGE, precision: 0 }),
  battery: defineMetric({ ...PERCENTAGE, precision: 0 }),
  current: defineMetric({ unit: 'A', precision: 1, min: -2000, max: 2000 }),
  voltage: defineMetric({ unit: 'V', precision: 1, min: -1500, max: 1500 }),
  power: defineMetric({ unit: 'W', precision: 0, min: -1_000_000, max: 1_000_000 }),
  pressure: defineMetric(
    { unit: 'kPa', precision: 0, min: -110, max: 50_000 },
    { unit: 'psi', factor: 0.1450377377, precision: 1 },
  ),
  flow_rate: defineMetric(
    { unit: 'L/min', precision: 1, min: -1000, max: 60_000 },
    { unit: 'gal/min', factor: 0.2641720524 },
  ),
  illuminance: defineMetric({ unit: 'lx', precision: 0, min: 0, max: 200_000 }),
  co2: defineMetric({ unit: 'ppm', precision: 0, min: 0, max: 60_000 }),
};

export type Metric = keyof typeof METRIC_CATALOG;

export const METRICS = Object.keys(METRIC_CATALOG) as Metric[];

export const metricSchema = z.enum(METRICS).meta({ id: 'Metric' });

export function isMetric(name: string): name is Metric {
  return Object.hasOwn(METRIC_CATALOG, name);
}

/** Converts a stored (metric) value to the reader's units. */
export function convertMetricValue(
  metric: Metric,
  value: number,
  units: UnitSystem,
): { value: number; unit: string; precision: number } {
  const { unit, precision, imperial } = METRIC_CATALOG[metric];
  if (units === 'metric') return { value, unit, precision };
  return {
    value: value * imperial.factor + imperial.offset,
    unit: imperial.unit,
    precision: imperial.precision,
  };
}

/** Such as "38.4 °C" or "35 °C". */
export function formatMetricValue(
  metric: Metric,
  value: number,
  units: UnitSystem,
  extraPrecision = 0,
): string {
  const converted = convertMetricValue(metric, value, units);
  return `${Number(converted.value.toFixed(converted.precision + extraPrecision))} ${converted.unit}`;
}
