import { createStore, type StoreApi } from 'zustand/vanilla'

import type { NasError } from '@/lib/api/nasError'
import { laneOf } from '@/lib/transfers/scheduling'
import { isPending } from '@/lib/transfers/transfer'
import { receiverIdOf } from '@/lib/transfers/trees/tree'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

import type { TransferList } from './transferList'

/**
 * Holds back the lane of an upload that found no room, so smaller files and other shared folders go
 * on. Only sending a whole file shows whether there is room again, so no timer ends this wait.
 */
export interface FullServers {
  /** By server id, why some of its uploads wait. */
  reasons: StoreApi<Record<string, NasError | undefined>>
  blocks: (transfer: Transfer) => boolean
  add: (upload: Transfer, reason: NasError) => void
}

interface Refusal {
  upload: Transfer
  reason: NasError
}

export function createFullServers(deps: CoreDeps, list: TransferList): FullServers {
  const { servers, connections, toasts } = deps
  const reasons: FullServers['reasons'] = createStore(() => ({}))
  const refusalsByLane = new Map<string, Refusal>()

  function publish(): void {
    const entries = [...refusalsByLane.values()].map(({ upload, reason }) => [
      receiverIdOf(upload),
      reason,
    ])
    reasons.setState(Object.fromEntries(entries), true)
  }

  function releaseWhere(isOver: (refused: Transfer) => boolean): void {
    for (const [lane, { upload }] of refusalsByLane) {
      if (!isOver(upload)) continue
      refusalsByLane.delete(lane)
      publish()
    }
  }

  connections.onRetry((serverId) => releaseWhere((refused) => receiverIdOf(refused) === serverId))
  // Cancelling the file that did not fit, or picking more, is also worth another try.
  list.onChange((changed) =>
    releaseWhere(({ id, serverId }) => {
      const refused = list.find(id)
      const hasNewPick = changed.some((row) => row.isCheckingName && row.serverId === serverId)
      return hasNewPick || !refused || !isPending(refused)
    }),
  )

  return {
    reasons,
    blocks: (transfer) => refusalsByLane.has(laneOf(transfer)),
    add(upload, reason) {
      if (refusalsByLane.has(laneOf(upload))) return
      refusalsByLane.set(laneOf(upload), { upload, reason })
      publish()
      toasts.showFailure(
        `Uploads to ${servers.find(receiverIdOf(upload))?.name} are waiting. ${reason.message}`,
      )
    },
  }
}
