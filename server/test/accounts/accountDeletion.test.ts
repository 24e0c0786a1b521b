import { expect } from 'vitest';
import { closeAccount, eraseAccount } from '../../src/accounts/accountDeletion.js';
import {
  listMembers,
  listTablesContaining,
  requestCode,
  sendInvite,
  signIn,
  SITE_REQUEST,
  waitUntilJobsFinish,
} from '../support/accountHelpers.js';
import { test } from '../support/fixtures.js';
import { registerPushToken } from '../support/notificationHelpers.js';
import { createRoutineRequest } from '../support/siteResources.js';
import { createFarm } from '../support/testFarm.js';

const EMAIL = 'zelda.quist@example.com';

async function joinAsOperator(server, farm) {
  const invite = await sendInvite(farm, EMAIL, 'operator');
  const user = await signIn(server, EMAIL);
  await user.api.post(`/members/${invite.body.id}/accept`).expect(200);
  return user;
}

test('the Owner of a site with other members is refused, and the site is named', async ({
  farm,
}) => {
  await farm.owner.api.post('/sites').send(SITE_REQUEST).expect(201);

  const response = await farm.owner.api.post('/account/delete');

  expect(response.status).toBe(409);
  expect(response.body.params).toEqual({ sites: [{ id: farm.site.id, name: 'Willow Creek' }] });
  expect((await farm.owner.api.get('/sites')).body.items).toHaveLength(2);
});

test('sessions and memberships end at once', async ({ farm }) => {
  await farm.viewer.api.post('/account/delete').expect(202);

  expect((await farm.viewer.api.get('/account')).status).toBe(401);
  expect(await listMembers(farm)).toMatchObject([{ role: 'owner' }, { role: 'operator' }]);
});

test('a site with no other member is deleted, and its running pump is switched off', async ({
  server,
  farm,
}) => {
  const pump = await farm.addDevice();
  await farm.sendCommand(pump, { action: 'on' });
  await farm.operator.api.post(`/sites/${farm.site.id}/leave`).expect(204);
  await farm.viewer.api.post(`/sites/${farm.site.id}/leave`).expect(204);
  await sendInvite(farm, EMAIL).expect(201);

  await farm.owner.api.post('/account/delete').expect(202);

  await expect.poll(() => pump.simulator.getReceivedCommands().at(-1).action).toBe('off');
  expect(await server.database.selectFrom('sites').select('id').execute()).toEqual([]);
});

test('no table holds the id, address or name of an erased user', async ({ server, farm }) => {
  const user = await joinAsOperator(server, farm);
  const pump = await farm.addDevice();
  await registerPushToken(user, 'phone-token');
  await user.api.post('/sites').send(SITE_REQUEST).expect(201);
  await user.api.post(`/devices/${pump.id}/commands`).send({ action: 'on' }).expect(202);
  const routine = await user.api
    .post('/routines')
    .send(createRoutineRequest(farm.site.id))
    .expect(201);
  await user.api.post(`/routines/${routine.body.id}/run`).expect(202);
  await user.api.post(`/devices/${pump.id}/estop`).expect(202);
  await user.api.post(`/alerts/${(await farm.listAlerts())[0].id}/ack`).expect(200);
  await sendInvite(await createFarm(server, { emailDomain: 'example.org' }), EMAIL).expect(201);
  await requestCode(server, EMAIL);
  expect(await listTablesContaining(server, user.id)).toContain('public.commands');

  await user.api.post('/account/delete').expect(202);
  await waitUntilJobsFinish(server);

  expect(await listTablesContaining(server, user.id)).toEqual([]);
  expect(await listTablesContaining(server, 'zelda')).toEqual([]);
});

test('an emergency stop by an erased user is attributed to a former member', async ({
  server,
  farm,
}) => {
  const pump = await farm.addDevice();
  await farm.viewer.api.post(`/devices/${pump.id}/estop`).expect(202);

  await farm.viewer.api.post('/account/delete').expect(202);
  await waitUntilJobsFinish(server);

  expect((await farm.listAlerts())[0].message).toContain('A former member pressed');
});

test('signing up again gives a fresh account, which the pending erasure leaves alone', async ({
  server,
  farm,
}) => {
  const { id: userId } = await signIn(server, EMAIL);
  await server.database.transaction().execute(async (transaction) => {
    await closeAccount(transaction, { userId, email: EMAIL }, server.clock.now());
    // Holds the erasure back until after the new sign-up.
    await transaction.withSchema('graphile_worker').deleteFrom('_private_jobs').execute();
  });
  const newUser = await joinAsOperator(server, farm);

  await eraseAccount(server.database, userId);

  expect(newUser.id).not.toBe(userId);
  expect((await newUser.api.get('/sites')).body.items).toMatchObject([{ role: 'operator' }]);
});
