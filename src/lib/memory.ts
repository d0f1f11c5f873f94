import type { Memory } from '@/types/memory'

/** A memory that is never stored. */
export function createMemory<Value>(): Memory<Value> {
  let remembered: Value | null = null
  return {
    read: () => remembered,
    write: (value) => {
      remembered = value
    },
  }
}
