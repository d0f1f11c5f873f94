import { startNas } from './nas'
import type { ServerChoices } from './saveServer'
import { startCoreWith } from './startCore'
import type { FakeNas } from '../../dev/fakeNas'
import type { NasOptions } from '../../dev/nas/types'

export const LINK = 'https://mirror.example/debian.iso'

export const CREATE = { api: 'DownloadStation2.Task', method: 'create' }
export const LIST = { api: 'DownloadStation.Task', method: 'list' }
export const PAUSE = { api: 'DownloadStation.Task', method: 'pause' }
export const DELETE = { api: 'DownloadStation.Task', method: 'delete' }

/** A folder named Sintel, with a film of 5,000 bytes and its subtitles of 40. */
export const SINTEL_TORRENT =
  'd4:infod5:filesld6:lengthi5000e4:pathl10:Sintel.mp4eed6:lengthi40e4:pathl10:Sintel.srteee4:name6:Sintelee'

export function numberedLinks(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `https://mirror.example/${index}.iso`)
}

export function linksOn(nas: FakeNas): string[] {
  return nas.downloadStation.tasks().map((task) => task.uri)
}

/** The app without screens, and one NAS whose clock stands still. */
export async function startDownloads(choices?: ServerChoices, options?: NasOptions) {
  const nas = await startNas({ now: () => 1_800_000_000_000, ...options })
  const started = await startCoreWith(nas, choices)
  const place = { serverId: started.serverId, path: '/' }
  return { nas, place, ...started, ...started.core.downloadStation }
}
