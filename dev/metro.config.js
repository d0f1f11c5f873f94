const path = require('node:path')

const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// The app and its packages are one folder up.
config.watchFolders = [path.resolve(__dirname, '..')]

module.exports = config
