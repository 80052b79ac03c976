const { createJestProject } = require('./__tests__/support/jestProject')

module.exports = {
  ...createJestProject('ios'),
  roots: ['<rootDir>/mobile/__tests__'],
  testMatch: ['**/*.test.ts?(x)'],
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
  passWithNoTests: false,
}
