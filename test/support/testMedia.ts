import { UNPLAYABLE_FORMATS } from '@/lib/playback/formats'
import type { Media } from '@/types/media'

export const testMedia: Media = {
  unplayableFormats: UNPLAYABLE_FORMATS.ios,
  hasPictureInPicture: () => true,
  videoSource: ({ url, headers }) => ({ uri: url, headers }),
  pictureUri: (path) => path,
}
