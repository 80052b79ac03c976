const { createJestProject } = require('../mobile/__tests__/support/jestProject')

module.exports = {
  projects: ['ios', 'android'].map((platform) => ({
    ...createJestProject(platform),
    roots: ['<rootDir>/e2e/flows'],
    testMatch: ['**/*.test.ts'],
  })),
  globalSetup: '<rootDir>/support/startFlowServer.js',
  globalTeardown: '<rootDir>/support/stopFlowServer.js',
  // The workers share one API process. One renders while the other waits for it.
  maxWorkers: 2,
  testTimeout: 120_000,
  passWithNoTests: false,
}
