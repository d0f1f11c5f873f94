import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Clipboard } from '@/types/operations'

interface ClipboardState {
  held: Clipboard | null
  /** A paste is being checked or asked about. */
  isPasting: boolean
}

export interface FileClipboard {
  store: StoreApi<ClipboardState>
  hold: (held: Clipboard) => void
  release: () => void
}

export function createClipboard(): FileClipboard {
  const store = createStore<ClipboardState>()(() => ({ held: null, isPasting: false }))
  return {
    store,
    hold: (held) => store.setState({ held }),
    release: () => store.setState({ held: null }),
  }
}
