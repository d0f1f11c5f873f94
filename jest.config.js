const { nodeProject, phoneProject } = require('./test/support/jest/projects')

module.exports = {
  // Tests often wait for the fake NAS, so Jest's default of one idle core only costs time.
  maxWorkers: '100%',
  projects: [
    nodeProject,
    phoneProject('ios', '{acceptance,screens,platform}'),
    phoneProject('android', '{acceptance,screens/byPlatform,platform,android}'),
  ],
  // On a cold cache, the first test of a run also compiles much of React Native.
  testTimeout: 120_000,
  // A worker keeps some memory from every file that loaded React Native.
  workerIdleMemoryLimit: '1GB',
}
