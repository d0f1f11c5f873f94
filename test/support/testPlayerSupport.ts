import { UNPLAYABLE_FORMATS } from '@/lib/player/failures'
import type { PlayerSupport } from '@/types/player'

export const testPlayerSupport: PlayerSupport = {
  unplayableFormats: UNPLAYABLE_FORMATS.ios,
  VlcView: null,
  hasPictureInPicture: () => true,
  videoSource: ({ url, headers }) => ({ uri: url, headers }),
  localUri: (path) => path,
}
