import { createStore, type StoreApi } from 'zustand/vanilla'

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
    toggle(entry) {
      const entries = new Map(store.getState().entries)
      if (entries.has(entry.path)) entries.delete(entry.path)
      else entries.set(entry.path, entry)
      store.setState({ entries })
    },
  }
}
