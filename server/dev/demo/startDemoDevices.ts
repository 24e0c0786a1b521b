import { publishDeviceConfigs } from '../../src/commands/deviceConfig.js';
import { runTransaction, type Database } from '../../src/database/database.js';
import type { Dependencies } from '../../src/dependencies.js';
import { FACTORY_STATE, switchOn, type FirmwareState } from '../firmware.js';
import type { Fleet } from '../fleet.js';
import { LARGE_DEVICES, LARGE_SITE_PROBLEMS } from './largeLayout.js';
import { DEVICES, UNCLAIMED_DEVICES, type DemoDevice } from './layout.js';
import { advanceFarm, readFarmSensors, type FarmState } from './physics.js';

/** Shorter than the heartbeat, so that values visibly move. */
const FARM_REPORT_INTERVAL_SEC = 10;
const CONCURRENT_CONNECT_COUNT = 25;
const OFFLINE_DEVICES = [DEVICES.southPump, ...LARGE_SITE_PROBLEMS.offlineDevices];

/** Continues from the latest stored readings, so that charts have no jump at a restart. */
async function loadFarmState(database: Database, now: Date): Promise<FarmState> {
  const readings = await database
    .selectFrom('latestReadings')
    .innerJoin('devices', 'devices.id', 'latestReadings.deviceId')
    .select(['serial', 'metric', 'value'])
    .execute();
  const getValue = (device: DemoDevice, metric: string): number =>
    readings.find((row) => row.serial === device.serial && row.metric === metric)?.value ??
    Number(device.nominalValues?.[metric]);

  return {
    atMs: now.getTime(),
    soilMoisture: getValue(DEVICES.soilProbe, 'soil_moisture'),
    tankLevel: getValue(DEVICES.headerTank, 'water_level'),
    greenhouseTempC: getValue(DEVICES.airSensor, 'temperature'),
    houseTempC: getValue(DEVICES.thermostat, 'temperature'),
  };
}

/** What each inventory serial's firmware would hold after a lost connection. */
async function loadFirmwareStates(
  database: Database,
  now: Date,
): Promise<Map<string, FirmwareState>> {
  const rows = await database
    .selectFrom('inventory')
    .leftJoin('devices', 'devices.serial', 'inventory.serial')
    .leftJoin('deviceOutputs', 'deviceOutputs.deviceId', 'devices.id')
    .select(['inventory.serial', 'fault', 'failSafe', 'isOn', 'runEndsAt', 'latchedAt'])
    .execute();

  return new Map(
    rows.map(({ serial, fault, failSafe, isOn, runEndsAt, latchedAt }) => {
      const state: FirmwareState = {
        ...FACTORY_STATE,
        fault,
        outputState: latchedAt ? 'estopped' : 'off',
      };
      const isStillOn = isOn && failSafe === 'hold' && runEndsAt === null;
      return [serial, isStillOn ? switchOn(state, now.getTime()) : state];
    }),
  );
}

/** Connects a simulated device for each demo serial that is in the inventory. */
export async function startDemoDevices(
  fleet: Fleet,
  { database, clock }: Dependencies,
): Promise<void> {
  const firmwareStates = await loadFirmwareStates(database, clock.now());
  let farmState = await loadFarmState(database, clock.now());
  const isOn = ({ serial }: DemoDevice): boolean =>
    fleet.findDevice(serial)?.getOutputState() === 'on';

  function startDevice(device: DemoDevice, reportIntervalSec?: number): Promise<unknown> {
    const { serial } = device;
    return fleet.startDevice({
      serial,
      reportIntervalSec,
      initialState: firmwareStates.get(serial),
      switches: {
        isSilent: OFFLINE_DEVICES.includes(device),
        isIgnoringCommands: device === DEVICES.grainAuger,
      },
      readSensors(outputState) {
        farmState = advanceFarm(farmState, isOn, clock.now().getTime());
        return readFarmSensors(device, farmState, outputState === 'on');
      },
    });
  }

  async function startDevices(devices: DemoDevice[], reportIntervalSec?: number): Promise<void> {
    const pending = devices.filter(({ serial }) => firmwareStates.has(serial));
    while (pending.length > 0) {
      const batch = pending.splice(0, CONCURRENT_CONNECT_COUNT);
      await Promise.all(batch.map((device) => startDevice(device, reportIntervalSec)));
    }
  }

  // The dev broker starts without the retained configurations of the previous run.
  await runTransaction(database, async (transaction) => {
    const devices = await transaction.selectFrom('devices').select('id').execute();
    await publishDeviceConfigs(
      transaction,
      devices.map(({ id }) => id),
    );
  });
  await startDevices([...Object.values(DEVICES), ...UNCLAIMED_DEVICES], FARM_REPORT_INTERVAL_SEC);
  await startDevices(LARGE_DEVICES);
  await fleet.findDevice(LARGE_SITE_PROBLEMS.faultySerial)?.setFault('Motor overload');
}
