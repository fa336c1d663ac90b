const { readdirSync } = require('node:fs');
const { join } = require('node:path');

/** Every file in support/hardware replaces one part of the phone for all the tests. */
const HARDWARE = join(__dirname, 'support/hardware');

/** The Jest project that runs tests/phone under jest-expo's preset for one platform. */
module.exports = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/phone/**/*.test.{ts,tsx}'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1', '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/cleanUp.ts',
    ...readdirSync(HARDWARE).map((name) => join(HARDWARE, name)),
  ],
});
