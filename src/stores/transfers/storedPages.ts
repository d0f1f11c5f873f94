import { range, uniq } from 'es-toolkit'
import * as v from 'valibot'

import { cancelledError } from '@/lib/api/nasError'
import { transfersFromVersion1 } from '@/lib/storage/migrations'
import type { StoredDocument } from '@/lib/storage/storedDocument'
import {
  fromStored,
  type StoredTransfer,
  storedTransferSchema,
  toStored,
} from '@/lib/transfers/storedTransfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Transfer } from '@/types/transfers'

const ROWS_PER_PAGE = 100
const LABEL = 'list of transfers'

interface Page {
  document: StoredDocument<StoredTransfer[]>
  rows: Map<string, StoredTransfer>
}

/** The list is stored in pages, so that a change to one row costs the same however many there are. */
export interface StoredPages {
  load: () => Promise<Transfer[]>
  /** Stores rows that are new or have changed. */
  save: (transfers: Transfer[]) => Promise<void>
  remove: (transfers: Transfer[]) => Promise<void>
}

export function createStoredPages({
  services,
  storageRegistry,
  lifecycle,
  toasts,
}: CoreDeps): StoredPages {
  const pages: Page[] = []
  const pageOfRow = new Map<string, Page>()
  let storedCount = 0
  const pageCount = storageRegistry.register({
    key: 'transfers.pages',
    label: LABEL,
    version: 1,
    schema: v.number(),
    onLoad: (count) => (storedCount = count),
  })

  function pageAt(index: number): Page {
    pages[index] ??= {
      rows: new Map(),
      document: storageRegistry.register({
        key: `transfers.${index}`,
        label: LABEL,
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

  const countInUse = () => pages.findLastIndex((page) => page.rows.size > 0) + 1

  function pageWithRoom(): Page {
    const count = countInUse()
    const last = pages[count - 1]
    return last && last.rows.size < ROWS_PER_PAGE ? last : pageAt(count)
  }

  async function loadPage({ document }: Page): Promise<void> {
    await document.load()
    if (document.condition() !== 'unreadable') return
    toasts.showFailure('Some saved transfers could not be read, and have left the list.')
    await document.setAside(services.clock.now()).catch(toasts.showError)
  }

  async function writePage({ document, rows }: Page): Promise<void> {
    if (document.condition() === 'notLoaded') await document.load()
    if (lifecycle.signal.aborted) throw cancelledError()
    await document.save([...rows.values()])
  }

  async function write(changed: Page[]): Promise<void> {
    await Promise.all(uniq(changed).map(writePage))
    const count = countInUse()
    if (count === storedCount || lifecycle.signal.aborted) return
    await pageCount.save(count)
    storedCount = count
  }

  return {
    async load() {
      await Promise.all(range(storedCount).map(pageAt).map(loadPage))
      return pages.flatMap((page) => [...page.rows.values()].map(fromStored))
    },

    save: (transfers) =>
      write(transfers.map((row) => put(pageOfRow.get(row.id) ?? pageWithRoom(), toStored(row)))),

    remove(transfers) {
      const changed = transfers.flatMap(({ id }) => pageOfRow.get(id) ?? [])
      for (const { id } of transfers) {
        pageOfRow.get(id)?.rows.delete(id)
        pageOfRow.delete(id)
      }
      return write(changed)
    },
  }
}
