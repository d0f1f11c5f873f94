module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/build/*.test.ts'],
  // Bundling for both phones takes minutes on a cold cache.
  testTimeout: 600_000,
}
