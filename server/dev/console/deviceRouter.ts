import { Router } from 'express';
import { z } from 'zod';
import type { Database } from '../../src/database/database.js';
import type { InventoryItem } from '../../src/devices/inventory.js';
import type { Metric } from '../../src/devices/metricCatalog.js';
import { serialSchema } from '../../src/devices/schemas.js';
import { DevRequestError } from '../requestError.js';
import type { SimulatedDevice } from '../simulatedDevice.js';
import { getTypicalReadings } from '../typicalReadings.js';
import { flushDeviceReports, type ConsoleContext } from './context.js';

const readingsSchema = z.record(z.string(), z.number());
const switchesSchema = z
  .strictObject({
    isSilent: z.boolean(),
    isDroppingAcks: z.boolean(),
    isIgnoringCommands: z.boolean(),
  })
  .partial();
const startSchema = switchesSchema.extend({
  serial: serialSchema,
  readings: readingsSchema.optional(),
});
const telemetrySchema = z.strictObject({ readings: readingsSchema });
const changesSchema = switchesSchema.extend({
  isConnected: z.boolean().optional(),
  outputState: z.enum(['on', 'off']).optional(),
  fault: z.string().nullable().optional(),
  forcedReadings: z.record(z.string(), z.number().nullable()).default({}),
});

/** `name` and `zoneName` are null while the serial is unclaimed. */
type InventoryEntry = InventoryItem & { name: string | null; zoneName: string | null };

function listInventory(database: Database, serial?: string): Promise<InventoryEntry[]> {
  return database
    .selectFrom('inventory as item')
    .leftJoin('devices', 'devices.serial', 'item.serial')
    .leftJoin('zones', 'zones.id', 'devices.zoneId')
    .select(['item.serial', 'item.kind', 'item.metrics', 'item.hasOutput'])
    .select(['devices.name', 'zones.name as zoneName'])
    .$if(serial !== undefined, (query) => query.where('item.serial', '=', serial ?? ''))
    .orderBy('devices.sequenceNumber')
    .orderBy('item.serial')
    .$narrowType<{ metrics: Metric[] }>()
    .execute();
}

async function applyChanges(
  device: SimulatedDevice,
  changes: z.infer<typeof changesSchema>,
): Promise<void> {
  const { isConnected, outputState, fault, forcedReadings, ...switches } = changes;
  device.setSwitches(switches);
  for (const [metric, value] of Object.entries(forcedReadings)) device.forceReading(metric, value);
  if (isConnected !== undefined) await (isConnected ? device.reconnect() : device.close());
  if (outputState !== undefined) await device.switchLocally(outputState);
  if (fault !== undefined) await device.setFault(fault);
}

/** Routes that change a device answer once the server has stored what the device then reported. */
export function createDeviceRouter(context: ConsoleContext): Router {
  const { fleet, server } = context;
  const { database, clock } = server.dependencies;
  const router = Router();

  function getDevice(serial: string): SimulatedDevice {
    const device = fleet.findDevice(serial);
    if (!device) throw new DevRequestError(404, `No simulated device has the serial ${serial}`);
    return device;
  }

  function describeDevice(device: SimulatedDevice): object {
    return { ...device.getState(), receivedCommands: device.getReceivedCommands() };
  }

  router.get('/', async (_request, response) => {
    const entries = await listInventory(database);
    response.json(
      entries.map((entry) => ({
        ...entry,
        simulation: fleet.findDevice(entry.serial)?.getState() ?? null,
      })),
    );
  });

  router.post('/', async (request, response) => {
    const { serial, readings, ...switches } = startSchema.parse(request.body);
    const [entry] = await listInventory(database, serial);
    if (!entry) throw new DevRequestError(404, `Serial ${serial} is not in the inventory`);
    const device = await fleet.startDevice({
      serial,
      switches,
      readSensors: (outputState) =>
        readings ?? getTypicalReadings(entry, outputState === 'on', clock.now().getTime()),
    });
    await flushDeviceReports(context);
    response.json(describeDevice(device));
  });

  router.get('/:serial', (request, response) => {
    response.json(describeDevice(getDevice(request.params.serial)));
  });

  router.patch('/:serial', async (request, response) => {
    const device = getDevice(request.params.serial);
    await applyChanges(device, changesSchema.parse(request.body));
    await flushDeviceReports(context);
    response.json(describeDevice(device));
  });

  router.post('/:serial/telemetry', async (request, response) => {
    const device = getDevice(request.params.serial);
    await device.publishTelemetry(telemetrySchema.parse(request.body).readings);
    await flushDeviceReports(context);
    response.json(describeDevice(device));
  });

  return router;
}
