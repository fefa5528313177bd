const ES_MODULE_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@shopify',
  'standard-navigation',
  'p-limit',
  'yocto-queue',
];

/** @param {'ios' | 'android'} platform */
function createProject(platform) {
  // The app is compiled as Metro compiles it, with React Compiler, so that render counts are the real ones.
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/screens/**/*.test.tsx', '<rootDir>/src/services/**/*.test.{ts,tsx}'],
    setupFilesAfterEnv: ['<rootDir>/test/screens/support/jest-setup.ts'],
    transform: {
      '^(?!.*node_modules).*[\\\\/]src[\\\\/].*\\.tsx?$': ['babel-jest', { caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // With an empty cache, the first test also compiles the app.
  testTimeout: 300_000,
  // Each test file leaves a copy of the app's modules in its worker.
  workerIdleMemoryLimit: '1GB',
};
