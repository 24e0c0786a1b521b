import type { IPublishPacket, IStream, MqttClient } from 'mqtt';

/** Parsing pauses at this many unacknowledged messages, which leaves the backlog on the broker. */
export const MAX_PENDING_MESSAGE_COUNT = 8000;

const PUBACK_BYTE_LENGTH = 4;
const PUBACK_FIXED_HEADER = 0x4002;

/**
 * mqtt has no API for manual acknowledgement. An error passed to the callback of `handleMessage`
 * suppresses the automatic PUBACK while parsing continues. That behavior is undocumented, so
 * package.json pins the mqtt version.
 */
const SUPPRESS_PUBACK = new Error('PUBACK is deferred until acknowledge() is called');

interface Delivery {
  messageId: number;
  isAcknowledged: boolean;
}

interface ManualAcknowledgement {
  /** Writes the PUBACKs that are due and leaves later messages on the broker for redelivery. */
  stop(): void;
}

function encodePubacks(deliveries: Delivery[]): Buffer {
  const buffer = Buffer.allocUnsafe(deliveries.length * PUBACK_BYTE_LENGTH);
  deliveries.forEach(({ messageId }, index) => {
    buffer.writeUInt16BE(PUBACK_FIXED_HEADER, index * PUBACK_BYTE_LENGTH);
    buffer.writeUInt16BE(messageId, index * PUBACK_BYTE_LENGTH + 2);
  });
  return buffer;
}

/**
 * Hands each message to `onPacket` and sends its PUBACK only after `acknowledge` was called for it
 * and for every earlier message of the same stream. Message ids are valid on one stream only, so
 * PUBACKs for a closed stream are discarded and the broker redelivers those messages.
 */
export function enableManualAcknowledgement(
  client: MqttClient,
  onPacket: (packet: IPublishPacket, acknowledge: () => void) => void,
): ManualAcknowledgement {
  let stream: IStream | undefined;
  let deliveries: Delivery[] = [];
  let pendingCount = 0;
  let pausedParser: (() => void) | undefined;
  let isFlushScheduled = false;
  let isStopped = false;

  function flushAcknowledgements(): void {
    isFlushScheduled = false;
    const firstPendingIndex = deliveries.findIndex((delivery) => !delivery.isAcknowledged);
    const due = deliveries.splice(0, firstPendingIndex < 0 ? deliveries.length : firstPendingIndex);
    if (due.length > 0 && stream?.writable) stream.write(encodePubacks(due));

    if (pendingCount < MAX_PENDING_MESSAGE_COUNT || isStopped) {
      const resumeParser = pausedParser;
      pausedParser = undefined;
      resumeParser?.();
    }
  }

  function acknowledgeDelivery(delivery: Delivery): void {
    if (delivery.isAcknowledged) return;
    delivery.isAcknowledged = true;
    pendingCount -= 1;
    if (isFlushScheduled) return;
    isFlushScheduled = true;
    queueMicrotask(flushAcknowledgements);
  }

  client.handleMessage = (packet, callback): void => {
    const needsPuback = packet.qos === 1;
    const continueParsing = (): void => callback(needsPuback ? SUPPRESS_PUBACK : undefined);
    if (isStopped) return continueParsing();

    if (stream !== client.stream) {
      stream = client.stream;
      deliveries = [];
    }
    const delivery = { messageId: packet.messageId ?? 0, isAcknowledged: false };
    if (needsPuback) deliveries.push(delivery);
    pendingCount += 1;
    onPacket(packet, () => acknowledgeDelivery(delivery));

    if (pendingCount < MAX_PENDING_MESSAGE_COUNT) continueParsing();
    else pausedParser = continueParsing;
  };

  // A paused parser cannot read PINGRESP, so the client would time out a healthy connection.
  const keepAliveTimer = setInterval(
    () => {
      if (!pausedParser || !client.connected) return;
      client.sendPing();
      client.reschedulePing(true);
    },
    (client.keepalive * 1000) / 3,
  );

  return {
    stop(): void {
      isStopped = true;
      clearInterval(keepAliveTimer);
      flushAcknowledgements();
    },
  };
}
