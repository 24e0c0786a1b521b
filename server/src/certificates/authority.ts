import 'reflect-metadata';
import * as x509 from '@peculiar/x509';
import { KEY_ALGORITHM, exportPrivateKey, generateKeyPair } from './keyPair.js';

const DAY_MS = 86_400_000;

/** An expired certificate disconnects equipment in the field, so certificates outlive it. */
const AUTHORITY_LIFETIME_MS = 30 * 365 * DAY_MS;

export interface Credentials {
  certificatePem: string;
  privateKeyPem: string;
}

/** Backdated by a day for peers with a slow clock. TLS checks real time, so no Clock is used. */
export function getValidityStart(): Date {
  return new Date(Date.now() - DAY_MS);
}

/** Creates the self-signed certificate authority that the broker, server and devices trust. */
export async function createAuthority(): Promise<Credentials> {
  const keys = await generateKeyPair();
  const certificate = await x509.X509CertificateGenerator.createSelfSigned({
    name: [{ CN: ['Steading device authority'] }],
    notBefore: getValidityStart(),
    notAfter: new Date(Date.now() + AUTHORITY_LIFETIME_MS),
    signingAlgorithm: KEY_ALGORITHM,
    keys,
    extensions: [
      new x509.BasicConstraintsExtension(true, 0, true),
      new x509.KeyUsagesExtension(
        x509.KeyUsageFlags.keyCertSign | x509.KeyUsageFlags.cRLSign,
        true,
      ),
      await x509.SubjectKeyIdentifierExtension.create(keys.publicKey),
    ],
  });
  return {
    certificatePem: `${certificate.toString('pem')}\n`,
    privateKeyPem: exportPrivateKey(keys.privateKey),
  };
}
