import { noop } from 'es-toolkit'

import type { CloudItems, SyncStore } from '@/types/cloud'

const STORAGE_KEY = 'preview.cloud'

/** The preview has no cloud account, so the records stay in the browser. */
export const browserSyncStore: SyncStore = {
  kind: 'iCloud',
  readAll,
  async write(items) {
    localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...(await readAll()), ...items }))
  },
  onChange: () => noop,
}

async function readAll(): Promise<CloudItems> {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '{}')
}
