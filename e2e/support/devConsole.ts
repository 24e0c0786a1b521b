import { createJsonClient } from './jsonClient';

const HEARTBEAT_SEC = 60;

/** The dev console's JSON routes, which docs/development.md lists. */
export function createDevConsole(consoleUrl) {
  const client = createJsonClient(consoleUrl);
  const listMail = (email) => client.get(`/mail?to=${encodeURIComponent(email)}`);
  const getDevice = ({ serial }) => client.get(`/devices/${serial}`);
  const advanceClock = (seconds) => client.post('/clock/advance', { seconds });

  return {
    ...client,
    listMail,
    /** One jump. Devices that miss three heartbeats in it may go offline. */
    advanceClock,
    /** Advances one minute at a time, so that every simulated device reports in each. */
    async advanceHeartbeats(heartbeatCount) {
      for (let index = 0; index < heartbeatCount; index++) await advanceClock(HEARTBEAT_SEC);
    },
    /** The newest code. An invitation may arrive after it. */
    async getSignInCode(email) {
      const mail = (await listMail(email)).find(({ subject }) => /\bcode\b/.test(subject));
      return /\d{6}/.exec(mail.text)[0];
    },
    getDevice,
    /** The action of each command that reached the device, oldest first. */
    async listReceivedActions(device) {
      return (await getDevice(device)).receivedCommands.map(({ action }) => action);
    },
    updateDevice: ({ serial }, changes) => client.patch(`/devices/${serial}`, changes),
    /** The inventory entry of a claimed device, such as one of the demo farm. */
    findDevice: async (name) => (await client.get('/devices')).find((item) => item.name === name),
  };
}
