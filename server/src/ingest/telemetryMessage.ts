import { isMetric, METRIC_CATALOG, type Metric } from '../devices/metricCatalog.js';
import type { ReceivedMessage } from './messageQueue.js';

const MAX_READING_AGE_MS = 30 * 24 * 60 * 60 * 1000;
/** As seconds this is the year 5138, and as milliseconds 1973. */
const MIN_MILLISECOND_TIMESTAMP = 1e11;
const DECIMAL_PATTERN = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

type ValueDropReason = 'unknown_metric' | 'not_a_number' | 'implausible';

interface TelemetryMessage {
  at: Date;
  values: { metric: Metric; value: number }[];
  /** One entry for each value that was dropped. */
  valueDropReasons: ValueDropReason[];
}

/** Returns the reason instead when the whole message is to be dropped. Never throws. */
export function parseTelemetryMessage({
  serial,
  payload,
  receivedAt,
}: Pick<ReceivedMessage, 'serial' | 'payload' | 'receivedAt'>):
  TelemetryMessage | 'invalid' | 'serial_mismatch' {
  const json = parseJson(payload);
  if (!isRecord(json) || !isRecord(json.readings)) return 'invalid';
  if ((json.serial ?? serial) !== serial) return 'serial_mismatch';

  const at = parseTimestamp(json.ts, receivedAt);
  const message: TelemetryMessage = { at, values: [], valueDropReasons: [] };
  for (const [metric, rawValue] of Object.entries(json.readings)) {
    const value = parseNumber(rawValue);
    if (!isMetric(metric)) message.valueDropReasons.push('unknown_metric');
    else if (!Number.isFinite(value)) message.valueDropReasons.push('not_a_number');
    else if (!isPlausible(metric, value)) message.valueDropReasons.push('implausible');
    else message.values.push({ metric, value });
  }
  return message;
}

function parseJson(payload: Buffer): unknown {
  try {
    return JSON.parse(payload.toString());
  } catch {
    return undefined;
  }
}

function isRecord(json: unknown): json is Record<string, unknown> {
  return typeof json === 'object' && json !== null && !Array.isArray(json);
}

/** NaN for anything but a number or a decimal string: `Number` would read null and "" as 0. */
function parseNumber(rawValue: unknown): number {
  if (typeof rawValue === 'number') return rawValue;
  const isDecimal = typeof rawValue === 'string' && DECIMAL_PATTERN.test(rawValue.trim());
  return isDecimal ? Number(rawValue) : NaN;
}

function isPlausible(metric: Metric, value: number): boolean {
  const { min, max } = METRIC_CATALOG[metric];
  return value >= min && value <= max;
}

function parseTimestamp(rawTimestamp: unknown, receivedAt: Date): Date {
  const timestamp = parseNumber(rawTimestamp);
  const timeMs = Math.round(timestamp >= MIN_MILLISECOND_TIMESTAMP ? timestamp : timestamp * 1000);
  const ageMs = receivedAt.getTime() - timeMs;
  return ageMs >= 0 && ageMs <= MAX_READING_AGE_MS ? new Date(timeMs) : receivedAt;
}
