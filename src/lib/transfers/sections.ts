import { groupBy } from 'es-toolkit'

import type { Transfer, TransferState } from '@/types/transfers'

/** A heading, or the id of a transfer. */
export type ListItem = { title: string; count: number } | string

const SECTIONS: [title: string, state: TransferState][] = [
  ['In progress', 'running'],
  ['Failed', 'failed'],
  ['Queued', 'queued'],
  ['Finished', 'done'],
  ['Cancelled', 'cancelled'],
]

export function toSections(transfers: Transfer[]): ListItem[] {
  const byState = groupBy(transfers, ({ state }) => state)
  return SECTIONS.flatMap(([title, state]) => {
    const ids = (byState[state] ?? []).map(({ id }) => id)
    if (state === 'done') ids.reverse()
    return ids.length > 0 ? [{ title, count: ids.length }, ...ids] : []
  })
}
