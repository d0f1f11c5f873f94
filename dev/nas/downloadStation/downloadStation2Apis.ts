import { sumBy } from 'es-toolkit'

import { DsmError } from '../http/replies'
import type { Call, Feature } from '../types'
import { downloadStation2Api } from './defineApi'
import { sourceAt, startTask } from './startTask'
import type { Station } from './station'
import { readTorrent, type Torrent } from './torrentFile'

const UNREADABLE_FILE = 400
const UNKNOWN_ID = 404

/** Uploaded torrents whose files are still being chosen, by list id. */
export type Drafts = Map<string, Torrent>

export function createDownloadStation2Apis(station: Station): Feature<Drafts> {
  const drafts: Drafts = new Map()
  const jobs = new Map<string, { taskId: string; polls: number }>()
  let lastNumber = 0

  function nextId(prefix: string): string {
    lastNumber += 1
    return `${prefix}${lastNumber}`
  }

  function create(_: Station, call: Call): object {
    const { params, account } = call
    const isUpload = params.text('type', '') === 'file'
    requireParams(call, ['type', isUpload ? 'file' : 'url', 'destination', 'create_list'])

    if (!isUpload) {
      const sources = params.list('url').map(sourceAt)
      const destination = params.text('destination')
      const tasks = sources.map((source) => startTask(station, account, source, destination))
      return { list_id: [], task_id: tasks.map(({ id }) => id) }
    }
    const torrent = uploadedTorrent(call)
    // A torrent of one file leaves nothing to choose, so it starts at once.
    if (!params.boolean('create_list') || !torrent.isFolder) {
      return { list_id: [], task_id: [startTorrent(station, call, torrent)] }
    }
    const listId = nextId('btdl')
    drafts.set(listId, torrent)
    return { list_id: [listId], task_id: [] }
  }

  function get(_: Station, { params }: Call): object {
    const { title, files } = known(drafts.get(params.text('list_id')))
    const numbered = files.map((file, index) => ({ index, ...file }))
    return { files: numbered, size: sumBy(files, ({ size }) => size), title, type: 'bt' }
  }

  function download(_: Station, call: Call): object {
    requireParams(call, ['list_id', 'destination', 'create_subfolder', 'selected'])
    const listId = call.params.text('list_id')
    const torrent = known(drafts.get(listId))
    const { selected } = call.request.params
    if (!Array.isArray(selected)) throw new DsmError(120, { name: 'selected', reason: 'type' })

    const files = torrent.files.filter((_file, index) => selected.includes(index))
    const jobId = nextId(`${call.account.username}/SYNODLTaskListDownload`)
    jobs.set(jobId, { taskId: startTorrent(station, call, { ...torrent, files }), polls: 0 })
    drafts.delete(listId)
    return { task_id: jobId }
  }

  function downloadStatus(_: Station, { params }: Call): object {
    const job = known(jobs.get(params.text('task_id')))
    job.polls += 1
    if (job.polls < 2) return { finish: false }
    return { data: { task_id: [job.taskId] }, finish: true }
  }

  return {
    controls: drafts,
    apis: [
      downloadStation2Api(station, 'Task', { create }),
      downloadStation2Api(station, 'Task.List', {
        get,
        delete: (_, { params }) => void drafts.delete(params.text('list_id')),
      }),
      downloadStation2Api(station, 'Task.List.Polling', {
        download,
        download_status: downloadStatus,
        download_stop: (_, { params }) => void jobs.delete(params.text('task_id')),
      }),
    ],
  }
}

function requireParams({ params }: Call, names: string[]): void {
  const name = names.find((required) => !params.has(required))
  if (name) throw new DsmError(120, { name, reason: 'required' })
}

function known<Value>(value: Value | undefined): Value {
  if (value === undefined) throw new DsmError(UNKNOWN_ID)
  return value
}

function uploadedTorrent({ request, params }: Call): Torrent {
  const part = request.parts.at(-1)
  const hasAsciiName = /^[ -~]+$/.test(part?.filename ?? '')
  if (!part || !hasAsciiName || !params.list('file').includes(part.name)) throw new DsmError(101)

  const torrent = readTorrent(part.bytes)
  if (!torrent) throw new DsmError(UNREADABLE_FILE)
  return torrent
}

function startTorrent(station: Station, { account, params }: Call, torrent: Torrent): string {
  const { title, files, isFolder } = torrent
  const size = sumBy(files, (file) => file.size)
  const source = { type: 'bt', title, uri: title, size, files: isFolder ? files : undefined }
  return startTask(station, account, source, params.text('destination')).id
}
