import { noop } from 'es-toolkit'

import { LARGE_BYTES } from '@/lib/transfers/transfer'
import type { LocalPath } from '@/types/localFiles'

type OnProgress = (bytesDone: number) => void

// This much keeps the link busy until the next file's first bytes come.
const OVERLAP_BYTES = 1024 * 1024

/**
 * Starts a fetch once the one before it is nearly over. Files that shared the link would all arrive
 * late, while the server that is to get them sat idle. A small file needs no turn, and a large
 * one would keep it too long.
 */
export type FetchInTurn = (
  file: { serverId: string; size: number },
  fetch: (onProgress: OnProgress) => Promise<LocalPath>,
) => Promise<LocalPath>

export function createFetchTurns(): FetchInTurn {
  const lastTurns = new Map<string, Promise<void>>()

  return async ({ serverId, size }, fetch) => {
    if (size <= OVERLAP_BYTES || size > LARGE_BYTES) return fetch(noop)
    let passTurn = noop
    const turnBefore = lastTurns.get(serverId)
    lastTurns.set(serverId, new Promise((resolve) => (passTurn = resolve)))
    await turnBefore
    return fetch((bytesDone) => size - bytesDone <= OVERLAP_BYTES && passTurn()).finally(passTurn)
  }
}
