import { attemptAsync } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { outputPathOf } from '@/lib/downloadStation/taskOutput'
import { comparablePath, pathsWithAncestors, pathWithAncestors } from '@/lib/files/paths'
import { withDeadline } from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'

const FRESH_MS = 30_000
// It is given up before the request times out, which would mark the whole server as unreachable.
const READ_LIMIT_MS = 10_000
const DEFAULT_MAX_WAIT_MS = 3000

/** What Download Station is seeding. If it is slow, absent or forbidden, nothing counts as seeded. */
export interface Seeding {
  /** By server id, the files and folders of the tasks that were seeding at the last read. */
  store: StoreApi<Record<string, string[] | undefined>>
  /** Reads the tasks, unless that was done lately, so that a later question need not wait. */
  prepare: (serverId: string) => void
  /** Those of the paths that are seeded, or lie in or around what is, as far as is known now. */
  known: (serverId: string, paths: string[]) => string[]
  /** The same once the read has ended, or `maxWaitMs` after it began. It never rejects. */
  find: (serverId: string, paths: string[], maxWaitMs?: number) => Promise<string[]>
}

interface Read {
  startedAt: number
  ended: Promise<void>
}

export function createSeeding({
  services: { clock },
  lifecycle,
  servers,
  connections,
}: CoreDeps): Seeding {
  const store: Seeding['store'] = createStore(() => ({}))
  const reads = new Map<string, Read>()

  async function readTasks(serverId: string): Promise<void> {
    const list = (signal: AbortSignal) =>
      connections.withoutPrompts(serverId, () => connections.clientFor(serverId).listTasks(signal))
    const [, tasks] = await attemptAsync(() => withDeadline(READ_LIMIT_MS, lifecycle.signal, list))
    const seeded = tasks?.filter(({ status }) => status === 'seeding').map(outputPathOf)
    store.setState({ [serverId]: seeded })
  }

  function prepare(serverId: string): Read {
    const last = reads.get(serverId)
    if (last && clock.now() - last.startedAt < FRESH_MS) return last
    const read = { startedAt: clock.now(), ended: readTasks(serverId) }
    reads.set(serverId, read)
    return read
  }

  function known(serverId: string, paths: string[]): string[] {
    const username = servers.find(serverId)?.username
    const seeded = new Set(
      store.getState()[serverId]?.map((path) => comparablePath(path, username)),
    )
    if (seeded.size === 0) return []
    const around = pathsWithAncestors([...seeded])
    return paths.filter((spelling) => {
      const path = comparablePath(spelling, username)
      return around.has(path) || pathWithAncestors(path).some((folder) => seeded.has(folder))
    })
  }

  return {
    store,
    prepare,
    known,
    async find(serverId, paths, maxWaitMs = DEFAULT_MAX_WAIT_MS) {
      const { startedAt, ended } = prepare(serverId)
      const waitMs = startedAt + maxWaitMs - clock.now()
      if (waitMs > 0) await Promise.race([ended, clock.wait(waitMs, lifecycle.signal)])
      return known(serverId, paths)
    },
  }
}
