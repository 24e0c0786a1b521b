import { expect } from 'vitest';
import { createSession } from '../../src/accounts/sessions.js';
import { routes } from '../../src/routes/routeTable.js';
import { test } from '../support/fixtures.js';
import { createSiteResources } from '../support/siteResources.js';
import { createFarm } from '../support/testFarm.js';
import { ACCESS_TABLE } from './accessTable.js';

const ALLOWED = 'allowed';
const REFUSAL_CODES = ['unauthenticated', 'not_found', 'role_required'];

/** Each caller's expected outcome by the access level of a route. */
const OUTCOMES = {
  anyone: createOutcomes(ALLOWED, ALLOWED, ALLOWED, ALLOWED),
  signed_in: createOutcomes('unauthenticated', ALLOWED, ALLOWED, ALLOWED),
  viewer: createOutcomes('unauthenticated', 'not_found', ALLOWED, ALLOWED),
  operator: createOutcomes('unauthenticated', 'not_found', 'role_required', ALLOWED),
  owner: createOutcomes('unauthenticated', 'not_found', 'role_required', 'role_required'),
};

function createOutcomes(anonymous, nonMember, viewer, operator) {
  return { anonymous, nonMember, viewer, operator, owner: ALLOWED };
}

/** Access is checked before validation, so a refusal for any other reason counts as allowed. */
async function getOutcome(api, route, resourceIds) {
  const [method, path] = route.split(' ');
  const url = path.replace(':id', resourceIds[path.split('/')[1]]);
  const siteField = { siteId: resourceIds.sites };
  const request = api[method.toLowerCase()](url);
  const { status, body } = await (method === 'GET'
    ? request.query(siteField)
    : request.send(siteField));
  return status >= 500 || REFUSAL_CODES.includes(body.code) ? body.code : ALLOWED;
}

test('the access table lists every route', () => {
  const routeNames = routes.map(({ method, path }) => `${method.toUpperCase()} ${path}`);

  expect(Object.keys(ACCESS_TABLE).sort()).toEqual(routeNames.sort());
});

test.for(Object.keys(OUTCOMES.anyone))(
  'every route answers the caller %s as the access table says',
  async (caller, { server, farm }) => {
    const resourceIds = await createSiteResources(farm);
    const { owner: nonMember } = await createFarm(server, { emailDomain: 'example.org' });
    const user = { ...farm, nonMember }[caller];
    const outcomes = {};
    const expectedOutcomes = {};

    for (const [route, level] of Object.entries(ACCESS_TABLE)) {
      // A new session and an active membership, since some routes end the one or the other.
      const token = user && (await createSession(server.database, user.id, server.clock.now()));
      await server.database
        .updateTable('memberships')
        .set({ status: 'active' })
        .where('userId', 'is not', null)
        .execute();
      outcomes[route] = await getOutcome(server.createClient(token), route, resourceIds);
      expectedOutcomes[route] = OUTCOMES[level][caller];
    }

    expect(outcomes).toEqual(expectedOutcomes);
  },
);
