import { expect } from 'vitest';
import { test } from '../support/fixtures.js';
import { createRoutineRequest, createSiteResources } from '../support/siteResources.js';
import { addInventoryItem } from '../support/testFarm.js';

/** Each test sends several hundred requests. */
const TIMEOUT_MS = 180_000;
const BODY_VALUES = ['a\0b', '\ud800', '', 2 ** 31, 1e308, 5e-324, -1, 0.5, null, [], {}];
const QUERY_VALUES = [
  ...['%00', '%ED%A0%80', '', '1e999', '5e-324', '-1', '2026-02-30', '0000-01-01', '9999-12-31'],
  ...['99999999999999_999999999999999', '0_0'],
];

/** A valid body for each kind of request that stores or evaluates its fields. */
function listBodyRequests(ids, serial) {
  const { sites: siteId, devices: deviceId } = ids;
  const sensor = { type: 'sensor', deviceId, metric: 'current', operator: '<', value: 2 };
  const routine = createRoutineRequest(siteId, {
    trigger: { ...sensor, holdMin: 1 },
    conditions: [sensor],
    actions: [
      { type: 'notify', message: 'Low current' },
      { type: 'command', deviceId, action: 'on_for', durationMin: 5 },
    ],
    cooldownMin: 10,
  });
  return [
    ['post', '/auth/verify', { email: 'anna@example.com', code: '123456' }],
    ['patch', '/account', { displayName: 'Anna', units: 'metric' }],
    ['put', '/account/push-token', { token: 'token', platform: 'ios' }],
    ['patch', `/sites/${siteId}`, { name: 'Farm', lat: 52, lon: 13, timezone: 'UTC' }],
    ['patch', `/zones/${ids.zones}`, { name: 'Barn' }],
    ['post', '/members/invite', { siteId, email: 'anna@example.com', role: 'viewer' }],
    ['post', '/devices/claim', { siteId, zoneId: ids.zones, serial, name: 'Pump' }],
    ['patch', `/devices/${deviceId}`, { name: 'Pump', heartbeatSec: 60, maxRunDurationMin: 60 }],
    ['post', `/devices/${deviceId}/commands`, { action: 'on_for', durationMin: 5 }],
    ['put', `/thresholds/${ids.thresholds}`, { metric: 'current', max: 9, severity: 'warning' }],
    ['post', '/routines', routine],
  ];
}

function listQueryRequests(ids) {
  const logQuery = { from: '2026-05-01', to: '2026-06-01', types: 'reading,command,alert' };
  const pageQuery = { cursor: '1780286400000_1', limit: '10' };
  return [
    ['/places', { query: 'Berlin' }],
    ['/places/nearest', { lat: '52', lon: '13' }],
    ['/alerts', { siteId: ids.sites, severity: 'critical', ...pageQuery }],
    [`/sites/${ids.sites}/history`, { ...logQuery, ...pageQuery }],
    [`/devices/${ids.devices}/history.csv`, logQuery],
    [`/devices/${ids.devices}/run-time`, logQuery],
    [`/devices/${ids.devices}/readings`, { range: '7d', metric: 'current' }],
    [`/routines/${ids.routines}/runs`, pageQuery],
  ];
}

/** Copies of `json`, in each of which one leaf is replaced by one of `values`. */
function createVariants(json, values) {
  if (typeof json !== 'object') return values;
  return Object.entries(json).flatMap(([key, child]) =>
    createVariants(child, values).map((variant) =>
      Object.assign(structuredClone(json), { [key]: variant }),
    ),
  );
}

test(
  'no invalid body field causes a server error',
  async ({ server, farm }) => {
    const ids = await createSiteResources(farm);
    const failures = [];

    for (const [method, path, body] of listBodyRequests(ids, await addInventoryItem(server))) {
      for (const variant of createVariants(body, BODY_VALUES)) {
        const { status } = await farm.owner.api[method](path).send(variant);
        if (status >= 500) failures.push({ path, variant });
      }
    }

    expect(failures).toEqual([]);
  },
  TIMEOUT_MS,
);

test(
  'no invalid or repeated query parameter causes a server error',
  async ({ farm }) => {
    const ids = await createSiteResources(farm);
    const failures = [];

    for (const [path, query] of listQueryRequests(ids)) {
      const queryTexts = createVariants(query, QUERY_VALUES).map((variant) =>
        Object.entries(variant)
          .map((entry) => entry.join('='))
          .join('&'),
      );
      const repeatedQuery = new URLSearchParams([
        ...Object.entries(query),
        ...Object.entries(query),
      ]);
      for (const queryText of [...queryTexts, repeatedQuery.toString()]) {
        const { status } = await farm.owner.api.get(`${path}?${queryText}`);
        if (status >= 500) failures.push(`${path}?${queryText}`);
      }
    }

    expect(failures).toEqual([]);
  },
  TIMEOUT_MS,
);
