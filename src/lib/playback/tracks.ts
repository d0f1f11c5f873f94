import type { Track } from '@/types/media'

/** The player hands out a new object at every read, and only Android gives a track an id. */
export function isSameTrack(track: Track, other: Track | null): boolean {
  if (!other) return false
  return track.id === other.id && track.language === other.language && track.label === other.label
}
