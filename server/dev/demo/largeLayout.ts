import { DEMO_SITE, defineDevice, type DemoDevice, type DemoZone } from './layout.js';

const ZONE_COUNT = 25;
const BED_COUNT = 9;

export const LARGE_SITE = { ...DEMO_SITE, name: 'Broadacre Estate' };

function getSerial(zoneNumber: number, deviceNumber: number): string {
  return `BA${String(zoneNumber * 100 + deviceNumber).padStart(8, '0')}`;
}

/** A pump, a tank, and a valve and a probe for each bed: 20 devices. */
function createZone(zoneNumber: number): DemoZone {
  const devices: DemoDevice[] = [
    defineDevice(getSerial(zoneNumber, 0), `Pump ${zoneNumber}`, 'pump', { current: 3.2 }),
    defineDevice(getSerial(zoneNumber, 1), `Tank ${zoneNumber}`, 'sensor', {
      water_level: 55 + ((zoneNumber * 7) % 40),
    }),
  ];
  for (let bedNumber = 1; bedNumber <= BED_COUNT; bedNumber += 1) {
    const label = `${zoneNumber}-${bedNumber}`;
    devices.push(
      defineDevice(getSerial(zoneNumber, 10 + bedNumber), `Valve ${label}`, 'valve', {
        flow_rate: 24,
      }),
      defineDevice(getSerial(zoneNumber, 20 + bedNumber), `Probe ${label}`, 'sensor', {
        soil_moisture: 27 + ((zoneNumber * 31 + bedNumber * 17) % 110) / 10,
      }),
    );
  }
  return { name: `Block ${zoneNumber}`, kind: 'field', devices };
}

export const LARGE_ZONES = Array.from({ length: ZONE_COUNT }, (_, index) => createZone(index + 1));

export const LARGE_DEVICES = LARGE_ZONES.flatMap((zone) => zone.devices);

/** The three devices that need attention. The faulty one is Pump 16. */
export const LARGE_SITE_PROBLEMS = {
  offlineDevices: LARGE_DEVICES.filter(({ name }) => ['Valve 7-4', 'Probe 23-8'].includes(name)),
  faultySerial: getSerial(16, 0),
};
