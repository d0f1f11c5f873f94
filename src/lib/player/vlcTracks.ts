import type { Track, VlcSelection, VlcTracks } from '@/types/player'

// VLC lists a track of this id, named 'Disable', before the real ones.
const NO_TRACK = -1
const NAME_AND_LANGUAGE = /^(.*) - \[(.+)\]$/

export function readVlcTracks(listed: VlcTracks['audio']): Track[] {
  return listed
    .filter(({ id }) => id !== NO_TRACK)
    .map((track) => {
      const [, name, language = ''] = NAME_AND_LANGUAGE.exec(track.name) ?? []
      return { id: String(track.id), label: language || track.name, language, name }
    })
}

/** The view takes an id that is left out for 0, so all three are given, or none. */
export function toVlcSelection(
  listed: VlcTracks,
  audio: Track | null,
  subtitles: Track | null,
): VlcSelection | undefined {
  const video = readVlcTracks(listed.video).at(0)
  return video && { video: idOf(video), audio: idOf(audio), subtitle: idOf(subtitles) }
}

function idOf(track: Track | null): number {
  return track ? Number(track.id) : NO_TRACK
}
