module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/native/*.test.ts'],
  globalSetup: '<rootDir>/test/native/support/compile.ts',
  testTimeout: 120_000,
}
