// Fails when a build in the given directories was compiled from a file in dev/, test/ or e2e/.
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const DEVELOPMENT_PATH = /(^|\/)(dev|test|e2e)\//;

for (const buildDirectory of process.argv.slice(2)) {
  const projectSources = readdirSync(buildDirectory, { recursive: true })
    .filter((path) => path.endsWith('.map'))
    .flatMap((path) => JSON.parse(readFileSync(join(buildDirectory, path), 'utf8')).sources)
    .filter((source) => !source.includes('node_modules/'));
  if (projectSources.length === 0) throw new Error(`${buildDirectory} holds no source maps`);

  const developmentSources = projectSources.filter((source) => DEVELOPMENT_PATH.test(source));
  if (developmentSources.length > 0) {
    throw new Error(`${buildDirectory} holds development files: ${developmentSources.join(', ')}`);
  }
  console.log(`${buildDirectory}: ${projectSources.length} source files, all production code`);
}
