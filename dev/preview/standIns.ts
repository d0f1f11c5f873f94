import { noop } from 'es-toolkit'

import { portableServices } from '@/platform/portableServices'
import type { Services } from '@/types/services'

import { createBrowserAudio } from './browserAudio'
import { browserHttp } from './browserHttp'
import { browserKeychain } from './browserKeychain'
import { browserLock } from './browserLock'
import { browserPlayerSupport } from './browserPlayerSupport'
import { browserShareText } from './browserShareText'
import { browserSyncStore } from './browserSyncStore'
import { createBrowserThumbnailFolder } from './browserThumbnailFolder'
import { browserTunnel } from './browserTunnel'
import { browserFileServices } from './files/browserFileServices'

/** The phone's services that work in a browser, and a stand-in for each of the others. */
export function createBrowserServices(): Services {
  return {
    ...portableServices,
    ...browserFileServices,
    http: browserHttp,
    tunnel: browserTunnel,
    keychain: browserKeychain,
    shareText: browserShareText,
    syncStore: browserSyncStore,
    thumbnailFolder: createBrowserThumbnailFolder(),
    audio: createBrowserAudio(),
    playerSupport: browserPlayerSupport,
    lock: browserLock,
    // The demo servers are on this computer, so its own connection does not matter.
    network: {
      onChange: () => noop,
      watchKind(listener) {
        listener('wifi')
        return noop
      },
    },
    backgroundWork: null,
    excludeFromBackup: async () => undefined,
    haptics: { tick: noop },
    setAppearance: noop,
    incomingShares: { onShare: () => noop },
  }
}
