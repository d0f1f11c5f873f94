/** A place for something that saves time when it is remembered, and may be lost. */
export interface CachedValue<Value> {
  read: () => Value | null
  write: (value: Value) => void
}
