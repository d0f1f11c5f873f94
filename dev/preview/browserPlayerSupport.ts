import { UNPLAYABLE_FORMATS } from '@/lib/player/failures'
import type { PlayerSupport } from '@/types/player'

import BrowserVlcView from './BrowserVlcView'
import { blobAt } from './files/browserDisk'
import { gatewayUrl } from './gateway'

/** The preview divides the formats between its two players as an iPhone would. */
export const browserPlayerSupport: PlayerSupport = {
  unplayableFormats: UNPLAYABLE_FORMATS.ios,
  VlcView: BrowserVlcView,
  hasPictureInPicture: () => document.pictureInPictureEnabled,
  videoSource: (target) => ({ uri: gatewayUrl(target) }),
  localUri: (path) => URL.createObjectURL(blobAt(path)),
}
