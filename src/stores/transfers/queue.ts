import { isServerBusy, isServerFull, isTransient, NasError } from '@/lib/api/nasError'
import { createEmitter, type Emitter } from '@/lib/emitter'
import { appError, errorCodeOf } from '@/lib/errorCodes'
import { workingFolderOf } from '@/lib/transfers/localPaths'
import {
  createLanes,
  createRetryBudget,
  hasSlotFor,
  mayStartTree,
} from '@/lib/transfers/scheduling'
import { createSpeedMeter } from '@/lib/transfers/speedMeter'
import { reasonOf, TargetError } from '@/lib/transfers/trees/targetError'
import { receiverIdOf, serverIdsOf } from '@/lib/transfers/trees/tree'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

import { createFileSlots } from './fileSlots'
import type { FullServers } from './fullServers'
import type { QueueGate } from './queueGate'
import { clientUnlessStopped, type SlotWork, type TransferAttempt } from './transferAttempt'
import type { TransferList } from './transferList'
import type { WaitingServers } from './waitingServers'

/** Runs the rows of the list that are queued, and stops those that are cancelled or removed. */
export interface Queue {
  /** True until a try has ended, which can be a moment after its row was cancelled. */
  isRunning: (id: string) => boolean
  /** Tells of each try that has ended, once its outcome is stored. */
  onAttemptEnded: Emitter<Transfer>['subscribe']
}

interface Parts {
  list: TransferList
  gate: QueueGate
  waitingServers: WaitingServers
  fullServers: FullServers
}

export function createQueue(
  deps: CoreDeps,
  { list, gate, waitingServers, fullServers }: Parts,
  perform: (attempt: TransferAttempt) => Promise<void>,
): Queue {
  const { services, lifecycle, toasts, connections } = deps
  const running = new Map<string, AbortController>()
  const idsWithSlot = new Set<string>()
  const endedAttempts = createEmitter<Transfer>()
  const retryBudget = createRetryBudget()
  const lanes = createLanes((id) => {
    const transfer = list.find(id)
    return transfer?.state === 'queued' && !transfer.isCheckingName && !running.has(id)
      ? transfer
      : null
  })
  const fileSlots = createFileSlots(hasSlot)
  let isKeptAwake = false

  function mayStart(transfer: Transfer): boolean {
    if (lifecycle.signal.aborted || serverIdsOf(transfer).some(waitingServers.has)) return false
    if (gate.pauseReasonOf(transfer) || fullServers.blocks(transfer)) return false
    if (!transfer.tree) return hasSlot(transfer)
    const runningTrees = runningRows().filter(({ tree }) => tree)
    return mayStartTree(transfer, runningTrees)
  }

  function runningRows(): Transfer[] {
    return list.findAll([...idsWithSlot]).filter(({ state }) => state === 'running')
  }

  function hasSlot(transfer: Transfer): boolean {
    const { serverId } = transfer
    const others = [...runningRows().filter(({ tree }) => !tree), ...fileSlots.holders()]
    // A server that was busy gets one file at a time, until it has taken one.
    const isLimitedToOne =
      waitingServers.wasBusy(serverId) && others.some((other) => other.serverId === serverId)
    return !isLimitedToOne && hasSlotFor(transfer, others, services.fileTransport)
  }

  function fillSlots(): void {
    for (let next = lanes.take(mayStart); next; next = lanes.take(mayStart)) {
      tryOnce(next).catch(toasts.showError)
    }
    fileSlots.fill()
    keepAwake(running.size > 0 && !lifecycle.signal.aborted)
  }

  function keepAwake(isOn: boolean): void {
    if (isOn !== isKeptAwake) services.fileTransport.keepAwake(isOn)
    isKeptAwake = isOn
  }

  async function start(attempt: TransferAttempt): Promise<void> {
    const { direction, serverId } = attempt.transfer
    const stored = attempt.patch({
      state: 'running',
      wasStarted: true,
      bytesDone: 0,
      bytesPerSecond: 0,
    })
    // After a crash, only the stored start tells that the file may already be on the NAS.
    if (direction === 'up') await stored
    else stored.catch(toasts.showError)
    await perform(attempt)
    waitingServers.noteSuccess(serverId)
  }

  async function runInSlot(file: Transfer, signal: AbortSignal, work: SlotWork): Promise<void> {
    function releaseSlot(): void {
      fileSlots.release(file)
      fillSlots()
    }
    try {
      await fileSlots.take(file, signal)
      await work(releaseSlot)
      waitingServers.noteSuccess(file.serverId)
    } finally {
      releaseSlot()
    }
  }

  async function tryOnce(transfer: Transfer): Promise<void> {
    const { id } = transfer
    const controller = new AbortController()
    running.set(id, controller)
    idsWithSlot.add(id)
    const attempt: TransferAttempt = {
      ...createAttempt(deps, list, transfer, controller.signal),
      inSlot: (file, work) => runInSlot(file, controller.signal, work),
      releaseSlot() {
        idsWithSlot.delete(id)
        fillSlots()
      },
    }

    const outcome = await start(attempt).then(
      (): Partial<Transfer> => ({ state: 'done' }),
      (error) => (controller.signal.aborted ? {} : changesAfterError(id, error)),
    )
    // Rows can fail with no request, and thousands of them in a row would freeze the screen.
    if (outcome.state === 'failed') await services.clock.wait(0, lifecycle.signal)
    running.delete(id)
    idsWithSlot.delete(id)
    if (lifecycle.signal.aborted) return

    const stored = list.patch(id, outcome).catch(toasts.showError)
    fillSlots()
    await stored
    if (!lifecycle.signal.aborted) endedAttempts.emit(transfer)
  }

  function changesAfterError(id: string, thrown: unknown): Partial<Transfer> {
    const transfer = list.find(id)
    if (transfer?.state !== 'running') return {}
    const error = reasonOf(thrown)
    const serverId = thrown instanceof TargetError ? receiverIdOf(transfer) : transfer.serverId
    if (isServerBusy(error)) {
      waitingServers.add(serverId, error)
      return { state: 'queued' }
    }
    // A failure could not be stored either, so the row would run after all at the next launch.
    if (errorCodeOf(error) === 'storageFailed') {
      waitingServers.add(serverId, appError('storageFailed'))
      return { state: 'queued' }
    }
    // It waits only if others wait behind it. A single upload fails, and its row gives the reason.
    if (isServerFull(error) && (fullServers.blocks(transfer) || lanes.hasOthersWaiting(transfer))) {
      fullServers.add(transfer, error)
      return { state: 'queued' }
    }
    // The NAS may have replaced the file whatever the error was, so the next try has to look.
    const mayBeDone = !!transfer.replacement?.isSwapping
    if ((isTransient(error) || mayBeDone) && retryBudget.allowsAnotherTry(id, transfer.bytesDone)) {
      waitingServers.add(serverId, error instanceof NasError ? error : null)
      return { state: 'queued' }
    }
    deps.diagnostics.recordUnexpected(error)
    return { state: 'failed', error: mayBeDone ? 'notReported' : errorCodeOf(error) }
  }

  function stopUnwanted(): void {
    for (const [id, controller] of running) {
      const transfer = list.find(id)
      if (lifecycle.signal.aborted || !transfer || !keepsRequestOpen(transfer)) controller.abort()
    }
  }

  /** A file whose bytes have all been moved is left to finish. */
  function requeuePaused(): void {
    for (const id of running.keys()) {
      const transfer = list.find(id)
      if (transfer?.state !== 'running' || !gate.pauseReasonOf(transfer)) continue
      const { tree, bytesDone, bytesTotal } = transfer
      if (!tree && bytesDone > 0 && bytesDone === bytesTotal) continue
      services.fileTransport.pauseDownloadsIn(workingFolderOf(id))
      list.patch(id, { state: 'queued' }).catch(toasts.showError)
    }
  }

  gate.store.subscribe(() => {
    requeuePaused()
    fillSlots()
  })
  list.onChange((transfers) => {
    transfers.filter(({ state }) => state === 'queued').forEach(lanes.add)
    // A folder may prove too large for mobile data only once it has been counted.
    requeuePaused()
    stopUnwanted()
    fillSlots()
  })
  waitingServers.onReady(fillSlots)
  fullServers.reasons.subscribe(fillSlots)
  connections.onRetry(retryBudget.renew)
  lifecycle.whenStopped(stopUnwanted)
  lifecycle.whenStopped(() => keepAwake(false))

  return { isRunning: (id) => running.has(id), onAttemptEnded: endedAttempts.subscribe }
}

/** After its last byte an upload cannot be taken back, so a cancel still waits for DSM's answer. */
function keepsRequestOpen(transfer: Transfer): boolean {
  const { state, direction, replacement, bytesDone, bytesTotal } = transfer
  const isSentWhole =
    direction === 'up' && !replacement && bytesDone > 0 && bytesDone === bytesTotal
  return state === 'running' || (state === 'cancelled' && isSentWhole)
}

function createAttempt(
  deps: CoreDeps,
  list: TransferList,
  transfer: Transfer,
  signal: AbortSignal,
): Omit<TransferAttempt, 'releaseSlot' | 'inSlot'> {
  const { id, serverId } = transfer
  const measureSpeed = createSpeedMeter(deps.services.clock.now)
  return {
    deps,
    transfer,
    signal,
    nas: () => clientUnlessStopped(deps, serverId),
    patch: (changes) => list.patch(id, changes),
    onProgress: (bytesDone, bytesTotal) =>
      list.showProgress(id, { bytesDone, bytesTotal, bytesPerSecond: measureSpeed(bytesDone) }),
  }
}
