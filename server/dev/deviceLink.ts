import { Socket } from 'node:net';
import mqtt from 'mqtt';
import {
  getDeviceTopic,
  parseDeviceTopic,
  type InboundChannel,
  type OutboundChannel,
} from '../src/mqtt/topics.js';

export interface DeviceIdentity {
  brokerUrl: string;
  caPem: string;
  certificatePem: string;
  privateKeyPem: string;
  serial: string;
}

interface LinkHandlers {
  /** Called after every connect, once /cmd and /config are subscribed. */
  onConnect(): Promise<void>;
  onConnectionLoss(): void;
  onMessage(channel: OutboundChannel, payload: unknown): void;
}

interface DeviceLink {
  /** Resolves after `onConnect`. The link then reconnects by itself until `disconnect`. */
  connect(): Promise<void>;
  disconnect(): Promise<void>;
  /** Resolves on the broker's PUBACK. Without a connection the message is discarded. */
  publish(channel: InboundChannel, payload: object): Promise<void>;
}

/** The MQTT side of a simulated device: a clean session, so old commands are never delivered. */
export function createDeviceLink(identity: DeviceIdentity, handlers: LinkHandlers): DeviceLink {
  const { serial } = identity;
  let activeClient: mqtt.MqttClient | undefined;

  function connect(): Promise<void> {
    if (activeClient) return Promise.resolve();
    const client = mqtt.connect(identity.brokerUrl, {
      clientId: serial,
      ca: identity.caPem,
      cert: identity.certificatePem,
      key: identity.privateKeyPem,
      clean: true,
      resubscribe: false,
    });
    activeClient = client;

    client.on('message', (topic, payload) => {
      // An empty payload is the deletion of the retained configuration.
      if (payload.length === 0) return;
      const channel = parseDeviceTopic(topic).channel as OutboundChannel;
      handlers.onMessage(channel, JSON.parse(payload.toString()));
    });
    client.on('close', () => {
      for (const messageId of Object.keys(client.outgoing)) {
        client.removeOutgoingMessage(Number(messageId));
      }
      handlers.onConnectionLoss();
    });

    return new Promise((resolve, reject) => {
      let hasConnected = false;
      client.on('error', (error) => {
        if (hasConnected) return;
        void disconnect();
        reject(error);
      });
      client.on('connect', () => {
        hasConnected = true;
        if (client.stream instanceof Socket) client.stream.setNoDelay(true);
        const topics = [getDeviceTopic(serial, 'cmd'), getDeviceTopic(serial, 'config')];
        client.subscribe(topics, { qos: 1 }, (error) => {
          if (!error) handlers.onConnect().then(resolve, reject);
        });
      });
    });
  }

  async function disconnect(): Promise<void> {
    const client = activeClient;
    activeClient = undefined;
    await client?.endAsync(true);
  }

  function publish(channel: InboundChannel, payload: object): Promise<void> {
    return new Promise((resolve) => {
      if (!activeClient?.connected) return resolve();
      const topic = getDeviceTopic(serial, channel);
      activeClient.publish(topic, JSON.stringify(payload), { qos: 1 }, () => resolve());
    });
  }

  return { connect, disconnect, publish };
}
