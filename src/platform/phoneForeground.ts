import { AppState } from 'react-native'

import type { Foreground } from '@/types/device'

// iOS is 'inactive' under a system prompt, while the app is still on screen and running. The
// return to 'active' is passed on all the same: the prompt may have granted local network access.
export const phoneForeground: Foreground = {
  isActive: () => AppState.currentState !== 'background',
  onChange(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'inactive') listener(state === 'active')
    })
    return () => subscription.remove()
  },
}
