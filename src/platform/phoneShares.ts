import { attempt } from 'es-toolkit'
import {
  getScheme,
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
} from 'expo-share-intent'
import { AppState, Linking, Platform } from 'react-native'
import * as v from 'valibot'

import type { IncomingFiles, IncomingShares } from '@/types/incomingShares'

import { takeSharedFiles } from './files/takeSharedFiles'

// plugins/android/LaunchIntent.kt keeps a share that came before the app had started as such a URL.
const SHARED_TEXT = 'shared-text:'

const NOTHING_ARRIVED: IncomingFiles = { files: [], lostCount: 1 }

const fileShareSchema = v.object({ files: v.array(v.unknown()) })

export const phoneShares: IncomingShares = {
  onShare(listener) {
    function handleShare({ value }: { value: string }): void {
      // iOS keeps the item, and would deliver it again.
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey())
      // iOS sends JSON, and Android an object.
      const [, item] = attempt(() => (typeof value === 'string' ? JSON.parse(value) : value))
      if (v.is(fileShareSchema, item)) return void takeSharedFiles(item.files).then(listener)
      // Android takes a .txt file for text, and hands over nothing.
      const [, share] = attempt(() => parseShareIntent(value, {}))
      listener(share?.text ?? NOTHING_ARRIVED)
    }

    function handleError({ value }: { value: string }): void {
      // After the library's other errors, the share still arrives.
      if (value.startsWith('empty uri')) listener(NOTHING_ARRIVED)
    }

    /** Android holds the share that created the activity until it is asked for, and gives it once. */
    async function fetchAndroidShare(): Promise<void> {
      try {
        if (Platform.OS === 'android') await ShareIntentModule?.getShareIntent('')
      } catch {
        // The library keeps a share that it could not read, and would fail on it at each return.
        void ShareIntentModule?.clearShareIntent(getShareExtensionKey())
        listener(NOTHING_ARRIVED)
      }
    }

    function handleUrl(url: string | null): void {
      if (url && isExtensionUrl(url)) ShareIntentModule?.getShareIntent(url)
      // A tapped link bypasses expo-share-intent, which ignores an intent with no type.
      else if (url?.toLowerCase().startsWith('magnet:')) listener(url)
      else if (url?.startsWith(SHARED_TEXT)) listener(sharedTextIn(url))
    }

    const subscriptions = [
      ShareIntentModule?.addListener('onChange', handleShare),
      ShareIntentModule?.addListener('onError', handleError),
      Linking.addEventListener('url', ({ url }) => handleUrl(url)),
      AppState.addEventListener('change', (state) => state === 'active' && fetchAndroidShare()),
    ]
    void Linking.getInitialURL().then(handleUrl)
    void fetchAndroidShare()

    return () => subscriptions.forEach((subscription) => subscription?.remove())
  },
}

/** The iOS share extension stores its item and opens the app with such a URL. */
function isExtensionUrl(url: string): boolean {
  // Any web page can open one too, and the library crashes on one that has no fragment.
  return url.startsWith(`${getScheme()}://dataUrl=`) && /#\w+$/.test(url)
}

function sharedTextIn(url: string): string {
  const [, text] = attempt(() => decodeURIComponent(url.slice(SHARED_TEXT.length)))
  return text ?? ''
}
