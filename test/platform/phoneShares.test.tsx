import { ShareIntentModule } from 'expo-share-intent'
import { Linking, Platform } from 'react-native'

import { phoneShares } from '@/platform/phoneShares'

import { afterTest } from '../support/cleanup'
import { eventually } from '../support/eventually'

const PAGE = 'https://mirror.example/x_(1),2.iso'
const MAGNET = 'magnet:?xt=urn:btih:abc&dn=Big%20Buck+Bunny'
const EXTENSION_URL = 'farbay://dataUrl=farbayShareKey?nonce=1#weburl'

jest.mock('expo-constants', () => ({ expoConfig: jest.requireActual('../../app.config').default }))

// Only the native module is replaced. The library's own parser reads what it sends.
jest.mock('expo-share-intent', () => {
  const native = {
    stored: null,
    listeners: new Set(),
    send: (value) => native.listeners.forEach((listener) => listener({ value })),
    addListener(event, listener) {
      if (event === 'onChange') native.listeners.add(listener)
      return { remove: () => native.listeners.delete(listener) }
    },
    getShareIntent: () => native.stored && native.send(native.stored),
    clearShareIntent(key) {
      if (key === 'farbayShareKey') native.stored = null
    },
  }
  return { ...jest.requireActual('expo-share-intent'), ShareIntentModule: native }
})

const SHARED_PAGE = Platform.select({
  ios: JSON.stringify({ weburls: [{ url: PAGE, meta: '{}' }], type: 'weburl' }),
  android: { text: PAGE, type: 'text', meta: { title: 'Debian' } },
})

async function launch(initialUrl = null) {
  const heard = []
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(initialUrl)
  const onUrl = jest.spyOn(Linking, 'addEventListener')
  const stop = phoneShares.onShare((text) => heard.push(text))
  afterTest(stop)
  await Linking.getInitialURL()
  return { heard, stop, openUrl: (url) => onUrl.mock.lastCall[1]({ url }) }
}

test('an ordinary launch shares nothing', async () => {
  const { heard } = await launch()

  expect(heard).toEqual([])
})

test('a page that launched the app is heard whole', async () => {
  ShareIntentModule.stored = SHARED_PAGE

  const { heard } = await launch(Platform.select({ ios: EXTENSION_URL, android: null }))

  expect(heard).toEqual([PAGE])
})

test('a page that made Android restore the app is heard whole', async () => {
  const { heard } = await launch(`shared-text:${encodeURIComponent(PAGE)}`)

  expect(heard).toEqual([PAGE])
})

test('a page that is shared to the running app is heard', async () => {
  const { heard } = await launch()

  ShareIntentModule.send(SHARED_PAGE)

  expect(heard).toEqual([PAGE])
})

test("an item is heard once, however often the extension's URL arrives", async () => {
  const { heard, openUrl } = await launch()
  ShareIntentModule.stored = SHARED_PAGE

  openUrl(EXTENSION_URL)
  openUrl(EXTENSION_URL)

  expect(heard).toEqual([PAGE])
})

test('a URL that would crash the library is not handed to it', async () => {
  const { heard, openUrl } = await launch()
  ShareIntentModule.stored = SHARED_PAGE
  afterTest(() => (ShareIntentModule.stored = null))

  openUrl('farbay://dataUrl=farbayShareKey')

  expect(heard).toEqual([])
})

test('a magnet link that launched the app is heard unchanged', async () => {
  const { heard } = await launch(MAGNET)

  expect(heard).toEqual([MAGNET])
})

test('of the URLs that reach the running app, only a magnet link is a share', async () => {
  const { heard, openUrl } = await launch()

  openUrl('farbay://settings')
  openUrl(MAGNET)

  expect(heard).toEqual([MAGNET])
})

test('nothing is heard after unsubscribing', async () => {
  const { heard, stop } = await launch()
  stop()

  ShareIntentModule.send(SHARED_PAGE)

  expect(heard).toEqual([])
})

test.each([
  ['a file that iOS could not copy', '{ "files": [], "type": "file" }'],
  ['a .txt file that Android takes for text', { text: null, type: 'text', meta: {} }],
])('%s is heard as lost', async (_what, value) => {
  const { heard } = await launch()

  ShareIntentModule.send(value)

  await eventually(() => expect(heard).toEqual([{ files: [], lostCount: 1 }]))
})
