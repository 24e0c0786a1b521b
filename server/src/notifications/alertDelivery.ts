import { selectAlerts, toAlert, type AlertRow } from '../alerts/alertQueries.js';
import type { Database } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import { formatAlertMail, formatAlertPush } from './alertMessages.js';
import { isAlertOpen } from './alertRepeats.js';
import { selectChannels, type Channel } from './channels.js';
import { enqueueDeliveries, type DeliveryRequest } from './deliveryJobs.js';
import { listRecipients, type Recipient } from './recipients.js';
import { sendMailUnlessRejected, sendPushToSession, type Transports } from './transports.js';

/** Alerts of one site that share one notification. */
interface AlertGroup {
  alertIds: string[];
  isRepeat: boolean;
}

/** Enqueues one job per mailbox and phone, so that a retry of one never doubles another. */
export async function dispatchAlerts(
  { database, pushSender }: Transports,
  { alertIds, isRepeat }: AlertGroup,
): Promise<void> {
  const alerts = await listDeliverableAlerts(database, { alertIds, isRepeat });
  if (!alerts[0]) return;
  const options = { hasPushRelay: pushSender !== null, isRepeat };
  const deliveries: DeliveryRequest[] = [];
  for (const recipient of await listRecipients(database, { siteId: alerts[0].siteId })) {
    const { membershipId, notificationPreferences, pushSessionIds } = recipient;
    const channels = alerts.map((alert) => selectChannels(alert, notificationPreferences, options));
    if (channels.some(({ email }) => email)) {
      deliveries.push({ type: 'alert_mail', membershipId, alertIds });
    }
    if (!channels.some(({ push }) => push)) continue;
    for (const sessionId of pushSessionIds) {
      deliveries.push({ type: 'alert_push', membershipId, alertIds, sessionId, isRepeat });
    }
  }
  const isCritical = alerts.some(({ severity }) => severity === 'critical');
  await enqueueDeliveries(database, deliveries, { isCritical });
}

export async function sendAlertPush(
  transports: Transports,
  delivery: AlertGroup & { membershipId: string; sessionId: string },
): Promise<void> {
  const { recipient, alerts } = await loadDelivery(transports, delivery, 'push');
  if (!recipient || alerts.length === 0) return;
  const renderedAlerts = alerts.map((alert) => toAlert(alert, recipient));
  const content = formatAlertPush(renderedAlerts, recipient, delivery.isRepeat);
  await sendPushToSession(transports, delivery.sessionId, content);
}

export async function sendAlertMail(
  transports: Transports,
  delivery: { alertIds: string[]; membershipId: string },
): Promise<void> {
  const group = { ...delivery, isRepeat: false };
  const { recipient, alerts } = await loadDelivery(transports, group, 'email');
  if (!recipient || alerts.length === 0) return;
  const renderedAlerts = alerts.map((alert) => toAlert(alert, recipient));
  await sendMailUnlessRejected(transports, formatAlertMail(renderedAlerts, recipient));
}

/** Runs for every attempt, so a removal or a changed preference also applies to retries. */
async function loadDelivery(
  { database, pushSender }: Transports,
  { membershipId, ...group }: AlertGroup & { membershipId: string },
  channel: Channel,
): Promise<{ recipient?: Recipient; alerts: AlertRow[] }> {
  const [recipient] = await listRecipients(database, { 'memberships.id': membershipId });
  if (!recipient) return { alerts: [] };
  const options = { hasPushRelay: pushSender !== null, isRepeat: group.isRepeat };
  const alerts = (await listDeliverableAlerts(database, group)).filter(
    (alert) => selectChannels(alert, recipient.notificationPreferences, options)[channel],
  );
  return { recipient, alerts };
}

/** A first delivery goes out even if its alert has resolved meanwhile; a repeat does not. */
async function listDeliverableAlerts(
  database: Database,
  { alertIds, isRepeat }: AlertGroup,
): Promise<AlertRow[]> {
  const alerts = await selectAlerts(database).where(matchAny('alerts.id', alertIds)).execute();
  return isRepeat ? alerts.filter(isAlertOpen) : alerts;
}
