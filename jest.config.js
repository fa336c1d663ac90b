const phoneProject = require('./tests/phone/project');

// Neither this process nor the servers it starts are in the time zone of any company in the tests.
process.env.TZ = 'America/Toronto';

const node = (displayName, testMatch, more) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  transform: { '\\.tsx?$': '<rootDir>/tests/support/transform.js' },
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
  setupFiles: ['<rootDir>/backend/src/zoneRules.ts'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/cleanUp.ts'],
  ...more,
});

const BACKEND_TESTS = '<rootDir>/tests/backend/**/*.test.ts';

module.exports = {
  // The first phone test of a fresh clone waits for React Native to be compiled.
  testTimeout: 180_000,
  globalSetup: '<rootDir>/tests/support/bundle.ts',
  projects: [
    node('domain', ['<rootDir>/tests/domain/**/*.test.ts']),
    node('sqlite', [BACKEND_TESTS, '<rootDir>/tests/sqlite/**/*.test.ts']),
    node('mariadb', [BACKEND_TESTS, '<rootDir>/tests/mariadb/**/*.test.ts'], { globals: { ON_MARIADB: true } }),
    phoneProject('ios'),
    phoneProject('android'),
    node('hermes', ['<rootDir>/tests/hermes/*.test.ts']),
    node('browser', ['<rootDir>/e2e/**/*.test.ts'], { testPathIgnorePatterns: ['/e2e/webkit/'] }),
    node('webkit', ['<rootDir>/e2e/webkit/*.test.ts']),
  ],
};
