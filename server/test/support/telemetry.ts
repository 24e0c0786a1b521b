import { createTelemetryProcessor } from '../../src/ingest/telemetryBatch.js';

/** The clock's time plus `offsetSec`, as a device's `ts`. */
export function getTimestamp(server, offsetSec = 0) {
  return server.clock.now().getTime() / 1000 + offsetSec;
}

/** A payload that is not a string is sent as JSON. */
export function createMessage(server, { serial }, payload, fields = {}) {
  return {
    serial,
    channel: 'telemetry',
    payload: Buffer.from(typeof payload === 'string' ? payload : JSON.stringify(payload)),
    receivedAt: server.clock.now(),
    isRedelivered: false,
    ...fields,
  };
}

/** Hands the messages to ingestion as exactly one batch, which a broker cannot guarantee. */
export function processBatch(server, messages) {
  return createTelemetryProcessor(server.getDependencies())(messages);
}

export function ingestPayloads(server, device, payloads, fields) {
  const messages = payloads.map((payload) => createMessage(server, device, payload, fields));
  return processBatch(server, messages);
}

/** Ingests `readings` now and again after each of `minuteCount` minutes, then waits until the server is idle. */
export async function reportForMinutes(server, device, readings, minuteCount) {
  await ingestPayloads(server, device, [{ readings }]);
  for (let minute = 0; minute < minuteCount; minute++) {
    server.clock.advance(60);
    await ingestPayloads(server, device, [{ readings }]);
  }
  await server.waitUntilIdle();
}

export function listStoredReadings(server) {
  return server.database
    .selectFrom('readings')
    .select(['metric', 'value', 'at'])
    .orderBy('at')
    .orderBy('metric')
    .orderBy('value')
    .execute();
}

/** The counter's values by `reason`. */
export async function getDropCounts(server, counterName) {
  const { values } = await server.getDependencies().metrics[counterName].get();
  return Object.fromEntries(values.map(({ labels, value }) => [labels.reason, value]));
}

export function postThreshold(farm, device, fields) {
  return farm.operator.api
    .post(`/devices/${device.id}/thresholds`)
    .send({ metric: 'temperature', severity: 'critical', ...fields });
}

export async function addThreshold(farm, device, fields) {
  return (await postThreshold(farm, device, fields).expect(201)).body;
}

export function putThreshold(farm, threshold, changes) {
  return farm.operator.api
    .put(`/thresholds/${threshold.id}`)
    .send({ ...threshold, ...changes })
    .expect(200);
}

/** A sensor with a critical max of 35 °C, which a running heater follows. */
export async function createGreenhouse(farm) {
  const sensor = await farm.claimDevice({ kind: 'sensor', name: 'Greenhouse' });
  const heater = await farm.addDevice({ kind: 'heater', name: 'Heater' });
  await farm.sendCommand(heater, { action: 'on' });
  const failSafeTargets = [{ deviceId: heater.id, limitType: 'max' }];
  const threshold = await addThreshold(farm, sensor, { max: 35, failSafeTargets });
  return { sensor, heater, threshold };
}

/** The unresolved alerts of one kind, newest first. */
export async function listOpenAlerts(farm, kind) {
  return (await farm.listAlerts()).filter((alert) => alert.kind === kind && !alert.resolvedAt);
}
