import { openSession, type Connection, type ConnectionOptions } from './connection.js';
import { getDeviceTopic } from './topics.js';

/** Both publish methods return false, and send nothing then or later, while disconnected. */
export interface ControlConnection extends Connection {
  publishCommand(serial: string, payload: object): boolean;
  /** The configuration is retained; a `payload` of null deletes the retained message. */
  publishConfig(serial: string, payload: object | null): boolean;
}

interface ControlOptions extends ConnectionOptions {
  /** Called after every connect and reconnect, once the subscriptions are confirmed. */
  onConnect: () => void;
}

export function connectControl(options: ControlOptions): ControlConnection {
  const session = openSession({ ...options, sessionName: 'control', channels: ['status', 'ack'] });

  // With QoS 1 the client would resend after a reconnect and the broker would queue for an offline
  // device, and either could start a machine late. The device's /ack confirms delivery instead.
  function publishOnce(topic: string, body: string, retain: boolean): boolean {
    if (!session.isConnected()) return false;
    session.client.publish(topic, body, { qos: 0, retain });
    return true;
  }

  return {
    isConnected: () => session.isConnected(),
    close: () => session.close(),
    publishCommand: (serial, payload) =>
      publishOnce(getDeviceTopic(serial, 'cmd'), JSON.stringify(payload), false),
    publishConfig: (serial, payload) =>
      publishOnce(getDeviceTopic(serial, 'config'), payload ? JSON.stringify(payload) : '', true),
  };
}
