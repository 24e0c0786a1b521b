import type { Credentials } from '../../src/certificates/authority.js';
import type { Server } from '../../src/server.js';
import type { Broker } from '../broker.js';
import type { BundledWeather } from '../bundledWeather.js';
import type { Fleet } from '../fleet.js';
import type { MailServer } from '../mailServer.js';
import type { ManualClock } from '../manualClock.js';
import type { PushRecorder } from '../pushRecorder.js';

/** The parts of the dev server that the console reads and steers. */
export interface ConsoleContext {
  server: Server;
  broker: Broker;
  fleet: Fleet;
  authority: Credentials;
  mailServer: MailServer;
  pushRecorder: PushRecorder;
  weather: BundledWeather;
  /** Null when the server runs on real time. */
  manualClock: ManualClock | null;
}

/** Lets the simulated devices report what is due, and waits until the server has stored it. */
export async function flushDeviceReports({ fleet, broker }: ConsoleContext): Promise<void> {
  await fleet.tick();
  await broker.waitUntilAcknowledged();
}
