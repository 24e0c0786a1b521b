import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Credentials } from './authority.js';

const PRIVATE_FILE_MODE = 0o600;
const PRIVATE_DIRECTORY_MODE = 0o700;

/** Rejects with EEXIST if `directory` exists, so that no key in it is ever overwritten. */
export async function createPrivateDirectory(directory: string): Promise<void> {
  await mkdir(join(directory, '..'), { recursive: true, mode: PRIVATE_DIRECTORY_MODE });
  await mkdir(directory, { mode: PRIVATE_DIRECTORY_MODE });
}

/** Readers see the old content or the new content, never a partial file. */
export async function replaceFile(path: string, content: string, mode?: number): Promise<void> {
  const temporaryPath = `${path}.${process.pid}.tmp`;
  await writeFile(temporaryPath, content, { mode, flush: true });
  await rename(temporaryPath, path);
}

/** Writes `<basePath>.crt` and `<basePath>.key`; only the owner can read the key. */
export async function writeCredentials(basePath: string, credentials: Credentials): Promise<void> {
  await replaceFile(`${basePath}.key`, credentials.privateKeyPem, PRIVATE_FILE_MODE);
  await replaceFile(`${basePath}.crt`, credentials.certificatePem);
}

export async function readCredentials(basePath: string): Promise<Credentials> {
  return {
    certificatePem: await readFile(`${basePath}.crt`, 'utf8'),
    privateKeyPem: await readFile(`${basePath}.key`, 'utf8'),
  };
}
