import { noop, partition, sumBy } from 'es-toolkit'

import { createEmitter, type Emitter } from '@/lib/emitter'
import { UserFacingError } from '@/lib/errors'
import { quoteName } from '@/lib/files/describeEntry'
import { isWithin } from '@/lib/files/paths'
import { DOWNLOADS_FOLDER, RECEIPTS_FOLDER } from '@/lib/transfers/localPaths'
import { downloadedFileOf, isPending } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Music } from '@/stores/music/createMusic'
import type { Transfers } from '@/stores/transfers/createTransfers'
import type { FileSource } from '@/types/fileSource'
import type { LocalPath } from '@/types/localFiles'

import { createPhoneSource } from './phoneSource'

export interface SpaceUsed {
  fileCount: number
  bytes: number
}

/** What has been downloaded. None of it needs a server. */
export interface PhoneFiles {
  source: FileSource
  /** Counts the folder's subfolders too. */
  measure: (folder: LocalPath, signal?: AbortSignal) => Promise<SpaceUsed>
  /** Deletes none of them while a download is filling one. */
  remove: (paths: LocalPath[]) => Promise<void>
  onChange: Emitter<void>['subscribe']
}

export function createPhoneFiles(deps: CoreDeps, transfers: Transfers, music: Music): PhoneFiles {
  const { services, lifecycle } = deps
  const { localFiles, clock, foreground } = services
  const source = createPhoneSource(deps)
  const changes = createEmitter<void>()

  async function measure(folder: LocalPath, signal?: AbortSignal): Promise<SpaceUsed> {
    const [folders, files] = partition(await source.list(folder, signal), ({ isDir }) => isDir)
    const used = { fileCount: files.length, bytes: sumBy(files, ({ size }) => size) }
    for (const { path } of folders) {
      const inside = await measure(path, signal)
      used.fileCount += inside.fileCount
      used.bytes += inside.bytes
    }
    return used
  }

  function assertNotDownloading(paths: LocalPath[]): void {
    const pending = transfers.all().filter(isPending)
    const busy = pending
      .flatMap(({ tree }) => tree?.localFolder ?? [])
      .find((folder) => paths.some((path) => isWithin(composed(path), composed(folder))))
    if (busy) {
      throw new UserFacingError(
        `${quoteName(busy)} is still downloading. Cancel that in Transfers first.`,
      )
    }
  }

  function stopMusicIn(paths: LocalPath[]): void {
    const queue = music.queue.getState()
    if (queue?.source !== source) return
    if (paths.some((path) => isWithin(queue.current.path, path))) music.stop()
  }

  /** A row that stayed would lead to the next download of the same name, and could delete it. */
  function removeRowsOf(paths: LocalPath[]): Promise<void> {
    const removed = new Set(paths.map(composed))
    const rows = transfers.all().filter((row) => removed.has(composed(downloadedFileOf(row) ?? '')))
    return transfers.remove(rows.map(({ id }) => id))
  }

  /** It is repeated, since a folder that is deleted in the Files app is made anew without the mark. */
  function keepOutOfBackup(): void {
    services.excludeFromBackup([DOWNLOADS_FOLDER, RECEIPTS_FOLDER]).catch(noop)
  }

  lifecycle.whenReady(keepOutOfBackup)
  lifecycle.whenStopped(foreground.onChange(keepOutOfBackup))
  transfers.store.subscribe(({ counts }, before) => {
    if (counts.done !== before.counts.done) changes.emit()
  })

  return {
    source,
    measure,
    onChange: changes.subscribe,

    async remove(paths) {
      assertNotDownloading(paths)
      stopMusicIn(paths)
      try {
        for (const path of paths) {
          localFiles.remove(path)
          // Deleting blocks JavaScript, so the screens get a turn after each item.
          await clock.wait(0, lifecycle.signal)
        }
      } finally {
        changes.emit()
      }
      await removeRowsOf(paths)
    },
  }
}

/** iOS lists a name with its accents decomposed, while a transfer has it as the NAS does. */
function composed(path: LocalPath): LocalPath {
  return path.normalize('NFC')
}
