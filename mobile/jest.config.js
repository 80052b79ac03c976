const { createJestProject } = require('./__tests__/support/jestProject')

module.exports = {
  ...createJestProject('ios'),
  roots: ['<rootDir>/mobile/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  passWithNoTests: false,
}
