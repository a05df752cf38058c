const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** A layer imports only from the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'lib'];

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
    message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
  })),
  { target: './src/lib', from: './src', except: ['./lib'], message: 'lib/ imports only lib/.' },
  {
    target: './src/device',
    from: './src',
    except: ['./device', './lib'],
    message: 'device/ imports only lib/.',
  },
  {
    target: ['./src/!(device)/**', './src/*.{ts,tsx}'],
    from: './src/device',
    message: 'Only entry points import device/. Use AppServices.',
  },
  {
    target: ['./src', './index.ts'],
    from: ['./bench', './dev', './test'],
    message: 'The release contains no development or test code.',
  },
];

const NODE_IMPORTS = { group: ['node:*'], message: 'Node modules do not exist on a phone.' };
const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|zustand)',
  message: 'lib/ is plain TypeScript. Pass the dependency in as a parameter.',
};

const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'AbortSignal', property: 'abort' },
  { property: 'throwIfAborted' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property }),
  ),
];
const NODE_AND_DOM_GLOBALS = [
  'Buffer',
  'process',
  'global',
  'crypto',
  'window',
  'document',
  'navigator',
  'localStorage',
];
const ENTRY_POINT_MESSAGE = 'Pass a stand-in from dev/index.ts instead of branching.';

module.exports = defineConfig([
  globalIgnores(['android', 'ios', 'coverage', '**/dist', '**/.expo', 'expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/internal-regex': '^@/' },
    rules: {
      // These parse every imported package, and the type check covers them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',

      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parserOptions: {
        project: ['./tsconfig.json', './dev/tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: ENTRY_POINT_MESSAGE },
        ...NODE_AND_DOM_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { patterns: [NODE_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value="web"], Property[key.name="web"]',
          message: ENTRY_POINT_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/lib/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [NODE_IMPORTS, FRAMEWORK_IMPORTS] }] },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: ENTRY_POINT_MESSAGE }],
    },
  },
]);
