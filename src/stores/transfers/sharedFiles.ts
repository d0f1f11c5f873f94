import { attemptAsync, partition } from 'es-toolkit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { extensionOf } from '@/lib/files/fileKinds'
import { assertFreeSpace } from '@/lib/transfers/limits'
import { isLocalPath, SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { IncomingFiles } from '@/types/incomingShares'
import type { PickedFile } from '@/types/localFiles'

/** What one sheet shows. A share is 'arriving' until the app has its own copy of each file. */
export interface FileShare extends IncomingFiles {
  id: string
  kind: 'arriving' | 'upload' | 'torrent'
}

/** The files that other apps have shared, until the user has said where they go. */
export interface SharedFiles {
  /** Oldest first. A new share waits its turn, so it never changes what a tap is about to send. */
  store: StoreApi<{ waiting: FileShare[] }>
  receive: (incoming: IncomingFiles) => void
  /** Offers a torrent for upload, like an ordinary file. */
  uploadInstead: (id: string) => void
  /** Ends the share, and leaves its files to the caller. A share that is gone gives none. */
  take: (id: string) => PickedFile[]
  /** Ends the share, and deletes the app's copies. */
  dismiss: (id: string) => void
}

export function createSharedFiles({ services, toasts }: CoreDeps): SharedFiles {
  const { localFiles, createId } = services
  const store = createStore<{ waiting: FileShare[] }>()(() => ({ waiting: [] }))
  const find = (id: string) => store.getState().waiting.find((share) => share.id === id)

  function replace(id: string, shares: FileShare[]): void {
    const { waiting } = store.getState()
    store.setState({ waiting: waiting.flatMap((share) => (share.id === id ? shares : share)) })
  }

  function take(id: string): PickedFile[] {
    const files = find(id)?.files ?? []
    replace(id, [])
    return files
  }

  function removeCopies(files: PickedFile[]): void {
    files.filter(({ uri }) => isLocalPath(uri)).forEach(({ uri }) => localFiles.remove(uri))
  }

  /** Android lends a document only until the app's window closes, and an upload may wait longer. */
  async function ownCopyOf(file: PickedFile): Promise<PickedFile> {
    if (isLocalPath(file.uri)) return file
    const uri = `${SCRATCH_FOLDER}/${createId()}`
    await assertFreeSpace(localFiles, file.size)
    await localFiles.copy(file.uri, uri)
    return { ...file, uri, size: localFiles.sizeOf(uri) ?? 0 }
  }

  /** Each torrent gets a sheet of its own, since it has its own files to choose from. */
  function toShares(files: PickedFile[], lostCount: number): FileShare[] {
    const [torrents, others] = partition(files, ({ name }) => extensionOf(name) === 'torrent')
    const shares = torrents.map((file): FileShare => ({
      id: createId(),
      kind: 'torrent',
      files: [file],
      lostCount: 0,
    }))
    if (others.length + lostCount === 0) return shares
    return [{ id: createId(), kind: 'upload', files: others, lostCount }, ...shares]
  }

  async function receive({ files, lostCount }: IncomingFiles): Promise<void> {
    const id = createId()
    const arriving: FileShare = { id, kind: 'arriving', files, lostCount }
    store.setState(({ waiting }) => ({ waiting: [...waiting, arriving] }))

    const copies: PickedFile[] = []
    for (const file of files) {
      const [, copy] = await attemptAsync(() => ownCopyOf(file))
      if (copy) copies.push(copy)
      if (!find(id)) return removeCopies(copies)
    }
    replace(id, toShares(copies, lostCount + files.length - copies.length))
  }

  return {
    store,
    receive: (incoming) => void receive(incoming).catch(toasts.showError),
    uploadInstead(id) {
      const share = find(id)
      if (share) replace(id, [{ ...share, id: createId(), kind: 'upload' }])
    },
    take,
    dismiss: (id) => removeCopies(take(id)),
  }
}
