import { randomUUID } from 'node:crypto';
import { parse } from 'csv-parse/sync';
import { createReadingPartitions } from '../../src/readings/partitions.js';
import { storeReadings } from '../../src/readings/storeReadings.js';

/** Stores `{at, value, metric?}` items as past readings of `device`. */
export async function addReadings({ database }, device, items) {
  const readings = items
    .map(({ at, value, metric = device.metrics[0] }) => ({
      deviceId: device.id,
      metric,
      value,
      at: new Date(at),
    }))
    .sort((first, second) => first.at - second.at);
  await createReadingPartitions(database, readings[0].at, readings.at(-1).at);
  await storeReadings(database, readings);
  const latestReadings = [
    ...new Map(readings.map((reading) => [reading.metric, reading])).values(),
  ];
  await database
    .insertInto('latestReadings')
    .values(latestReadings)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** `count` items, `intervalSec` apart, the last at `endAt`. */
export function createSeries(endAt, count, intervalSec, value) {
  return Array.from({ length: count }, (_, index) => ({
    at: new Date(endAt).getTime() - (count - 1 - index) * intervalSec * 1000,
    value,
  }));
}

export async function addCommand({ database }, device, at, fields = {}) {
  const command = { id: randomUUID(), siteId: device.siteId, deviceId: device.id };
  await database
    .insertInto('commands')
    .values({
      ...{ ...command, action: 'off', source: 'manual', status: 'acked' },
      ...{ sentAt: at, deadlineAt: at, ...fields },
    })
    .execute();
  return command.id;
}

export async function addAlert({ database }, device, at, fields = {}) {
  const details = { type: 'device_fault', deviceName: device.name, fault: 'jammed' };
  const alert = { id: randomUUID(), siteId: device.siteId, deviceId: device.id };
  await database
    .insertInto('alerts')
    .values({
      ...{ ...alert, kind: 'fault', severity: 'warning', causeKey: alert.id },
      ...{ details: JSON.stringify(details), at, resolvedAt: at, ...fields },
    })
    .execute();
  return alert.id;
}

export function addOutputPeriod({ database }, device, startedAt, endedAt) {
  return database
    .insertInto('outputPeriods')
    .values({ deviceId: device.id, startedAt, endedAt })
    .execute();
}

export async function getCsvRecords(user, path, query = {}) {
  const { text } = await user.api.get(path).query(query).expect(200);
  return parse(text, { bom: true, columns: true });
}
