import { requireOptionalNativeModule } from 'expo'
import { isPictureInPictureSupported } from 'expo-video'
import { lazy } from 'react'
import { Platform } from 'react-native'

import { UNPLAYABLE_FORMATS } from '@/lib/player/failures'
import type { PlayerSupport } from '@/types/player'

import { uriOf } from './files/fileUris'

const hasVlc = Platform.OS === 'ios' && requireOptionalNativeModule('ExpoLibVlcPlayer') !== null

export const phonePlayerSupport: PlayerSupport = {
  unplayableFormats: UNPLAYABLE_FORMATS[Platform.OS === 'ios' ? 'ios' : 'android'],
  VlcView: hasVlc ? lazy(() => import('./PhoneVlcView')) : null,
  // Naming the function without the arrow would load expo-video at launch.
  hasPictureInPicture: () => isPictureInPictureSupported(),
  videoSource: ({ url, headers }) => ({ uri: url, headers }),
  localUri: uriOf,
}
