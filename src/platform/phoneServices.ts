import { requireOptionalNativeModule } from 'expo'
import { selectionAsync } from 'expo-haptics'
import { Appearance, Platform, Share } from 'react-native'

import type { PinnedTunnel } from '@/types/certificates'
import type { AppearanceChoice } from '@/types/prefs'
import type { Services } from '@/types/services'

import { createAndroidBackgroundWork } from './androidBackgroundWork'
import { androidBackupStore } from './androidBackupStore'
import { excludeFromBackup } from './files/excludeFromBackup'
import { phoneFileServices } from './files/phoneFileServices'
import { iCloudStore } from './iCloudStore'
import { createPhoneAudio } from './phoneAudio'
import { phoneHttp } from './phoneHttp'
import { phoneKeychain } from './phoneKeychain'
import { phoneLock } from './phoneLock'
import { phoneNetwork } from './phoneNetwork'
import { phonePlayerSupport } from './phonePlayerSupport'
import { phoneShares } from './phoneShares'
import { phoneThumbnailFolder } from './phoneThumbnailFolder'
import { portableServices } from './portableServices'

/** Null in a build without `modules/pinned-tunnel`, which only self-signed servers need. */
const pinnedTunnel: PinnedTunnel | null = requireOptionalNativeModule<PinnedTunnel>('PinnedTunnel')

export function createPhoneServices(): Services {
  return {
    ...portableServices,
    ...phoneFileServices,
    http: phoneHttp,
    tunnel: pinnedTunnel,
    keychain: phoneKeychain,
    syncStore: Platform.OS === 'ios' ? iCloudStore : androidBackupStore,
    network: phoneNetwork,
    backgroundWork: Platform.OS === 'android' ? createAndroidBackgroundWork() : null,
    excludeFromBackup,
    thumbnailFolder: phoneThumbnailFolder,
    playerSupport: phonePlayerSupport,
    audio: createPhoneAudio(),
    lock: phoneLock,
    haptics: { tick: () => void selectionAsync() },
    setAppearance: setPhoneAppearance,
    shareText: phoneShareText,
    incomingShares: phoneShares,
  }
}

function setPhoneAppearance(choice: AppearanceChoice): void {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice)
}

/** expo-sharing takes only files, so text goes through React Native's own share sheet. */
async function phoneShareText(text: string): Promise<void> {
  await Share.share({ message: text })
}
