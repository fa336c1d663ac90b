const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

/** Within the app, a folder imports only from the folders after it. */
const APP_LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'constants', 'domain'];
const BACKEND_LAYERS = ['routes', 'middleware', 'services', 'database'].map((layer) => `backend/src/${layer}`);
const PHONE_ONLY = APP_LAYERS.filter((layer) => layer !== 'domain' && layer !== 'constants');

const downwardsOnly = (layers) => layers.slice(1).map((target, i) => ({ target, from: layers.slice(0, i + 1) }));
const zones = [
  ...downwardsOnly(APP_LAYERS),
  ...downwardsOnly(BACKEND_LAYERS),
  { target: APP_LAYERS, from: ['backend', 'console'] },
  { target: 'backend', from: [...PHONE_ONLY, 'console'] },
  { target: 'console', from: [...PHONE_ONLY, 'backend'] },
  { target: ['backend', 'console'], from: 'constants', except: ['theme.ts'] },
];

const TESTS = ['tests/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist', 'data', '.expo', '.cache', 'android', 'ios'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.base.json' } } },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // Metro loads images and fonts through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|ttf)$'] }],
    },
  },
  {
    files: ['domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|date-fns/)', message: 'domain/ holds pure rules only.' }] },
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take "now" as a parameter.' }],
    },
  },
  {
    files: ['domain/contract/**'],
    // A schema's type is the inferred one.
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  { files: ['domain/contract/{fields,client}.ts'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: [...APP_LAYERS, 'console'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: ['domain/contract/fields.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^zod|contract/fields$', allowTypeImports: true, message: 'Only the server loads zod.' }],
        },
      ],
    },
  },
  { files: ['*.js', 'scripts/**', ...TESTS], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
]);
