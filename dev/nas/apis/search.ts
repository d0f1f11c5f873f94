import { randomBytes } from 'node:crypto'

import { sortBy } from 'es-toolkit'

import { toSeconds } from '../clock'
import { fileStationApi } from '../endpoints'
import { describeEntry } from '../files/describeEntry'
import { type Entry, type Located, RECYCLE_BIN, segmentsOf } from '../files/fileTree'
import { nameMatcher, pageOf, sizeOf, typeOf } from '../files/listing'
import { resolvePaths } from '../files/paths'
import type { Params } from '../http/params'
import { DsmError } from '../http/replies'
import type { NasState } from '../state'
import type { Answer, Call, Feature } from '../types'

interface Task {
  /** Null for a search that starts well and then fails on each `list`. */
  hits: Located[] | null
  polls: number
  isStopped: boolean
}

export interface SearchControls {
  /** By id, until they are cleaned. */
  tasks: Map<string, Task>
  /** Holds every search at the hits that it has. */
  isPaused: boolean
  /** Keeps the hits in order of name, so that a new one can land before those already read. */
  sortsHits: boolean
}

/** Each poll finds an equal part of the hits. */
const POLLS_TO_FINISH = 3

export function createSearch(nas: NasState): Feature<SearchControls> {
  const controls: SearchControls = { tasks: new Map(), isPaused: false, sortsHits: false }
  const { tasks } = controls

  function start(call: Call): Answer {
    const taskid = `5${randomBytes(8).toString('hex').toUpperCase()}`
    tasks.set(taskid, { hits: findHits(call), polls: 0, isStopped: false })
    return { taskid }
  }

  function list(call: Call): Answer {
    const task = tasks.get(taskIdOf(call))
    if (!task) return { finished: true }
    if (!task.hits) throw new DsmError(600)

    if (!controls.isPaused && !isFinished(task)) task.polls += 1
    const found = task.hits.slice(0, Math.ceil((task.hits.length * task.polls) / POLLS_TO_FINISH))
    const ordered = controls.sortsHits ? sortBy(found, [({ entry }) => entry.name]) : found
    const { offset, total, page } = pageOf(ordered, call.params)
    const rows = call.params.number('limit', 0) === 0 ? [] : page
    const files = rows.map((hit) => describeEntry(call, hit))
    return { files, finished: isFinished(task), offset, total }
  }

  function stop(call: Call): void {
    const task = tasks.get(taskIdOf(call))
    if (task) task.isStopped = true
  }

  function clean(call: Call): void {
    const id = taskIdOf(call)
    if (tasks.get(id)?.isStopped === false) nas.flag(`Search ${id} was cleaned but never stopped`)
    tasks.delete(id)
  }

  return {
    apis: [fileStationApi('Search', 2, { start, list, stop, clean })],
    controls,
    checkAtClose: () => tasks.forEach((_, id) => nas.flag(`Search ${id} was never cleaned`)),
  }
}

function isFinished(task: Task): boolean {
  return task.isStopped || task.polls === POLLS_TO_FINISH
}

/** An id begins with digits, so DSM misreads one that is not quoted. */
function taskIdOf({ request, params }: Call): string {
  return request.raw.taskid?.startsWith('"') ? params.text('taskid') : ''
}

function findHits(call: Call): Located[] | null {
  const { nas, params } = call
  const folders = resolvePaths(call, 'folder_path')
  const pattern = params.text('pattern', '')
  if (/[, ]/.test(pattern)) nas.flag(`A comma or a space may split the pattern "${pattern}"`)

  const canOpen = (path: string) =>
    path !== '/' && nas.files.isFolder(path) && nas.files.isReadable(path)
  if (!pattern || !folders.every(canOpen)) return null

  const isMatch = nameMatcher(pattern)
  const meetsCriteria = criteriaMatcher(params)
  const fileType = params.oneOf('filetype', ['file', 'dir', 'all'])
  const leftOut = { file: 'folder', dir: 'file', all: undefined }[fileType]
  return folders
    .flatMap((folder) => [...nas.files.walk(folder)].filter(({ path }) => path !== folder))
    .filter(({ entry }) => entry.kind !== leftOut && isMatch(entry.name))
    .filter(({ entry }) => meetsCriteria(entry))
    .filter(({ path }) => nas.files.isReadable(path) && !segmentsOf(path).includes(RECYCLE_BIN))
}

/** Times are in seconds, and their end is not included. An extension leaves folders out. */
function criteriaMatcher(params: Params): (entry: Entry) => boolean {
  const types = params.has('extension') && params.text('extension').toUpperCase().split(',')
  const [minBytes, maxBytes] = [params.number('size_from', 0), upperLimit(params, 'size_to')]
  const [from, before] = [params.number('mtime_from', 0), upperLimit(params, 'mtime_to')]
  return (entry) => {
    const isOfType = !types || (entry.kind === 'file' && types.includes(typeOf(entry)))
    const [bytes, seconds] = [sizeOf(entry), toSeconds(entry.modifiedMs)]
    return isOfType && bytes >= minBytes && bytes <= maxBytes && seconds >= from && seconds < before
  }
}

function upperLimit(params: Params, name: string): number {
  return params.has(name) ? params.number(name) : Infinity
}
