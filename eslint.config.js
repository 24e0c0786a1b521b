const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

module.exports = defineConfig(
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    '**/*.generated.ts',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  { rules: { 'max-lines': ['error', 300], 'import/no-named-as-default-member': 'off' } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: typescriptEslint.configs.recommended.at(-1).rules,
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // React Navigation's global route types are declared by merging into its namespace.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/test/**'] }] },
  },
  {
    // A jest.mock factory cannot use imports.
    files: ['test/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
