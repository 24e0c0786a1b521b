import { sql } from 'kysely';
import type { Database } from '../database/database.js';
import type { Reading } from '../readings/reading.js';
import type { ReceivedMessage } from './messageQueue.js';
import { parseTelemetryMessage } from './telemetryMessage.js';

interface Sender {
  serial: string;
  id: string;
  metrics: string[];
  heartbeatSec: number;
}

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
  const devicesBySerial = await findSenders(database, messages);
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

/** Answers with one JSON value, which is decoded several times faster than a row for each device. */
async function findSenders(
  database: Database,
  messages: ReceivedMessage[],
): Promise<Map<string, Sender>> {
  const { rows } = await sql<{ senders: Sender[] | null }>`
    SELECT json_agg(sender) AS senders FROM (
      SELECT serial, id, metrics, heartbeat_sec AS "heartbeatSec" FROM devices
      WHERE serial = ANY(${messages.map(({ serial }) => serial)})
        AND serial NOT IN (SELECT serial FROM inventory WHERE revoked_at IS NOT NULL)
    ) AS sender`.execute(database);
  return new Map(rows[0]!.senders?.map((sender) => [sender.serial, sender]));
}
