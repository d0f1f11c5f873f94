import { isPictureInPictureSupported } from 'expo-video'
import { Platform } from 'react-native'

import { UNPLAYABLE_FORMATS } from '@/lib/playback/formats'
import type { Media } from '@/types/media'

import { uriOf } from './files/locate'

export const phoneMedia: Media = {
  unplayableFormats: UNPLAYABLE_FORMATS[Platform.OS === 'ios' ? 'ios' : 'android'],
  hasPictureInPicture: isPictureInPictureSupported,
  videoSource: ({ url, headers }) => ({ uri: url, headers }),
  pictureUri: uriOf,
}
