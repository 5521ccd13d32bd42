// Tests with literal local times expect this zone, which has daylight saving time.
process.env.TZ = 'America/New_York';

const ES_MODULE_PACKAGES = ['tinybase', 'd3-', 'internmap', 'uuid'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'standard-navigation',
];

// SWC compiles the tests, because Babel needs over a minute for each phone project's first file.
const SCRIPT_PATTERN = '\\.(mjs|[jt]sx?)$';
const FLOW_PATTERN = '/node_modules/@?react-native(-community)?/.+\\.js$';
const FLOW_PARSER = { syntax: 'flow', all: true, components: true, enums: true, jsx: true };

// In Jest's sandbox, each lookup of a global that is not injected is a slow native call.
const FREQUENT_GLOBALS = ['Array', 'JSON', 'Math', 'Number', 'Object', 'Promise'];

// A test's directory selects its environment. docs/architecture.md has the map.
const REACT_NATIVE_DIRECTORIES = [
  'src/features',
  'src/platform/backend',
  'src/platform/device',
  'src/platform/notifications',
  'src/ui',
  'test/acceptance',
  'test/integration',
];
// Only these depend on the preset's platform. The shell's tests also render every screen.
const ANDROID_DIRECTORIES = ['src/platform/notifications', 'test/acceptance/shell'];

function createProject(displayName, directories, compiledPackages = ES_MODULE_PACKAGES) {
  return {
    displayName,
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.{ts,tsx}`),
    transform: { [SCRIPT_PATTERN]: '@swc/jest' },
    transformIgnorePatterns: [`/node_modules/(?!${compiledPackages.join('|')})`],
    sandboxInjectedGlobals: FREQUENT_GLOBALS,
  };
}

/** Like Expo's Babel preset, it compiles JSX and inlines `platform` as `EXPO_OS`. */
function createPhoneTransformer(platform, parser) {
  const vars = { 'process.env.EXPO_OS': JSON.stringify(platform) };
  const optimizer = { globals: { vars }, simplify: false };
  return [
    '@swc/jest',
    { jsc: { parser, transform: { react: { runtime: 'automatic' }, optimizer } } },
  ];
}

function createPhoneProject(platform, directories) {
  return {
    ...createProject(platform, directories, [...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES]),
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    // The first matching pattern applies.
    transform: {
      // The figures' tests run the real Reanimated, whose worklets need its Babel plugin.
      '/src/ui/figures/': 'babel-jest',
      [FLOW_PATTERN]: createPhoneTransformer(platform, FLOW_PARSER),
      [SCRIPT_PATTERN]: createPhoneTransformer(platform, { syntax: 'typescript', tsx: true }),
    },
  };
}

module.exports = {
  // A test that needs longer states its own timeout.
  testTimeout: 30_000,
  // The default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // On Node 20 a Jest process keeps the memory of each finished test file, so it is restarted.
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...createProject('unit', ['contracts', 'dev', 'src', 'test/application']),
      testPathIgnorePatterns: REACT_NATIVE_DIRECTORIES.map(
        (directory) => `<rootDir>/${directory}/`,
      ),
    },
    createPhoneProject('ios', REACT_NATIVE_DIRECTORIES),
    createPhoneProject('android', ANDROID_DIRECTORIES),
    createProject('server', ['server', 'test/backend']),
    createProject('native', ['test/native']),
    {
      ...createPhoneProject('ios', []),
      displayName: 'bench',
      testMatch: ['<rootDir>/bench/*.jest.bench.ts'],
    },
  ],
};
