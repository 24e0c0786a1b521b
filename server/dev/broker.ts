import { once } from 'node:events';
import type { Socket } from 'node:net';
import type { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { createServer, type TLSSocket } from 'node:tls';
import { Aedes } from 'aedes';
import { SERVER_CLIENT_IDS } from '../src/mqtt/clientIds.js';
import { isAccessAllowed } from './brokerAcl.js';
import type { DevCertificates } from './certificates.js';
import { LOOPBACK_ADDRESS, listenOnLoopback } from './listen.js';

const POLL_INTERVAL_MS = 5;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 30_000;

/** The session store of an Aedes instance, which its type declarations omit. */
interface AedesWithPersistence extends Aedes {
  persistence: { outgoingStream(client: { id: string }): Readable };
}

export interface Broker {
  port: number;
  url: string;
  /** Cuts every connection and keeps the sessions, like a network failure. */
  dropConnections(): void;
  /**
   * Resolves once the server's sessions have acknowledged every QoS 1 message that the broker has
   * accepted. The server acknowledges after commit, so those messages are then in the database.
   */
  waitUntilAcknowledged(): Promise<void>;
  /** Sessions and retained messages are in memory, so they are lost. */
  close(): Promise<void>;
}

function createAedes(): Promise<Aedes> {
  return Aedes.createBroker({
    // Like Mosquitto's use_username_as_clientid: a client cannot take over another's session.
    preConnect(client, packet, callback) {
      packet.clientId = String((client.conn as TLSSocket).getPeerCertificate().subject.CN);
      callback(null, true);
    },
    authorizePublish(client, packet, callback) {
      const isAllowed = client !== null && isAccessAllowed(client.id, 'write', packet.topic);
      // Aedes routes the packets of one TCP chunk concurrently and discards any that a later one
      // overtakes. One event loop callback per packet preserves their order.
      setImmediate(callback, isAllowed ? null : new Error(`Publish on ${packet.topic} is denied`));
    },
    authorizeForward: (client, packet) =>
      isAccessAllowed(client.id, 'read', packet.topic) ? packet : null,
  });
}

async function countUnacknowledgedMessages(aedes: Aedes): Promise<number> {
  const { persistence } = aedes as AedesWithPersistence;
  const queues = await Promise.all(
    Object.values(SERVER_CLIENT_IDS).map((id) => persistence.outgoingStream({ id }).toArray()),
  );
  return queues.flat().length;
}

async function waitUntilAcknowledged(aedes: Aedes): Promise<void> {
  const deadlineMs = Date.now() + ACKNOWLEDGEMENT_TIMEOUT_MS;
  do {
    // Waits before the first count too: Aedes sends a PUBACK just before it queues the message.
    await sleep(POLL_INTERVAL_MS);
    if ((await countUnacknowledgedMessages(aedes)) === 0) return;
  } while (Date.now() < deadlineMs);
  throw new Error(`The server left messages unacknowledged for ${ACKNOWLEDGEMENT_TIMEOUT_MS} ms`);
}

/** Starts an MQTT broker with mutual TLS on loopback; a `port` of 0 takes any free one. */
export async function startBroker(options: {
  port: number;
  certificates: DevCertificates;
}): Promise<Broker> {
  const { authority, broker } = options.certificates;
  const aedes = await createAedes();
  const server = createServer(
    {
      ca: authority.certificatePem,
      cert: broker.certificatePem,
      key: broker.privateKeyPem,
      requestCert: true,
      noDelay: true,
    },
    (socket) => aedes.handle(socket),
  );

  const sockets = new Set<Socket>();
  server.on('connection', (socket: Socket) => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  const dropConnections = (): void => sockets.forEach((socket) => socket.destroy());

  const port = await listenOnLoopback(server, options.port);
  return {
    port,
    url: `mqtts://${LOOPBACK_ADDRESS}:${port}`,
    dropConnections,
    waitUntilAcknowledged: () => waitUntilAcknowledged(aedes),
    async close(): Promise<void> {
      const closed = once(server.close(), 'close');
      dropConnections();
      await new Promise<void>((resolve) => aedes.close(resolve));
      await closed;
    },
  };
}
