import { isEqual, range } from 'es-toolkit'
import * as v from 'valibot'

import { transfersFromVersion1 } from '@/lib/storage/migrations'
import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { StoredDocument } from '@/lib/storage/storedDocument'
import {
  LIST_LABEL,
  type StoredTransfer,
  storedTransferSchema,
} from '@/lib/transfers/storedTransfer'

const ROWS_PER_PAGE = 100

export type RowsDocument = StoredDocument<StoredTransfer[]>

interface Page {
  document: RowsDocument
  rows: Map<string, StoredTransfer>
}

/** All the rows, in pages with a key each. Changes stay in memory until `write`. */
export interface StoredPages {
  load: (read: (document: RowsDocument) => Promise<void>) => Promise<void>
  rows: () => StoredTransfer[]
  hasUnread: () => boolean
  add: (row: StoredTransfer) => void
  /** Returns false for a row that is unchanged, or on no page. */
  update: (row: StoredTransfer) => boolean
  remove: (id: string) => void
  /** Writes the pages that have changed. */
  write: () => Promise<void>
}

export function createStoredPages(storageRegistry: StorageRegistry): StoredPages {
  const pages: Page[] = []
  const pageOfRow = new Map<string, Page>()
  const changedPages = new Set<Page>()
  let storedCount = 0
  const pageCount = storageRegistry.register({
    key: 'transfers.pages',
    label: LIST_LABEL,
    version: 1,
    schema: v.number(),
    onLoad: (count) => (storedCount = count),
  })

  const isUnread = ({ document }: Page) => document.condition() === 'unreadable'
  const countInUse = () => pages.findLastIndex((page) => page.rows.size > 0 || isUnread(page)) + 1

  function pageAt(index: number): Page {
    pages[index] ??= {
      rows: new Map(),
      document: storageRegistry.register({
        key: `transfers.${index}`,
        label: LIST_LABEL,
        version: 2,
        migrations: { 1: transfersFromVersion1 },
        schema: v.array(storedTransferSchema),
        onLoad: (rows) => fill(index, rows),
      }),
    }
    return pages[index]
  }

  function fill(index: number, rows: StoredTransfer[]): void {
    // A page past the count is left from an addition that was never completed.
    if (index < storedCount) rows.forEach((row) => put(pages[index], row))
  }

  function put(page: Page, row: StoredTransfer): Page {
    const [id] = row
    page.rows.set(id, row)
    pageOfRow.set(id, page)
    return page
  }

  function pageWithRoom(): Page {
    const count = countInUse()
    const last = pages[count - 1]
    return last && last.rows.size < ROWS_PER_PAGE && !isUnread(last) ? last : pageAt(count)
  }

  async function writePage(page: Page): Promise<void> {
    changedPages.delete(page)
    try {
      if (page.document.condition() === 'notLoaded') await page.document.load()
      await page.document.save([...page.rows.values()])
    } catch (error) {
      changedPages.add(page)
      throw error
    }
  }

  return {
    async load(read) {
      await Promise.all(range(storedCount).map((index) => read(pageAt(index).document)))
    },
    rows: () => pages.flatMap((page) => [...page.rows.values()]),
    hasUnread: () => pages.some(isUnread),
    add: (row) => void changedPages.add(put(pageWithRoom(), row)),

    update(row) {
      const [id] = row
      const page = pageOfRow.get(id)
      if (!page || isEqual(page.rows.get(id), row)) return false
      changedPages.add(put(page, row))
      return true
    },

    remove(id) {
      const page = pageOfRow.get(id)
      if (!page) return
      page.rows.delete(id)
      pageOfRow.delete(id)
      // A page that cannot be read was never written, so there is nothing to take out of it.
      if (isUnread(page)) changedPages.delete(page)
      else changedPages.add(page)
    },

    async write() {
      const count = countInUse()
      await Promise.all([...changedPages].map(writePage))
      if (count !== storedCount) await pageCount.save(count)
      storedCount = count
    },
  }
}
