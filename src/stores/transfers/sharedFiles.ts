import { attemptAsync, difference, noop, partition } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { extensionOf } from '@/lib/files/fileKinds'
import { isWithin } from '@/lib/files/paths'
import { assertFreeSpace } from '@/lib/transfers/limits'
import { isLocalPath, SHARED_FILES_FOLDER } from '@/lib/transfers/localPaths'
import type { CoreDeps } from '@/stores/coreDeps'
import type { IncomingFiles } from '@/types/incomingShares'
import type { PickedFile } from '@/types/localFiles'

const fileSchema = v.object({
  uri: v.string(),
  name: v.string(),
  size: v.number(),
  mtime: v.number(),
})
const sharesSchema = v.array(v.object({ files: v.array(fileSchema), lostCount: v.number() }))

/** What one sheet shows. A share is 'arriving' until the app has its own copy of each file. */
export interface FileShare extends IncomingFiles {
  id: string
  kind: 'arriving' | 'upload' | 'torrent'
}

/** The files that other apps have shared. They wait, also across a restart, until the user answers. */
export interface SharedFiles {
  /** Oldest first. A new share waits its turn, so it never changes what a tap is about to send. */
  store: StoreApi<{ waiting: FileShare[] }>
  receive: (incoming: IncomingFiles) => void
  /** Offers a torrent for upload, like an ordinary file. */
  uploadInstead: (id: string) => void
  /** Ends the share, and gives its files to `upload`. If that refuses them, the share comes back. */
  handOver: (id: string, upload: (files: PickedFile[]) => Promise<unknown>) => Promise<void>
  /** Ends the share, and deletes the app's copies. */
  dismiss: (id: string) => void
}

export function createSharedFiles(deps: CoreDeps): SharedFiles {
  const { services, storageRegistry, lifecycle, toasts } = deps
  const { localFiles, createId } = services
  const store = createStore<{ waiting: FileShare[] }>()(() => ({ waiting: [] }))
  const find = (id: string) => store.getState().waiting.find((share) => share.id === id)
  const isOwnCopy = ({ uri }: PickedFile) =>
    isWithin(uri, SHARED_FILES_FOLDER) && localFiles.exists(uri)
  let unanswered: IncomingFiles[] = []
  const stored = storageRegistry.register({
    key: 'sharedFiles',
    label: 'list of shared files',
    version: 1,
    schema: sharesSchema,
    isCache: true,
    onLoad: (shares) => (unanswered = shares),
  })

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
    files.filter(isOwnCopy).forEach(({ uri }) => localFiles.remove(uri))
  }

  /** Android lends a document only until the app's window closes, and an upload may wait longer. */
  async function ownCopyOf(file: PickedFile): Promise<PickedFile> {
    if (isOwnCopy(file)) return file
    const uri = `${SHARED_FILES_FOLDER}/${createId()}`
    if (isLocalPath(file.uri)) {
      await localFiles.move(file.uri, uri)
    } else {
      await assertFreeSpace(localFiles, file.size)
      await localFiles.copy(file.uri, uri)
    }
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

  /** A file that has gone meanwhile is counted as lost, so its sheet says so. */
  async function restore(): Promise<void> {
    const onDisk = localFiles
      .namesIn(SHARED_FILES_FOLDER)
      .map((name) => `${SHARED_FILES_FOLDER}/${name}`)
    const needed = unanswered.flatMap(({ files }) => files.map(({ uri }) => uri))
    difference(onDisk, needed).forEach((path) => localFiles.remove(path))
    await Promise.all(unanswered.map(receive))
  }

  lifecycle.whenReady(() => restore().catch(toasts.showError))
  // A share that could not be stored is still on the screen.
  store.subscribe(({ waiting }) => stored.save(waiting).catch(noop))

  return {
    store,
    receive: (incoming) => void receive(incoming).catch(toasts.showError),
    uploadInstead(id) {
      const share = find(id)
      if (share) replace(id, [{ ...share, id: createId(), kind: 'upload' }])
    },
    async handOver(id, upload) {
      const files = take(id)
      try {
        await upload(files)
      } catch (error) {
        if (files.some(isOwnCopy)) await receive({ files, lostCount: 0 })
        throw error
      }
    },
    dismiss: (id) => removeCopies(take(id)),
  }
}
