import { addNetworkStateListener } from 'expo-network'

import { phoneNetwork } from '@/platform/phoneNetwork'

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }))
jest.useFakeTimers()

const WIFI = { type: 'WIFI', isConnected: true }
const NONE = { type: 'NONE', isConnected: false }

/** What the app hears of these bursts of events. */
function heardOf(...bursts) {
  const heard = []
  phoneNetwork.onChange((isConnected) => heard.push(isConnected))
  const [emit] = jest.mocked(addNetworkStateListener).mock.lastCall
  for (const burst of bursts) {
    burst.forEach(emit)
    jest.runAllTimers()
  }
  return heard
}

test('a move from one Wi-Fi network to another is one change', () => {
  expect(heardOf([WIFI], [NONE, WIFI])).toEqual([true, true])
})

test('a change of signal strength is no change', () => {
  expect(heardOf([WIFI], [WIFI], [WIFI])).toEqual([true])
})

test('Wi-Fi without internet counts as connected', () => {
  expect(heardOf([{ ...WIFI, isInternetReachable: false }])).toEqual([true])
})
