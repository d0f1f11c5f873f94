import { isTransient } from '@/lib/api/nasError'
import { createEmitter, type Emitter } from '@/lib/emitter'
import { errorCodeOf } from '@/lib/errorCodes'
import { createLanes, createRetryBudget, hasSlotFor } from '@/lib/transfers/scheduling'
import { createSpeedMeter } from '@/lib/transfers/speedMeter'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

import { clientUnlessStopped, type TransferAttempt } from './transferAttempt'
import type { TransferList } from './transferList'
import type { WaitingServers } from './waitingServers'

/** Runs the rows of the list that are queued, and stops those that are cancelled or removed. */
export interface Queue {
  /** True until a try has ended, which can be a moment after its row was cancelled. */
  isRunning: (id: string) => boolean
  /** Tells of each try that has ended, once its outcome is stored. */
  onAttemptEnded: Emitter<Transfer>['subscribe']
}

export function createQueue(
  deps: CoreDeps,
  list: TransferList,
  waitingServers: WaitingServers,
  perform: (attempt: TransferAttempt) => Promise<void>,
): Queue {
  const { services, lifecycle, toasts, connections } = deps
  const running = new Map<string, { transfer: Transfer; controller: AbortController }>()
  const endedAttempts = createEmitter<Transfer>()
  const retryBudget = createRetryBudget()
  const lanes = createLanes((id) => {
    const transfer = list.find(id)
    return transfer?.state === 'queued' && !running.has(id) ? transfer : null
  })
  let isKeptAwake = false

  function mayStart(transfer: Transfer): boolean {
    if (lifecycle.signal.aborted || waitingServers.has(transfer.serverId)) return false
    const others = [...running.values()].map((other) => other.transfer)
    return hasSlotFor(transfer, others, services.fileTransport)
  }

  function fillSlots(): void {
    for (let next = lanes.take(mayStart); next; next = lanes.take(mayStart)) {
      tryOnce(next).catch(toasts.showError)
    }
    keepAwake(running.size > 0 && !lifecycle.signal.aborted)
  }

  function keepAwake(isOn: boolean): void {
    if (isOn !== isKeptAwake) services.fileTransport.keepAwake(isOn)
    isKeptAwake = isOn
  }

  async function tryOnce(transfer: Transfer): Promise<void> {
    const { id } = transfer
    const controller = new AbortController()
    running.set(id, { transfer, controller })
    const start = { state: 'running', wasStarted: true, bytesDone: 0, bytesPerSecond: 0 } as const
    list.patch(id, start).catch(toasts.showError)

    const outcome = await perform(createAttempt(deps, list, transfer, controller.signal)).then(
      (): Partial<Transfer> => ({ state: 'done' }),
      (error) => (controller.signal.aborted ? {} : changesAfterError(transfer, error)),
    )
    // Rows can fail with no request, and thousands of them in a row would freeze the screen.
    if (outcome.state === 'failed') await services.clock.wait(0, lifecycle.signal)
    running.delete(id)
    if (lifecycle.signal.aborted) return

    const stored = list.patch(id, outcome).catch(toasts.showError)
    fillSlots()
    await stored
    if (!lifecycle.signal.aborted) endedAttempts.emit(transfer)
  }

  function changesAfterError({ id, serverId }: Transfer, error: unknown): Partial<Transfer> {
    if (isTransient(error) && retryBudget.allowsAnotherTry(id, list.find(id)?.bytesDone ?? 0)) {
      waitingServers.add(serverId, error)
      return { state: 'queued' }
    }
    return { state: 'failed', error: errorCodeOf(error) }
  }

  function stopUnwanted(): void {
    for (const [id, { controller }] of running) {
      if (lifecycle.signal.aborted || list.find(id)?.state !== 'running') controller.abort()
    }
  }

  list.onChange((transfers) => {
    transfers.filter(({ state }) => state === 'queued').forEach(lanes.add)
    stopUnwanted()
    fillSlots()
  })
  waitingServers.onReady(fillSlots)
  connections.onRetry(retryBudget.renew)
  lifecycle.whenStopped(stopUnwanted)
  lifecycle.whenStopped(() => keepAwake(false))

  return { isRunning: (id) => running.has(id), onAttemptEnded: endedAttempts.subscribe }
}

function createAttempt(
  deps: CoreDeps,
  list: TransferList,
  transfer: Transfer,
  signal: AbortSignal,
): TransferAttempt {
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
