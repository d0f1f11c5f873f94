import { attempt } from 'es-toolkit'
import {
  getScheme,
  getShareExtensionKey,
  parseShareIntent,
  ShareIntentModule,
} from 'expo-share-intent'
import { AppState, Linking, Platform } from 'react-native'

import type { IncomingShares } from '@/types/incomingShares'

// plugins/android/LaunchIntent.kt keeps a share that came before the app had started as such a URL.
const SHARED_TEXT = 'shared-text:'

export const phoneShares: IncomingShares = {
  onShare(listener) {
    function handleShare({ value }: { value: string }): void {
      // iOS keeps the item, and would deliver it again.
      void ShareIntentModule?.clearShareIntent(getShareExtensionKey())
      // A shared file has no text, and one with no type makes the parser throw. The sheet then
      // says that it found no link.
      const [, share] = attempt(() => parseShareIntent(value, {}))
      listener(share?.text ?? '')
    }

    function handleUrl(url: string | null): void {
      if (url && isExtensionUrl(url)) ShareIntentModule?.getShareIntent(url)
      // A tapped link bypasses expo-share-intent, which ignores an intent with no type.
      else if (url?.toLowerCase().startsWith('magnet:')) listener(url)
      else if (url?.startsWith(SHARED_TEXT)) listener(sharedTextIn(url))
    }

    const subscriptions = [
      ShareIntentModule?.addListener('onChange', handleShare),
      Linking.addEventListener('url', ({ url }) => handleUrl(url)),
      AppState.addEventListener('change', (state) => state === 'active' && fetchAndroidShare()),
    ]
    void Linking.getInitialURL().then(handleUrl)
    fetchAndroidShare()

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

/** Android holds the share that created the activity until it is asked for, and gives it once. */
function fetchAndroidShare(): void {
  if (Platform.OS === 'android') ShareIntentModule?.getShareIntent('')
}
