import { createHash } from 'node:crypto'

export type Random = ReturnType<typeof createRandom>

/** The same labels give the same draws, so one part of a run cannot shift another's. */
export function createRandom(...labels: (string | number)[]) {
  let draws = 0

  function below(limit: number): number {
    draws += 1
    return (
      createHash('sha256')
        .update([...labels, draws].join())
        .digest()
        .readUInt32BE() % limit
    )
  }

  return {
    below,
    oneIn: (count: number) => below(count) === 0,
    pick: <Item>(items: readonly Item[]): Item => items[below(items.length)],
  }
}
