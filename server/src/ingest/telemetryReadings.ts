import type { Database } from '../database/database.js';
import { matchAny } from '../database/sqlFragments.js';
import type { Reading } from '../readings/reading.js';
import type { ReceivedMessage } from './messageQueue.js';
import { parseTelemetryMessage } from './telemetryMessage.js';

export interface IncomingReading extends Reading {
  heartbeatSec: number;
  /** The receive time. */
  observedAt: Date;
  isRedelivered: boolean;
}

export interface TelemetryBatch {
  /** The devices that sent a valid message, with or without a valid reading. */
  deviceIds: string[];
  /** In arrival order. */
  readings: IncomingReading[];
  messageDropReasons: string[];
  valueDropReasons: string[];
}

/** Parses the messages and matches them to claimed, unrevoked devices and their metrics. */
export async function extractReadings(
  database: Database,
  messages: ReceivedMessage[],
): Promise<TelemetryBatch> {
  const devices = await database
    .selectFrom('devices')
    .innerJoin('inventory', 'inventory.serial', 'devices.serial')
    .select(['devices.serial', 'id', 'devices.metrics', 'heartbeatSec'])
    .where(matchAny('devices.serial', [...new Set(messages.map(({ serial }) => serial))]))
    .where('revokedAt', 'is', null)
    .execute();
  const devicesBySerial = new Map(devices.map((device) => [device.serial, device]));

  const deviceIds = new Set<string>();
  const readings: IncomingReading[] = [];
  const messageDropReasons: string[] = [];
  const valueDropReasons: string[] = [];
  for (const received of messages) {
    const device = devicesBySerial.get(received.serial);
    if (!device) {
      messageDropReasons.push('unclaimed_serial');
      continue;
    }
    const message = parseTelemetryMessage(received);
    if (typeof message === 'string') {
      messageDropReasons.push(message);
      continue;
    }
    const { id: deviceId, heartbeatSec } = device;
    const { receivedAt: observedAt, isRedelivered } = received;
    const { at } = message;
    deviceIds.add(deviceId);
    valueDropReasons.push(...message.valueDropReasons);
    for (const { metric, value } of message.values) {
      if (!device.metrics.includes(metric)) valueDropReasons.push('unknown_metric');
      else readings.push({ deviceId, metric, value, at, heartbeatSec, observedAt, isRedelivered });
    }
  }
  return { deviceIds: [...deviceIds], readings, messageDropReasons, valueDropReasons };
}
