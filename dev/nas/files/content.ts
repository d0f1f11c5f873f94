/** Bytes that need not all exist at once. */
export interface Content {
  size: number
  /** `end` is exclusive. */
  read: (start: number, end: number) => Buffer
}

/** A prime, so that bytes joined at a wrong offset almost never line up. */
const PATTERN_BYTES = 251

export function toContent(source: string | Uint8Array | Content): Content {
  if (typeof source !== 'string' && 'size' in source) return source
  const bytes = Buffer.from(source)
  return { size: bytes.length, read: (start, end) => bytes.subarray(start, end) }
}

/** Content of any size that takes no memory. Another seed gives other bytes. */
export function virtualContent(size: number, seed = 0): Content {
  return {
    size,
    read(start, end) {
      const pattern = new Uint8Array(PATTERN_BYTES).map(
        (_, index) => (seed + start + index) % PATTERN_BYTES,
      )
      return Buffer.alloc(end - start, pattern)
    },
  }
}

export function readAll(content: Content): Buffer {
  return content.read(0, content.size)
}
