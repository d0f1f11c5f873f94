import { AppState, Platform } from 'react-native'

import { phoneLock } from '@/platform/phoneLock'

const mockAuthentication = {
  SecurityLevel: { NONE: 0, SECRET: 1 },
  authenticateAsync: jest.fn(),
  cancelAuthenticate: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}
const mockCapture = {
  preventScreenCaptureAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
}
jest.mock('expo-local-authentication', () => mockAuthentication)
jest.mock('expo-screen-capture', () => mockCapture)

const { NONE, SECRET } = mockAuthentication.SecurityLevel

test.each([
  [{ success: true }, SECRET, 'confirmed'],
  [{ success: false, error: 'user_cancel' }, SECRET, 'cancelled'],
  [{ success: false, error: 'lockout' }, SECRET, 'failed'],
  [{ success: false, error: 'not_enrolled' }, SECRET, 'failed'],
  [{ success: false, error: 'not_enrolled' }, NONE, 'noPasscode'],
  [{ success: false, error: 'passcode_not_set' }, NONE, 'noPasscode'],
])('%j at security level %d is "%s"', async (result, level, answer) => {
  mockAuthentication.authenticateAsync.mockResolvedValue(result)
  mockAuthentication.getEnrolledLevelAsync.mockResolvedValue(level)

  expect(await phoneLock.authenticate('Unlock Farbay')).toBe(answer)
})

test('hiding from the switcher stops screenshots on Android alone', async () => {
  await phoneLock.hideInSwitcher(true)

  const isAndroid = Platform.OS === 'android'
  expect(mockCapture.preventScreenCaptureAsync).toHaveBeenCalledTimes(isAndroid ? 1 : 0)
  expect(mockCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(isAndroid ? 0 : 1)
})

test('an inactive app has no focus', () => {
  AppState.currentState = 'inactive'

  expect(phoneLock.focus.isActive()).toBe(false)
})
