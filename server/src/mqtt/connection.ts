import { Socket } from 'node:net';
import mqtt, { type MqttClient } from 'mqtt';
import type { Logger } from 'pino';
import { SERVER_CLIENT_IDS } from './clientIds.js';
import { enableManualAcknowledgement } from './manualAcknowledgement.js';
import { getDeviceTopic, parseDeviceTopic, type InboundChannel } from './topics.js';

const KEEP_ALIVE_SEC = 15;
const CONNECT_TIMEOUT_MS = 10_000;
const RECONNECT_INTERVAL_MS = 1000;
const DISCONNECT_TIMEOUT_MS = 2000;

interface ClientCredentials {
  certificatePem: string;
  privateKeyPem: string;
}

export interface MqttSettings {
  url: string;
  caPem: string;
  control: ClientCredentials;
  telemetry: ClientCredentials;
}

export interface DeviceMessage {
  /** Taken from the topic, which the broker's ACL ties to the sender's certificate. */
  serial: string;
  channel: InboundChannel;
  payload: Buffer;
  /** True for a stored message that the broker replays on subscribe. */
  isRetained: boolean;
  /** True when the broker sends the message again after a missing PUBACK. */
  isRedelivered: boolean;
}

export interface ConnectionOptions {
  settings: MqttSettings;
  logger: Logger;
  /**
   * Must not throw, and must call `acknowledge` once the message is stored or dropped: an
   * unacknowledged message withholds the PUBACKs of all later ones.
   */
  onMessage: (message: DeviceMessage, acknowledge: () => void) => void;
}

export interface Connection {
  /** True only while the client is connected and its subscriptions are confirmed. */
  isConnected(): boolean;
  close(): Promise<void>;
}

interface SessionOptions extends ConnectionOptions {
  sessionName: keyof typeof SERVER_CLIENT_IDS;
  channels: InboundChannel[];
  onConnect?: () => void;
}

/** Opens a persistent session that subscribes on every connect and reconnects until closed. */
export function openSession(options: SessionOptions): Connection & { client: MqttClient } {
  const { settings, sessionName, channels, onMessage, onConnect } = options;
  const logger = options.logger.child({ mqttSession: sessionName });
  const client = mqtt.connect(settings.url, {
    clientId: SERVER_CLIENT_IDS[sessionName],
    ca: settings.caPem,
    cert: settings[sessionName].certificatePem,
    key: settings[sessionName].privateKeyPem,
    protocolVersion: 4,
    clean: false,
    keepalive: KEEP_ALIVE_SEC,
    connectTimeout: CONNECT_TIMEOUT_MS,
    reconnectPeriod: RECONNECT_INTERVAL_MS,
    reconnectOnConnackError: true,
    resubscribe: false,
    queueQoSZero: false,
  });
  let isSubscribed = false;
  let lastErrorMessage: string | undefined;

  const acknowledgement = enableManualAcknowledgement(client, (packet, acknowledge) => {
    const topic = parseDeviceTopic(packet.topic);
    const channel = channels.find((candidate) => candidate === topic.channel);
    if (!channel) return acknowledge();
    const payload = packet.payload as Buffer;
    const { retain: isRetained, dup: isRedelivered } = packet;
    onMessage({ serial: topic.serial, channel, payload, isRetained, isRedelivered }, acknowledge);
  });

  /** Reconnect attempts repeat the same error every second; it is logged once per outage. */
  function logError(error: Error): void {
    if (error.message !== lastErrorMessage) logger.error({ err: error }, 'MQTT connection failed');
    lastErrorMessage = error.message;
  }

  client.on('error', logError);
  client.on('connect', () => {
    const { stream } = client;
    if (stream instanceof Socket) stream.setNoDelay(true);
    const topicFilters = channels.map((channel) => getDeviceTopic('+', channel));
    client.subscribe(topicFilters, { qos: 1 }, (error) => {
      if (error) {
        logError(error);
        stream.destroy();
        return;
      }
      isSubscribed = true;
      lastErrorMessage = undefined;
      logger.info('MQTT session subscribed');
      onConnect?.();
    });
  });
  client.on('close', () => {
    if (isSubscribed) logger.warn('MQTT connection lost');
    isSubscribed = false;
  });

  return {
    client,
    isConnected: () => isSubscribed && client.stream.writable,
    async close(): Promise<void> {
      const isForced = !isSubscribed;
      isSubscribed = false;
      acknowledgement.stop();
      const timer = setTimeout(() => client.stream.destroy(), DISCONNECT_TIMEOUT_MS);
      await client.endAsync(isForced);
      clearTimeout(timer);
    },
  };
}
