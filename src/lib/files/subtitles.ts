import { addToGroup } from '@/lib/addToGroup'
import { isConnectionError } from '@/lib/api/nasError'
import type { MapInSteps } from '@/lib/inSteps'
import type { BrowseCalls, FileEntry } from '@/types/files'
import type { Placement } from '@/types/jobs'

import { nameOf } from './paths'
import { listParents } from './planningTools'
import { comparableStem, isVideo, stemOf } from './videoNames'

/** By the path of a video, the subtitle files that go where it goes. */
export type SubtitlesByVideo = ReadonlyMap<string, FileEntry[]>

const SUBTITLE_EXTENSIONS = new Set(['srt', 'vtt', 'ass', 'ssa', 'sub', 'idx', 'sup', 'smi'])
// A larger folder would hold up a single rename for seconds.
const MAX_NEIGHBOURS = 20_000

export function isSubtitle({ ext }: FileEntry): boolean {
  return SUBTITLE_EXTENSIONS.has(ext)
}

/** The longest stem wins: 'Film.2.srt' belongs to 'Film.2.mp4' if there is one, not to 'Film.mp4'. */
export function videoStemFor(
  subtitle: FileEntry,
  videoStems: Pick<Set<string>, 'has'>,
): string | undefined {
  const parts = comparableStem(subtitle).split('.')
  const stems = parts.map((_, index) => parts.slice(0, index + 1).join('.'))
  return stems.findLast((stem) => videoStems.has(stem))
}

/**
 * The subtitles of the chosen videos, from the listings of their folders. Those that 'Film.mkv' and
 * 'Film.mp4' share stay where they are unless both are chosen.
 */
export async function matchSubtitles(
  chosenPaths: string[],
  listings: FileEntry[][],
  mapInSteps: MapInSteps,
): Promise<SubtitlesByVideo> {
  const chosen = new Set(chosenPaths)
  const matches = new Map<string, FileEntry[]>()
  for (const listing of listings) {
    const videosByStem = new Map<string, FileEntry[]>()
    await mapInSteps(listing, (entry) => {
      if (isVideo(entry)) addToGroup(videosByStem, comparableStem(entry), entry)
    })
    await mapInSteps(listing.filter(isSubtitle), (subtitle) => {
      const videos = videosByStem.get(videoStemFor(subtitle, videosByStem) ?? '')
      if (videos?.every(({ path }) => chosen.has(path)))
        addToGroup(matches, videos[0].path, subtitle)
    })
  }
  return matches
}

/** The subtitles that the videos among the paths have, and that are not among them. */
export async function findSubtitlesLeftBehind(
  client: Pick<BrowseCalls, 'list'>,
  paths: string[],
  mapInSteps: MapInSteps,
): Promise<FileEntry[]> {
  // A folder that cannot be read whole must not keep its videos from being moved.
  const list = (folder: string) =>
    client.list(folder, { atMost: MAX_NEIGHBOURS }).catch((error) => {
      if (isConnectionError(error)) throw error
      return []
    })
  const videos = paths.filter((path) => isVideo({ isDir: false, name: nameOf(path) }))
  const listings = await listParents({ list, mapInSteps }, videos)
  const matches = await matchSubtitles(videos, listings, mapInSteps)
  const chosen = new Set(paths)
  return [...matches.values()].flat().filter(({ path }) => !chosen.has(path))
}

/** The video's placement, and those that keep each subtitle beside it with an ending like '.de.srt'. */
export function withSubtitles(video: Placement, subtitles: FileEntry[]): Placement[] {
  const partsInStem = stemOf(nameOf(video.source)).split('.').length
  return [
    video,
    ...subtitles.map(({ path, name }) => ({
      source: path,
      target: [stemOf(video.target), ...name.split('.').slice(partsInStem)].join('.'),
      videoSource: video.source,
    })),
  ]
}
