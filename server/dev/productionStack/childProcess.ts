import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { listenOnLoopback } from '../listen.js';

const POLL_INTERVAL_MS = 50;
/** Allows for a dev server that connects 500 simulated devices on a loaded machine. */
const READY_TIMEOUT_MS = 300_000;

export interface ManagedProcess {
  /** Everything that the process wrote to stdout and stderr. */
  getOutput(): string;
  /** Polls `isReady`, which may reject meanwhile. Rejects with the output on exit or timeout. */
  waitUntilReady(isReady: () => Promise<boolean>): Promise<void>;
  /** Resolves once the process has exited. `signal` defaults to SIGTERM. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

export function startProcess(
  [command, ...commandArguments]: [string, ...string[]],
  environment: NodeJS.ProcessEnv,
): ManagedProcess {
  const child = spawn(command, commandArguments, { env: environment, stdio: 'pipe' });
  let output = '';
  let hasExited = false;
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text: string) => (output += text));
  }
  const exit = once(child, 'close')
    .catch((error: Error) => (output += error.message))
    .then(() => (hasExited = true));

  return {
    getOutput: () => output,
    async waitUntilReady(isReady): Promise<void> {
      const deadlineMs = Date.now() + READY_TIMEOUT_MS;
      while (!(await isReady().catch(() => false))) {
        if (hasExited || Date.now() > deadlineMs) {
          throw new Error(`${command} did not become ready. Its output:\n${output}`);
        }
        await sleep(POLL_INTERVAL_MS);
      }
    },
    async stop(signal = 'SIGTERM'): Promise<void> {
      child.kill(signal);
      await exit;
    },
  };
}

/** For child processes that must be told their port. */
export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server, 0);
  await once(server.close(), 'close');
  return port;
}
