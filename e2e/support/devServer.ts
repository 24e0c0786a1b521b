import path from 'node:path';
import { startProcess } from '../../server/dev/productionStack/childProcess';

const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');

/** Runs the server's dev entry on free ports. A `devClock` of null selects real time. */
export async function startDevServer({ databaseUrl, devSeed = 'none', devClock = null }) {
  const server = startProcess(
    [process.execPath, '--import', 'tsx', path.join(SERVER_DIRECTORY, 'dev/main.ts')],
    {
      ...process.env,
      TSX_TSCONFIG_PATH: path.join(SERVER_DIRECTORY, 'tsconfig.json'),
      DATABASE_URL: databaseUrl,
      PORT: '0',
      MQTT_PORT: '0',
      DEV_CONSOLE_PORT: '0',
      DEV_SEED: devSeed,
      DEV_CLOCK: devClock ?? undefined,
    },
  );
  try {
    await server.waitUntilReady(async () => server.getOutput().includes('dev server is ready'));
  } catch (error) {
    await server.stop('SIGKILL');
    throw error;
  }
  return {
    apiUrl: /API: +(\S+)/.exec(server.getOutput())[1],
    consoleUrl: /Dev console: +(\S+)/.exec(server.getOutput())[1],
    getOutput: server.getOutput,
    stop: server.stop,
  };
}
