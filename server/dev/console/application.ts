import { fileURLToPath } from 'node:url';
import express, { type Express } from 'express';
import { z } from 'zod';
import { issueClientCertificate } from '../../src/certificates/issuance.js';
import { renderSerialQrCode } from '../../src/cli/labelSheet.js';
import { generateSerial } from '../../src/cli/serials.js';
import { addInventoryItems } from '../../src/devices/inventory.js';
import { metricSchema } from '../../src/devices/metricCatalog.js';
import { deviceKindSchema, serialSchema } from '../../src/devices/schemas.js';
import { refreshAllForecasts } from '../../src/jobs/routineTasks.js';
import { DevRequestError, sendDevError } from '../requestError.js';
import { flushDeviceReports, type ConsoleContext } from './context.js';
import { createDeviceRouter } from './deviceRouter.js';

const PAGE_DIRECTORY = fileURLToPath(new URL('public', import.meta.url));

const mailQuerySchema = z.object({ to: z.string().optional() });
const advanceSchema = z.object({ seconds: z.number().nonnegative() });
const weatherSchema = z.object({ precipMm: z.number().nonnegative(), tempC: z.number() });
const inventoryItemSchema = z.object({
  serial: serialSchema.default(generateSerial),
  kind: deviceKindSchema,
  metrics: z.array(metricSchema),
  hasOutput: z.boolean(),
});

/** The console's page and JSON routes; docs/development.md lists them. */
export function createConsoleApplication(context: ConsoleContext): Express {
  const { server, broker, authority, mailServer, pushRecorder, weather, manualClock } = context;
  const { database, clock } = server.dependencies;
  const application = express();
  application.use(express.static(PAGE_DIRECTORY), express.json());
  application.use('/devices', createDeviceRouter(context));

  application.get('/mail', (request, response) => {
    response.json(mailServer.getMessages(mailQuerySchema.parse(request.query).to));
  });

  application.get('/push-messages', (_request, response) => {
    response.json(pushRecorder.getMessages());
  });

  application.get('/labels/:serial', async (request, response) => {
    response.type('svg').send(await renderSerialQrCode(serialSchema.parse(request.params.serial)));
  });

  application.post('/inventory', async (request, response) => {
    const item = inventoryItemSchema.parse(request.body);
    await addInventoryItems(database, [item]);
    const credentials = await issueClientCertificate(authority, item.serial);
    response.json({ serial: item.serial, caPem: authority.certificatePem, ...credentials });
  });

  application.post('/clock/advance', async (request, response) => {
    const { seconds } = advanceSchema.parse(request.body);
    if (!manualClock) throw new DevRequestError(409, 'The clock is real; start with DEV_CLOCK set');
    // Messages sent before the jump must be received before it.
    await broker.waitUntilAcknowledged();
    manualClock.advance(seconds);
    await flushDeviceReports(context);
    await server.runSchedulerPass();
    await broker.waitUntilAcknowledged();
    response.json({ now: manualClock.now() });
  });

  application.put('/weather', async (request, response) => {
    weather.setOverride(weatherSchema.parse(request.body));
    await refreshAllForecasts(server.dependencies, clock.now());
    await server.runSchedulerPass();
    response.status(204).end();
  });

  application.use(sendDevError);
  return application;
}
