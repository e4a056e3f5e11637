const { existsSync } = require('node:fs')

module.exports = function requireContractDirectory() {
  if (!existsSync(`${process.env.AZURE_CONTRACT_DIR}/recordings`)) {
    throw new Error(
      "Set AZURE_CONTRACT_DIR to a directory that holds Azure's openapi/ and recordings/. See docs/testing.md."
    )
  }
}
