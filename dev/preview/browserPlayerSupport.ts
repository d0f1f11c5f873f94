import { UNPLAYABLE_FORMATS } from '@/lib/player/failures'
import type { PlayerSupport } from '@/types/player'

import { blobAt } from './files/browserDisk'
import { gatewayUrl } from './gateway'

/** The preview plays only what an iPhone would, so that the offer to download can be seen. */
export const browserPlayerSupport: PlayerSupport = {
  unplayableFormats: UNPLAYABLE_FORMATS.ios,
  hasPictureInPicture: () => document.pictureInPictureEnabled,
  videoSource: (target) => ({ uri: gatewayUrl(target) }),
  pictureUri: (path) => URL.createObjectURL(blobAt(path)),
}
