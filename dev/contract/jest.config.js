const rootConfig = require('../../jest.config.js')

if (!process.env.AZURE_CONTRACT_DIR) {
  throw new Error(
    "Set AZURE_CONTRACT_DIR to a directory that holds Azure's openapi/ and recordings/. See docs/testing.md."
  )
}

module.exports = {
  ...rootConfig.projects[0],
  displayName: 'contract',
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/contract/**/*.test.ts'],
  testTimeout: rootConfig.testTimeout,
}
