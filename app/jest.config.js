// Runs every *.phone.test file under both phone presets.
const onPhone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  rootDir: __dirname,
  testMatch: ['<rootDir>/**/*.phone.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper: { '^@core/(.*)$': '<rootDir>/../core/$1', '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.txt$': '<rootDir>/src/testing/assetPath.js' },
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native|@?expo|@react-navigation|@shopify|@reduxjs|immer|p-limit|yocto-queue|pretty-bytes|react-error-boundary|react-redux|standard-navigation))',
  ],
  setupFilesAfterEnv: ['<rootDir>/src/testing/phoneSetup.ts'],
});

module.exports = { projects: ['ios', 'android'].map(onPhone), testTimeout: 120_000 };
