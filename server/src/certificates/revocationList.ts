import 'reflect-metadata';
import * as x509 from '@peculiar/x509';
import { getValidityStart, type Credentials } from './authority.js';
import { KEY_ALGORITHM, importPrivateKey } from './keyPair.js';

/** An expired list makes the broker refuse every client, so it expires with the authority. */
async function signRevocationList(
  authority: Credentials,
  entries: x509.X509CrlEntryParams[],
): Promise<string> {
  const issuer = new x509.X509Certificate(authority.certificatePem);
  const list = await x509.X509CrlGenerator.create({
    issuer: issuer.subjectName,
    thisUpdate: getValidityStart(),
    nextUpdate: issuer.notAfter,
    signingAlgorithm: KEY_ALGORITHM,
    signingKey: await importPrivateKey(authority.privateKeyPem),
    entries,
  });
  return `${list.toString('pem')}\n`;
}

export function createRevocationList(authority: Credentials): Promise<string> {
  return signRevocationList(authority, []);
}

/** Returns a list that holds the entries of `revocationListPem` and `certificatePem`. */
export async function addToRevocationList(
  authority: Credentials,
  revocationListPem: string,
  certificatePem: string,
): Promise<string> {
  const list = new x509.X509Crl(revocationListPem);
  const certificate = new x509.X509Certificate(certificatePem);
  if (list.findRevoked(certificate)) return revocationListPem;

  return signRevocationList(authority, [
    ...list.entries.map(({ serialNumber, revocationDate }) => ({ serialNumber, revocationDate })),
    { serialNumber: certificate.serialNumber, revocationDate: new Date() },
  ]);
}
