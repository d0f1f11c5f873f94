import { createStore, type StoreApi } from 'zustand/vanilla'

import { followEntry, type PathChange } from '@/lib/files/pathChanges'
import { parentOf } from '@/lib/files/paths'
import type { FileEntry } from '@/types/files'

interface SelectionState {
  /** By path, in the order of choosing. A refresh of the list cannot shift it. */
  entries: ReadonlyMap<string, FileEntry>
}

/** The selected rows of one list. It is a store so that each row can watch only its own state. */
export interface Selection {
  store: StoreApi<SelectionState>
  isActive: () => boolean
  toggle: (entry: FileEntry) => void
  selectAll: (entries: FileEntry[]) => void
  clear: () => void
  /** A renamed item stays selected. One that has left its folder does not. */
  follow: (change: PathChange) => void
}

export function createSelection(): Selection {
  const store = createStore<SelectionState>()(() => ({ entries: new Map() }))
  const select = (entries: FileEntry[]) =>
    store.setState({ entries: new Map(entries.map((entry) => [entry.path, entry])) })

  return {
    store,
    isActive: () => store.getState().entries.size > 0,
    selectAll: select,
    clear: () => select([]),
    follow(change) {
      const staying = [...store.getState().entries.values()].flatMap((entry) => {
        const followed = followEntry(change, entry)
        return followed && parentOf(followed.path) === parentOf(entry.path) ? followed : []
      })
      if (store.getState().entries.size > 0) select(staying)
    },
    toggle(entry) {
      const entries = new Map(store.getState().entries)
      if (entries.has(entry.path)) entries.delete(entry.path)
      else entries.set(entry.path, entry)
      store.setState({ entries })
    },
  }
}
