import type { Transaction } from '../database/database.js';
import { enqueueJobs } from '../database/jobQueue.js';
import type { AlertKind, AlertSeverity } from '../database/schema.generated.js';

export async function enqueueAlertDelivery(
  transaction: Transaction,
  alerts: { id: string; siteId: string; kind: AlertKind; severity: AlertSeverity }[],
): Promise<void> {
  await enqueueJobs(
    transaction,
    alerts.map(({ id }) => ({ taskName: 'deliver_alert', payload: { alertId: id } })),
  );
}
