import { render, screen } from '@testing-library/react-native'

import { afterTest } from '../support/cleanup'

const LOADED_ON_FIRST_USE = [
  '@ctrl/video-filename-parser',
  '@exodus/bytes/encoding.js',
  '@react-native-community/slider',
  '@react-native-documents/viewer',
  'ass-compiler',
  'expo-audio',
  'expo-libvlc-player',
  'expo-local-authentication',
  'expo-screen-capture',
  'react-native-background-actions',
  'react-native-zoom-toolkit',
  'srt-parser-2',
  'webvtt-parser',
]

test('launch loads no library that only a later screen needs', async () => {
  const loaded = []
  LOADED_ON_FIRST_USE.forEach((name) => jest.doMock(name, () => loaded.push(name)))
  jest.requireActual('@/platform/phoneServices').createPhoneServices()
  const App = jest.requireActual('@/App').default
  const phone = jest.requireActual('../support/testPhone').createTestPhone()
  afterTest(phone.files.dispose)

  afterTest(render(<App services={phone.services} />).unmount)
  await screen.findByText('No servers yet')

  expect(loaded).toEqual([])
})
