import { appError } from '@/lib/errorCodes'
import { UserFacingError } from '@/lib/errors'
import { nameOf, parentOf } from '@/lib/files/paths'
import { versionOf } from '@/lib/files/versions'
import { bytesOf } from '@/lib/preview/draft'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import { isPending } from '@/lib/transfers/transfer'
import { waitForAny } from '@/lib/waiting'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfers } from '@/stores/transfers/createTransfers'
import type { AskAboutClash } from '@/types/clashes'
import type { FileEntry, ServerPath } from '@/types/files'
import type { Draft } from '@/types/text'
import type { Transfer } from '@/types/transfers'

import type { Drafts } from './drafts'

export class FileChangedError extends UserFacingError {
  constructor() {
    super('Not saved: the file was changed or removed on the server meanwhile.')
  }
}

export type SaveMode = 'replace' | 'asCopy'

/** Resolves to the path that was written. The draft is kept unless the NAS has the whole text. */
export type SaveDraft = (file: ServerPath, draft: Draft, mode: SaveMode) => Promise<string>

/** A save is an ordinary upload, so the old file stays until the new one has arrived whole. */
export function createSaveDraft(deps: CoreDeps, transfers: Transfers, drafts: Drafts): SaveDraft {
  const { services, lifecycle, connections, pathGuard } = deps
  // By server and path. The row of a failed save could be retried, with text that is out of date.
  const failedSaves = new Map<string, string>()

  async function queueUpload(
    { serverId, path }: ServerPath,
    draft: Draft,
    mtime: number,
    ask: AskAboutClash,
  ): Promise<Transfer> {
    const bytes = bytesOf(draft)
    const uri = `${SCRATCH_FOLDER}/${services.createId()}`
    services.localFiles.writeBytes(uri, bytes)
    const file = { uri, name: nameOf(path), size: bytes.length, mtime }
    const rows = await transfers.upload({ serverId, path: parentOf(path) }, [file], ask)
    if (!rows?.length) throw new FileChangedError()
    return rows[0]
  }

  async function queueReplacement(file: ServerPath, draft: Draft): Promise<Transfer> {
    const { serverId, path } = file
    const isBase = (entry: FileEntry) =>
      entry.path === path && versionOf(entry) === draft.baseVersion

    const [current] = await connections.clientFor(serverId).lookUp([path])
    if (!current || !isBase(current)) throw new FileChangedError()
    if (pathGuard.findConflict({ serverId, kind: 'transfer', reads: [], changes: [path] })) {
      throw appError('pathInUse')
    }

    // Versions are told apart by size and whole seconds, and an edit may keep the size.
    const now = services.clock.now()
    const mtime = Math.abs(now - current.mtime) < 1000 ? current.mtime + 1000 : now
    return queueUpload(file, draft, mtime, async ({ existing }) =>
      isBase(existing) ? { choice: 'replace' } : undefined,
    )
  }

  const queueCopy = (file: ServerPath, draft: Draft) =>
    queueUpload(file, draft, services.clock.now(), async () => ({ choice: 'keepBoth' }))

  async function untilEnded(id: string): Promise<Transfer | undefined> {
    let row = transfers.find(id)
    while (row && isPending(row) && !lifecycle.signal.aborted) {
      await waitForAny([transfers.store.subscribe], lifecycle.signal)
      row = transfers.find(id)
    }
    return row
  }

  return async (file, draft, mode) => {
    const key = file.serverId + file.path
    const failedId = failedSaves.get(key)
    if (failedId) await transfers.remove([failedId])

    const { id } = await (mode === 'replace' ? queueReplacement : queueCopy)(file, draft)
    transfers.gate.exempt(id)
    const row = await untilEnded(id)
    if (row?.state !== 'done') {
      failedSaves.set(key, id)
      const errorCode = row?.error ?? 'cancelled'
      throw errorCode === 'uploadNameTaken' ? new FileChangedError() : appError(errorCode)
    }

    // The user may have typed on while the upload waited for the server.
    if ((await drafts.read(file))?.text === draft.text) drafts.remove(file)
    return row.remotePath
  }
}
