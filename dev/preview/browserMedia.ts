import { UNPLAYABLE_FORMATS } from '@/lib/playback/formats'
import type { Media } from '@/types/media'

import { blobAt } from './files/browserDisk'
import { gatewayUrl } from './gateway'

/** The preview plays only what an iPhone would, so that the offer to download can be seen. */
export const browserMedia: Media = {
  unplayableFormats: UNPLAYABLE_FORMATS.ios,
  hasPictureInPicture: () => document.pictureInPictureEnabled,
  videoSource: (target) => ({ uri: gatewayUrl(target) }),
  pictureUri: (path) => URL.createObjectURL(blobAt(path)),
}
