import type { Credentials } from '../src/certificates/authority.js';
import { issueClientCertificate } from '../src/certificates/issuance.js';
import type { Clock } from '../src/clock.js';
import {
  startSimulatedDevice,
  type SimulatedDevice,
  type SimulatedDeviceOptions,
} from './simulatedDevice.js';

const TICK_INTERVAL_MS = 1000;

type DeviceBehavior = Pick<
  SimulatedDeviceOptions,
  'serial' | 'readSensors' | 'reportIntervalSec' | 'initialState' | 'switches'
>;

/** The simulated devices of one dev server. They tick every second until `close`. */
export interface Fleet {
  /** Issues a certificate and connects. A device with the same serial is replaced. */
  startDevice(behavior: DeviceBehavior): Promise<SimulatedDevice>;
  findDevice(serial: string): SimulatedDevice | undefined;
  tick(): Promise<void>;
  close(): Promise<void>;
}

export function createFleet(options: {
  brokerUrl: string;
  authority: Credentials;
  clock: Clock;
}): Fleet {
  const { brokerUrl, authority, clock } = options;
  const devices = new Map<string, SimulatedDevice>();

  async function tick(): Promise<void> {
    await Promise.all([...devices.values()].map((device) => device.tick()));
  }
  const timer = setInterval(() => void tick(), TICK_INTERVAL_MS);

  return {
    async startDevice(behavior): Promise<SimulatedDevice> {
      await devices.get(behavior.serial)?.close();
      const device = await startSimulatedDevice({
        ...behavior,
        ...(await issueClientCertificate(authority, behavior.serial)),
        caPem: authority.certificatePem,
        brokerUrl,
        clock,
      });
      devices.set(device.serial, device);
      return device;
    },
    findDevice: (serial) => devices.get(serial),
    tick,
    async close(): Promise<void> {
      clearInterval(timer);
      await Promise.all([...devices.values()].map((device) => device.close()));
    },
  };
}
