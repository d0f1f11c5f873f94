import type { SortKey, SortOrder } from '@/types/files'

export const SORT_LABELS: Record<SortKey, Record<'name' | SortOrder['direction'], string>> = {
  name: { name: 'Name', asc: 'A to Z', desc: 'Z to A' },
  date: { name: 'Date', asc: 'Oldest first', desc: 'Newest first' },
  size: { name: 'Size', asc: 'Smallest first', desc: 'Largest first' },
}
