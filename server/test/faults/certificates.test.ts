import { join } from 'node:path';
import { expect } from 'vitest';
import { createAuthority } from '../../src/certificates/authority.js';
import { readCredentials } from '../../src/certificates/certificateFiles.js';
import {
  createDeviceCertificate,
  getDeviceDirectory,
  revokeDeviceCertificate,
} from '../../src/certificates/certificateStore.js';
import { issueClientCertificate } from '../../src/certificates/issuance.js';
import { connectClient, test } from './fixtures.js';
import { countReadings, publishValues, readTotals } from './telemetryLoad.js';

const SERIAL = 'AB12CD34';

async function isAccepted(stack, credentials) {
  const identity = {
    brokerUrl: stack.broker.url,
    caPem: stack.certificateStore.authority.certificatePem,
    ...credentials,
  };
  const client = await connectClient(identity).catch(() => null);
  await client?.endAsync();
  return client !== null;
}

test('a client without a certificate is refused', async ({ stack }) => {
  expect(await isAccepted(stack, {})).toBe(false);
});

test('a certificate of another authority is refused', async ({ stack }) => {
  expect(
    await isAccepted(stack, await issueClientCertificate(await createAuthority(), SERIAL)),
  ).toBe(false);
});

test('a certificate is accepted until it is revoked', async ({ stack }) => {
  await createDeviceCertificate(stack.certificateStore, SERIAL);
  const credentials = await readCredentials(
    join(getDeviceDirectory(stack.certificateStore, SERIAL), 'device'),
  );
  expect(await isAccepted(stack, credentials)).toBe(true);

  await revokeDeviceCertificate(stack.certificateStore, SERIAL);
  await stack.broker.stop();
  await stack.broker.start();

  expect(await isAccepted(stack, credentials)).toBe(false);
});

test('a device cannot publish on the topics of another', async ({ stack, farm, connectAs }) => {
  const [device, otherDevice] = [await farm.claimDevice(), await farm.claimDevice()];
  const client = await connectAs(device.serial);

  await publishValues(client, otherDevice.serial, [7]);
  // Messages keep their order, so the forbidden one would be stored before this one.
  await publishValues(client, device.serial, [3]);

  await expect.poll(() => countReadings(stack.database)).toBeGreaterThan(0);
  expect((await readTotals(stack.database)).readingSum).toBe(3);
});

test('a device does not receive the commands of another', async ({ farm, connectAs }) => {
  const [device, otherDevice] = [await farm.claimDevice(), await farm.claimDevice()];
  const client = await connectAs(device.serial);
  const receivedTopics = [];
  client.on('message', (topic) => receivedTopics.push(topic));
  await client.subscribeAsync('devices/+/cmd');

  for (const { id } of [otherDevice, device]) {
    await farm.operator.api.post(`/devices/${id}/commands`).send({ action: 'off' }).expect(202);
  }

  await expect.poll(() => receivedTopics).toEqual([`devices/${device.serial}/cmd`]);
});
