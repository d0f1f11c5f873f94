import { cp } from 'node:fs/promises'
import { join } from 'node:path'

import {
  CodeGenerator,
  withDangerousMod,
  withMainActivity,
  withMainApplication,
  type ConfigPlugin,
} from 'expo/config-plugins'

const ON_NEW_INTENT = `  override fun onNewIntent(intent: android.content.Intent) {
    app.farbay.hooks.keepSharedFiles(intent)
    super.onNewIntent(intent)
    app.farbay.hooks.keepAsInitialUrl(this, intent)
  }`

/** Throws if Expo's template no longer has the line, and replaces what an earlier prebuild added. */
function insertAbove(anchor: RegExp, src: string, tag: string, newSrc: string): string {
  return CodeGenerator.mergeContents({ src, newSrc, tag, anchor, offset: 0, comment: '//' })
    .contents
}

const withSources: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest
      const folder = join(platformProjectRoot, 'app/src/main/java/app/farbay/hooks')
      await cp(join(projectRoot, 'plugins/android'), folder, { recursive: true })
      return modConfig
    },
  ])

const withSendOnce: ConfigPlugin = (config) =>
  withMainApplication(config, (modConfig) => {
    const file = modConfig.modResults
    const call = '    app.farbay.hooks.sendEachPostOnce()'
    file.contents = insertAbove(/loadReactNative\(this\)/, file.contents, 'send-once', call)
    return modConfig
  })

// The template hands `null` on as the saved state, so Expo's lifecycle listeners never see it.
const withLaunchIntent: ConfigPlugin = (config) =>
  withMainActivity(config, (modConfig) => {
    const file = modConfig.modResults
    const call = '    app.farbay.hooks.forgetHandledIntent(this, savedInstanceState)'
    file.contents = insertAbove(/super\.onCreate\(/, file.contents, 'old-intent', call)
    file.contents = insertAbove(/fun onCreate\(/, file.contents, 'new-intent', ON_NEW_INTENT)
    return modConfig
  })

/** Copies the Kotlin in `plugins/android` into the app, and calls it as the app starts. */
const withAndroidHooks: ConfigPlugin = (config) =>
  withLaunchIntent(withSendOnce(withSources(config)))

export default withAndroidHooks
