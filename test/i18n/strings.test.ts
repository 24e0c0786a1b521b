import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { en } from '../../src/i18n/en';

const SOURCE_DIRECTORY = join(__dirname, '../../src');

function listKeys(strings, prefix = '') {
  return Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string' || Array.isArray(value)
      ? prefix + name.replace(/_(zero|one|other)$/, '')
      : listKeys(value, `${prefix}${name}.`),
  );
}

/** One pattern per key literal in the source. A `${…}` in a template matches one key segment. */
function listKeyPatterns() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((path) => /\.tsx?$/.test(path))
    .flatMap((path) => {
      const source = readFileSync(join(SOURCE_DIRECTORY, path), 'utf8');
      return [...source.matchAll(/['`](\w+\.(?:[\w.]|\$\{[^}]*\})+)(?=['`])/g)];
    })
    .map(
      ([, key]) => new RegExp(`^${key.replace(/\$\{[^}]*\}/g, '\\w+').replaceAll('.', '\\.')}$`),
    );
}

test('every string is used by the source', () => {
  const patterns = listKeyPatterns();

  const unusedKeys = listKeys(en).filter((key) => !patterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});
