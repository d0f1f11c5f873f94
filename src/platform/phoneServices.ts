import AsyncStorage from '@react-native-async-storage/async-storage'
import { randomUUID } from 'expo-crypto'
import { selectionAsync } from 'expo-haptics'
import { Platform } from 'react-native'

import { systemClock } from '@/lib/clock'
import type { Services } from '@/types/services'

import { androidBackupStore } from './androidBackupStore'
import { phoneFileServices } from './files/phoneFileServices'
import { iCloudStore } from './iCloudStore'
import { phoneActivity } from './phoneActivity'
import { setPhoneAppearance } from './phoneAppearance'
import { phoneHttp } from './phoneHttp'
import { phoneKeychain } from './phoneKeychain'
import { phoneMedia } from './phoneMedia'
import { phoneNetwork } from './phoneNetwork'
import { phonePasteboard } from './phonePasteboard'
import { phoneShares } from './phoneShares'
import { phoneShareText } from './phoneShareText'
import { phoneThumbnailFolder } from './phoneThumbnailFolder'
import { pinnedTunnel } from './pinnedTunnel'

export function createPhoneServices(): Services {
  return {
    ...phoneFileServices,
    http: phoneHttp,
    tunnel: pinnedTunnel,
    keychain: phoneKeychain,
    storage: AsyncStorage,
    syncStore: Platform.OS === 'ios' ? iCloudStore : androidBackupStore,
    network: phoneNetwork,
    activity: phoneActivity,
    clock: systemClock,
    createId: randomUUID,
    thumbnailFolder: phoneThumbnailFolder,
    media: phoneMedia,
    haptics: { tick: () => void selectionAsync() },
    setAppearance: setPhoneAppearance,
    pasteboard: phonePasteboard,
    shareText: phoneShareText,
    incomingShares: phoneShares,
  }
}
