import { runCommand } from '../src/cli/runCommand.js';
import { DEMO_SITE, DEMO_USERS, UNCLAIMED_DEVICES } from './demo/layout.js';
import { startDevServer, type DevServer } from './devServer.js';
import { parseDevSettings, type DevSettings } from './settings.js';

const DEMO_INSTRUCTIONS = `Tap Owner, Operator or Viewer on the sign-in screen to open ${DEMO_SITE.name},
or sign in as ${DEMO_USERS.owner.email}. Serials to add: ${UNCLAIMED_DEVICES.map(({ serial }) => serial).join(', ')}.
`;

/** The end-to-end tests parse the three address lines and wait for the last line. */
function describeServer(server: DevServer, settings: DevSettings): string {
  return `
API:         ${server.apiUrl}
Dev console: ${server.consoleUrl}
MQTT broker: ${server.brokerUrl}

Open the app at the address that Expo prints (by default http://localhost:8081), or scan its QR code.
${settings.DEV_SEED === 'none' ? '' : DEMO_INSTRUCTIONS}Sign-in codes appear under Mail in the dev console.

Steading dev server is ready.`;
}

/** The listeners stay: npm and tsx each forward Ctrl-C, and a repeat must not cut shutdown short. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async () => {
  const settings = parseDevSettings(process.env);
  console.log('Starting the Steading dev server…');
  const server = await startDevServer(settings).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'EADDRINUSE') throw error;
    const advice = 'Stop the other process, or set PORT, MQTT_PORT and DEV_CONSOLE_PORT.';
    throw new Error(`${error.message}\n${advice}`);
  });
  console.log(describeServer(server, settings));
  await waitForStopSignal();
  await server.close();
  process.exit(0);
});
