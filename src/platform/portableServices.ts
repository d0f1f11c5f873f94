import AsyncStorage from '@react-native-async-storage/async-storage'
import { getStringAsync, setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'

import { systemClock } from '@/lib/clock'
import type { Pasteboard } from '@/types/device'
import type { Services } from '@/types/services'
import type { TextEncoding } from '@/types/text'

import { phoneForeground } from './phoneForeground'
import { phoneLocale } from './phoneLocale'

const phonePasteboard: Pasteboard = {
  read: () => getStringAsync(),
  async write(text) {
    await setStringAsync(text)
  },
}

/** The phone's services whose packages can be imported without their native modules. */
export const portableServices = {
  storage: AsyncStorage,
  foreground: phoneForeground,
  clock: systemClock,
  locale: phoneLocale,
  createId: () => randomUUID(),
  pasteboard: phonePasteboard,
  decodeText,
} satisfies Partial<Services>

/** Expo's own decoder knows only UTF-8. The library is large, so it loads on first use. */
async function decodeText(bytes: Uint8Array, encoding: TextEncoding): Promise<string> {
  const { legacyHookDecode } = await import('@exodus/bytes/encoding.js')
  return legacyHookDecode(bytes, encoding)
}
