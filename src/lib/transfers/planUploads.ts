import { partition } from 'es-toolkit'

import { decideClashes } from '@/lib/files/clashes'
import { numberedName } from '@/lib/files/freeName'
import type { AskAboutClash, NameClashChoice } from '@/types/clashes'
import type { FileEntry } from '@/types/files'
import type { PickedFile } from '@/types/localFiles'

import { uploadName } from './uploadName'

export interface PlannedUpload {
  file: PickedFile
  name: string
  /** What has that name on the NAS. Once the plan is made, the user has agreed to replace it. */
  existing?: FileEntry
}

interface Destination {
  /** What the folder holds under any of these names. */
  find: (names: string[]) => Promise<Map<string, FileEntry>>
  /** The names of uploads that are still on their way there. */
  reservedNames: string[]
}

type Clash = Required<PlannedUpload>

/** Gives each file its name on the NAS, and leaves out those skipped. Null if the user cancels. */
export async function planUploads(
  files: PickedFile[],
  { find, reservedNames }: Destination,
  ask: AskAboutClash,
): Promise<PlannedUpload[] | null> {
  const requested = files.map((file) => ({ file, name: uploadName(file.name) }))
  const found = await find(requested.map(({ name }) => name))
  const taken = new Set(reservedNames)
  const planned: PlannedUpload[] = []
  const clashes: Clash[] = []
  // Two files that are both on their way were both asked for, so the later one needs no question.
  const toNumber: PlannedUpload[] = []

  for (const upload of requested) {
    const existing = found.get(upload.name)
    if (taken.has(upload.name)) toNumber.push(upload)
    else if (existing) clashes.push({ ...upload, existing })
    else planned.push(upload)
    taken.add(upload.name)
  }

  const choices = await decide(clashes, ask)
  if (!choices) return null
  for (const [clash, choice] of choices) {
    // The old file's own spelling is kept, so that it is replaced and the two do not end up side by
    // side.
    if (choice === 'replace') planned.push({ ...clash, name: clash.existing.name })
    if (choice === 'keepBoth') toNumber.push(clash)
  }
  return [...planned, ...(await giveFreeNames(toNumber, taken, find))]
}

/** A file cannot replace a folder, so those clashes are asked about by themselves. */
async function decide(
  clashes: Clash[],
  ask: AskAboutClash,
): Promise<Map<Clash, NameClashChoice> | null> {
  const [withFolders, withFiles] = partition(clashes, ({ existing }) => existing.isDir)
  const toQuestion = ({ existing, file }: Clash) => ({
    existing,
    incoming: { isDir: false, size: file.size, mtime: file.mtime },
  })

  const first = await decideClashes(withFiles.map(toQuestion), ['keepBoth', 'skip', 'replace'], ask)
  if (!first) return null
  const rest = await decideClashes(withFolders.map(toQuestion), ['keepBoth', 'skip'], ask)
  if (!rest) return null

  const choices = [...first, ...rest]
  return new Map([...withFiles, ...withFolders].map((clash, index) => [clash, choices[index]]))
}

/** Each round tries the next number for every file that is left, in one look-up. */
async function giveFreeNames(
  uploads: PlannedUpload[],
  taken: Set<string>,
  find: Destination['find'],
): Promise<PlannedUpload[]> {
  const lastNumbers = new Map<string, number>()
  const freeNames = new Map<PlannedUpload, string>()

  function reserveNextName(name: string): string {
    let number = lastNumbers.get(name) ?? 1
    while (taken.has(numberedName(name, number))) number += 1
    lastNumbers.set(name, number)
    taken.add(numberedName(name, number))
    return numberedName(name, number)
  }

  while (freeNames.size < uploads.length) {
    const left = uploads.filter((upload) => !freeNames.has(upload))
    const names = left.map(({ name }) => reserveNextName(name))
    const found = await find(names)
    for (const [index, name] of names.entries()) {
      if (!found.has(name)) freeNames.set(left[index], name)
    }
  }
  return [...freeNames].map(([{ file }, name]) => ({ file, name }))
}
