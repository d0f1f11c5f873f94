import { groupBy } from 'es-toolkit'
import * as v from 'valibot'

import { operationOfTransfers } from '@/lib/history/operations'
import { isPending } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

import type { TransferList } from './transferList'

/** Rows that were queued together. One that has ended counts even if it leaves the list. */
interface Group {
  firstId: string
  lastId: string
  pendingIds: Set<string>
  ended: Map<string, Transfer>
}

/** Adds one entry to History for each group, when its last row has ended, unless all were cancelled. */
export function startTransferHistory(deps: CoreDeps, list: TransferList): void {
  const { services, storageRegistry, lifecycle, diagnostics, history } = deps
  const groups = new Set<Group>()
  const groupOfRow = new Map<string, Group>()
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
      .save([...groups].map(({ firstId, lastId }) => [firstId, lastId]))
      .catch(diagnostics.recordUnexpected)
  }

  function open(rows: Transfer[]): void {
    const ids = rows.map(({ id }) => id)
    const group: Group = {
      firstId: ids[0],
      lastId: ids[ids.length - 1],
      pendingIds: new Set(ids),
      ended: new Map(),
    }
    groups.add(group)
    ids.forEach((id) => groupOfRow.set(id, group))
    save()
  }

  function close(group: Group): void {
    const rows = [...group.ended.values()]
    groups.delete(group)
    rows.forEach(({ id }) => groupOfRow.delete(id))
    save()
    if (rows.some(({ state }) => state !== 'cancelled'))
      void history.add(operationOfTransfers(services.createId(), rows))
  }

  function follow(rows: Transfer[]): void {
    const fresh = rows.filter((row) => isPending(row) && !groupOfRow.has(row.id))
    Object.values(groupBy(fresh, kindOf)).forEach(open)
    for (const row of rows) {
      const group = groupOfRow.get(row.id)
      if (!group) continue
      if (isPending(row)) {
        group.ended.delete(row.id)
        group.pendingIds.add(row.id)
      } else {
        group.ended.set(row.id, row)
        group.pendingIds.delete(row.id)
      }
      if (group.pendingIds.size === 0) close(group)
    }
  }

  /** A row that is removed before it has ended never took place. */
  function forget({ id }: Transfer): void {
    const group = groupOfRow.get(id)
    if (!group?.pendingIds.delete(id)) return
    groupOfRow.delete(id)
    if (group.pendingIds.size === 0) close(group)
  }

  lifecycle.whenReady(() => {
    const all = list.all()
    const indexOf = new Map(all.map(({ id }, index) => [id, index]))
    for (const [firstId, lastId] of earlierRanges) {
      const [first, last] = [indexOf.get(firstId), indexOf.get(lastId)]
      if (first === undefined || last === undefined) continue
      const rows = all
        .slice(first, last + 1)
        .filter((row) => kindOf(row) === kindOf(all[first]) && !groupOfRow.has(row.id))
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
