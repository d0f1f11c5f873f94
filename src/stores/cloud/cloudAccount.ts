import * as v from 'valibot'

import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { CloudItems } from '@/types/cloud'

/** Tells the cloud account that this device syncs with from any other. */
export interface CloudAccount {
  isFamiliar: (items: CloudItems) => boolean
  /** The system has announced another account. That can come before storage has been read. */
  noteChange: () => void
  /** The user wants whichever account is signed in now. */
  accept: () => void
  /** The first download has come, and has replaced what this device wrote before it. */
  noteFirstSync: () => void
  learn: (read: CloudItems, written: CloudItems) => void
  save: () => Promise<void>
}

/**
 * iOS may announce a change of account before the app listens, or while it is closed. The app
 * never removes a key, so a cloud that lacks one which it once held is not the same cloud.
 */
export function createCloudAccount(storageRegistry: StorageRegistry): CloudAccount {
  let account = { knownKey: null as string | null, hasChanged: false }
  let isSaved = true
  let isKeyUnconfirmed = false
  const stored = storageRegistry.register({
    key: 'cloudAccount',
    label: 'cloud sync state',
    version: 1,
    schema: v.object({ knownKey: v.nullable(v.string()), hasChanged: v.boolean() }),
    keepsCopy: true,
    onLoad({ knownKey, hasChanged }) {
      account = { knownKey, hasChanged: hasChanged || account.hasChanged }
    },
  })

  function change(changes: Partial<typeof account>): void {
    account = { ...account, ...changes }
    isSaved = false
  }

  return {
    isFamiliar: (items) =>
      !account.hasChanged && (account.knownKey === null || account.knownKey in items),
    noteChange: () => change({ hasChanged: true }),
    accept: () => change({ knownKey: null, hasChanged: false }),

    // iOS also announces a first sync after a change of account. So it excuses only a key that was
    // written to an empty cloud since the app started.
    noteFirstSync() {
      if (isKeyUnconfirmed) change({ knownKey: null })
    },

    learn(read, written) {
      const [firstKey] = Object.keys({ ...read, ...written })
      if (account.knownKey !== null || !firstKey) return
      isKeyUnconfirmed = !(firstKey in read)
      change({ knownKey: firstKey })
    },

    async save() {
      const saving = account
      if (isSaved) return
      await stored.save(saving)
      isSaved = saving === account
    },
  }
}
