import type { SortOrder } from '@/types/files'
import type { SearchCriteria, SearchFilters } from '@/types/search'

import { wordsOf } from './searchText'

type Choices<Name extends keyof SearchFilters> = { value: SearchFilters[Name]; label: string }[]

const MIB = 1024 ** 2
const GIB = 1024 ** 3
const DAY_MS = 24 * 3_600_000
const BY_NAME: SortOrder = { key: 'name', direction: 'asc' }

export const NO_FILTERS: SearchFilters = {
  kind: 'all',
  size: {},
  age: {},
  order: null,
  isOnAllServers: false,
}

export const KINDS: Choices<'kind'> = [
  { value: 'all', label: 'All' },
  { value: 'folder', label: 'Folders' },
  { value: 'image', label: 'Photos' },
  { value: 'video', label: 'Videos' },
  { value: 'audio', label: 'Audio' },
  { value: 'document', label: 'Documents' },
  { value: 'text', label: 'Text' },
  { value: 'archive', label: 'Archives' },
]

export const SIZES: Choices<'size'> = [
  { value: {}, label: 'Any size' },
  { value: { maxBytes: MIB }, label: 'Under 1 MiB' },
  { value: { minBytes: 10 * MIB }, label: 'Over 10 MiB' },
  { value: { minBytes: 100 * MIB }, label: 'Over 100 MiB' },
  { value: { minBytes: GIB }, label: 'Over 1 GiB' },
  { value: { minBytes: 10 * GIB }, label: 'Over 10 GiB' },
]

export const AGES: Choices<'age'> = [
  { value: {}, label: 'Any date' },
  { value: { maxDays: 1 }, label: 'Last 24 hours' },
  { value: { maxDays: 7 }, label: 'Last 7 days' },
  { value: { maxDays: 30 }, label: 'Last 30 days' },
  { value: { maxDays: 365 }, label: 'Last 12 months' },
  { value: { minDays: 365 }, label: 'Over a year ago' },
]

export const ORDERS: Choices<'order'> = [
  { value: null, label: 'Default order' },
  { value: BY_NAME, label: 'A to Z' },
  { value: { key: 'size', direction: 'desc' }, label: 'Largest first' },
  { value: { key: 'size', direction: 'asc' }, label: 'Smallest first' },
  { value: { key: 'date', direction: 'desc' }, label: 'Newest first' },
  { value: { key: 'date', direction: 'asc' }, label: 'Oldest first' },
]

/** What the NAS is asked for. Beside a name it gets no kind, so another kind needs no new search. */
export function toCriteria(text: string, filters: SearchFilters, now: number): SearchCriteria {
  const { kind, size, age } = filters
  const criteria: SearchCriteria = kind === 'folder' ? {} : { ...size }
  if (kind !== 'all' && wordsOf(text).length === 0) criteria.kind = kind
  if (age.maxDays) criteria.modifiedFrom = now - age.maxDays * DAY_MS
  if (age.minDays) criteria.modifiedBefore = now - age.minDays * DAY_MS
  return criteria
}

export function hasCriterion(text: string, { kind, size, age }: SearchFilters): boolean {
  return wordsOf(text).length > 0 || kind !== 'all' || Object.keys({ ...size, ...age }).length > 0
}

/** One server's hits can stay as they were found. Those of several need an order to be merged by. */
export function orderOf({ order, isOnAllServers }: SearchFilters): SortOrder | null {
  return order ?? (isOnAllServers ? BY_NAME : null)
}
