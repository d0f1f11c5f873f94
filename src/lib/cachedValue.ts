import type { CachedValue } from '@/types/cachedValue'

/** A memory that is never stored. */
export function createCachedValue<Value>(): CachedValue<Value> {
  let remembered: Value | null = null
  return {
    read: () => remembered,
    write: (value) => {
      remembered = value
    },
  }
}
