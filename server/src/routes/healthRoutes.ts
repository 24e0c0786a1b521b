import { sql } from 'kysely';
import { z } from 'zod';
import { Problem } from '../http/problem.js';
import { defineRoute } from './defineRoute.js';

export const healthRoutes = [
  defineRoute({
    operationId: 'getHealth',
    summary: 'Answers 200 on the active server while the database and the broker are connected',
    method: 'get',
    path: '/health',
    access: 'public',
    response: { status: 200, schema: z.object({ status: z.literal('ok') }) },
    async handle(_input, { database, isBrokerConnected }) {
      await sql`SELECT 1`.execute(database);
      if (!isBrokerConnected()) throw new Problem('broker_unavailable');
      return { status: 'ok' as const };
    },
  }),
];
