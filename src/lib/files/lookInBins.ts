import { uniq } from 'es-toolkit'

import { hasKind } from '@/lib/api/nasError'
import type { FileEntry } from '@/types/files'
import type { NasClient } from '@/types/nasClient'

import { isEmptyFolder } from './jobs/folderSteps'
import { parentOf } from './paths'
import { recycleBinsFor } from './recycleBin'

interface BinReport {
  /** Which of the paths have a recycle bin. A closed one is for administrators only. */
  coverage: 'all' | 'some' | 'none' | 'closed'
  /** By path, what its bin holds in its place. */
  held: Map<string, FileEntry>
}

export interface DeleteForecast extends Pick<BinReport, 'coverage'> {
  /** Folders that will mix with what was deleted from them earlier, so that Undo cannot part them. */
  mixedFolders: string[]
}

export async function forecastDelete(
  client: NasClient,
  entries: FileEntry[],
): Promise<DeleteForecast> {
  const folders = entries.filter(({ isDir }) => isDir).map(({ path }) => path)
  const { coverage, held } = await lookInBins(
    client,
    entries.map(({ path }) => path),
    folders,
  )
  const mixedFolders: string[] = []
  for (const [path, inBin] of held) {
    if (!inBin.isDir || !(await isEmptyFolder(client, inBin.path))) mixedFolders.push(path)
  }
  return { coverage, mixedFolders }
}

/** `wanted` are those of the paths that are looked for in the bins. */
export async function lookInBins(
  client: NasClient,
  paths: string[],
  wanted = paths,
): Promise<BinReport> {
  try {
    const folders = uniq(paths.map(parentOf))
    const binOf = await findBins(client, folders)
    const places = wanted.flatMap((path) => {
      const bin = binOf.get(parentOf(path))
      return bin ? { path, inBin: bin + path.slice(parentOf(bin).length) } : []
    })
    const found = await client.lookUp(places.map(({ inBin }) => inBin))
    const held = new Map(
      found.flatMap((entry, index) => (entry ? [[places[index].path, entry]] : [])),
    )
    if (binOf.size === 0) return { coverage: 'none', held }
    return { coverage: binOf.size === folders.length ? 'all' : 'some', held }
  } catch (error) {
    if (hasKind(error, 'noPermission')) return { coverage: 'closed', held: new Map() }
    throw error
  }
}

/** The nearest bin of each folder that has one. */
async function findBins(client: NasClient, folders: string[]): Promise<Map<string, string>> {
  const candidates = uniq(folders.flatMap(recycleBinsFor))
  const found = await client.lookUp(candidates)
  const bins = new Set(candidates.filter((_, index) => found[index]?.isDir))
  return new Map(
    folders.flatMap((folder) => {
      const bin = recycleBinsFor(folder).findLast((candidate) => bins.has(candidate))
      return bin ? [[folder, bin]] : []
    }),
  )
}
