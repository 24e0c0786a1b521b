import { fileURLToPath } from 'node:url';
import { LOOPBACK_ADDRESS } from '../listen.js';
import { findFreePort, startProcess, type ManagedProcess } from './childProcess.js';

const MAIN_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

export interface BuiltServer extends ManagedProcess {
  url: string;
  /** Resolves once /health answers 200, which a standby does only after it took over. */
  waitUntilHealthy(): Promise<void>;
  /** The value of a Prometheus sample, such as `name{label="value"}`; 0 when it is absent. */
  readMetric(sampleName: string): Promise<number>;
}

/** Starts dist/main.js on free loopback ports, and resolves once it answers HTTP requests. */
export async function startBuiltServer(environment: NodeJS.ProcessEnv): Promise<BuiltServer> {
  const [port, metricsPort] = await Promise.all([findFreePort(), findFreePort()]);
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const server = startProcess([process.execPath, MAIN_PATH], {
    PORT: String(port),
    METRICS_PORT: String(metricsPort),
    ...environment,
  });
  const getHealth = (): Promise<Response> => fetch(`${url}/health`, { method: 'HEAD' });
  await server.waitUntilReady(() => getHealth().then(() => true));

  return {
    ...server,
    url,
    waitUntilHealthy: () => server.waitUntilReady(async () => (await getHealth()).ok),
    async readMetric(sampleName): Promise<number> {
      const response = await fetch(`http://${LOOPBACK_ADDRESS}:${metricsPort}/metrics`);
      const lines = (await response.text()).split('\n');
      const sample = lines.find((line) => line.startsWith(`${sampleName} `));
      return Number(sample?.slice(sampleName.length) ?? 0);
    },
  };
}
