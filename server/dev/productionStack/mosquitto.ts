import { once } from 'node:events';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { connect } from 'node:net';
import { userInfo } from 'node:os';
import { delimiter, join } from 'node:path';
import { LOOPBACK_ADDRESS } from '../listen.js';
import { findFreePort, startProcess, type ManagedProcess } from './childProcess.js';

const DEPLOY_DIRECTORY = new URL('../../deploy/', import.meta.url);

export interface Mosquitto {
  url: string;
  /** Starts the broker again after `stop`, on the same port. It reads the revocation list anew. */
  start(): Promise<void>;
  stop(signal?: NodeJS.Signals): Promise<void>;
  /** Deletes the sessions and queued messages of a stopped broker. */
  deleteStoredSessions(): Promise<void>;
}

/**
 * Starts Mosquitto with the files of deploy/, changed only in their paths, address and user.
 * `directory` holds the broker's certificates; `additionalAcl` is appended to the shipped ACL.
 */
export async function startMosquitto(directory: string, additionalAcl: string): Promise<Mosquitto> {
  const port = await findFreePort();
  const configurationPath = join(directory, 'mosquitto.conf');
  const configuration = (await readDeployFile('mosquitto.conf'))
    .replace(/^listener .*$/m, `user ${userInfo().username}\nlistener ${port} ${LOOPBACK_ADDRESS}`)
    .replaceAll(/\/etc\/mosquitto\/steading|\/var\/lib\/mosquitto/g, directory);
  await writeFile(configurationPath, configuration);
  const acl = await readDeployFile('mosquitto.acl');
  await writeFile(join(directory, 'mosquitto.acl'), `${acl}\n${additionalAcl}`);

  let broker: ManagedProcess;
  async function start(): Promise<void> {
    // Debian installs the broker in /usr/sbin, which only root has on its PATH.
    const environment = { PATH: [process.env.PATH, '/usr/sbin'].join(delimiter) };
    broker = startProcess(['mosquitto', '-c', configurationPath], environment);
    await broker.waitUntilReady(() => isListening(port));
  }

  await start();
  return {
    url: `mqtts://${LOOPBACK_ADDRESS}:${port}`,
    start,
    stop: (signal) => broker.stop(signal),
    deleteStoredSessions: () => rm(join(directory, 'mosquitto.db'), { force: true }),
  };
}

function readDeployFile(fileName: string): Promise<string> {
  return readFile(new URL(fileName, DEPLOY_DIRECTORY), 'utf8');
}

async function isListening(port: number): Promise<boolean> {
  const socket = connect(port, LOOPBACK_ADDRESS);
  await once(socket, 'connect');
  socket.destroy();
  return true;
}
