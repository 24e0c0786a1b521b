import { randomUUID } from 'node:crypto';
import { raiseAlerts } from '../../src/alerts/raiseAlerts.js';
import { runTransaction } from '../../src/database/database.js';

const OVERHEAT_DETAILS = {
  type: 'threshold',
  deviceName: 'Hen House',
  metric: 'temperature',
  value: 37,
  limitType: 'max',
  limit: 35,
  targetNames: [],
};

export function createOfflineDetails(deviceName) {
  return { type: 'offline', deviceName, lastSeenAt: '2026-06-01T03:57:00Z', failSafe: null };
}

/** Raises one alert, by default a critical one for heat. */
export async function raiseAlert(server, farm, fields = {}) {
  const request = {
    siteId: farm.site.id,
    severity: 'critical',
    causeKey: randomUUID(),
    details: OVERHEAT_DETAILS,
    ...fields,
  };
  const [alert] = await runTransaction(server.database, (transaction) =>
    raiseAlerts(transaction, [request], server.clock.now()),
  );
  return alert;
}

export function registerPushToken({ api }, token) {
  return api.put('/account/push-token').send({ token, platform: 'ios' }).expect(204);
}

export function listPushedTokens(server) {
  return server.pushMessages.map(({ token }) => token).sort();
}

export function listMailedAddresses(server) {
  return server.mailServer
    .getMessages()
    .map(({ to }) => to)
    .sort();
}
