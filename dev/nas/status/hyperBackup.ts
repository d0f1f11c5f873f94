import { format } from 'date-fns/format'
import { pick } from 'es-toolkit'

import { forAdministrators, offLimits } from './access'
import type { StatusData } from './statusData'
import { onEveryProfile } from '../endpoints'
import { DsmError } from '../http/replies'
import type { Api, Call } from '../types'

export function createHyperBackupApi(statusData: StatusData): Api {
  return {
    name: 'SYNO.Backup.Task',
    endpoints: onEveryProfile('entry.cgi', 1, 2),
    format: 'json',
    package: 'HyperBackup',
    methods: {
      list: forAdministrators((call) => listTasks(statusData, call)),
      // `get` reveals the key of a cloud destination.
      ...offLimits('get', 'backup', 'cancel', 'delete'),
    },
  }
}

function listTasks({ backups }: StatusData, { version, params }: Call): object {
  // Version 2 is advertised, but has no methods.
  if (version !== 1) throw new DsmError(103)
  const tasks = backups.map((task, index) => {
    const additional: Record<string, string> = {
      last_bkp_result: task.result,
      last_bkp_time: describeTime(task.lastRunAt),
      next_bkp_time: describeTime(task.nextRunAt),
    }
    return {
      name: task.name,
      state: task.state ?? 'backupable',
      status: task.result === 'backingup' ? 'backup' : 'none',
      task_id: index + 1,
      ...pick(additional, params.list('additional', [])),
    }
  })
  return { is_restoring: false, task_list: tasks, total: tasks.length }
}

function describeTime(time?: number): string {
  return time ? format(time, 'yyyy/MM/dd HH:mm:ss') : ''
}
