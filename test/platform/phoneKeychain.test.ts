import { setItemAsync } from 'expo-secure-store'

import { phoneKeychain } from '@/platform/phoneKeychain'

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only',
  setItemAsync: jest.fn(),
}))

test('a secret is stored so that no backup carries it to another device', async () => {
  await phoneKeychain.setItem('key', 'secret')

  expect(setItemAsync).toHaveBeenCalledWith('key', 'secret', {
    keychainAccessible: 'this device only',
  })
})
