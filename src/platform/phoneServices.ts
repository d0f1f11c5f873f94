import AsyncStorage from '@react-native-async-storage/async-storage'
import { requireOptionalNativeModule } from 'expo'
import * as Clipboard from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import { selectionAsync } from 'expo-haptics'
import { Appearance, Platform, Share } from 'react-native'

import { systemClock } from '@/lib/clock'
import type { PinnedTunnel } from '@/types/certificates'
import type { Pasteboard } from '@/types/device'
import type { AppearanceChoice } from '@/types/prefs'
import type { Services } from '@/types/services'

import { androidBackupStore } from './androidBackupStore'
import { phoneFileServices } from './files/phoneFileServices'
import { iCloudStore } from './iCloudStore'
import { phoneForeground } from './phoneForeground'
import { phoneHttp } from './phoneHttp'
import { phoneKeychain } from './phoneKeychain'
import { phoneNetwork } from './phoneNetwork'
import { phonePlayerSupport } from './phonePlayerSupport'
import { phoneShares } from './phoneShares'
import { phoneThumbnailFolder } from './phoneThumbnailFolder'

const phonePasteboard: Pasteboard = {
  read: () => Clipboard.getStringAsync(),
  async write(text) {
    await Clipboard.setStringAsync(text)
  },
}

/** Null in a build without `modules/pinned-tunnel`, which only self-signed servers need. */
const pinnedTunnel: PinnedTunnel | null = requireOptionalNativeModule<PinnedTunnel>('PinnedTunnel')

export function createPhoneServices(): Services {
  return {
    ...phoneFileServices,
    http: phoneHttp,
    tunnel: pinnedTunnel,
    keychain: phoneKeychain,
    storage: AsyncStorage,
    syncStore: Platform.OS === 'ios' ? iCloudStore : androidBackupStore,
    network: phoneNetwork,
    foreground: phoneForeground,
    clock: systemClock,
    createId: randomUUID,
    thumbnailFolder: phoneThumbnailFolder,
    playerSupport: phonePlayerSupport,
    haptics: { tick: () => void selectionAsync() },
    setAppearance: setPhoneAppearance,
    pasteboard: phonePasteboard,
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
