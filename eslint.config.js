const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const textConfig = require('./eslint.text.config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**/*.{ts,tsx}'];

const TEXT_LAYERS = ['src/text', 'src/i18n'];

/** The layers that each layer may import, besides src/primitives. See docs/architecture.md. */
const ALLOWED_IMPORTS = {
  'index.ts': ['src/register-app.tsx', 'src/platform'],
  'src/register-app.tsx': ['src/app-root.tsx', 'src/application', 'src/services'],
  'src/app-root.tsx': ['src/application'],
  'src/primitives': [],
  'src/i18n': [],
  'src/domain': [],
  'src/text': ['src/domain', 'src/i18n'],
  'src/audio': ['src/domain'],
  'src/services': ['src/domain', 'contracts'],
  'src/platform': [
    'src/services',
    'src/audio',
    'src/domain',
    'contracts',
    'modules',
    ...TEXT_LAYERS,
  ],
  'src/application': ['src/services', 'src/domain', ...TEXT_LAYERS],
  'src/ui': ['src/i18n'],
  'src/features': ['src/application', 'src/domain', 'src/ui', ...TEXT_LAYERS],
  'src/app': ['src/features'],
  contracts: [],
  server: ['contracts'],
  modules: [],
};
const LAYERS = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test', 'bench'];

const layerZones = Object.entries(ALLOWED_IMPORTS).map(([target, allowedLayers]) => ({
  target,
  from: LAYERS.filter((layer) => ![target, 'src/primitives', ...allowedLayers].includes(layer)),
  message: `${target} may import only: ${allowedLayers.join(', ') || 'its own files'}.`,
}));

// Hermes keeps the time zone that the process started with, and so does a stored formatter.
const LOCAL_TIME_SYNTAX = [
  'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|Seconds|Milliseconds)$/]',
  'MemberExpression[property.name=/^(getTimezoneOffset|to(Locale)?(Date|Time)String)$/]',
  "MemberExpression[object.callee.name='Date'][property.name=/^to(Locale)?String$/]",
  "MemberExpression[object.name='Intl'][property.name='DateTimeFormat']",
  "NewExpression[callee.name='Date'][arguments.length>1]",
].map((selector) => ({
  selector,
  message: "Take the offset from clock.getUtcOffsetMin, and use Date's UTC methods.",
}));

const MODULE_CACHE_SYNTAX = {
  selector: "CallExpression[callee.name='memoizeFunction']:not(:function *)",
  message: "A module-level cache retains the user's text. Call memoizeFunction once for each pass.",
};

module.exports = defineConfig(
  globalIgnores(['ios', 'android', 'dist', '**/.expo', '**/.build', '**/expo-env.d.ts']),
  globalIgnores(['src/i18n/catalogs']),
  expoConfig,
  textConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/ignore': ['node_modules'] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An async method without await is the plain way to implement an asynchronous interface.
      '@typescript-eslint/require-await': 'off',
      // TypeScript checks the same, and this rule parses every imported module again.
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: layerZones }],
    },
  },
  {
    files: ['{src,dev,modules}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/system-clock.ts', 'src/i18n/formatters.ts'],
    rules: { 'no-restricted-syntax': ['error', ...LOCAL_TIME_SYNTAX, MODULE_CACHE_SYNTAX] },
  },
  {
    files: ['src/{app,features}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'services', message: 'Call a use case, or a hook of src/application/react.' },
      ],
    },
  },
  {
    files: ['src/{features,ui}/**/*.{ts,tsx}'],
    ignores: ['src/features/shell/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Platform'],
          message:
            "Add this topic's tests to ANDROID_DIRECTORIES in jest.config.js, and exempt it.",
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo(-|$)|node:)' }] }],
      'no-restricted-globals': ['error', 'setTimeout', 'setInterval', 'fetch', 'performance'],
      'no-restricted-syntax': [
        'error',
        ...LOCAL_TIME_SYNTAX,
        MODULE_CACHE_SYNTAX,
        {
          selector:
            "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'A domain rule takes the current time as a parameter.',
        },
      ],
    },
  },
  {
    files: TEST_FILES,
    ignores: ['test/browser/**'],
    extends: [jestPlugin.configs['flat/recommended']],
    rules: { 'jest/expect-expect': 'error', 'jest/no-disabled-tests': 'error' },
  },
);
