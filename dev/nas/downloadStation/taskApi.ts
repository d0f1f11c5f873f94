import { attempt } from 'es-toolkit'

import { DsmError } from '../http/replies'
import type { Api, Call } from '../types'
import { downloadStationApi } from './defineApi'
import { describeTask } from './describeTask'
import { sourceAt, startTask } from './startTask'
import { checkDestination, findTask, isIdle, isVisibleTo, type Station, type Task } from './station'

const DONE = 0
const WRONG_STATE = 405
const NO_SUCH_TASK = 544

const EARLY_PAUSE_MS = 3000
const AUTO_RESUME_AFTER_MS = 1000

export function createTaskApi(station: Station): Api {
  return downloadStationApi(station, 'Task', 3, {
    list,
    getinfo,
    create,
    edit,
    pause,
    resume,
    delete: remove,
  })
}

function list(station: Station, { params, account }: Call): object {
  if (station.switches.isDaemonDown) throw new DsmError(100)
  const offset = params.number('offset', 0)
  const limit = params.number('limit', -1)
  const groups = params.text('additional', '').split(',').filter(Boolean)

  const visible = [...station.tasks.values()].filter((task) => isVisibleTo(account, task))
  const page = visible.slice(offset, limit < 0 ? undefined : offset + limit)
  for (const { autoResume } of page) {
    if (autoResume) autoResume.listingsLeft -= 1
  }
  // Against Synology's guide, the total counts only this page.
  return {
    offset,
    tasks: page.map((task) => describeTask(station, task, groups)),
    total: page.length,
  }
}

function getinfo(station: Station, { nas, params, account }: Call): object {
  const id = params.text('id')
  if (id.includes(',')) nas.flag('Task getinfo: one unknown id among several fails them all')
  const groups = params.text('additional', '').split(',').filter(Boolean)
  return { tasks: [describeTask(station, findTask(station, account, id), groups)] }
}

function edit(station: Station, call: Call): object {
  if (call.version < 2) throw new DsmError(103)
  const destination = call.params.text('destination')
  const [refusal] = attempt(() => checkDestination(call.nas, destination))
  if (refusal) throw new DsmError(100)
  // A finished task gets a success with no row, and stays as it is.
  if (station.tasks.get(call.params.text('id'))?.status === 'finished') return []
  return answerEach(station, call, NO_SUCH_TASK, (task) => {
    task.destination = destination
    return DONE
  })
}

function create(station: Station, { params, account, request, version }: Call): void {
  if (version < 3 || request.parts.length > 0) throw new DsmError(101)
  const links = params.text('uri').split(/(?<!\\),/)
  const sources = links.map((link) => sourceAt(link.replaceAll('\\,', ',')))
  for (const source of sources) startTask(station, account, source, params.text('destination', ''))
}

function pause(station: Station, call: Call): object {
  const nowMs = call.nas.clock.now()
  const answers = answerEach(station, call, 404, (task) => {
    if (isIdle(task)) return WRONG_STATE
    if (!task.wasPaused && nowMs - task.createdMs < EARLY_PAUSE_MS) {
      task.autoResume = { atMs: nowMs + AUTO_RESUME_AFTER_MS, listingsLeft: 1 }
    }
    Object.assign(task, { status: 'paused', wasPaused: true })
    return DONE
  })
  if (answers.every(({ error }) => error !== DONE)) throw new DsmError(101)
  return answers
}

function resume(station: Station, call: Call): object {
  return answerEach(station, call, NO_SUCH_TASK, (task) => {
    if (!['paused', 'error'].includes(task.status)) return WRONG_STATE
    const isWholeTorrent = task.type === 'bt' && task.downloaded >= task.size
    task.status = isWholeTorrent ? 'seeding' : 'waiting'
    task.reachedMs = call.nas.clock.now()
    task.errorDetail = undefined
    task.autoResume = undefined
    return DONE
  })
}

function remove(station: Station, call: Call): object {
  if (call.params.boolean('force_complete', false)) {
    call.nas.flag('Task delete: force_complete leaves partial files in the destination')
  }
  return answerEach(station, call, NO_SUCH_TASK, (task) => {
    station.tasks.delete(task.id)
    return DONE
  })
}

function answerEach(
  { tasks }: Station,
  { params, account }: Call,
  unknownIdCode: number,
  act: (task: Task) => number,
): { id: string; error: number }[] {
  const ids = params.text('id').split(',')
  return ids.map((id) => {
    const task = tasks.get(id)
    return { error: task && isVisibleTo(account, task) ? act(task) : unknownIdCode, id }
  })
}
