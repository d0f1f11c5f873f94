import { uniq } from 'es-toolkit'

import { hasKind } from '@/lib/api/nasError'
import type { FileEntry } from '@/types/files'
import type { Move } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import { isEmptyFolder } from './jobs/folderSteps'
import { parentOf } from './paths'
import { recycleBinsFor } from './recycleBin'
import { versionOf } from './versions'

interface BinReport {
  /** Which of the paths have a recycle bin. A closed one is for administrators only. */
  coverage: 'all' | 'some' | 'none' | 'closed'
  /** By path, what its bin holds in its place. */
  held: Map<string, FileEntry>
}

export interface DeleteForecast extends Pick<BinReport, 'coverage'> {
  /** Folders that will mix with what was deleted from them earlier, so that Undo cannot part them. */
  mixedFolders: string[]
  /** Files whose place in the bin is taken. DSM does not document which of the two it keeps. */
  clashingFiles: string[]
}

export async function forecastDelete(
  client: NasClient,
  entries: FileEntry[],
): Promise<DeleteForecast> {
  const { coverage, held } = await lookInBins(
    client,
    entries.map(({ path }) => path),
  )
  const mixedFolders: string[] = []
  const clashingFiles: string[] = []
  for (const { path, isDir } of entries) {
    const inBin = held.get(path)
    if (!inBin) continue
    if (!isDir) clashingFiles.push(path)
    else if (await hasContent(client, inBin)) mixedFolders.push(path)
  }
  return { coverage, mixedFolders, clashingFiles }
}

/** Those of the deleted items that a bin holds, each with its place there as the target. */
export async function findInBins(client: NasClient, deleted: Move[]): Promise<Move[]> {
  const { held } = await lookInBins(
    client,
    deleted.map(({ source }) => source),
  )
  const found = deleted.flatMap((move) => {
    const inBin = held.get(move.source)
    return inBin && versionOf(inBin) === move.version ? { move, inBin } : []
  })
  // A bin that is switched off can still hold empty folders. One item with content shows it is on.
  for (const candidate of found) {
    if (await hasContent(client, candidate.inBin)) {
      return found.map(({ move, inBin }) => ({ ...move, target: inBin.path }))
    }
  }
  return []
}

async function hasContent(client: NasClient, { isDir, path }: FileEntry): Promise<boolean> {
  return !isDir || !(await isEmptyFolder(client, path))
}

async function lookInBins(client: NasClient, paths: string[]): Promise<BinReport> {
  try {
    const folders = uniq(paths.map(parentOf))
    const binOf = await findBins(client, folders)
    const places = paths.flatMap((path) => {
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
