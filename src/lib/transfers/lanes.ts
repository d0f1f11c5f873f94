import type { Transfer } from '@/types/transfers'

import { isLarge } from './transfer'

/** The transfers that wait for their turn. */
export interface Lanes {
  add: (transfer: Transfer) => void
  /** Takes out the next one that may start. */
  take: (mayStart: (transfer: Transfer) => boolean) => Transfer | null
}

/**
 * Transfers that wait for the same thing share a lane, so only each lane's first is looked at,
 * however many wait. `findWaiting` gives nothing for one that has since stopped waiting.
 */
export function createLanes(findWaiting: (id: string) => Transfer | null): Lanes {
  const lanes = new Map<string, Set<string>>()

  function firstOf(lane: Set<string>): Transfer | null {
    for (const id of lane) {
      const transfer = findWaiting(id)
      if (transfer) return transfer
      lane.delete(id)
    }
    return null
  }

  return {
    add(transfer) {
      const key = `${transfer.serverId} ${transfer.direction} ${isLarge(transfer)}`
      lanes.set(key, (lanes.get(key) ?? new Set<string>()).add(transfer.id))
    },

    take(mayStart) {
      for (const [key, lane] of lanes) {
        const first = firstOf(lane)
        if (!first || !mayStart(first)) continue
        lane.delete(first.id)
        // The lane goes to the back, so that a long one does not keep the others waiting.
        lanes.delete(key)
        lanes.set(key, lane)
        return first
      }
      return null
    },
  }
}
