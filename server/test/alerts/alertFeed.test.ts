import { expect } from 'vitest';
import { raiseAlerts, resolveAlerts } from '../../src/alerts/raiseAlerts.js';
import { runTransaction } from '../../src/database/database.js';
import { test } from '../support/fixtures.js';

function raiseTestAlerts(server, farm, alerts) {
  const requests = alerts.map(({ title, severity = 'warning' }) => ({
    siteId: farm.site.id,
    severity,
    causeKey: title,
    details: { type: 'routine_failed', title, message: '' },
  }));
  return runTransaction(server.database, (transaction) =>
    raiseAlerts(transaction, requests, server.clock.now()),
  );
}

const getPage = async (farm, query) =>
  (await farm.viewer.api.get('/alerts').query({ siteId: farm.site.id, ...query })).body;
const getTitles = ({ items }) => items.map(({ title }) => title);

test('a cause has one unresolved alert', async ({ server, farm }) => {
  await Promise.all([1, 2, 3].map(() => raiseTestAlerts(server, farm, [{ title: 'A' }])));

  expect(await farm.listAlerts()).toHaveLength(1);
});

test('pages run newest first through alerts that share a timestamp', async ({ server, farm }) => {
  await raiseTestAlerts(server, farm, [{ title: 'A' }, { title: 'B' }, { title: 'C' }]);

  const firstPage = await getPage(farm, { limit: 2 });
  const secondPage = await getPage(farm, { limit: 2, cursor: firstPage.nextCursor });

  expect([firstPage, secondPage].map(getTitles)).toEqual([['C', 'B'], ['A']]);
  expect(secondPage.nextCursor).toBeNull();
});

test('the feed filters by severity', async ({ server, farm }) => {
  await raiseTestAlerts(server, farm, [{ title: 'A', severity: 'critical' }, { title: 'B' }]);

  expect(getTitles(await getPage(farm, { severity: 'critical' }))).toEqual(['A']);
});

test('the first acknowledgement stands, and does not resolve the alert', async ({
  server,
  farm,
}) => {
  const [alert] = await raiseTestAlerts(server, farm, [{ title: 'A' }]);
  await farm.operator.api.post(`/alerts/${alert.id}/ack`).expect(200);

  const response = await farm.owner.api.post(`/alerts/${alert.id}/ack`);

  expect(response.body).toMatchObject({ acknowledgedByName: 'operator', resolvedAt: null });
});

test('the summary counts unacknowledged warnings and critical alerts', async ({ server, farm }) => {
  const [acknowledged] = await raiseTestAlerts(server, farm, [
    { title: 'A', severity: 'critical' },
    { title: 'B', severity: 'critical' },
    { title: 'C' },
    { title: 'D', severity: 'info' },
  ]);
  await farm.operator.api.post(`/alerts/${acknowledged.id}/ack`);

  const { body } = await farm.viewer.api.get(`/sites/${farm.site.id}/alert-summary`);

  expect(body).toMatchObject({ unacknowledgedCount: 2, criticalAlert: { title: 'B' } });
});

test('the summary prefers an unresolved critical alert to a newer resolved one', async ({
  server,
  farm,
}) => {
  await raiseTestAlerts(server, farm, [{ title: 'A', severity: 'critical' }]);
  await raiseTestAlerts(server, farm, [{ title: 'B', severity: 'critical' }]);
  await server.database
    .updateTable('alerts')
    .set({ resolvedAt: server.clock.now() })
    .where('causeKey', '=', 'B')
    .execute();

  const { body } = await farm.viewer.api.get(`/sites/${farm.site.id}/alert-summary`);

  expect(body.criticalAlert.title).toBe('A');
});

test('acknowledging the resolved alerts leaves the unresolved ones', async ({ server, farm }) => {
  await raiseTestAlerts(server, farm, [{ title: 'A' }, { title: 'B' }]);
  await runTransaction(server.database, (transaction) =>
    resolveAlerts(transaction, ['A'], server.clock.now()),
  );

  await farm.operator.api.post(`/sites/${farm.site.id}/ack-resolved-alerts`).expect(204);

  expect(await farm.listAlerts()).toMatchObject([
    { title: 'B', acknowledgedBy: null },
    { title: 'A', acknowledgedBy: farm.operator.id },
  ]);
});
