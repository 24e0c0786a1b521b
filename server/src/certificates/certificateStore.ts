/**
 * The operator's certificate directory. Each subdirectory holds what one party needs:
 *
 *   authority/         ca.crt, ca.key
 *   broker/            ca.crt, broker.crt, broker.key, crl.pem
 *   server/            ca.crt, control.crt, control.key, telemetry.crt, telemetry.key
 *   devices/<serial>/  ca.crt, device.crt, device.key
 */
import { existsSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { SERVER_CLIENT_IDS } from '../mqtt/clientIds.js';
import { createAuthority, type Credentials } from './authority.js';
import {
  createPrivateDirectory,
  readCredentials,
  replaceFile,
  writeCredentials,
} from './certificateFiles.js';
import { issueBrokerCertificate, issueClientCertificate } from './issuance.js';
import { addToRevocationList, createRevocationList } from './revocationList.js';

export interface CertificateStore {
  directory: string;
  authority: Credentials;
}

/** Creates the authority, an empty revocation list, and the broker's and server's certificates. */
export async function createCertificateStore(
  directory: string,
  brokerHosts: string[],
): Promise<CertificateStore> {
  if (existsSync(join(directory, 'authority'))) {
    throw new Error(`${directory} already holds a certificate authority; it was left unchanged`);
  }
  const authority = await createAuthority();
  const store = { directory, authority };
  await createPrivateDirectory(join(directory, 'authority'));
  await writeCredentials(join(directory, 'authority', 'ca'), authority);

  await createPeerDirectory(store, join(directory, 'broker'));
  await replaceFile(getRevocationListPath(store), await createRevocationList(authority));
  await writeBrokerCertificate(store, brokerHosts);

  await createPeerDirectory(store, join(directory, 'server'));
  for (const [sessionName, clientId] of Object.entries(SERVER_CLIENT_IDS)) {
    const credentials = await issueClientCertificate(authority, clientId);
    await writeCredentials(join(directory, 'server', sessionName), credentials);
  }
  return store;
}

export async function openCertificateStore(directory: string): Promise<CertificateStore> {
  if (!existsSync(join(directory, 'authority'))) {
    throw new Error(`${directory} holds no certificate authority; create one with "init"`);
  }
  return { directory, authority: await readCredentials(join(directory, 'authority', 'ca')) };
}

async function createPeerDirectory(store: CertificateStore, directory: string): Promise<void> {
  await createPrivateDirectory(directory);
  await replaceFile(join(directory, 'ca.crt'), store.authority.certificatePem);
}

export function getRevocationListPath(store: CertificateStore): string {
  return join(store.directory, 'broker', 'crl.pem');
}

export function getDeviceDirectory(store: CertificateStore, serial: string): string {
  return join(store.directory, 'devices', serial);
}

export async function writeBrokerCertificate(
  store: CertificateStore,
  hosts: string[],
): Promise<void> {
  const credentials = await issueBrokerCertificate(store.authority, hosts);
  await writeCredentials(join(store.directory, 'broker', 'broker'), credentials);
}

/** Rejects if the device has a directory: overwriting its certificate would prevent revocation. */
export async function createDeviceCertificate(
  store: CertificateStore,
  serial: string,
): Promise<void> {
  await createPeerDirectory(store, getDeviceDirectory(store, serial));
  await writeDeviceCertificate(store, serial);
}

export async function deleteDeviceCertificate(
  store: CertificateStore,
  serial: string,
): Promise<void> {
  await rm(getDeviceDirectory(store, serial), { recursive: true });
}

async function writeDeviceCertificate(store: CertificateStore, serial: string): Promise<void> {
  const credentials = await issueClientCertificate(store.authority, serial);
  await writeCredentials(join(getDeviceDirectory(store, serial), 'device'), credentials);
}

export async function revokeDeviceCertificate(
  store: CertificateStore,
  serial: string,
): Promise<void> {
  const listPath = getRevocationListPath(store);
  const listPem = await readFile(listPath, 'utf8');
  const certificatePath = join(getDeviceDirectory(store, serial), 'device.crt');
  const certificatePem = await readFile(certificatePath, 'utf8');
  await replaceFile(listPath, await addToRevocationList(store.authority, listPem, certificatePem));
}

/** Revokes the device's current certificate and writes a new one in its place. */
export async function replaceDeviceCertificate(
  store: CertificateStore,
  serial: string,
): Promise<void> {
  await revokeDeviceCertificate(store, serial);
  await writeDeviceCertificate(store, serial);
}
