import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  type ConfigPlugin,
} from 'expo/config-plugins'

// Once a rule includes anything, Android leaves out all that it does not name.
const INCLUDE_SNAPSHOT = '<include domain="file" path="cloud-backup.json" />'

const RULES_UP_TO_ANDROID_11 = `<?xml version="1.0" encoding="utf-8"?>
<full-backup-content>
  ${INCLUDE_SNAPSHOT}
</full-backup-content>
`

const RULES_FROM_ANDROID_12 = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
    ${INCLUDE_SNAPSHOT}
  </cloud-backup>
  <device-transfer>
    ${INCLUDE_SNAPSHOT}
  </device-transfer>
</data-extraction-rules>
`

const withRuleFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const folder = join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml')
      await mkdir(folder, { recursive: true })
      await writeFile(join(folder, 'backup_rules.xml'), RULES_UP_TO_ANDROID_11)
      await writeFile(join(folder, 'data_extraction_rules.xml'), RULES_FROM_ANDROID_12)
      return modConfig
    },
  ])

const withRulesInManifest: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults)
    application.$['android:fullBackupContent'] = '@xml/backup_rules'
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules'
    return modConfig
  })

/** Limits Android's backup to the snapshot of servers and settings, which holds no secret. */
const withAndroidBackup: ConfigPlugin = (config) => withRulesInManifest(withRuleFiles(config))

export default withAndroidBackup
