import cors from 'cors';
import express, { type Express } from 'express';
import { z } from 'zod';
import { createSession } from '../src/accounts/sessions.js';
import { getUser } from '../src/accounts/users.js';
import type { Server } from '../src/server.js';
import { DEMO_USERS } from './demo/layout.js';
import { DevRequestError, sendDevError } from './requestError.js';

const signInSchema = z.object({ role: z.enum(['owner', 'operator', 'viewer']) });

/** The production API, plus CORS for the browser preview and one-tap sign-in to the demo farm. */
export function createDevApi(server: Server): Express {
  const { database, clock } = server.dependencies;
  const application = express();
  application.disable('x-powered-by');
  application.use(cors({ exposedHeaders: '*', maxAge: 600 }));

  application.post('/dev/sign-in', express.json(), async (request, response) => {
    const { email } = DEMO_USERS[signInSchema.parse(request.body).role];
    const { id } = await database
      .selectFrom('users')
      .select('id')
      .where('email', '=', email)
      .where('deletionRequestedAt', 'is', null)
      .executeTakeFirstOrThrow(
        () => new DevRequestError(404, `The demo user ${email} does not exist`),
      );
    const user = { ...(await getUser(database, id)), hasPushRelay: true };
    response.json({ token: await createSession(database, id, clock.now()), user });
  });
  application.use('/dev', sendDevError);
  application.use(server.application);
  return application;
}
