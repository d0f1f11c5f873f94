const { getDefaultConfig } = require('expo/metro-config')

const config = getDefaultConfig(__dirname)

// A named import then runs its module on first use, and not at launch. A default import still runs
// it at once, and so does an import for its side effects alone.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
})

module.exports = config
