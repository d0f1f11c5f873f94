const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const releaseConfig = require('../metro.config')

const config = getDefaultConfig(__dirname)

// The app and its packages are one folder up.
config.watchFolders = [path.resolve(__dirname, '..')]

// Modules load in the same order as in a release.
config.transformer.getTransformOptions = releaseConfig.transformer.getTransformOptions

module.exports = config
