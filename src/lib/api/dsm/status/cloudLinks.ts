import { maxBy } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { NasError } from '@/lib/api/nasError'
import { describeCount, describeDate, joinDetails } from '@/lib/format'
import type { CloudLink, ServiceReport } from '@/types/status'

import { resultOrError } from './resultOrError'

const ERROR_LEVEL = 2
const EVERY_ACTION = -1

const connectionSchema = v.object({
  id: v.number(),
  task_display_name: v.fallback(v.string(), 'Connection'),
  status: v.fallback(v.string(), 'unknown'),
  unfinished_files: v.fallback(v.number(), 0),
})

const connectionsSchema = v.object({
  conn: v.nullish(v.array(connectionSchema), []),
  is_pause: v.fallback(v.boolean(), false),
})

const logEntrySchema = v.object({ time: v.number(), error_code: v.number(), file_name: v.string() })

type Connection = v.InferOutput<typeof connectionSchema>
type LogEntry = v.InferOutput<typeof logEntrySchema>

/** The Cloud Sync package joins a NAS to public clouds. It has no part in the app's own sync. */
export async function readCloudLinks(dsm: Dsm): Promise<ServiceReport> {
  const { conn: connections, is_pause: isPaused } = await dsm.read({
    api: 'SYNO.CloudSync',
    method: 'list_conn',
    params: { is_tray: false, group_by: 'group_by_user' },
    schema: connectionsSchema,
    refusalExpected: true,
  })
  const errors = await Promise.all(connections.map(({ id }) => readNewestErrors(dsm, id)))
  const lastError = maxBy(errors.flat(), ({ time }) => time)
  const links = connections.map(toLink)
  const summary = lastError
    ? describeLogEntry(lastError)
    : describeCount(links.length, 'connection')
  return {
    detail: joinDetails(isPaused && 'Syncing is paused', summary),
    needsAttention: isPaused || links.some((link) => link.needsAttention),
    links,
  }
}

async function readNewestErrors(dsm: Dsm, connectionId: number): Promise<LogEntry[]> {
  const filter = { keyword: '', date_from: 0, date_to: 0, action: EVERY_ACTION }
  const log = await resultOrError(
    dsm.read({
      api: 'SYNO.CloudSync',
      method: 'get_log',
      params: {
        ...filter,
        connection_id: connectionId,
        log_level: ERROR_LEVEL,
        offset: 0,
        limit: 1,
      },
      schema: v.object({ items: v.fallback(v.array(logEntrySchema), []) }),
      refusalExpected: true,
    }),
  )
  return log instanceof NasError ? [] : log.items
}

function describeLogEntry({ time, file_name: fileName, error_code: code }: LogEntry): string {
  return `Last error (code ${code}) on ${describeDate(time * 1000)}: ${fileName}`
}

/** Only two of the status words are known, so any other is shown as it is and as a warning. */
function toLink({ id, task_display_name: name, status, unfinished_files }: Connection): CloudLink {
  const filesLeft = unfinished_files > 0 && `${describeCount(unfinished_files, 'file')} left`
  const link = { id, name, needsAttention: false }
  if (status === 'uptodate') return { ...link, condition: 'Up to date' }
  if (status === 'syncing') return { ...link, condition: joinDetails('Syncing', filesLeft) }
  return { ...link, condition: status, needsAttention: true }
}
