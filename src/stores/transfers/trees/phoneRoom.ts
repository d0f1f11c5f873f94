import { sumBy } from 'es-toolkit'

import { cancelledError } from '@/lib/api/nasError'
import { createEmitter } from '@/lib/emitter'
import { waitForAny } from '@/lib/waiting'
import type { LocalFiles } from '@/types/localFiles'

/** Enough to keep the download slots of one server and the upload slots of another busy. */
const FILES_ON_PHONE = 10

// Beyond two files, one coming and one going, more are held only while they are this small in all.
const SPARE_BYTES = 256 * 1024 * 1024

/** Runs the work for a file on its way between servers, once the phone has room to hold it. */
export type WithRoom = (
  bytes: number,
  signal: AbortSignal,
  work: () => Promise<void>,
) => Promise<void>

export function createPhoneRoom(localFiles: LocalFiles): WithRoom {
  const held = new Set<{ bytes: number }>()
  const departures = createEmitter<void>()

  /** A file that does not fit beside others goes alone, so that it cannot make them fail too. */
  function fits(bytes: number, freeBytes: number): boolean {
    if (held.size === 0) return true
    const total = bytes + sumBy([...held], (file) => file.bytes)
    if (total + SPARE_BYTES > freeBytes) return false
    return held.size < (total > SPARE_BYTES ? 2 : FILES_ON_PHONE)
  }

  return async (bytes, signal, work) => {
    while (!fits(bytes, await localFiles.freeBytes())) {
      await waitForAny([departures.subscribe], signal)
      if (signal.aborted) throw cancelledError()
    }
    const file = { bytes }
    held.add(file)
    try {
      await work()
    } finally {
      held.delete(file)
      departures.emit()
    }
  }
}
