import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

/** A module imports only from the layers after its own. */
const LAYERS = [
  ['routes', 'ingest', 'jobs'],
  ['operations'],
  ['routines', 'safety', 'history', 'dashboard'],
  ['commands', 'notifications'],
  ['alerts', 'weather', 'devices', 'readings'],
  ['sites', 'accounts'],
  ['http', 'database', 'mqtt', 'mail', 'certificates'],
];

const layerZones = LAYERS.slice(1).map((modules, index) => ({
  target: modules.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1).flatMap((names) => names.map((name) => `./src/${name}`)),
}));

export default defineConfig(
  { ignores: ['dist', '.dev-data', 'bench/node-red', '**/*.generated.ts'] },
  eslint.configs.recommended,
  typescript.configs.recommended,
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts'],
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './src', from: './dev' }] },
      ],
    },
  },
  // Vitest reads a fixture's dependencies from its destructured first parameter, even if empty.
  { files: ['test/**'], rules: { 'no-empty-pattern': 'off' } },
);
