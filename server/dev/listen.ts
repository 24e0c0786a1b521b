import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

export const LOOPBACK_ADDRESS = '127.0.0.1';

/** Resolves with the bound port; a `port` of 0 takes any free one. */
export async function listenOnLoopback(server: Server, port: number): Promise<number> {
  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');
  return (server.address() as AddressInfo).port;
}
