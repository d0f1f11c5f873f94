const MAX_FRUITLESS_TRIES = 5

/** Keeps a file that always breaks, on a server that otherwise answers, from being tried for ever. */
export interface Patience {
  /** Notes a try that broke off after so many bytes, and says whether another is worthwhile. */
  allowsAnotherTry: (transferId: string, bytesDone: number) => boolean
  /** After a change of network, earlier tries say nothing about the next. */
  renew: () => void
}

export function createPatience(): Patience {
  const records = new Map<string, { tries: number; mostBytes: number }>()
  return {
    allowsAnotherTry(transferId, bytesDone) {
      const before = records.get(transferId) ?? { tries: 0, mostBytes: 0 }
      const tries = bytesDone > before.mostBytes ? 1 : before.tries + 1
      records.set(transferId, { tries, mostBytes: Math.max(bytesDone, before.mostBytes) })
      if (tries < MAX_FRUITLESS_TRIES) return true
      records.delete(transferId)
      return false
    },
    renew: () => records.clear(),
  }
}
