import { expect } from 'vitest';
import {
  getMembershipId,
  listMembers,
  sendInvite,
  waitUntilJobsFinish,
} from '../support/accountHelpers.js';
import { test as baseTest } from '../support/fixtures.js';
import { createUser } from '../support/testFarm.js';

const EMAIL = 'ben@example.org';
const WEEK_SEC = 7 * 24 * 60 * 60;

const test = baseTest.extend({
  invitee: async ({ server }, use) => use(await createUser(server, { email: EMAIL })),
  invite: async ({ farm }, use) =>
    use((await sendInvite(farm, ' Ben@Example.org').expect(201)).body),
});

const listInvites = async ({ api }) => (await api.get('/invites')).body.items;
const acceptInvite = ({ api }, { id }) => api.post(`/members/${id}/accept`);

test('an invite is mailed, and listed for its address', async ({ server, invitee, invite }) => {
  await waitUntilJobsFinish(server);

  expect(server.mailServer.getMessages()).toMatchObject([
    { to: EMAIL, subject: 'owner invited you to “Willow Creek” on Steading' },
  ]);
  expect(await listInvites(invitee)).toMatchObject([
    { id: invite.id, siteName: 'Willow Creek', invitedByName: 'owner', role: 'viewer' },
  ]);
});

test('a name with markup and line breaks stays text in the mail', async ({ server, farm }) => {
  const name = '<b>Farm</b>\r\nBcc: eve@example.org';
  await farm.owner.api.patch(`/sites/${farm.site.id}`).send({ name }).expect(200);

  await sendInvite(farm, EMAIL);
  await waitUntilJobsFinish(server);

  const text = expect.stringContaining('“<b>Farm</b> Bcc: eve@example.org”');
  expect(server.mailServer.getMessages()).toEqual([{ to: EMAIL, subject: text, text }]);
});

test('an invite gives access only once it is accepted', async ({ farm, invitee, invite }) => {
  await invitee.api.get(`/sites/${farm.site.id}`).expect(404);

  await acceptInvite(invitee, invite).expect(200);

  expect((await invitee.api.get(`/sites/${farm.site.id}`)).body.role).toBe('viewer');
  expect(await listInvites(invitee)).toEqual([]);
});

test('a declined invite cannot be accepted', async ({ invitee, invite }) => {
  await invitee.api.post(`/members/${invite.id}/decline`).expect(204);

  expect((await acceptInvite(invitee, invite)).body.code).toBe('invite_not_found');
});

test('a revoked invite cannot be accepted', async ({ farm, invitee, invite }) => {
  await farm.owner.api.delete(`/members/${invite.id}`).expect(204);

  expect((await acceptInvite(invitee, invite)).body.code).toBe('invite_not_found');
});

test('an invite to another address cannot be answered', async ({ farm, invite }) => {
  const acceptance = await acceptInvite(farm.viewer, invite);
  const refusal = await farm.viewer.api.post(`/members/${invite.id}/decline`);

  expect([acceptance.body.code, refusal.body.code]).toEqual(Array(2).fill('invite_not_found'));
});

test('an invite shows as expired after exactly 7 days', async ({ server, farm, invite }) => {
  server.clock.advance(WEEK_SEC - 1);
  expect((await listMembers(farm)).at(-1)).toMatchObject({ id: invite.id, status: 'pending' });

  server.clock.advance(1);

  expect((await listMembers(farm)).at(-1)).toMatchObject({ id: invite.id, status: 'expired' });
});

test('an expired invite cannot be accepted', async ({ server, invitee, invite }) => {
  server.clock.advance(WEEK_SEC);

  expect((await acceptInvite(invitee, invite)).body.code).toBe('invite_expired');
  expect(await listInvites(invitee)).toEqual([]);
});

test('an expired invite can be sent again', async ({ server, farm, invitee, invite }) => {
  await waitUntilJobsFinish(server);
  server.clock.advance(WEEK_SEC);

  await farm.owner.api.post(`/members/${invite.id}/resend`).expect(200);
  await waitUntilJobsFinish(server);

  expect(server.mailServer.getMessages(EMAIL)).toHaveLength(2);
  expect((await acceptInvite(invitee, invite)).status).toBe(200);
});

test('an invite that nobody answered is deleted after 90 days', async ({ server, invite }) => {
  await server.advanceClock(13 * WEEK_SEC, Infinity);

  const memberships = await server.database.selectFrom('memberships').select('id').execute();
  expect(memberships).toHaveLength(3);
  expect(memberships).not.toContainEqual({ id: invite.id });
});

test('an invite that cannot be sent is refused with its cause', async ({ farm, invite }) => {
  const getError = async (email, role) => (await sendInvite(farm, email, role)).body.errors[0];

  expect(await getError(farm.owner.email)).toMatchObject({ code: 'cannot_invite_self' });
  expect(await getError('Viewer@Example.com')).toMatchObject({ code: 'already_member' });
  expect(await getError(invite.inviteEmail)).toMatchObject({ code: 'already_invited' });
  expect(await getError('ben at example.org')).toMatchObject({ path: 'email' });
  expect(await getError('cara@example.org', 'owner')).toMatchObject({ path: 'role' });
});

test('a removed member cannot rejoin by accepting the old invite', async ({ farm }) => {
  const id = await getMembershipId(farm, farm.viewer);
  await farm.owner.api.delete(`/members/${id}`).expect(204);

  expect((await acceptInvite(farm.viewer, { id })).body.code).toBe('invite_not_found');
});

test('a member who left can be invited again in another role', async ({ farm }) => {
  await farm.viewer.api.post(`/sites/${farm.site.id}/leave`).expect(204);

  const { body: invite } = await sendInvite(farm, farm.viewer.email, 'operator');

  expect((await acceptInvite(farm.viewer, invite)).body.role).toBe('operator');
});

test('members and invites together are limited to 50', async ({ farm }) => {
  const responses = await Promise.all(
    Array.from({ length: 48 }, (_, index) => sendInvite(farm, `hand${index}@example.org`)),
  );

  expect(responses.filter(({ status }) => status !== 201)).toMatchObject([
    { body: { code: 'member_limit_reached' } },
  ]);
});

test('resending counts against the daily limit of 50 invites', async ({ farm, invite }) => {
  const responses = await Promise.all(
    Array.from({ length: 50 }, () => farm.owner.api.post(`/members/${invite.id}/resend`)),
  );

  expect(responses.filter(({ status }) => status === 429)).toHaveLength(1);
});
