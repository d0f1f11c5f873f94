import { groupBy } from 'es-toolkit'
import * as v from 'valibot'

import { operationOfTransfers } from '@/lib/history/transferOperation'
import { isPending } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

import type { TransferList } from './transferList'

/** Rows that were queued together. One that has ended counts even if it leaves the list. */
interface Batch {
  firstId: string
  lastId: string
  pendingIds: Set<string>
  ended: Map<string, Transfer>
}

/** Adds one entry to History for each batch, when its last row has ended, unless all were cancelled. */
export function startTransferHistory(deps: CoreDeps, list: TransferList): void {
  const { services, storageRegistry, lifecycle, diagnostics, history } = deps
  const batches = new Set<Batch>()
  const batchOfRow = new Map<string, Batch>()
  let earlierRanges: [firstId: string, lastId: string][] = []
  const stored = storageRegistry.register({
    key: 'transfers.batches',
    label: 'batches of transfers',
    version: 1,
    schema: v.array(v.tuple([v.string(), v.string()])),
    isCache: true,
    onLoad: (ranges) => (earlierRanges = ranges),
  })

  function save(): void {
    if (lifecycle.signal.aborted) return
    stored
      .save([...batches].map(({ firstId, lastId }) => [firstId, lastId]))
      .catch(diagnostics.recordUnexpected)
  }

  function open(rows: Transfer[]): void {
    const ids = rows.map(({ id }) => id)
    const batch: Batch = {
      firstId: ids[0],
      lastId: ids[ids.length - 1],
      pendingIds: new Set(ids),
      ended: new Map(),
    }
    batches.add(batch)
    ids.forEach((id) => batchOfRow.set(id, batch))
    save()
  }

  function close(batch: Batch): void {
    const rows = [...batch.ended.values()]
    batches.delete(batch)
    rows.forEach(({ id }) => batchOfRow.delete(id))
    save()
    if (rows.some(({ state }) => state !== 'cancelled'))
      void history.add(operationOfTransfers(services.createId(), rows))
  }

  function follow(rows: Transfer[]): void {
    const fresh = rows.filter((row) => isPending(row) && !batchOfRow.has(row.id))
    Object.values(groupBy(fresh, kindOf)).forEach(open)
    for (const row of rows) {
      const batch = batchOfRow.get(row.id)
      if (!batch) continue
      if (isPending(row)) {
        batch.ended.delete(row.id)
        batch.pendingIds.add(row.id)
      } else {
        batch.ended.set(row.id, row)
        batch.pendingIds.delete(row.id)
      }
      if (batch.pendingIds.size === 0) close(batch)
    }
  }

  /** A row that is removed before it has ended never took place. */
  function forget({ id }: Transfer): void {
    const batch = batchOfRow.get(id)
    if (!batch?.pendingIds.delete(id)) return
    batchOfRow.delete(id)
    if (batch.pendingIds.size === 0) close(batch)
  }

  lifecycle.whenReady(() => {
    const all = list.all()
    const indexOf = new Map(all.map(({ id }, index) => [id, index]))
    for (const [firstId, lastId] of earlierRanges) {
      const [first, last] = [indexOf.get(firstId), indexOf.get(lastId)]
      if (first === undefined || last === undefined) continue
      const rows = all
        .slice(first, last + 1)
        .filter((row) => kindOf(row) === kindOf(all[first]) && !batchOfRow.has(row.id))
      if (rows.length > 0) open(rows)
    }
    follow(all)
    list.onChange(follow)
    list.onRemove((rows) => rows.forEach(forget))
  })
}

function kindOf({ serverId, direction, tree }: Transfer): string {
  return [serverId, direction, tree?.target?.serverId, tree?.target?.isMove].join()
}
