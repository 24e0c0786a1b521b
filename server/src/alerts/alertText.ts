import type { UnitSystem } from '../database/schema.generated.js';
import { formatMetricValue, type Metric } from '../devices/metricCatalog.js';
import type { AlertDetails } from './alertDetails.js';

export interface AlertReader {
  units: UnitSystem;
  /** The site's time zone. */
  timezone: string;
}

interface AlertText {
  title: string;
  message: string;
}

const METRIC_NAMES: Record<Metric, string> = {
  temperature: 'Temperature',
  humidity: 'Humidity',
  soil_moisture: 'Soil moisture',
  water_level: 'Water level',
  battery: 'Battery',
  current: 'Current draw',
  voltage: 'Voltage',
  power: 'Power',
  pressure: 'Pressure',
  flow_rate: 'Flow rate',
  illuminance: 'Light level',
  co2: 'Carbon dioxide',
};

const FAIL_SAFE_SENTENCES = {
  off_on_loss: 'It is set to switch itself off when it loses the network.',
  hold: 'It is set to stay as it was when it loses the network.',
};

const nameListFormat = new Intl.ListFormat('en-GB');
/** Constructing a formatter costs far more than using one. */
const timeFormatsByZone = new Map<string, Intl.DateTimeFormat>();

/** Says what was commanded, never that it happened: the device may not have answered. */
export function formatAlertText(
  { details, raisedByName }: { details: AlertDetails; raisedByName: string | null },
  { units, timezone }: AlertReader,
): AlertText {
  const stopAuthor = raisedByName ?? 'A former member';
  switch (details.type) {
    case 'threshold':
      return formatThresholdText(details, units);
    case 'offline':
      return {
        title: `${details.deviceName} is offline`,
        message: joinSentences(
          `No message since ${formatTime(details.lastSeenAt, timezone)}.`,
          details.failSafe && FAIL_SAFE_SENTENCES[details.failSafe],
        ),
      };
    case 'stale_metric':
      return {
        title: `${details.deviceName} is not reporting ${METRIC_NAMES[details.metric].toLowerCase()}`,
        message: joinSentences(
          details.lastReadingAt &&
            `No valid reading since ${formatTime(details.lastReadingAt, timezone)}.`,
          'Thresholds and routines that depend on it cannot act. Check the probe and the device’s clock.',
        ),
      };
    case 'device_fault':
      return {
        title: `${details.deviceName} reports a fault`,
        message: joinSentences(
          `It says “${details.fault}”.`,
          details.isStopSent && 'It was told to switch off.',
        ),
      };
    case 'overrun':
      return {
        title: `${details.deviceName} ran too long`,
        message: joinSentences(
          details.limitType === 'timer'
            ? 'Its timed run ended'
            : 'It reached its longest allowed run',
          `at ${formatTime(details.dueAt, timezone)}, but it had not reported off. It was told to switch off.`,
        ),
      };
    case 'device_estop':
      return {
        title: `Emergency stop: ${details.deviceName}`,
        message: joinSentences(
          details.isAtDevice
            ? 'The device reports its own emergency stop.'
            : `${stopAuthor} pressed the emergency stop.`,
          details.isLifeSupportStopped && 'This is life support.',
          'It cannot start until the stop is cleared.',
        ),
      };
    case 'site_estop':
      return {
        title: `Emergency stop: ${details.siteName}`,
        message: joinSentences(
          `${stopAuthor} pressed the emergency stop for ${details.deviceCount} ${details.deviceCount === 1 ? 'device' : 'devices'}.`,
          details.isLifeSupportStopped && 'This includes life support.',
          'They cannot start until the stop is cleared.',
        ),
      };
    case 'routine_failed':
      return { title: details.title, message: details.message };
    case 'routine_notification':
      return { title: details.routineName, message: details.message };
  }
}

function formatThresholdText(
  details: Extract<AlertDetails, { type: 'threshold' }>,
  units: UnitSystem,
): AlertText {
  const { deviceName, metric, value, limit, limitType, targetNames } = details;
  // 35.04 against a limit of 35 must not read as "35 °C is above 35 °C".
  const isEqualWhenRounded =
    formatMetricValue(metric, value, units) === formatMetricValue(metric, limit, units);
  const valueText = formatMetricValue(metric, value, units, isEqualWhenRounded ? 2 : 0);
  const limitText = formatMetricValue(metric, limit, units, 2);
  const [verb, side] = limitType === 'max' ? ['reached', 'above'] : ['fell to', 'below'];
  return {
    title: `${deviceName} ${verb} ${valueText}`,
    message: joinSentences(
      `${METRIC_NAMES[metric]} is ${side} its ${limitText} limit.`,
      targetNames.length > 0 &&
        `${nameListFormat.format(targetNames)} ${targetNames.length === 1 ? 'was' : 'were'} told to switch off.`,
    ),
  };
}

function joinSentences(...sentences: (string | false | null)[]): string {
  return sentences.filter(Boolean).join(' ');
}

function formatTime(isoInstant: string, timeZone: string): string {
  const format =
    timeFormatsByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-GB', { timeStyle: 'short', timeZone });
  timeFormatsByZone.set(timeZone, format);
  return format.format(new Date(isoInstant));
}
