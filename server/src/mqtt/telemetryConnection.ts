import { openSession, type Connection, type ConnectionOptions } from './connection.js';

/** Telemetry has its own session, so that its backlog never delays an ack or a status message. */
export function connectTelemetry(options: ConnectionOptions): Connection {
  return openSession({ ...options, sessionName: 'telemetry', channels: ['telemetry'] });
}
