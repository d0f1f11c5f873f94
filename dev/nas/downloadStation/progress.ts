import { virtualContent } from '../files/content'
import type { NasState } from '../state'
import type { Station, Task } from './station'

const WAITING_MS = 1000
const FINISHING_MS = 1000

/** A link to this host is accepted and then fails, as a dead link does. */
const DEAD_HOST = '//dead.example/'

/** Takes a task through every step that it has had time for. */
export function advanceTask({ nas, defaultFolders }: Station, task: Task): void {
  const nowMs = nas.clock.now()
  const hasElapsed = (durationMs: number) => nowMs - task.reachedMs >= durationMs

  // A number of listings also resumes the task, so that tests with a fake clock see it happen.
  if (task.autoResume && (nowMs >= task.autoResume.atMs || task.autoResume.listingsLeft === 0)) {
    Object.assign(task, { status: 'downloading', reachedMs: nowMs, autoResume: undefined })
  }
  if (task.bytesPerSecond === 0) return

  if (task.status === 'waiting' && !defaultFolders.has(task.username)) task.reachedMs = nowMs
  if (task.status === 'waiting' && hasElapsed(WAITING_MS)) start(task)
  if (task.status === 'downloading') download(task, nowMs)
  if (task.status === 'finishing' && hasElapsed(FINISHING_MS)) {
    task.status = task.type === 'bt' ? 'seeding' : 'finished'
    writeTaskFiles(nas, task)
  }
}

export function writeTaskFiles({ files }: NasState, task: Task): void {
  let path = `/${task.destination}/${task.title}`
  // The title is then not the name on disk.
  while (files.exists(path)) path += '.1'

  if (!task.files) files.write(path, virtualContent(task.size))
  const wanted = task.files?.filter(({ isSkipped }) => !isSkipped)
  wanted?.forEach(({ name, size }) => files.write(`${path}/${name}`, virtualContent(size)))

  task.completedMs ??= task.reachedMs
  const entry = files.find(path)
  if (entry) entry.createdMs = task.completedMs
}

function start(task: Task): void {
  const isDead = task.uri.includes(DEAD_HOST)
  task.status = isDead ? 'error' : 'downloading'
  task.errorDetail = isDead ? 'broken_link' : undefined
  task.reachedMs += WAITING_MS
}

function download(task: Task, nowMs: number): void {
  const bytesPerMs = task.bytesPerSecond / 1000
  const endsAtMs = task.reachedMs + (task.size - task.downloaded) / bytesPerMs
  if (endsAtMs <= nowMs) {
    Object.assign(task, { status: 'finishing', downloaded: task.size, reachedMs: endsAtMs })
    return
  }
  task.downloaded += Math.floor((nowMs - task.reachedMs) * bytesPerMs)
  task.reachedMs = nowMs
}
