import { noop } from 'es-toolkit'

import type { Services } from '@/types/services'

import { browserHttp } from './browserHttp'
import { browserKeychain } from './browserKeychain'
import { browserPlayerSupport } from './browserPlayerSupport'
import { browserShareText } from './browserShareText'
import { browserSyncStore } from './browserSyncStore'
import { createBrowserThumbnailFolder } from './browserThumbnailFolder'
import { browserTunnel } from './browserTunnel'
import { browserFileServices } from './files/browserFileServices'

/** What a browser lacks. The phone's other services work there as they are. */
export function createBrowserStandIns(): Partial<Services> {
  return {
    ...browserFileServices,
    http: browserHttp,
    tunnel: browserTunnel,
    keychain: browserKeychain,
    shareText: browserShareText,
    syncStore: browserSyncStore,
    thumbnailFolder: createBrowserThumbnailFolder(),
    playerSupport: browserPlayerSupport,
    // The demo servers are on this computer, so its own connection does not matter.
    network: { onChange: () => noop },
    haptics: { tick: noop },
    setAppearance: noop,
    incomingShares: { onShare: () => noop },
  }
}
