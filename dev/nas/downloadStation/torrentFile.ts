import { attempt } from 'es-toolkit'
import * as v from 'valibot'

export interface Torrent {
  title: string
  isFolder: boolean
  /** A name is a path below the torrent's folder. */
  files: { name: string; size: number }[]
}

const metainfoSchema = v.object({
  info: v.union([
    v.object({ name: v.string(), length: v.number() }),
    v.object({
      name: v.string(),
      files: v.array(v.object({ length: v.number(), path: v.array(v.string()) })),
    }),
  ]),
})

/** Null for bytes that are not a torrent. */
export function readTorrent(bytes: Buffer): Torrent | null {
  const [, metainfo] = attempt(() => v.parse(metainfoSchema, decode(bytes)))
  if (!metainfo) return null

  const { info } = metainfo
  if ('length' in info) {
    return { title: info.name, isFolder: false, files: [{ name: info.name, size: info.length }] }
  }
  const files = info.files.map(({ path, length }) => ({ name: path.join('/'), size: length }))
  return { title: info.name, isFolder: true, files }
}

/** Reads bencoding: `i1e` is a number, `2:ab` text, `l…e` a list and `d…e` a dictionary. */
function decode(bytes: Buffer): unknown {
  let position = 0

  function skip(mark: string): boolean {
    const isNext = bytes[position] === mark.charCodeAt(0)
    if (isNext) position += 1
    return isNext
  }

  function take(length: number): string {
    if (!(length >= 0 && position + length <= bytes.length)) throw new Error('Not bencoding')
    position += length
    return bytes.toString('utf8', position - length, position)
  }

  function numberUpTo(mark: string): number {
    const digits = take(bytes.indexOf(mark, position) - position)
    skip(mark)
    return Number(digits)
  }

  function upToEnd<Item>(readItem: () => Item): Item[] {
    const items: Item[] = []
    while (!skip('e')) items.push(readItem())
    return items
  }

  function value(): unknown {
    if (skip('i')) return numberUpTo('e')
    if (skip('l')) return upToEnd(value)
    if (skip('d')) return Object.fromEntries(upToEnd(() => [value(), value()]))
    return take(numberUpTo(':'))
  }

  return value()
}
