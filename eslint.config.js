const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

// A layer may import the layers after it, and never one before it.
const LAYERS = [
  ['app'],
  ['src/components'],
  ['src/hooks'],
  ['src/stores'],
  ['src/usecases'],
  ['src/db', 'src/storage', 'src/services'],
  ['src/engines'],
  ['src/catalog'],
  ['src/theme', 'src/utils'],
  ['src/types'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'A layer must not import a layer above it (docs/architecture.md).',
}));

const devZone = {
  target: ['index.tsx', 'app', 'src', 'modules', 'plugins', 'scripts'],
  from: 'dev',
  message: 'Only tests may import from dev/.',
};

const testZone = {
  target: ['index.tsx', 'app', 'src', 'modules', 'plugins', 'dev'],
  from: ['test', 'e2e', 'scripts'],
  message: 'App code must not import tests or scripts.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/.build/', 'ios/', 'android/', 'test-results/']),
  expoConfig,
  prettierConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: './tsconfig.json' } },
      // Without this setting, the import rules parse every imported package.
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      // Metro resolves bundled assets through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(mp4|m4a|wav|webp|png|ttf)$'] }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { zones: [...layerZones, devZone, testZone] }] },
  },
  {
    files: ['src/engines/**', 'src/catalog/**', 'src/types/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|@react)', message: 'This layer must load in plain Node.' }] },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
