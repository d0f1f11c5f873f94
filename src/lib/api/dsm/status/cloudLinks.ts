import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { describeCount, describeUnreadable, joinDetails } from '@/lib/format'
import type { CloudLink, ServiceReport } from '@/types/status'

const connectionSchema = v.object({
  id: v.number(),
  task_display_name: v.fallback(v.string(), 'Connection'),
  status: v.fallback(v.string(), 'unknown'),
  unfinished_files: v.fallback(v.number(), 0),
  error: v.nullish(v.union([v.number(), v.string(), v.boolean()]), 0),
  error_desc: v.fallback(v.string(), ''),
})

const connectionsSchema = v.object({
  conn: v.nullish(rowsOf(connectionSchema), []),
  is_pause: v.fallback(v.boolean(), false),
})

type Connection = v.InferOutput<typeof connectionSchema>

/** The Cloud Sync package joins a NAS to public clouds. It has no part in the app's own sync. */
export async function readCloudLinks(dsm: Dsm): Promise<Partial<ServiceReport>> {
  const { conn, is_pause: isPaused } = await dsm.read({
    api: 'SYNO.CloudSync',
    method: 'list_conn',
    params: { is_tray: false, group_by: 'group_by_user' },
    schema: connectionsSchema,
    refusalExpected: true,
  })
  const links = conn.rows.map(toLink)
  return {
    detail: joinDetails(
      isPaused && 'Syncing is paused',
      describeCount(links.length, 'connection'),
      describeUnreadable(conn.unreadableCount, 'connection'),
    ),
    needsAttention: isPaused || links.some((link) => link.needsAttention),
    isIncomplete: conn.unreadableCount > 0,
    links,
  }
}

/** Only two of the status words are known, so any other is shown as it is and as a warning. */
function toLink(connection: Connection): CloudLink {
  const { id, task_display_name: name, status, unfinished_files: fileCount } = connection
  const error = describeOwnError(connection)
  const filesLeft = fileCount > 0 && `${describeCount(fileCount, 'file')} left`
  const link = { id, name, needsAttention: false }
  if (error) return { ...link, condition: error, needsAttention: true }
  if (status === 'uptodate') return { ...link, condition: 'Up to date' }
  if (status === 'syncing') return { ...link, condition: joinDetails('Syncing', filesLeft) }
  return { ...link, condition: status, needsAttention: true }
}

function describeOwnError({ error, error_desc: description }: Connection): string | null {
  if (description) return `Error: ${description}`
  return Number(error) === 0 ? null : `Error ${error}`
}
