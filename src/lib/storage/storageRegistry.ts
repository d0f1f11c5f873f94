import type { KeyValueStore } from '@/types/device'

import { createStoredDocument, type DocumentOptions, type StoredDocument } from './storedDocument'

/**
 * Every document in plain storage. Stores register theirs, and all are loaded when the app starts.
 */
export interface StorageRegistry {
  register: <Data>(options: DocumentOptions<Data>) => StoredDocument<Data>
  /** Resolves to the labels of the documents that could not be read. */
  load: () => Promise<string[]>
  setAsideUnreadable: (now: number) => Promise<void>
}

export function createStorageRegistry(storage: KeyValueStore): StorageRegistry {
  const documents: Omit<StoredDocument<unknown>, 'save'>[] = []
  const unreadable = () => documents.filter((document) => document.condition() === 'unreadable')

  async function load(): Promise<string[]> {
    await Promise.all(documents.map((document) => document.load()))
    return unreadable().map((document) => document.label)
  }

  return {
    register(options) {
      const document = createStoredDocument(storage, options)
      documents.push(document)
      return document
    },

    load,

    async setAsideUnreadable(now) {
      // A read error can pass, and what can be read by now must stay where it is.
      await load()
      // A document that cannot even be moved stays unreadable, and so is not written to.
      await Promise.allSettled(unreadable().map((document) => document.setAside(now)))
    },
  }
}
