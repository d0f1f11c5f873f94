import { randomBytes } from 'node:crypto'

import { toSeconds, type Clock } from './clock'
import { PathError } from './files/paths'
import type { Call } from './types'

interface JobPlan {
  /** Each handles one item, and throws a `PathError` if that item fails. */
  steps: (() => void)[]
  /** The API's own status fields. Progress is -1 while the job is still counting. */
  describe: (job: Job) => object
}

export interface Job extends JobPlan {
  id: string
  /** The call that started it. */
  call: Call
  startedMs: number
  polls: number
  stepsDone: number
  progress: number
  errors: { code: number; path: string }[]
}

export function isFinished(job: Job): boolean {
  return job.progress === 1
}

/** A job moves on with each poll, so tests need no real time, and with the clock, so it ends unwatched. */
export class Jobs {
  pollsToFinish = 3
  durationMs = 2000
  /** Paused jobs stay where they are, whatever the polls and the clock do. */
  isPaused = false

  readonly byId = new Map<string, Job>()
  private readonly clock: Clock

  constructor(clock: Clock) {
    this.clock = clock
    clock.onTick(() => this.byId.forEach((job) => this.advance(job)))
  }

  start(call: Call, plan: JobPlan): { taskid: string } {
    const startedMs = this.clock.now()
    const id = `FileStation_${toSeconds(startedMs)}${randomBytes(4).toString('hex').toUpperCase()}`
    const fresh = { polls: 0, stepsDone: 0, progress: -1, errors: [] }
    this.byId.set(id, { ...plan, ...fresh, id, call, startedMs })
    return { taskid: id }
  }

  poll(job: Job): void {
    if (!this.isPaused) job.polls += 1
    this.advance(job)
  }

  finishAll(): void {
    this.byId.forEach((job) => runUntil(job, 1))
  }

  private advance(job: Job): void {
    if (this.isPaused) return
    const byPolls = (job.polls - 1) / (this.pollsToFinish - 1)
    const byClock = (this.clock.now() - job.startedMs) / this.durationMs
    const isCounting = job.polls <= 1 && byClock < 1
    if (!isCounting) runUntil(job, Math.min(1, Math.max(byPolls, byClock, job.progress)))
  }
}

function runUntil(job: Job, progress: number): void {
  job.progress = progress
  for (; job.stepsDone < Math.floor(job.steps.length * progress); job.stepsDone += 1) {
    try {
      job.steps[job.stepsDone]()
    } catch (error) {
      if (!(error instanceof PathError)) throw error
      job.errors.push({ code: error.code, path: error.path })
    }
  }
}
