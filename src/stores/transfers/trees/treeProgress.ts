import { noop, sumBy } from 'es-toolkit'

import { createQuickPolls } from '@/lib/waiting'
import type { TreeCursor } from '@/types/trees'

import type { TreeAttempt } from './treeAttempt'

const SAVE_INTERVAL_MS = 3000

/** One file, or the last step of a folder. */
interface ItemProgress {
  bytesDone: () => number
  report: (bytesDone: number) => void
  settle: () => void
}

/** Adds the items' bytes up for the row, and keeps the cursor at the oldest that is not settled. */
interface TreeProgress {
  begin: (path: string, size: number) => ItemProgress
  /** Stores how far the walk has come. */
  end: (isComplete: boolean) => Promise<void>
}

interface Item {
  cursor: TreeCursor
  bytesLeft: number
}

export function startTreeProgress(attempt: TreeAttempt): TreeProgress {
  const { deps, transfer, tree, save } = attempt
  const { clock } = deps.services
  const isMove = !!tree().target?.isMove
  const unsettled = new Set<Item>()
  const counting = new AbortController()
  let newest = tree().cursor
  let bytesBegun = newest?.bytesBefore ?? 0
  let bytesTotal = transfer.bytesTotal
  let savedAt = clock.now()

  const cursor = () => [...unsettled][0]?.cursor ?? newest

  function show(): void {
    const bytesDone = bytesBegun - sumBy([...unsettled], ({ bytesLeft }) => bytesLeft)
    attempt.onProgress(bytesDone, bytesTotal > 0 ? Math.max(bytesTotal, bytesBegun) : 0)
  }

  function saveIfDue(): void {
    if (clock.now() - savedAt < SAVE_INTERVAL_MS) return
    savedAt = clock.now()
    // The cursor only saves time after a restart, and the save at the end reports any failure.
    save({ cursor: cursor() }).catch(noop)
  }

  async function countSize(): Promise<void> {
    const bytesGone = isMove ? bytesBegun : 0
    const pause = createQuickPolls(clock, counting.signal)
    const { bytes } = await attempt.nas().measureFolder(transfer.remotePath, pause)
    if (counting.signal.aborted) return
    bytesTotal = bytesGone + bytes
    await attempt.patch({ bytesTotal })
  }

  // The files do not wait for the count. Without it, the row only lacks its time left.
  if (transfer.isFolder && bytesTotal === 0) countSize().catch(noop)
  show()

  return {
    begin(path, size) {
      const item = { cursor: { path, bytesBefore: bytesBegun }, bytesLeft: size }
      unsettled.add(item)
      newest = item.cursor
      bytesBegun += size
      return {
        bytesDone: () => size - item.bytesLeft,
        report(bytesDone) {
          item.bytesLeft = Math.max(size - bytesDone, 0)
          show()
        },
        settle() {
          unsettled.delete(item)
          show()
          saveIfDue()
        },
      }
    },

    end(isComplete) {
      counting.abort()
      // What a move took away just before a restart is not found, and so not added, again.
      const size = isMove ? Math.max(bytesTotal, bytesBegun) : bytesBegun
      if (isComplete) attempt.onProgress(size, size)
      return save({ cursor: isComplete ? null : cursor() })
    },
  }
}
