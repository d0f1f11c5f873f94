import { audibleTrack } from '@/lib/player/tracks'

const track = (language: string, isDefault = false) => ({ language, label: language, isDefault })

test.each([
  ['the one marked as the default', [track('de'), track('fr', true)], 'fr'],
  ['the one in the phone’s language', [track('fr'), track('de')], 'de'],
  ['the first', [track('fr'), track('ja')], 'fr'],
])('until an audio track is chosen, %s is taken to play', (_which, tracks, language) => {
  const player = { audioTrack: null, availableAudioTracks: tracks }

  expect(audibleTrack(player, 'de-AT')).toMatchObject({ language })
})

test('the audio track that the player names is believed', () => {
  const player = { audioTrack: track('ja'), availableAudioTracks: [track('de', true), track('ja')] }

  expect(audibleTrack(player, 'de-AT')).toEqual(track('ja'))
})
