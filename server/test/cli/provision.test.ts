import { X509Certificate, createPrivateKey } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, mkdtemp, readFile, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect, createServer } from 'node:tls';
import { describe, expect, test as baseTest } from 'vitest';
import { listenOnLoopback } from '../../dev/listen.js';
import { createProvisionProgram } from '../../src/cli/provisionProgram.js';
import { createDatabase, createPool } from '../../src/database/database.js';
import { createLogger } from '../../src/logger.js';
import { createTestDatabase } from '../support/testDatabase.js';

const test = baseTest.extend({
  async cli({}, use) {
    const directory = await mkdtemp(join(tmpdir(), 'steading-provision-'));
    const testDatabase = await createTestDatabase();
    const database = createDatabase(createPool(testDatabase.url, 1, createLogger('silent')));
    const globalArguments = ['--directory', directory, '--database-url', testDatabase.url];
    const run = (...args) => {
      const program = createProvisionProgram(() => {});
      for (const command of program.commands) command.configureOutput({ writeErr: () => {} });
      return program.parseAsync([...globalArguments, ...args], { from: 'user' });
    };
    await run('init', '--hosts', 'MQTT.example.com, 127.0.0.1');

    await use({
      directory,
      run,
      addPump: (serial) => run('add', '--kind', 'pump', '--serial', serial),
      readText: (path) => readFile(join(directory, path), 'utf8'),
      getInventory: () => database.selectFrom('inventory').selectAll().orderBy('serial').execute(),
    });
    await database.destroy();
    await Promise.all([testDatabase.drop(), rm(directory, { recursive: true })]);
  },
});

async function readKeyPair(cli, basePath) {
  return {
    cert: await cli.readText(`${basePath}.crt`),
    key: await cli.readText(`${basePath}.key`),
  };
}

/** Returns the verdict of a TLS server that uses the broker's files and revocation list. */
async function getHandshakeResult(cli, keyPair) {
  const ca = await cli.readText('broker/ca.crt');
  const server = createServer({
    ...(await readKeyPair(cli, 'broker/broker')),
    ca,
    crl: await cli.readText('broker/crl.pem'),
    requestCert: true,
    rejectUnauthorized: false,
  });
  connect({ host: '127.0.0.1', port: await listenOnLoopback(server, 0), ca, ...keyPair }).resume();
  const [socket] = await once(server, 'secureConnection');
  socket.end();
  server.close();
  return socket.authorized ? 'accepted' : socket.authorizationError;
}

const readDeviceKeyPair = (cli, serial) => readKeyPair(cli, `devices/${serial}/device`);

describe('provision init', () => {
  test('issues a broker certificate for the given hosts', async ({ cli }) => {
    const certificate = new X509Certificate(await cli.readText('broker/broker.crt'));

    expect(certificate.subjectAltName).toBe('DNS:mqtt.example.com, IP Address:127.0.0.1');
  });

  test('never overwrites an authority', async ({ cli }) => {
    const key = await cli.readText('authority/ca.key');

    await expect(cli.run('init', '--hosts', 'localhost')).rejects.toThrow('already holds');

    expect(await cli.readText('authority/ca.key')).toBe(key);
  });
});

describe('provision add', () => {
  test('normalizes a typed serial and uses it as the common name', async ({ cli }) => {
    await cli.run(
      'add',
      '--kind',
      'Pump',
      '--serial',
      'ab12-cd34',
      '--metrics',
      'Current, voltage',
    );

    const { cert, key } = await readDeviceKeyPair(cli, 'AB12CD34');
    expect(new X509Certificate(cert).subject).toBe('CN=AB12CD34');
    expect(new X509Certificate(cert).checkPrivateKey(createPrivateKey(key))).toBe(true);
    expect(await cli.getInventory()).toMatchObject([
      { serial: 'AB12CD34', kind: 'pump', metrics: ['current', 'voltage'], hasOutput: true },
    ]);
  });

  test('gives a batch random serials and one label each', async ({ cli }) => {
    await cli.run('add', '--kind', 'sensor', '--metrics', 'humidity', '--count', '3');

    const serials = (await cli.getInventory()).map(({ serial }) => serial);
    const fileNames = await readdir(join(cli.directory, 'devices'));
    const sheet = await cli.readText(`devices/${fileNames.find((name) => name.endsWith('.html'))}`);
    const labels = [...sheet.matchAll(/<code>(.+?)</g)].map(([, text]) => text.replaceAll(' ', ''));
    expect(serials).toEqual(Array(3).fill(expect.stringMatching(/^[A-Z0-9]{12}$/)));
    expect(labels.sort()).toEqual(serials.sort());
  });

  test('makes every private key readable by its owner only', async ({ cli }) => {
    await cli.addPump('AB12CD34');

    const paths = await readdir(cli.directory, { recursive: true });
    const keyPaths = paths.filter((path) => path.endsWith('.key'));
    const stats = await Promise.all(keyPaths.map((path) => stat(join(cli.directory, path))));
    expect(stats.map(({ mode }) => mode & 0o777)).toEqual(Array(5).fill(0o600));
  });

  test('refuses a serial that exists and keeps its certificate', async ({ cli }) => {
    await cli.addPump('AB12CD34');
    const keyPair = await readDeviceKeyPair(cli, 'AB12CD34');

    await expect(cli.addPump('AB12CD34')).rejects.toThrow('Already in the inventory: AB12CD34');

    expect(await readDeviceKeyPair(cli, 'AB12CD34')).toEqual(keyPair);
  });

  test('adds nothing to the inventory when the certificate cannot be written', async ({ cli }) => {
    await mkdir(join(cli.directory, 'devices', 'AB12CD34'), { recursive: true });

    await expect(cli.addPump('AB12CD34')).rejects.toThrow('EEXIST');

    expect(await cli.getInventory()).toEqual([]);
  });

  test('names the cause of an invalid argument', async ({ cli }) => {
    await expect(cli.addPump('../short')).rejects.toThrow('Expected 8 to 24 letters or digits');
    await expect(cli.run('add', '--kind', 'tractor')).rejects.toThrow('"pump"');
    await expect(cli.run('add', '--kind', 'sensor')).rejects.toThrow('needs --metrics');
  });
});

describe('provision revoke', () => {
  test('locks out each revoked certificate and no other', async ({ cli }) => {
    const serials = ['DEVICE01', 'DEVICE02', 'DEVICE03'];
    for (const serial of serials) await cli.addPump(serial);

    await cli.run('revoke', 'DEVICE01');
    await cli.run('revoke', 'device02');

    const results = serials.map(async (serial) =>
      getHandshakeResult(cli, await readDeviceKeyPair(cli, serial)),
    );
    expect(await Promise.all(results)).toEqual(['CERT_REVOKED', 'CERT_REVOKED', 'accepted']);
  });

  test('marks the inventory row', async ({ cli }) => {
    await cli.addPump('AB12CD34');

    await cli.run('revoke', 'AB12CD34');

    expect(await cli.getInventory()).toMatchObject([{ revokedAt: expect.any(Date) }]);
  });

  test('refuses an unknown serial', async ({ cli }) => {
    await expect(cli.run('revoke', 'AB12CD34')).rejects.toThrow('is not in the inventory');
  });
});

describe('provision reissue', () => {
  test('locks out the old certificate and admits the new one', async ({ cli }) => {
    await cli.addPump('AB12CD34');
    const oldKeyPair = await readDeviceKeyPair(cli, 'AB12CD34');

    await cli.run('reissue', 'AB12CD34');

    expect(await getHandshakeResult(cli, oldKeyPair)).toBe('CERT_REVOKED');
    expect(await getHandshakeResult(cli, await readDeviceKeyPair(cli, 'AB12CD34'))).toBe(
      'accepted',
    );
  });

  test('reinstates a revoked device', async ({ cli }) => {
    await cli.addPump('AB12CD34');
    await cli.run('revoke', 'AB12CD34');

    await cli.run('reissue', 'AB12CD34');

    expect(await cli.getInventory()).toMatchObject([{ revokedAt: null }]);
  });
});

test('provision reissue-broker replaces the hosts of the broker certificate', async ({ cli }) => {
  await cli.run('reissue-broker', '--hosts', 'farm.example.com');

  const certificate = new X509Certificate(await cli.readText('broker/broker.crt'));
  expect(certificate.subjectAltName).toBe('DNS:farm.example.com');
});
