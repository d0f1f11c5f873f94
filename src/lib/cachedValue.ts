import type { CachedValue } from '@/types/cachedValue'

/** A cached value that is kept in memory and never stored. */
export function createCachedValue<Value>(): CachedValue<Value> {
  let remembered: Value | null = null
  return {
    read: () => remembered,
    write: (value) => {
      remembered = value
    },
  }
}
