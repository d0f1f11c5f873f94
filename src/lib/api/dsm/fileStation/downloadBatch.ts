import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { createTimer } from '@/lib/timer'
import type { Clock } from '@/types/device'
import type { FileEntry } from '@/types/files'

import { lookUp } from './lookUp'

const LONGEST_WAIT_FOR_CHECK_MS = 500
// A larger file is looked up at once, since one more request is nothing beside its bytes.
const MAX_WAITING_BYTES = 1024 * 1024

/** Small files that are fetched one after another share the requests before and after them. */
export interface DownloadBatch {
  /** Skips the probe if another file's has passed since the downloads began. */
  probeOnce: (probe: () => Promise<void>) => Promise<void>
  /**
   * Runs `fetchFile`, and if that resolves to true, looks the path up afterwards. Resolves to null
   * if it did not, or if the file has gone.
   */
  fetchAndLookUp: (
    file: Pick<FileEntry, 'path' | 'size'>,
    fetchFile: () => Promise<boolean>,
  ) => Promise<FileEntry | null>
}

interface FetchedFile {
  path: string
  resolve: (entry: Promise<FileEntry | null>) => void
}

export function createDownloadBatch(dsm: Dsm, clock: Clock): DownloadBatch {
  const fetched: FetchedFile[] = []
  const timer = createTimer(clock, LONGEST_WAIT_FOR_CHECK_MS, lookUpFetched)
  let fetchingCount = 0
  let hasProbePassed: Promise<boolean> | null = null

  function lookUpFetched(): void {
    timer.clear()
    const files = fetched.splice(0)
    const found = lookUp(
      dsm,
      files.map(({ path }) => path),
    )
    files.forEach(({ resolve }, index) => resolve(found.then((entries) => entries[index])))
  }

  function lookUpLater(path: string): Promise<FileEntry | null> {
    if (fetched.length === 0) timer.set()
    return new Promise((resolve) => fetched.push({ path, resolve }))
  }

  return {
    async probeOnce(probe) {
      if (hasProbePassed && (await hasProbePassed)) return
      const probing = probe()
      hasProbePassed = probing.then(
        () => true,
        () => false,
      )
      await probing
    },

    async fetchAndLookUp({ path, size }, fetchFile) {
      fetchingCount += 1
      try {
        return (await fetchFile()) ? lookUpLater(path) : null
      } finally {
        fetchingCount -= 1
        if (fetchingCount === 0) hasProbePassed = null
        if (fetchingCount === 0 || size > MAX_WAITING_BYTES) lookUpFetched()
      }
    },
  }
}
