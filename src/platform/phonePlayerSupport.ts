import { isPictureInPictureSupported } from 'expo-video'
import { Platform } from 'react-native'

import { UNPLAYABLE_FORMATS } from '@/lib/player/failures'
import type { PlayerSupport } from '@/types/player'

import { uriOf } from './files/fileUris'

export const phonePlayerSupport: PlayerSupport = {
  unplayableFormats: UNPLAYABLE_FORMATS[Platform.OS === 'ios' ? 'ios' : 'android'],
  hasPictureInPicture: isPictureInPictureSupported,
  videoSource: ({ url, headers }) => ({ uri: url, headers }),
  pictureUri: uriOf,
}
