import { Platform } from 'react-native'

import { phonePlayerSupport } from '@/platform/phonePlayerSupport'

test('MKV is refused beforehand on iOS alone', () => {
  expect(phonePlayerSupport.unplayableFormats.includes('mkv')).toBe(Platform.OS === 'ios')
})

test('the player is given the headers of the route', () => {
  const target = { url: 'https://nas.example.org/a.mp4', headers: { Cookie: 'type=tunnel' } }

  expect(phonePlayerSupport.videoSource(target)).toEqual({
    uri: target.url,
    headers: target.headers,
  })
})
