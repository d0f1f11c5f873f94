import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { hasCode } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { withLowerCaseShare } from '@/lib/files/guards'
import type { DetailedTask } from '@/types/downloadStation'
import type { Peer, Tracker } from '@/types/taskDetails'

import { toDestination } from './destination'
import type { TaskLister } from './listTasks'
import {
  detailSchema,
  numberOrText,
  TASK_API,
  taskSchema,
  toDownloadTask,
  toNumber,
  transferSchema,
} from './taskRow'
import { readFailureCause } from './taskStatus'
import { writeAndReadBack } from './writeAndReadBack'

// From `edit`, this code means a missing folder and not that the service is down.
const NO_SUCH_FOLDER = 100
const TRACKER_ADDRESS = /^(\w+:\/\/)?(?:[^/]*@)?([^/?#]*)(.*)$/s

const count = v.nullish(numberOrText)
const text = v.nullish(v.string(), '')

const trackerSchema = v.object({ url: v.string(), status: text, seeds: count, peers: count })

const peerSchema = v.object({
  address: v.string(),
  agent: text,
  progress: count,
  speed_download: count,
  speed_upload: count,
})

const detailedTaskSchema = v.object({
  ...taskSchema.entries,
  username: text,
  additional: v.object({
    detail: v.object({
      ...detailSchema.entries,
      started_time: count,
      connected_seeders: count,
      connected_leechers: count,
    }),
    transfer: v.nullish(v.object({ ...transferSchema.entries, size_uploaded: count })),
    tracker: v.nullish(rowsOf(trackerSchema)),
    peer: v.nullish(rowsOf(peerSchema)),
  }),
})

export async function readTask(
  dsm: Dsm,
  lister: TaskLister,
  id: string,
  signal?: AbortSignal,
): Promise<DetailedTask> {
  const params = { id, additional: ['detail', 'transfer', 'tracker', 'peer'] }
  const schema = v.object({ tasks: v.tuple([detailedTaskSchema]) })
  const [row] = (await dsm.read({ ...TASK_API, method: 'getinfo', params, schema, signal })).tasks
  const { detail, transfer, tracker, peer } = row.additional
  const task = toDownloadTask(row)
  lister.remember(task)
  return {
    ...task,
    username: row.username,
    failureCause: readFailureCause(row.status, row.status_extra?.error_detail),
    uploaded: toNumber(transfer?.size_uploaded),
    startedAt: toNumber(detail.started_time) * 1000,
    seeders: toNumber(detail.connected_seeders),
    leechers: toNumber(detail.connected_leechers),
    trackers: tracker?.rows.map(toTracker) ?? [],
    unreadableTrackerCount: tracker?.unreadableCount ?? 0,
    peers: peer?.rows.map(toPeer) ?? [],
    unreadablePeerCount: peer?.unreadableCount ?? 0,
  }
}

export async function setTaskFolder(
  dsm: Dsm,
  lister: TaskLister,
  id: string,
  folder: string,
): Promise<void> {
  const params = { id, destination: toDestination(folder) }
  const edit = dsm
    .write({ ...TASK_API, version: 2, method: 'edit', params, schema: v.unknown() })
    .catch((error: unknown) => {
      throw hasCode(error, NO_SUCH_FOLDER) ? appError('task:403') : error
    })
  await writeAndReadBack(edit, 'Download Station did not change the destination.', async () => {
    const { destination } = await readTask(dsm, lister, id)
    return withLowerCaseShare(destination) === withLowerCaseShare(folder)
  })
}

function toTracker({ url, status, seeds, peers }: v.InferOutput<typeof trackerSchema>): Tracker {
  return { address: withoutKey(url), status, seeders: toNumber(seeds), peers: toNumber(peers) }
}

/** A private tracker puts its member's key in the path, in the query or before the host. */
function withoutKey(url: string): string {
  const [, scheme = '', host, rest] = TRACKER_ADDRESS.exec(url) ?? []
  return `${scheme}${host}${['', '/', '/announce'].includes(rest) ? '' : '/•••'}`
}

function toPeer(peer: v.InferOutput<typeof peerSchema>): Peer {
  return {
    address: peer.address,
    client: peer.agent,
    progress: toNumber(peer.progress),
    speed: toNumber(peer.speed_download),
    uploadSpeed: toNumber(peer.speed_upload),
  }
}
