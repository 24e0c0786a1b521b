import { Socket } from 'node:net';

interface SocketRegistry {
  createSocket: () => Socket;
  destroySockets(): void;
}

/** Tracks the pools' sockets. A query on a dead network path would otherwise hang for minutes. */
export function createSocketRegistry(): SocketRegistry {
  const sockets = new Set<Socket>();
  return {
    createSocket(): Socket {
      const socket = new Socket();
      sockets.add(socket);
      return socket.once('close', () => sockets.delete(socket));
    },
    destroySockets: () => sockets.forEach((socket) => socket.destroy()),
  };
}
