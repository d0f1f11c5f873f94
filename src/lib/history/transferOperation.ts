import { countBy } from 'es-toolkit'

import { commonFolderOf, nameOf, parentOf } from '@/lib/files/paths'
import type { Operation } from '@/types/history'
import type { Transfer } from '@/types/transfers'

/** What History keeps of transfers that were queued together, once they have all ended. */
export function operationOfTransfers(id: string, rows: Transfer[]): Operation {
  const [{ serverId, direction, remotePath, tree }] = rows
  const folder = { serverId, path: commonFolderOf(rows.map((row) => row.remotePath)) }
  const result = {
    id,
    name: nameOf(remotePath),
    counts: countBy(rows, ({ state }) => state),
    error: rows.find(({ state }) => state === 'failed')?.error ?? undefined,
  }
  if (direction === 'up') return { ...result, action: 'upload', from: null, to: folder }
  if (!tree?.target) return { ...result, action: 'download', from: folder, to: null }
  const to = { serverId: tree.target.serverId, path: parentOf(tree.target.path) }
  return { ...result, action: tree.target.isMove ? 'move' : 'copy', from: folder, to }
}
