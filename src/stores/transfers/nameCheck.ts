import { attempt, chunk, groupBy } from 'es-toolkit'

import { isServerBusy, isTransient } from '@/lib/api/nasError'
import { errorCodeOf } from '@/lib/errorCodes'
import { findNamesakes } from '@/lib/files/clashes'
import { parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/files/versions'
import { createPacer } from '@/lib/inSteps'
import { type PlannedUpload, planUploads, type WantedUpload } from '@/lib/transfers/planUploads'
import { newReplacement } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { AskAboutClash } from '@/types/clashes'
import type { FileEntry, ServerPath } from '@/types/files'
import type { Transfer } from '@/types/transfers'

import { stageFile } from './stagedFiles'
import { clientUnlessStopped } from './transferAttempt'
import type { TransferList } from './transferList'
import type { TransferPaths } from './transferPaths'
import type { WaitingServers } from './waitingServers'

/**
 * For rows that are listed with `isCheckingName`. It asks about taken names, removes the rows that
 * are skipped and lets the others start. If the user cancels or the check fails, `undo` gets them.
 */
export type CheckNames = (
  uploads: WantedUpload[],
  ask: AskAboutClash,
  undo: (rows: Transfer[]) => Promise<void>,
) => Promise<void>

interface Parts {
  list: TransferList
  paths: TransferPaths
  waitingServers: WaitingServers
}

// Starting more rows than this in one go would hold the screen.
const ROWS_PER_START = 1000

export function createNameCheck(
  deps: CoreDeps,
  { list, paths, waitingServers }: Parts,
): CheckNames {
  // The user can cancel a row at any point of its check.
  const isStillChecking = ({ id }: Transfer) => list.find(id)?.isCheckingName

  /** Finds no clash while offline. DSM refuses a taken name, so the user is then asked later. */
  async function findOn(serverId: string, places: ServerPath[]): Promise<(FileEntry | null)[]> {
    try {
      const client = clientUnlessStopped(deps, serverId)
      return await findNamesakes(
        client,
        places.map(({ path }) => path),
      )
    } catch (error) {
      if (isTransient(error) || isServerBusy(error)) waitingServers.add(serverId, error)
      else throw error
      return []
    }
  }

  async function find(places: ServerPath[]): Promise<(FileEntry | null)[]> {
    const found = new Map<ServerPath, FileEntry | null>()
    for (const [serverId, onServer] of Object.entries(groupBy(places, (place) => place.serverId))) {
      const entries = await findOn(serverId, onServer)
      entries.forEach((entry, index) => found.set(onServer[index], entry))
    }
    return places.map((place) => found.get(place) ?? null)
  }

  function isReserved({ serverId, path }: ServerPath, ownIds: Set<string>): boolean {
    const holder = paths.holderOf({ serverId, path })
    if (holder === undefined || ownIds.has(holder)) return false
    // In a folder that is in use no number would be free. The guard refuses the row afterwards.
    return !paths.isFolderInUse({ serverId, path: parentOf(path) })
  }

  async function toRow({ row, path, replaces }: PlannedUpload): Promise<Transfer> {
    const replacement = replaces
      ? newReplacement(versionOf(replaces), deps.services.createId())
      : null
    const decided = { ...row, remotePath: path, replacement, isCheckingName: false }
    if (!row.localUri || path === row.remotePath) return decided
    // Another app's document can be sent from where it is only under its own name.
    await stageFile(deps.services, row.localUri, decided)
    return { ...decided, localUri: null }
  }

  async function start(rows: Transfer[]): Promise<void> {
    const { pause } = createPacer(deps.services.clock, deps.lifecycle.signal)
    const errors: unknown[] = []

    /** A row that the guard refuses fails, so that its file is still there for Retry. */
    function claimOrFail(row: Transfer): Transfer {
      const [refusal] = attempt(() => paths.claim(row))
      if (!refusal) return row
      errors.push(refusal)
      return { ...row, state: 'failed', error: errorCodeOf(refusal) }
    }

    for (const part of chunk(rows, ROWS_PER_START)) {
      await pause()
      const started = part.filter(isStillChecking).map(claimOrFail)
      await list.update(started).catch((error: unknown) => errors.push(error))
    }
    if (errors.length > 0) throw errors[0]
  }

  return async (uploads, ask, undo) => {
    const rows = uploads.map(({ row }) => row)
    const ids = new Set(rows.map(({ id }) => id))
    try {
      const destination = { find, isReserved: (place: ServerPath) => isReserved(place, ids) }
      const planned = await planUploads(uploads, destination, ask)
      if (!planned) return
      const kept = new Set(planned.map(({ row }) => row))
      const skipped = rows.filter((row) => !kept.has(row) && isStillChecking(row))
      if (skipped.length > 0) await list.remove(skipped)

      const decided: Transfer[] = []
      for (const upload of planned) decided.push(await toRow(upload))
      await start(decided)
    } finally {
      const undecided = rows.filter(isStillChecking)
      if (undecided.length > 0) await undo(undecided)
    }
  }
}
