import { expect } from 'vitest';
import { getMembershipId, listMembers, sendInvite } from '../support/accountHelpers.js';
import { test } from '../support/fixtures.js';

const getSite = (farm, { api }) => api.get(`/sites/${farm.site.id}`);
const handOver = (farm, membershipId) => farm.owner.api.post(`/members/${membershipId}/hand-over`);

test('members are listed by role, before the invites', async ({ farm }) => {
  await sendInvite(farm, 'anna@example.org', 'operator');

  expect(await listMembers(farm)).toMatchObject([
    { displayName: 'owner', role: 'owner', status: 'active' },
    { displayName: 'operator', role: 'operator', status: 'active' },
    { displayName: 'viewer', role: 'viewer', status: 'active' },
    { displayName: null, inviteEmail: 'anna@example.org', status: 'pending' },
  ]);
});

test('a role change applies to the next request', async ({ farm }) => {
  const id = await getMembershipId(farm, farm.operator);

  await farm.owner.api.patch(`/members/${id}`).send({ role: 'viewer' }).expect(200);

  expect((await farm.operator.api.delete(`/zones/${farm.zone.id}`)).status).toBe(403);
});

test('the next request of a removed member fails', async ({ farm }) => {
  await farm.owner.api.delete(`/members/${await getMembershipId(farm, farm.viewer)}`).expect(204);

  expect((await getSite(farm, farm.viewer)).status).toBe(404);
  expect((await farm.viewer.api.get('/sites')).body.items).toEqual([]);
});

test('the Owner cannot leave, be removed or be demoted', async ({ farm }) => {
  const { api } = farm.owner;
  const id = await getMembershipId(farm, farm.owner);

  const responses = [
    await api.post(`/sites/${farm.site.id}/leave`),
    await api.delete(`/members/${id}`),
    await api.patch(`/members/${id}`).send({ role: 'viewer' }),
  ];

  expect(responses.map(({ body }) => body.code)).toEqual(Array(3).fill('owner_must_hand_over'));
});

test('handing over makes the former Owner an Operator', async ({ farm }) => {
  await handOver(farm, await getMembershipId(farm, farm.viewer)).expect(204);

  expect((await getSite(farm, farm.viewer)).body.role).toBe('owner');
  expect((await getSite(farm, farm.owner)).body).toMatchObject({
    role: 'operator',
    ownerId: farm.viewer.id,
  });
});

test('a site cannot be handed to an invite', async ({ farm }) => {
  const invite = await sendInvite(farm, 'anna@example.org');

  expect((await handOver(farm, invite.body.id)).body.code).toBe('member_not_active');
});

test('of two concurrent hand-overs, one wins', async ({ farm }) => {
  const [, ...others] = await listMembers(farm);

  const responses = await Promise.all(others.map(({ id }) => handOver(farm, id)));

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 403]);
});

test('the database refuses a second Owner', async ({ server, farm }) => {
  const promotion = server.database
    .updateTable('memberships')
    .set({ role: 'owner' })
    .where('userId', '=', farm.viewer.id);

  await expect(promotion.execute()).rejects.toThrow('memberships_single_owner');
});

test('the database refuses a site without an Owner', async ({ server, farm }) => {
  const isOwner = ['userId', '=', farm.owner.id];
  const update = server.database.updateTable('memberships').where(...isOwner);
  const deletion = server.database.deleteFrom('memberships').where(...isOwner);

  await expect(update.set({ role: 'viewer' }).execute()).rejects.toThrow('sites_owner_membership');
  await expect(update.set({ status: 'removed' }).execute()).rejects.toThrow('owner_is_active');
  await expect(deletion.execute()).rejects.toThrow('sites_owner_membership');
});
