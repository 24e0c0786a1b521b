import { createAuthority, type Credentials } from '../src/certificates/authority.js';
import { issueBrokerCertificate, issueClientCertificate } from '../src/certificates/issuance.js';
import { SERVER_CLIENT_IDS } from '../src/mqtt/clientIds.js';
import type { MqttSettings } from '../src/mqtt/connection.js';

export interface DevCertificates {
  authority: Credentials;
  broker: Credentials;
  mqttCredentials: Omit<MqttSettings, 'url'>;
}

/** Issues, in memory, the certificates of a broker on loopback and of the server's sessions. */
export async function createDevCertificates(
  existingAuthority?: Credentials,
): Promise<DevCertificates> {
  const authority = existingAuthority ?? (await createAuthority());
  return {
    authority,
    broker: await issueBrokerCertificate(authority, ['localhost', '127.0.0.1']),
    mqttCredentials: {
      caPem: authority.certificatePem,
      control: await issueClientCertificate(authority, SERVER_CLIENT_IDS.control),
      telemetry: await issueClientCertificate(authority, SERVER_CLIENT_IDS.telemetry),
    },
  };
}
