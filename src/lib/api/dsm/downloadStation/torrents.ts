import { mapValues } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { queryTarget } from '@/lib/api/dsm/core/encode'
import { readReply } from '@/lib/api/dsm/core/reply'
import { NasError, throwInvalidInput } from '@/lib/api/nasError'
import { sendFile } from '@/lib/api/sendFileRequest'
import type { TorrentDraft } from '@/types/downloadStation'
import type { FileTransport, LocalPath } from '@/types/localFiles'

import { assertDownloadStation2, CREATE_CALL } from './addTask'
import { toDestination } from './destination'

const DRAFT_API = 'SYNO.DownloadStation2.Task.List'
const START_API = 'SYNO.DownloadStation2.Task.List.Polling'
const FILE_PART = 'torrent'

// A torrent of one file leaves nothing to choose, and can become a task at once.
const uploadSchema = v.union([
  v.object({ list_id: v.tuple([v.string()]) }),
  v.object({ task_id: v.tuple([v.string()]) }),
])

const draftSchema = v.object({
  title: v.string(),
  files: v.array(v.object({ index: v.number(), name: v.string(), size: v.number() })),
})

const startSchema = v.object({
  finish: v.boolean(),
  data: v.nullish(v.object({ task_id: v.optional(v.array(v.string())) })),
})

interface Start {
  draftId: string
  folder: string
  fileIndexes: number[]
  betweenPolls: () => Promise<void>
}

export async function uploadTorrent(
  dsm: Dsm,
  fileTransport: FileTransport,
  path: LocalPath,
  folder: string,
): Promise<TorrentDraft | null> {
  // Unlike those of File Station, these parts are JSON.
  const parts = mapValues(
    { type: 'file', file: [FILE_PART], destination: toDestination(folder), create_list: true },
    (value) => JSON.stringify(value),
  )
  await assertDownloadStation2(dsm)
  const upload = await dsm.invoke('write', CREATE_CALL, async (invocation) => {
    const response = await sendFile(fileTransport, {
      target: queryTarget(invocation),
      tunnelled: invocation.route.tunnelled,
      uri: path,
      fieldName: FILE_PART,
      fields: { ...CREATE_CALL, version: String(invocation.endpoint.version), ...parts },
    })
    return readReply(CREATE_CALL.api, response, uploadSchema)
  })

  if (!('list_id' in upload)) return null
  const [id] = upload.list_id
  const params = { list_id: id }
  return { id, ...(await dsm.read({ api: DRAFT_API, method: 'get', params, schema: draftSchema })) }
}

export async function startTorrent(dsm: Dsm, start: Start): Promise<void> {
  if (start.fileIndexes.length === 0) throwInvalidInput('Choose a file first.')
  const job = await dsm.write({
    api: START_API,
    method: 'download',
    params: {
      list_id: start.draftId,
      destination: toDestination(start.folder),
      create_subfolder: true,
      selected: start.fileIndexes,
    },
    schema: v.object({ task_id: v.string() }),
  })

  const taskIds = await tasksMadeBy(dsm, job, start.betweenPolls).catch(() => {
    throw new NasError('answerLost', 'The server stopped answering, so the outcome is unknown.')
  })
  // This only tidies up, so its failure takes nothing from the result.
  await Promise.allSettled([
    dsm.write({ api: START_API, method: 'download_stop', params: job, schema: v.unknown() }),
  ])
  if (taskIds.length === 0)
    throw new NasError('refused', 'Download Station did not add the torrent.')
}

export async function discardTorrent(dsm: Dsm, draftId: string): Promise<void> {
  const params = { list_id: draftId }
  await dsm.write({ api: DRAFT_API, method: 'delete', params, schema: v.unknown() })
}

async function tasksMadeBy(
  dsm: Dsm,
  job: { task_id: string },
  betweenPolls: () => Promise<void>,
): Promise<string[]> {
  const call = { api: START_API, method: 'download_status', params: job } as const
  const { finish, data } = await dsm.read({ ...call, schema: startSchema })
  if (finish) return data?.task_id ?? []
  await betweenPolls()
  return tasksMadeBy(dsm, job, betweenPolls)
}
