import { DsmError } from '../http/replies'
import type { Api, Call } from '../types'
import { downloadStation2Api } from './defineApi'
import { describeFiles } from './describeTask'
import { findTask, isIdle, type Station } from './station'

export function createTorrentFilesApi(station: Station): Api {
  return downloadStation2Api(station, 'Task.BT.File', { list, set })
}

function list(station: Station, { account, params }: Call): object {
  const task = findTask(station, account, params.text('task_id'))
  const files = station.switches.forgetsIdleFiles && isIdle(task) ? [] : describeFiles(task)
  const offset = params.number('offset', 0)
  const limit = params.number('limit', files.length)
  return { items: files.slice(offset, offset + limit), offset, total: files.length }
}

function set(station: Station, { account, params, request }: Call): void {
  const task = findTask(station, account, params.text('task_id'))
  const { index: indexes } = request.params
  if (!Array.isArray(indexes)) throw new DsmError(120, { name: 'index', reason: 'type' })

  const isSkipped = !params.boolean('wanted')
  const priority = params.text('priority', 'normal')
  if ((isSkipped && params.has('priority')) || !['low', 'normal', 'high'].includes(priority)) {
    throw new DsmError(120, { name: 'priority', reason: 'condition' })
  }
  if (station.switches.forgetsIdleFiles && isIdle(task)) return
  task.files = task.files?.map((file, index) =>
    indexes.includes(index) ? { ...file, isSkipped, priority } : file,
  )
}
