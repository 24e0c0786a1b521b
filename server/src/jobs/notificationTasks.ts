import type { Dependencies } from '../dependencies.js';
import { dispatchAlerts, sendAlertMail, sendAlertPush } from '../notifications/alertDelivery.js';
import { enqueueDueRepeats } from '../notifications/alertRepeats.js';
import {
  alertIdsSchema,
  deliverySchema,
  enqueueRetry,
  type Delivery,
} from '../notifications/deliveryJobs.js';
import { sendInviteMail } from '../notifications/inviteMail.js';
import type { BackgroundTasks, ScheduledTask } from './tasks.js';

export const notificationSchedule: ScheduledTask[] = [
  { name: 'repeat_alerts', run: ({ database }, { now }) => enqueueDueRepeats(database, now) },
];

export const dispatchJobs: BackgroundTasks = {
  dispatch_alerts: (payload, dependencies) =>
    dispatchAlerts(dependencies, { alertIds: alertIdsSchema.parse(payload), isRepeat: false }),

  dispatch_alert_repeats: (payload, dependencies) =>
    dispatchAlerts(dependencies, { alertIds: alertIdsSchema.parse(payload), isRepeat: true }),
};

export const pushJobs: BackgroundTasks = { send_push: attemptDelivery };

export const mailJobs: BackgroundTasks = { send_mail: attemptDelivery };

async function attemptDelivery(payload: unknown, dependencies: Dependencies): Promise<void> {
  const delivery = deliverySchema.parse(payload);
  try {
    await sendDelivery(dependencies, delivery);
  } catch (error) {
    dependencies.metrics.failedTasks.inc({ task: delivery.type });
    await enqueueRetry(dependencies, delivery, error);
  }
}

function sendDelivery(dependencies: Dependencies, delivery: Delivery): Promise<void> {
  switch (delivery.type) {
    case 'alert_push':
      return sendAlertPush(dependencies, delivery);
    case 'alert_mail':
      return sendAlertMail(dependencies, delivery);
    case 'invite_mail':
      return sendInviteMail(dependencies, delivery.membershipId, dependencies.clock.now());
  }
}
