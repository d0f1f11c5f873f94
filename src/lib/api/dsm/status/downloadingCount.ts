import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { numberOrText, TASK_API } from '@/lib/api/dsm/downloadStation/taskRow'
import { readStatus } from '@/lib/api/dsm/downloadStation/taskStatus'
import { NasError } from '@/lib/api/nasError'

import type { PackageList } from './packageList'
import { resultOrError } from './resultOrError'

const taskSchema = v.object({ status: numberOrText })

/** It asks for no details, so a task costs about a hundred bytes. */
export async function countDownloading(
  dsm: Dsm,
  { apis, packages }: PackageList,
): Promise<number | null> {
  const listed = packages instanceof NasError ? [] : packages.rows
  const state = listed.find(({ id }) => id === 'DownloadStation')?.additional?.status ?? 'running'
  // A stopped Download Station can answer with an error page, which looks like a lost connection.
  if (!apis[TASK_API.api] || state !== 'running') return null

  const reply = await resultOrError(
    dsm.read({
      ...TASK_API,
      method: 'list',
      schema: v.object({ tasks: rowsOf(taskSchema) }),
      refusalExpected: true,
    }),
  )
  if (reply instanceof NasError) return null
  return reply.tasks.rows.filter(({ status }) => readStatus(status).status === 'downloading').length
}
