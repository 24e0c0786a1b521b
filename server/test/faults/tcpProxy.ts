import { connect, createServer } from 'node:net';
import { listenOnLoopback } from '../../dev/listen.js';

/** Forwards a loopback port to the PostgreSQL server of `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isReachable = true;
  const server = createServer((client) => {
    if (!isReachable) return client.destroy();
    const upstream = connect(Number(target.port || 5432), target.hostname);
    for (const [source, destination] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.add(source.setNoDelay());
      source.on('error', () => destination.destroy()).on('close', () => destination.destroy());
      source.pipe(destination);
    }
  });
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${await listenOnLoopback(server, 0)}`;

  function disconnect() {
    isReachable = false;
    for (const socket of sockets) socket.destroy();
  }

  return {
    url: proxyUrl.href,
    disconnect,
    reconnect: () => (isReachable = true),
    close() {
      disconnect();
      server.close();
    },
  };
}
