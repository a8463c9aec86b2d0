const ALIAS = { '^@/(.*)$': '<rootDir>/$1' };
/** These load React Native, and run once as iOS and once as Android. */
const ON_PHONE = '<rootDir>/test/phone/';

module.exports = {
  testTimeout: 60_000,
  maxWorkers: 2,
  projects: [
    {
      displayName: 'logic',
      roots: ['<rootDir>/src', '<rootDir>/test'],
      testPathIgnorePatterns: [ON_PHONE],
      testEnvironment: '<rootDir>/test/support/zonedEnvironment.js',
      moduleNameMapper: ALIAS,
    },
    ...['ios', 'android'].map((platform) => ({
      displayName: platform,
      preset: `jest-expo/${platform}`,
      testMatch: [`${ON_PHONE}*.test.{ts,tsx}`],
      setupFiles: [`${ON_PHONE}nativeModules.js`],
      moduleNameMapper: {
        ...ALIAS,
        // Jest cannot load the ES modules that Metro takes.
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
      },
    })),
  ],
};
