import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import { promisify } from 'node:util';
import serveStatic from 'serve-static';
import { listenOnLoopback } from '../../server/dev/listen';

const DEV_ENTRY_DIRECTORY = path.resolve(__dirname, '../../dev');

function exportApp() {
  return promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', '--no-minify', '--platform', 'web'],
    {
      cwd: DEV_ENTRY_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  );
}

/** Exports the app's dev entry for the web into dev/dist, and serves it on a free loopback port. */
export async function startAppServer() {
  await exportApp();
  const serveFile = serveStatic(path.join(DEV_ENTRY_DIRECTORY, 'dist'));
  const server = createServer((request, response) =>
    serveFile(request, response, () => response.writeHead(404).end()),
  );
  const port = await listenOnLoopback(server, 0);
  return { url: `http://127.0.0.1:${port}`, stop: () => once(server.close(), 'close') };
}
