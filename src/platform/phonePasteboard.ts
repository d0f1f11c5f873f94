import * as Clipboard from 'expo-clipboard'

import type { Pasteboard } from '@/types/device'

export const phonePasteboard: Pasteboard = {
  read: () => Clipboard.getStringAsync(),
  async write(text) {
    await Clipboard.setStringAsync(text)
  },
}
