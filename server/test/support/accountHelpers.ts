import { sql } from 'kysely';
import { expect } from 'vitest';

export const SITE_REQUEST = {
  name: 'Hill Farm',
  type: 'farm',
  lat: 54.97,
  lon: -2.1,
  timezone: 'Europe/London',
};

/** Returns the code from the mail. */
export async function requestCode(server, email) {
  await server.createClient().post('/auth/request-code').send({ email }).expect(204);
  return /\d{6}/.exec(server.mailServer.getMessages(email.trim())[0].text)[0];
}

export function verifyCode(server, email, code) {
  return server.createClient().post('/auth/verify').send({ email, code });
}

export async function signIn(server, email) {
  const { body } = await verifyCode(server, email, await requestCode(server, email)).expect(200);
  return { ...body.user, token: body.token, api: server.createClient(body.token) };
}

export async function listMembers(farm) {
  return (await farm.owner.api.get(`/sites/${farm.site.id}/members`).expect(200)).body.items;
}

export async function getMembershipId(farm, { email }) {
  return (await listMembers(farm)).find(({ inviteEmail }) => inviteEmail === email).id;
}

export function sendInvite(farm, email, role = 'viewer') {
  return farm.owner.api.post('/members/invite').send({ siteId: farm.site.id, email, role });
}

export async function listJobs({ database }) {
  return (await sql`SELECT * FROM graphile_worker._private_jobs`.execute(database)).rows;
}

/** Jobs wait in real time, for grouping or a retry; this makes them due. */
async function expediteJobs({ database }) {
  await sql`UPDATE graphile_worker._private_jobs SET run_at = now() WHERE run_at > now()`.execute(
    database,
  );
  await sql`SELECT pg_notify('jobs:insert', '{"count":1}')`.execute(database);
}

export async function waitUntilJobsFinish(server) {
  await expect
    .poll(async () => {
      await expediteJobs(server);
      return listJobs(server);
    })
    .toEqual([]);
}

/** The tables, the job queue's included, in which any row contains `text`. */
export async function listTablesContaining({ database }, text) {
  const { rows: tables } = await sql`
    SELECT schemaname || '.' || tablename AS name FROM pg_tables
    WHERE schemaname IN ('public', 'graphile_worker')`.execute(database);
  const names = [];
  for (const { name } of tables) {
    const { rows } = await sql`
      SELECT FROM ${sql.raw(name)} AS record WHERE strpos(lower(record::text), ${text}) > 0
    `.execute(database);
    if (rows.length > 0) names.push(name);
  }
  return names;
}
