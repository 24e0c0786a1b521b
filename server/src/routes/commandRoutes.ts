import { z } from 'zod';
import type { CommandRequest } from '../commands/commandRules.js';
import { findRepeatedCommand, issueManualCommand } from '../commands/manualCommands.js';
import { getCommands } from '../commands/outputQueries.js';
import { commandRequestSchema, commandSchema } from '../commands/schemas.js';
import { runTransaction } from '../database/database.js';
import { createNotFoundProblem } from '../http/problem.js';
import { createListSchema } from '../http/schemas.js';
import { interruptSequences } from '../routines/routineHooks.js';
import {
  clearSiteStop,
  listOutputDeviceIds,
  stopDevice,
  stopSite,
} from '../safety/emergencyStop.js';
import { defineRoute } from './defineRoute.js';

const commandListSchema = createListSchema(commandSchema);

export const commandRoutes = [
  defineRoute({
    operationId: 'sendCommand',
    summary: 'Send a command; poll it until it is acked, failed or timed out',
    method: 'post',
    path: '/devices/:id/commands',
    access: { role: 'operator', resource: 'devices' },
    headers: z.object({ 'idempotency-key': z.string().min(1).max(128).optional() }),
    body: commandRequestSchema,
    response: { status: 202, schema: commandSchema },
    handle({ id, body, headers, caller, reader, now }, { database }) {
      const request: CommandRequest = {
        ...body,
        deviceId: id,
        source: 'manual',
        userId: caller.userId,
        idempotencyKey: headers['idempotency-key'],
      };
      return runTransaction(database, async (transaction) => {
        const repeatedCommand = await findRepeatedCommand(transaction, request);
        if (repeatedCommand) return repeatedCommand;
        await interruptSequences(transaction, [id], now);
        const { command } = await issueManualCommand(transaction, { request, reader }, now);
        return command;
      });
    },
  }),

  defineRoute({
    operationId: 'getCommand',
    summary: 'Get a command with its status',
    method: 'get',
    path: '/commands/:id',
    access: { role: 'viewer', resource: 'commands' },
    response: { status: 200, schema: commandSchema },
    async handle({ id }, { database }) {
      const command = (await getCommands(database, [id])).get(id);
      if (!command) throw createNotFoundProblem();
      return command;
    },
  }),

  defineRoute({
    operationId: 'stopDevice',
    summary: 'Latch the emergency stop of a device',
    method: 'post',
    path: '/devices/:id/estop',
    access: { role: 'viewer', resource: 'devices' },
    response: { status: 202, schema: commandSchema },
    handle: ({ id, caller, reader, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        await interruptSequences(transaction, [id], now);
        return stopDevice(transaction, { deviceId: id, userId: caller.userId, reader }, now);
      }),
  }),

  defineRoute({
    operationId: 'stopSite',
    summary: 'Latch the emergency stop of every output of a site',
    method: 'post',
    path: '/sites/:id/estop',
    access: { role: 'viewer', resource: 'sites' },
    body: z.object({ includeLifeSupport: z.boolean().default(true) }),
    response: { status: 202, schema: commandListSchema },
    handle: ({ site, body, caller, now }, { database }) =>
      runTransaction(database, async (transaction) => {
        const deviceIds = await listOutputDeviceIds(transaction, { siteId: site.id, ...body });
        await interruptSequences(transaction, deviceIds, now);
        const items = await stopSite(transaction, { site, deviceIds, userId: caller.userId }, now);
        return { items, nextCursor: null };
      }),
  }),

  defineRoute({
    operationId: 'clearSiteStop',
    summary: 'Send clear_estop to every emergency stopped device of a site',
    method: 'post',
    path: '/sites/:id/clear-estop',
    access: { role: 'operator', resource: 'sites' },
    response: { status: 202, schema: commandListSchema },
    handle: ({ site, caller, now }, { database }) =>
      runTransaction(database, async (transaction) => ({
        items: await clearSiteStop(transaction, { siteId: site.id, userId: caller.userId }, now),
        nextCursor: null,
      })),
  }),
];
