import type { LocalAuthenticationError } from 'expo-local-authentication'
import { AppState, Platform } from 'react-native'

import type { Lock } from '@/types/lock'

const CANCELLATIONS: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel']
const STRONGEST_BLUR = 1

export const phoneLock: Lock = {
  async authenticate(promptMessage) {
    const { authenticateAsync, cancelAuthenticate, getEnrolledLevelAsync, SecurityLevel } =
      localAuthentication()
    // A prompt that Android never showed stays open in the library, which then refuses all others.
    if (Platform.OS === 'android') await cancelAuthenticate()
    const result = await authenticateAsync({ promptMessage })
    if (result.success) return 'confirmed'
    if (CANCELLATIONS.includes(result.error)) return 'cancelled'
    // The error cannot tell: `not_enrolled` means no passcode on Android, but no face on iOS.
    return (await getEnrolledLevelAsync()) === SecurityLevel.NONE ? 'noPasscode' : 'failed'
  },

  async hideInSwitcher(isHidden) {
    const library = screenCapture()
    if (Platform.OS === 'android') {
      return isHidden ? library.preventScreenCaptureAsync() : library.allowScreenCaptureAsync()
    }
    return isHidden
      ? library.enableAppSwitcherProtectionAsync(STRONGEST_BLUR)
      : library.disableAppSwitcherProtectionAsync()
  },

  focus: {
    isActive: () => AppState.currentState !== 'inactive' && AppState.currentState !== 'background',
    onChange(listener) {
      const subscription = AppState.addEventListener('change', (state) =>
        listener(state === 'active'),
      )
      return () => subscription.remove()
    },
  },
}

function localAuthentication(): typeof import('expo-local-authentication') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Launch has no use for it while the lock is off.
  return require('expo-local-authentication')
}

function screenCapture(): typeof import('expo-screen-capture') {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Launch has no use for it while the lock is off.
  return require('expo-screen-capture')
}
