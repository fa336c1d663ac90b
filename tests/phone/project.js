/** The Jest project that runs tests/phone under jest-expo's preset for one platform. */
module.exports = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': 'axios/dist/node/axios.cjs' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/cleanUp.ts'],
});
