import { existsSync } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Credentials } from '../src/certificates/authority.js';
import {
  createCertificateStore,
  openCertificateStore,
} from '../src/certificates/certificateStore.js';

const CERTIFICATE_DIRECTORY = fileURLToPath(new URL('../.dev-data/certificates', import.meta.url));

/** Created on first use and kept, so that a device's certificate stays valid across restarts. */
export async function loadDevAuthority(): Promise<Credentials> {
  if (!existsSync(CERTIFICATE_DIRECTORY)) {
    // Of several servers that start at once, the first rename wins and the others read its result.
    const temporaryDirectory = `${CERTIFICATE_DIRECTORY}-${process.pid}`;
    await createCertificateStore(temporaryDirectory, ['localhost']);
    await rename(temporaryDirectory, CERTIFICATE_DIRECTORY).catch(() =>
      rm(temporaryDirectory, { recursive: true }),
    );
  }
  return (await openCertificateStore(CERTIFICATE_DIRECTORY)).authority;
}
