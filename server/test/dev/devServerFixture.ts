import supertest from 'supertest';
import { startDevServer } from '../../dev/devServer.js';
import { parseDevSettings } from '../../dev/settings.js';

/** A dev server on free ports, with a supertest agent for its console and for each demo role. */
export async function startDevServerFixture(databaseUrl, environment) {
  const ports = { PORT: '0', MQTT_PORT: '0', DEV_CONSOLE_PORT: '0' };
  const settings = parseDevSettings({ ...ports, DATABASE_URL: databaseUrl, ...environment });
  const server = await startDevServer(settings);

  return {
    ...server,
    devConsole: supertest.agent(server.consoleUrl),
    async signIn(role) {
      const { body } = await supertest(server.apiUrl)
        .post('/dev/sign-in')
        .send({ role })
        .expect(200);
      return supertest.agent(server.apiUrl).auth(body.token, { type: 'bearer' });
    },
  };
}
