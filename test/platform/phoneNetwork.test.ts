import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network'

import { phoneNetwork } from '@/platform/phoneNetwork'

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}))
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

describe('the kind of network', () => {
  async function kindsHeard(firstAnswer, ...events) {
    const heard = []
    jest.mocked(getNetworkStateAsync).mockResolvedValue(firstAnswer)
    phoneNetwork.watchKind((kind) => heard.push(kind))
    events.forEach(jest.mocked(addNetworkStateListener).mock.lastCall[0])
    await getNetworkStateAsync()
    return heard
  }

  test.each([
    ['WIFI', 'wifi'],
    ['ETHERNET', 'wifi'],
    ['CELLULAR', 'mobile'],
    ['UNKNOWN', 'other'],
  ])('is known with no event: %s counts as %s', async (type, kind) => {
    expect(await kindsHeard({ type })).toEqual([kind])
  })

  test('is not set back by a first answer that comes after an event', async () => {
    expect(await kindsHeard(WIFI, { type: 'CELLULAR' })).toEqual(['mobile'])
  })
})
