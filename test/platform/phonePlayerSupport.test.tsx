import { Platform } from 'react-native'

import { phonePlayerSupport } from '@/platform/phonePlayerSupport'

test('the system’s player lacks MKV on iOS alone', () => {
  expect(phonePlayerSupport.unplayableFormats.includes('mkv')).toBe(Platform.OS === 'ios')
})

test('the player is given the headers of the route', () => {
  const target = { url: 'https://nas.example.org/a.mp4', headers: { Cookie: 'type=tunnel' } }

  expect(phonePlayerSupport.videoSource(target)).toEqual({
    uri: target.url,
    headers: target.headers,
  })
})

test('a build without the native module of VLC has no second player', () => {
  expect(phonePlayerSupport.VlcView).toBeNull()
})
