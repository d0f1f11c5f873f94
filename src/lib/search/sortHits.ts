import { orderBy } from 'es-toolkit'

import type { FileEntry, SortKey, SortOrder } from '@/types/files'

const KEYS: Record<SortKey, (entry: FileEntry) => string | number> = {
  // Decomposed, so that 'Ä' sorts with 'A'. A collator is too slow for 50,000 names on a phone.
  name: ({ name }) => name.normalize('NFD').toLowerCase(),
  size: ({ size }) => size,
  date: ({ mtime }) => mtime,
}

export function sortHits<Hit extends { entry: FileEntry }>(
  hits: Hit[],
  order: SortOrder | null,
): Hit[] {
  if (!order) return hits
  const keyed = hits.map((hit) => ({ hit, key: KEYS[order.key](hit.entry) }))
  return orderBy(keyed, ['key'], [order.direction]).map(({ hit }) => hit)
}
