import { createStore, type StoreApi } from 'zustand/vanilla'

import { followEntry, type PathChange } from '@/lib/files/pathChanges'
import { parentOf } from '@/lib/files/paths'
import { isRecycleBin } from '@/lib/files/recycleBin'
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
  /** The list tells of its rows, in order, so that a range can be selected. */
  setRows: (entries: FileEntry[]) => void
  /** Adds each row in turn, from the one that was chosen last to this entry. */
  extendTo: (entry: FileEntry) => void
  selectAll: (entries: FileEntry[]) => void
  clear: () => void
  /** A renamed item stays selected. One that has left its folder does not. */
  follow: (change: PathChange) => void
}

export function createSelection(): Selection {
  const store = createStore<SelectionState>()(() => ({ entries: new Map() }))
  const select = (entries: FileEntry[]) =>
    store.setState({ entries: new Map(entries.map((entry) => [entry.path, entry])) })
  let rows: FileEntry[] = []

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
    setRows: (entries) => void (rows = entries),
    extendTo(entry) {
      const chosen = [...store.getState().entries.values()]
      const [from, to] = [chosen.at(-1), entry].map((end) =>
        rows.findIndex(({ path }) => path === end?.path),
      )
      const between = from < to ? rows.slice(from, to) : rows.slice(to, from).reverse()
      const range = from === -1 || to === -1 ? [] : between
      // A recycle bin would rule out Cut and Delete for all the rest.
      const others = [...chosen, ...range.filter(({ path }) => !isRecycleBin(path))]
      select([...others.filter(({ path }) => path !== entry.path), entry])
    },
    toggle(entry) {
      const entries = new Map(store.getState().entries)
      if (entries.has(entry.path)) entries.delete(entry.path)
      else entries.set(entry.path, entry)
      store.setState({ entries })
    },
  }
}
