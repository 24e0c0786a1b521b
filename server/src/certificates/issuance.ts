import 'reflect-metadata';
import { isIP } from 'node:net';
import * as x509 from '@peculiar/x509';
import { getValidityStart, type Credentials } from './authority.js';
import { KEY_ALGORITHM, exportPrivateKey, generateKeyPair, importPrivateKey } from './keyPair.js';

async function issueCertificate(
  authority: Credentials,
  commonName: string,
  extensions: x509.Extension[],
): Promise<Credentials> {
  const issuer = new x509.X509Certificate(authority.certificatePem);
  const keys = await generateKeyPair();
  const certificate = await x509.X509CertificateGenerator.create({
    subject: [{ CN: [commonName] }],
    issuer: issuer.subjectName,
    notBefore: getValidityStart(),
    notAfter: issuer.notAfter,
    signingAlgorithm: KEY_ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: await importPrivateKey(authority.privateKeyPem),
    extensions: [
      new x509.BasicConstraintsExtension(false, undefined, true),
      new x509.KeyUsagesExtension(x509.KeyUsageFlags.digitalSignature, true),
      await x509.AuthorityKeyIdentifierExtension.create(issuer.publicKey),
      ...extensions,
    ],
  });
  return {
    certificatePem: `${certificate.toString('pem')}\n`,
    privateKeyPem: exportPrivateKey(keys.privateKey),
  };
}

/** `hosts` lists every DNS name and IP address that clients use to reach the broker. */
export function issueBrokerCertificate(
  authority: Credentials,
  hosts: string[],
): Promise<Credentials> {
  return issueCertificate(authority, 'Steading broker', [
    new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.serverAuth]),
    new x509.SubjectAlternativeNameExtension(
      hosts.map((host) => ({ type: isIP(host) ? 'ip' : 'dns', value: host })),
    ),
  ]);
}

/**
 * `commonName` is the identity that the broker's ACL checks: a device's serial, or one of
 * SERVER_CLIENT_IDS. The certificate is valid for client authentication only, so a stolen device
 * key cannot impersonate the broker.
 */
export function issueClientCertificate(
  authority: Credentials,
  commonName: string,
): Promise<Credentials> {
  return issueCertificate(authority, commonName, [
    new x509.ExtendedKeyUsageExtension([x509.ExtendedKeyUsage.clientAuth]),
  ]);
}
