// Code in these directories imports nothing from React Native, so it is tested once, in Node.
const NODE_DIRECTORIES = [
  'dev/fakeApi',
  'src/services/api',
  'src/services/offline',
  'src/services/printing',
  'src/state',
  'src/utils',
].map((directory) => `<rootDir>/${directory}/`);

// Name prefixes of the packages that are published as ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@exodus/bytes',
  '@expo',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'gifted-charts-core',
  'react-native',
  'standard-navigation',
];

const TEST_FILES = '**/__tests__/*.test.js';

const commonOptions = {
  roots: ['<rootDir>/dev', '<rootDir>/domain', '<rootDir>/src'],
  clearMocks: true,
  setupFilesAfterEnv: ['<rootDir>/dev/testing/failOnConsole.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createNodeProject(displayName, directories) {
  return {
    ...commonOptions,
    displayName,
    testMatch: directories.map((directory) => directory + TEST_FILES),
  };
}

function createPlatformProject(platform) {
  return {
    ...commonOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/{dev,src}/${TEST_FILES}`],
    testPathIgnorePatterns: NODE_DIRECTORIES,
    setupFiles: ['<rootDir>/dev/testing/mockNativeModules.js'],
  };
}

module.exports = {
  // With an empty cache, the first test of a file also transpiles React Native's lazy modules.
  testTimeout: 60_000,
  // The default leaves one core free, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    createNodeProject('domain', ['<rootDir>/domain/']),
    createNodeProject('node', NODE_DIRECTORIES),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
