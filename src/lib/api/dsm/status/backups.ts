import { isValid } from 'date-fns/isValid'
import { parseISO } from 'date-fns/parseISO'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { describeUnreadable } from '@/lib/format'
import type { ServiceReport } from '@/types/status'

const timeSchema = v.pipe(v.nullish(v.string(), ''), v.transform(parseTime))

const taskSchema = v.object({
  name: v.string(),
  state: v.string(),
  last_bkp_result: v.fallback(v.string(), 'unknown'),
  last_bkp_time: v.optional(timeSchema, ''),
  last_bkp_end_time: v.optional(timeSchema, ''),
  next_bkp_time: v.optional(timeSchema, ''),
})

export async function readBackups(dsm: Dsm): Promise<Partial<ServiceReport>> {
  const { task_list: tasks } = await dsm.read({
    api: 'SYNO.Backup.Task',
    method: 'list',
    params: {
      sort_by: 'name',
      additional: ['last_bkp_time', 'next_bkp_time', 'last_bkp_result', 'is_modified'],
    },
    schema: v.object({ task_list: rowsOf(taskSchema) }),
    refusalExpected: true,
  })
  const isEmpty = tasks.withGaps.length === 0
  return {
    detail: isEmpty ? 'It has no backup tasks.' : describeUnreadable(tasks.unreadableCount, 'task'),
    isIncomplete: tasks.unreadableCount > 0,
    backups: tasks.rows.map((task) => ({
      name: task.name,
      state: task.state,
      result: task.last_bkp_result,
      lastRunAt: task.last_bkp_end_time ?? task.last_bkp_time,
      nextRunAt: task.next_bkp_time,
    })),
  }
}

/** Such as `2026/07/21 01:20:57`, or empty for never. It names no zone, so the phone's is assumed. */
function parseTime(text: string): number | null {
  const time = parseISO(text.replaceAll('/', '-'))
  return isValid(time) ? time.getTime() : null
}
