const rootConfig = require('../../jest.config.js')

module.exports = {
  ...rootConfig.projects[0],
  displayName: 'contract',
  globalSetup: '<rootDir>/dev/contract/support/requireContractDirectory.js',
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/contract/**/*.test.ts'],
  testTimeout: rootConfig.testTimeout,
}
