import { sortBy } from 'es-toolkit'

import type { Player, Track } from '@/types/player'

import { languageOf } from './languages'

const TRACK_MARKS = ['id', 'language', 'label', 'name'] as const

/** The player hands out a new object at every read, and only Android gives a track an id. */
export function isSameTrack(track: Track | null, other: Track | null): boolean {
  if (!track || !other) return track === other
  return TRACK_MARKS.every((mark) => track[mark] === other[mark])
}

/**
 * Android names no audio track until one has been chosen. Left to itself, its player prefers a
 * track that is marked as the default, then one in the phone's language, then the first.
 */
export function audibleTrack(player: Player, languageTag: string): Track | null {
  const [preferred = null] = sortBy(player.availableAudioTracks, [
    ({ isDefault }) => Number(!isDefault),
    ({ language }) => Number(!language || languageOf(language) !== languageOf(languageTag)),
  ])
  return player.audioTrack ?? preferred
}
