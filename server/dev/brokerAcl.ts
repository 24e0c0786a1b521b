import { SERVER_CLIENT_IDS } from '../src/mqtt/clientIds.js';
import { getTopicPrefix, parseDeviceTopic } from '../src/mqtt/topics.js';

type Access = 'read' | 'write';
type Grants = Record<Access, string[]>;

// The rules of deploy/mosquitto.acl.
const DEVICE_GRANTS: Grants = { read: ['cmd', 'config'], write: ['telemetry', 'status', 'ack'] };
const SERVER_GRANTS = new Map<string, Grants>([
  [SERVER_CLIENT_IDS.control, { read: ['status', 'ack'], write: ['cmd', 'config'] }],
  [SERVER_CLIENT_IDS.telemetry, { read: ['telemetry'], write: [] }],
]);

/** A device has access to its own topics only; a server session to its channels of any device. */
export function isAccessAllowed(commonName: string, access: Access, topic: string): boolean {
  const { serial, channel } = parseDeviceTopic(topic);
  if (topic !== `${getTopicPrefix(serial)}/${channel}`) return false;

  const serverGrants = SERVER_GRANTS.get(commonName);
  if (serverGrants) return serverGrants[access].includes(channel);
  return serial === commonName && DEVICE_GRANTS[access].includes(channel);
}
