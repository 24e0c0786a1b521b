import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The installed Chromium: CHROMIUM_PATH, or the first on PATH. The tests download no browser. */
export function findChromium() {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories = process.env.PATH.split(path.delimiter);
  const candidates = configuredPath
    ? [configuredPath]
    : EXECUTABLE_NAMES.flatMap((name) =>
        directories.map((directory) => path.join(directory, name)),
      );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (executablePath) return executablePath;
  const location = configuredPath
    ? `at CHROMIUM_PATH (${configuredPath})`
    : `on PATH (as ${EXECUTABLE_NAMES.join(', ')})`;
  throw new Error(
    `Chromium was not found ${location}. Install it, or set CHROMIUM_PATH to its executable.`,
  );
}
