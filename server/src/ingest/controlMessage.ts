import { z } from 'zod';
import { idSchema } from '../http/schemas.js';
import type { DeviceMessage } from '../mqtt/connection.js';

const MAX_FAULT_LENGTH = 200;

/** Firmware reports faults as text, codes or flags; no form may cost the alert. */
const faultSchema = z.json().transform((fault): string | null => {
  if (!fault || (typeof fault === 'object' && Object.keys(fault).length === 0)) return null;
  const text = typeof fault === 'string' ? fault : JSON.stringify(fault);
  return text.replaceAll('\0', '').trim().slice(0, MAX_FAULT_LENGTH).toWellFormed() || null;
});

const statusSchema = z.object({
  // An unknown state must not cost the fault that comes with it.
  state: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['on', 'off', 'estopped']))
    .nullish()
    .catch(null),
  fault: faultSchema.optional(),
  configVersion: z.int32().nullish().catch(null),
});

const ackSchema = z.object({ id: idSchema, ok: z.boolean() });

export type ControlMessage =
  | ({ channel: 'status' } & z.infer<typeof statusSchema>)
  | ({ channel: 'ack' } & z.infer<typeof ackSchema>);

/** Null for an invalid message. */
export function parseControlMessage({
  channel,
  payload,
}: Pick<DeviceMessage, 'channel' | 'payload'>): ControlMessage | null {
  try {
    const json: unknown = JSON.parse(payload.toString());
    return channel === 'ack'
      ? { channel, ...ackSchema.parse(json) }
      : { channel: 'status', ...statusSchema.parse(json) };
  } catch {
    return null;
  }
}
