const { nodeProject } = require('../../support/jest/projects')

module.exports = {
  ...nodeProject,
  displayName: 'real NAS',
  testMatch: ['<rootDir>/test/contract/harmless/realNas.ts'],
  testTimeout: 120_000,
}
