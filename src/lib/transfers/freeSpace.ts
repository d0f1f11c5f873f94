import { refuse } from '@/lib/api/nasError'
import type { LocalFiles } from '@/types/localFiles'

// Left free so that the app can still store its queue and its settings.
const RESERVE_BYTES = 8 * 1024 * 1024

export function assertFreeSpace(localFiles: LocalFiles, bytesNeeded: number): void {
  if (localFiles.freeBytes() < bytesNeeded + RESERVE_BYTES) {
    refuse('This device has too little free space. Free some first.')
  }
}
