import { copyFile } from 'node:fs/promises'
import { join } from 'node:path'

import { withFinalizedMod, type ConfigPlugin } from 'expo/config-plugins'

/**
 * expo-share-intent declares Apple's reason for an app's own defaults, CA92.1, but its extension
 * writes those of an app group, 1C8F.1. A finalized mod runs after the library has written its file.
 */
const withShareExtensionPrivacy: ConfigPlugin = (config) =>
  withFinalizedMod(config, [
    'ios',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest
      await copyFile(
        join(projectRoot, 'plugins/ios/ShareExtension.xcprivacy'),
        join(platformProjectRoot, 'ShareExtension/PrivacyInfo.xcprivacy'),
      )
      return modConfig
    },
  ])

export default withShareExtensionPrivacy
