import { createEmitter, type Emitter } from '@/lib/emitter'
import { describeError } from '@/lib/errors'
import { createLanes } from '@/lib/transfers/lanes'
import { createPatience } from '@/lib/transfers/patience'
import { isSetback } from '@/lib/transfers/setbacks'
import { hasSlotFor } from '@/lib/transfers/slots'
import { createSpeedMeter } from '@/lib/transfers/speedMeter'
import type { Base } from '@/stores/createBase'
import type { Transfer } from '@/types/transfers'

import type { Holds } from './holds'
import { clientOf, type Run } from './run'
import type { TransferList } from './transferList'

/** Runs the rows of the list that are queued, and stops those that are cancelled or removed. */
export interface Queue {
  /** True until a try has ended, which can be a moment after its row was cancelled. */
  isRunning: (id: string) => boolean
  /** Tells of each try that has ended, once its outcome is stored. */
  onTryEnded: Emitter<Transfer>['subscribe']
}

export function createQueue(
  base: Base,
  list: TransferList,
  holds: Holds,
  perform: (run: Run) => Promise<void>,
): Queue {
  const { services, launch, toasts, connections } = base
  const running = new Map<string, { transfer: Transfer; controller: AbortController }>()
  const endedTries = createEmitter<Transfer>()
  const patience = createPatience()
  const lanes = createLanes((id) => {
    const transfer = list.find(id)
    return transfer?.state === 'queued' && !running.has(id) ? transfer : null
  })
  let isKeptAwake = false

  function mayStart(transfer: Transfer): boolean {
    if (launch.signal.aborted || holds.has(transfer.serverId)) return false
    const others = [...running.values()].map((other) => other.transfer)
    return hasSlotFor(transfer, others, services.courier)
  }

  function fillSlots(): void {
    for (let next = lanes.take(mayStart); next; next = lanes.take(mayStart)) {
      tryOnce(next).catch(toasts.showError)
    }
    keepAwake(running.size > 0 && !launch.signal.aborted)
  }

  function keepAwake(isOn: boolean): void {
    if (isOn !== isKeptAwake) services.courier.keepAwake(isOn)
    isKeptAwake = isOn
  }

  async function tryOnce(transfer: Transfer): Promise<void> {
    const { id } = transfer
    const controller = new AbortController()
    running.set(id, { transfer, controller })
    const start = { state: 'running', wasStarted: true, bytesDone: 0, bytesPerSecond: 0 } as const
    list.amend(id, start).catch(toasts.showError)

    const outcome = await perform(createRun(base, list, transfer, controller.signal)).then(
      (): Partial<Transfer> => ({ state: 'done' }),
      (error) => (controller.signal.aborted ? {} : outcomeOf(transfer, error)),
    )
    // Rows can fail with no request, and thousands of them in a row would freeze the screen.
    if (outcome.state === 'failed') await services.clock.wait(0, launch.signal)
    running.delete(id)
    if (launch.signal.aborted) return

    const stored = list.amend(id, outcome).catch(toasts.showError)
    fillSlots()
    await stored
    if (!launch.signal.aborted) endedTries.emit(transfer)
  }

  function outcomeOf({ id, serverId }: Transfer, error: unknown): Partial<Transfer> {
    if (isSetback(error) && patience.allowsAnotherTry(id, list.find(id)?.bytesDone ?? 0)) {
      holds.place(serverId, error)
      return { state: 'queued' }
    }
    return { state: 'failed', error: describeError(error) }
  }

  function stopUnwanted(): void {
    for (const [id, { controller }] of running) {
      if (launch.signal.aborted || list.find(id)?.state !== 'running') controller.abort()
    }
  }

  list.onChange((transfers) => {
    transfers.filter(({ state }) => state === 'queued').forEach(lanes.add)
    stopUnwanted()
    fillSlots()
  })
  holds.onLifted(fillSlots)
  connections.onRetry(patience.renew)
  launch.whenStopped(stopUnwanted)
  launch.whenStopped(() => keepAwake(false))

  return { isRunning: (id) => running.has(id), onTryEnded: endedTries.subscribe }
}

function createRun(base: Base, list: TransferList, transfer: Transfer, signal: AbortSignal): Run {
  const { id, serverId } = transfer
  const measureSpeed = createSpeedMeter(base.services.clock.now)
  return {
    base,
    transfer,
    signal,
    nas: () => clientOf(base, serverId),
    amend: (changes) => list.amend(id, changes),
    onProgress: (bytesDone, bytesTotal) =>
      list.showProgress(id, { bytesDone, bytesTotal, bytesPerSecond: measureSpeed(bytesDone) }),
  }
}
