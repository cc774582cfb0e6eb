const ALL_TESTS = ['<rootDir>/{src,test,dev,scripts}/**/*.test.{ts,tsx}'];
const BOTH_PLATFORM_TESTS = ['<rootDir>/test/{acceptance,routes}/**/*.test.{ts,tsx}'];

/** Packages that are published as ES modules or as untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@op-engineering',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'p-timeout',
  'standard-navigation',
  'yocto-queue',
];

function createProject(platform, testMatch) {
  const babelTransformer = ['babel-jest', { caller: { name: 'metro', bundler: 'jest', platform } }];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/test/harness/environment.js',
    globalSetup: '<rootDir>/test/harness/globalSetup.ts',
    globalTeardown: '<rootDir>/test/harness/globalTeardown.ts',
    setupFilesAfterEnv: ['<rootDir>/test/harness/setup.ts'],
    transform: { '\\.mjs$': babelTransformer },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/(react-native-(reanimated|worklets)/plugin|@react-native/babel-preset)/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios', ALL_TESTS), createProject('android', BOTH_PLATFORM_TESTS)],
  // The default leaves one core idle, which is half of a small machine.
  maxWorkers: Math.min(require('node:os').availableParallelism(), 4),
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
};
