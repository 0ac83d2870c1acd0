const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Imports run one way: each folder lists the folders of src/ that it may use. */
const MAY_IMPORT = {
  lib: [],
  i18n: ['lib'],
  services: ['lib'],
  data: ['lib', 'services'],
  ui: ['i18n'],
  state: ['lib', 'i18n', 'services', 'data'],
  hooks: ['lib', 'i18n', 'services', 'state', 'ui'],
  components: ['lib', 'i18n', 'services', 'state', 'hooks', 'ui'],
};

const folders = Object.keys(MAY_IMPORT);

function layer(target, allowed) {
  const barred = folders.filter((folder) => !allowed.includes(folder));
  return { target, from: ['./dev', './test', ...barred.map((folder) => `./src/${folder}`)] };
}

const zones = [
  ...folders
    .filter((folder) => folder !== 'services')
    .map((folder) => layer(`./src/${folder}`, [folder, ...MAY_IMPORT[folder]])),
  layer('./src/services/*.ts', ['services', ...MAY_IMPORT.services]),
  layer('./src/services/device', ['services', 'lib', 'i18n', 'ui']),
  layer('./app', ['components', ...MAY_IMPORT.components]),
  layer('./index.ts', folders),
  {
    target: ['./app', './src/!(services)/**'],
    from: './src/services/device',
    message: 'Only an entry point hands in the phone’s services.',
  },
];

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', 'ios/', 'android/', 'coverage/']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/lib/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Rules take `now` as an argument.' },
      ],
    },
  },
  { files: ['dev/index.ts', ...TESTS], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
