const defaults = require('../../jest.config')
const { phoneProject } = require('../support/jest/projects')

/** The screen tests that `npm test` runs under iOS alone, here under Android. */
module.exports = {
  ...defaults,
  projects: [{ ...phoneProject('android', 'screens'), testPathIgnorePatterns: ['/byPlatform/'] }],
}
