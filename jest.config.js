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

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

function createPhoneProject(platform) {
  const packages = [...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${packages.join('|')})`],
  };
}

module.exports = {
  // The first render of the routes compiles the whole app when the cache is cold.
  testTimeout: 180_000,
  // On Node 20 a Jest process keeps the memory of each finished test file, so it is restarted.
  workerIdleMemoryLimit: '1GB',
  projects: [
    createNodeProject('unit', [
      '<rootDir>/{src,contracts,dev}/**/*.test.ts',
      '<rootDir>/test/application/**/*.test.ts',
    ]),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('server', ['<rootDir>/{server,test/backend}/**/*.test.ts']),
    createNodeProject('native', ['<rootDir>/test/native/**/*.test.ts']),
  ],
};
