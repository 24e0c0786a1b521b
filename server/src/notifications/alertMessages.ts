import type { Alert } from '../alerts/schemas.js';
import type { AlertSeverity } from '../database/schema.generated.js';
import type { MailMessage } from '../mail/mailer.js';
import type { Recipient } from './recipients.js';
import { toSingleLine } from './toSingleLine.js';
import type { PushContent } from './transports.js';

const MAX_PUSH_LINE_COUNT = 4;
const SUBJECT_PREFIXES: Record<AlertSeverity, string> = {
  critical: 'Critical: ',
  warning: 'Warning: ',
  info: '',
};

/** `alerts` is one alert, or several offline alerts of one site. */
export function formatAlertPush(
  alerts: Alert[],
  { siteName }: Recipient,
  isRepeat: boolean,
): PushContent {
  const sortedAlerts = sortCriticalFirst(alerts);
  const firstAlert = sortedAlerts[0]!;
  const { id, siteId, deviceId, routineId, severity } = firstAlert;
  const isGroup = alerts.length > 1;
  return {
    title: `${isRepeat ? 'Reminder: ' : ''}${formatTitle(alerts)}`,
    body: `${siteName}: ${isGroup ? formatTitleList(sortedAlerts) : formatMessage(firstAlert)}`,
    severity,
    data: isGroup
      ? { siteId }
      : { siteId, alertId: id, deviceId: deviceId ?? undefined, routineId: routineId ?? undefined },
  };
}

/** `alerts` is one alert, or several offline alerts of one site. */
export function formatAlertMail(
  alerts: Alert[],
  { email, siteName, timezone }: Recipient,
): MailMessage {
  const sortedAlerts = sortCriticalFirst(alerts);
  const { severity, at } = sortedAlerts[0]!;
  const time = at.toLocaleString('en-GB', {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: timezone,
  });
  return {
    to: email,
    subject: toSingleLine(`${SUBJECT_PREFIXES[severity]}${formatTitle(alerts)} (${siteName})`),
    text: [
      toSingleLine(`${siteName}, ${time} (${timezone})`),
      ...sortedAlerts.map((alert) =>
        [alert.title, formatMessage(alert)].map(toSingleLine).join('\n'),
      ),
      'Open Steading to see more. You can choose which alerts are e-mailed in Settings.',
    ].join('\n\n'),
  };
}

function sortCriticalFirst(alerts: Alert[]): Alert[] {
  const getRank = ({ severity }: Alert): number => (severity === 'critical' ? 0 : 1);
  return alerts.toSorted(
    (first, second) => getRank(first) - getRank(second) || first.title.localeCompare(second.title),
  );
}

function formatTitle(alerts: Alert[]): string {
  return alerts.length > 1 ? `${alerts.length} devices are offline` : alerts[0]!.title;
}

function formatTitleList(alerts: Alert[]): string {
  const titles = alerts.slice(0, MAX_PUSH_LINE_COUNT).map(({ title }) => title);
  const omittedCount = alerts.length - titles.length;
  return `${titles.join(', ')}${omittedCount > 0 ? `, and ${omittedCount} more` : ''}.`;
}

function formatMessage({ kind, message, resolvedAt }: Alert): string {
  // Routine alerts record a past event, and are stored resolved.
  const isRoutineAlert = kind === 'routine_failed' || kind === 'routine_notification';
  return resolvedAt && !isRoutineAlert ? `${message} This has since cleared.` : message;
}
