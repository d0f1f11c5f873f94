import { Platform } from 'react-native'

import { phoneMedia } from '@/platform/phoneMedia'

test('MKV is refused beforehand on iOS alone', () => {
  expect(phoneMedia.unplayableFormats.includes('mkv')).toBe(Platform.OS === 'ios')
})

test('the player is given the headers of the route', () => {
  const target = { url: 'https://nas.example.org/a.mp4', headers: { Cookie: 'type=tunnel' } }

  expect(phoneMedia.videoSource(target)).toEqual({ uri: target.url, headers: target.headers })
})
