import { Command, Option } from 'commander';
import {
  createCertificateStore,
  getDeviceDirectory,
  getRevocationListPath,
  openCertificateStore,
  writeBrokerCertificate,
} from '../certificates/certificateStore.js';
import { systemClock } from '../clock.js';
import { createDatabase, createPool } from '../database/database.js';
import type { DeviceKind } from '../database/schema.generated.js';
import type { Metric } from '../devices/metricCatalog.js';
import { createLogger } from '../logger.js';
import { parseCount, parseHosts, parseKind, parseMetrics, parseSerial } from './argumentParsers.js';
import { provisionDevices, reissueDevice, revokeDevice } from './provisioning.js';
import type { ProvisioningContext } from './provisioning.js';
import { generateSerial } from './serials.js';

const HOSTS_DESCRIPTION = "the broker's host names and IP addresses, separated by commas";

interface AddOptions {
  kind: DeviceKind;
  metrics: Metric[];
  output: boolean;
  serial?: string;
  count: number;
}

export function createProvisionProgram(printLine: (line: string) => void): Command {
  const program = new Command('provision')
    .description('Manages the device inventory and the certificates for MQTT.')
    .exitOverride()
    .configureHelp({ showGlobalOptions: true })
    .addOption(
      new Option('--directory <path>', 'the certificate directory')
        .env('CERTIFICATE_DIRECTORY')
        .makeOptionMandatory(),
    )
    .addOption(new Option('--database-url <url>', 'the PostgreSQL address').env('DATABASE_URL'));
  const getOptions = (): { directory: string; databaseUrl?: string } => program.opts();

  async function runWithContext(
    run: (context: ProvisioningContext) => Promise<void>,
  ): Promise<void> {
    const { directory, databaseUrl } = getOptions();
    if (!databaseUrl) throw new Error('Set DATABASE_URL or pass --database-url');
    const store = await openCertificateStore(directory);
    const database = createDatabase(createPool(databaseUrl, 1, createLogger('warn')));
    await run({ database, store }).finally(() => database.destroy());
  }

  program
    .command('init')
    .description("create the certificate authority and the broker's and server's certificates")
    .requiredOption('--hosts <list>', HOSTS_DESCRIPTION, parseHosts)
    .action(async ({ hosts }: { hosts: string[] }) => {
      const store = await createCertificateStore(getOptions().directory, hosts);
      printLine(`Created authority/, broker/ and server/ in ${store.directory}`);
    });

  program
    .command('add')
    .description('add devices to the inventory, with certificates and a sheet of QR labels')
    .requiredOption('--kind <kind>', 'the device kind, such as pump or sensor', parseKind)
    .option(
      '--metrics <list>',
      'the metrics that it reports, separated by commas',
      parseMetrics,
      [],
    )
    .option('--no-output', 'it has no switchable output (implied for a sensor)')
    .option('--serial <serial>', 'its serial (default: a random one)', parseSerial)
    .addOption(
      new Option('--count <number>', 'the number of devices')
        .argParser(parseCount)
        .default(1)
        .conflicts('serial'),
    )
    .action(({ kind, metrics, output, serial, count }: AddOptions) =>
      runWithContext(async (context) => {
        const hasOutput = output && kind !== 'sensor';
        if (!hasOutput && metrics.length === 0) {
          throw new Error('A device without an output needs --metrics');
        }
        const serials = serial ? [serial] : Array.from({ length: count }, generateSerial);
        const items = serials.map((value) => ({ serial: value, kind, metrics, hasOutput }));
        const labelSheetPath = await provisionDevices(context, items);
        for (const value of serials)
          printLine(`${value} ${getDeviceDirectory(context.store, value)}`);
        printLine(`Labels: ${labelSheetPath}`);
      }),
    );

  program
    .command('revoke')
    .description("revoke a device's certificate and make the server ignore the device")
    .argument('<serial>', "the device's serial", parseSerial)
    .action((serial: string) =>
      runWithContext(async (context) => {
        await revokeDevice(context, serial, systemClock.now());
        printLine(`Revoked ${serial}`);
        printLine(`Install ${getRevocationListPath(context.store)} and reload the broker`);
      }),
    );

  program
    .command('reissue')
    .description("revoke a device's certificate and issue a new one")
    .argument('<serial>', "the device's serial", parseSerial)
    .action((serial: string) =>
      runWithContext(async (context) => {
        await reissueDevice(context, serial);
        printLine(`${serial} ${getDeviceDirectory(context.store, serial)}`);
        printLine(`Install ${getRevocationListPath(context.store)} and reload the broker`);
      }),
    );

  program
    .command('reissue-broker')
    .description("replace the broker's certificate, such as after a change of host name")
    .requiredOption('--hosts <list>', HOSTS_DESCRIPTION, parseHosts)
    .action(async ({ hosts }: { hosts: string[] }) => {
      const store = await openCertificateStore(getOptions().directory);
      await writeBrokerCertificate(store, hosts);
      printLine(`Install broker/ from ${store.directory} and reload the broker`);
    });

  return program;
}
