import { memoize } from 'es-toolkit'
import pLimit from 'p-limit'

import { cancelledError, isServerBusy, isTransient } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import type { Sameness } from '@/lib/servers/identity'
import { createQuickPolls, JOB_POLL_MS } from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'
import { clientUnlessStopped } from '@/stores/transfers/transferAttempt'
import type { FileEntry, ServerPath } from '@/types/files'

import type { AcrossAttempt } from './acrossAttempt'

// For each server. A checksum reads the whole file, and reports no progress.
const AT_ONCE = 2
const SHORTEST_DEADLINE_MS = 15 * 60_000
const SLOWEST_BYTES_PER_MS = 5000

/** Resolves to null if the server cannot tell. It rejects only where waiting can help. */
export type ReadChecksum = (
  file: ServerPath & { size: number },
  signal: AbortSignal,
) => Promise<string | null>

export function createChecksums(deps: CoreDeps): ReadChecksum {
  const limitOf = memoize((_serverId: string) => pLimit(AT_ONCE))

  const read: ReadChecksum = async ({ serverId, path, size }, signal) => {
    if (signal.aborted) throw cancelledError()
    const waitForPoll = createQuickPolls(deps.services.clock, signal)
    // Polls are counted instead of time, which also passes while the app is suspended.
    let pollsLeft = (SHORTEST_DEADLINE_MS + size / SLOWEST_BYTES_PER_MS) / JOB_POLL_MS
    async function pause(): Promise<void> {
      pollsLeft -= 1
      if (pollsLeft < 0) throw appError('noChecksum')
      await waitForPoll()
    }

    try {
      return await clientUnlessStopped(deps, serverId).readMd5(path, pause)
    } catch (error) {
      if (isTransient(error) || isServerBusy(error)) throw error
      return null
    }
  }

  return (file, signal) => limitOf(file.serverId)(read, file, signal)
}

export async function compareChecksums(
  { transfer, target, atTarget, signal }: AcrossAttempt,
  { path, size }: FileEntry,
  copyPath: string,
  readChecksum: ReadChecksum,
): Promise<Sameness> {
  const copy = { serverId: target.serverId, path: copyPath, size }
  // The source is read last, which leaves it the least time to change unseen.
  const copyMd5 = await atTarget(() => readChecksum(copy, signal))
  const md5 = copyMd5 && (await readChecksum({ serverId: transfer.serverId, path, size }, signal))
  if (!md5) return 'unknown'
  return md5 === copyMd5 ? 'same' : 'different'
}
