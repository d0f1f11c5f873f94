import { noop, sumBy } from 'es-toolkit'

import { describeNumber, describeSize, joinDetails } from '@/lib/format'
import { isPending } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { BackgroundNotice, BackgroundWork } from '@/types/device'
import type { Transfer } from '@/types/transfers'

import type { QueueGate } from './queueGate'
import type { TransferList } from './transferList'

const UPDATE_MS = 1000
// The service cannot be started again from the background, so it outlasts a short wait.
const LONGEST_WAIT_MS = 5 * 60_000
// Android ends it after six hours, and does not tell the app.
const LONGEST_IN_BACKGROUND_MS = 5.5 * 3_600_000

interface Parts {
  list: TransferList
  gate: QueueGate
  service: BackgroundWork
}

/** Runs the background service while there are transfers, and shows their progress in its notice. */
export function startBackgroundTransfers(deps: CoreDeps, { list, gate, service }: Parts): void {
  const { lifecycle } = deps
  const { clock, foreground } = deps.services
  const counts = () => list.store.getState().counts
  let isServing = false

  function hasWork(): boolean {
    return list.hasPending() && !gate.store.getState().isPaused && !lifecycle.signal.aborted
  }

  async function serve(): Promise<void> {
    const servedIds = new Set<string>()
    let ranAt = clock.now()
    let wasOpenAt = clock.now()

    function readNotice(): BackgroundNotice {
      const rows = list
        .all()
        .filter((row) => isPending(row) || (row.state === 'done' && servedIds.has(row.id)))
      rows.forEach(({ id }) => servedIds.add(id))
      return noticeOf(rows)
    }

    function isStillNeeded(): boolean {
      const now = clock.now()
      if (counts().running > 0) ranAt = now
      if (foreground.isActive()) wasOpenAt = now
      return (
        hasWork() && now - ranAt < LONGEST_WAIT_MS && now - wasOpenAt < LONGEST_IN_BACKGROUND_MS
      )
    }

    isServing = true
    try {
      await service.start(readNotice())
      while (isStillNeeded()) {
        await service.show(readNotice())
        await clock.wait(UPDATE_MS, lifecycle.signal)
      }
    } finally {
      await service.stop().finally(() => (isServing = false))
    }
    // A transfer may have begun while the service was stopping.
    if (counts().running > 0) startIfNeeded()
  }

  /** If Android refuses the service, transfers still run while the app is open. */
  function startIfNeeded(): void {
    if (!isServing && hasWork() && foreground.isActive()) serve().catch(noop)
  }

  list.onChange(startIfNeeded)
  lifecycle.whenStopped(foreground.onChange(startIfNeeded))
}

function noticeOf(rows: Transfer[]): BackgroundNotice {
  const doneCount = rows.filter(({ state }) => state === 'done').length
  const total = sumBy(rows, ({ bytesTotal, bytesDone }) => Math.max(bytesTotal, bytesDone))
  const moved = sumBy(rows, (row) => (row.state === 'done' ? row.bytesTotal : row.bytesDone))
  return {
    text: joinDetails(
      rows.every(({ state }) => state !== 'running') && 'Waiting',
      rows.length > 1 && `${describeNumber(doneCount)} of ${describeNumber(rows.length)} done`,
      `${describeSize(moved)} of ${describeSize(total)}`,
    ),
    percent: total > 0 ? Math.floor((moved / total) * 100) : 0,
  }
}
