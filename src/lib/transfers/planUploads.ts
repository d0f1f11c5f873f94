import { groupBy, partition } from 'es-toolkit'

import { decideClashes } from '@/lib/files/clashes'
import { numberedName } from '@/lib/files/freeName'
import { childPath, comparablePath, nameOf, parentOf } from '@/lib/files/paths'
import type { AskAboutClash, NameClashChoice } from '@/types/clashes'
import type { FileEntry, ServerPath } from '@/types/files'
import type { Transfer } from '@/types/transfers'

export interface WantedUpload {
  row: Transfer
  /** Where the user asked for it to go. */
  place: ServerPath
  /** Another upload that is already on its way there. */
  rival?: Transfer
}

export interface PlannedUpload {
  row: Transfer
  path: string
  /** The file that the user has agreed to replace. */
  replaces?: FileEntry
}

interface Destination {
  /** What the NAS holds at each of these places. */
  find: (places: ServerPath[]) => Promise<(FileEntry | null)[]>
  /** Work other than these uploads needs that place. */
  isReserved: (place: ServerPath) => boolean
}

type Clash = WantedUpload & { existing: FileEntry }

const FIRST_SPARE_NAMES = 4

export function keyOfPlace({ serverId, path }: ServerPath): string {
  return `${serverId} ${comparablePath(path)}`
}

export function numberedPlace({ serverId, path }: ServerPath, number: number): ServerPath {
  return { serverId, path: childPath(parentOf(path), numberedName(nameOf(path), number)) }
}

/** Gives each upload its path on the NAS, and leaves out those skipped. Null if the user cancels. */
export async function planUploads(
  uploads: WantedUpload[],
  destination: Destination,
  ask: AskAboutClash,
): Promise<PlannedUpload[] | null> {
  const found = await destination.find(uploads.map(({ place }) => place))
  const planned: PlannedUpload[] = []
  const clashes: Clash[] = []
  const toNumber: WantedUpload[] = []

  for (const [index, upload] of uploads.entries()) {
    const { row, place, rival } = upload
    const existing = rival ? entryOf(rival) : found[index]
    // The user picked both files and they differ in size, so both are kept without a question.
    if (rival && !row.mayBeRepeat) toNumber.push(upload)
    else if (existing) clashes.push({ ...upload, existing })
    else planned.push({ row, path: place.path })
  }

  const choices = await decide(clashes, ask)
  if (!choices) return null
  for (const [clash, choice] of choices) {
    const { row, existing } = clash
    // The old file's own spelling is kept, so that the two do not end up side by side.
    if (choice === 'replace') planned.push({ row, path: existing.path, replaces: existing })
    if (choice === 'keepBoth') toNumber.push(clash)
  }
  const taken = new Set(uploads.map(({ place }) => keyOfPlace(place)))
  return [...planned, ...(await giveFreeNames(toNumber, taken, destination))]
}

function entryOf({ remotePath: path, bytesTotal: size, mtime }: Transfer): FileEntry {
  return { path, name: nameOf(path), ext: '', isDir: false, size, mtime }
}

/** Neither a folder nor a file that has yet to arrive can be replaced, so each kind is asked apart. */
async function decide(
  clashes: Clash[],
  ask: AskAboutClash,
): Promise<Map<Clash, NameClashChoice> | null> {
  const [withUploads, onNas] = partition(clashes, ({ rival }) => rival !== undefined)
  const [withFolders, withFiles] = partition(onNas, ({ existing }) => existing.isDir)
  const kinds: [Clash[], NameClashChoice[], AskAboutClash][] = [
    [withUploads, ['skip', 'keepBoth'], (question) => ask({ ...question, isOnItsWay: true })],
    [withFiles, ['keepBoth', 'skip', 'replace'], ask],
    [withFolders, ['keepBoth', 'skip'], ask],
  ]

  const decided = new Map<Clash, NameClashChoice>()
  for (const [ofKind, choices, askAboutKind] of kinds) {
    const questions = ofKind.map(({ existing, row }) => ({ existing, incoming: entryOf(row) }))
    const answers = await decideClashes(questions, choices, askAboutKind)
    if (!answers) return null
    ofKind.forEach((clash, index) => decided.set(clash, answers[index]))
  }
  return decided
}

/** Each round is one look-up, and tries twice as many spare numbers as the one before. */
async function giveFreeNames(
  uploads: WantedUpload[],
  taken: Set<string>,
  { find, isReserved }: Destination,
): Promise<PlannedUpload[]> {
  const planned: PlannedUpload[] = []
  const namesakes = Object.values(groupBy(uploads, ({ place }) => keyOfPlace(place)))
  let groups = namesakes.map((waiting) => ({ waiting, nextNumber: 2 }))

  for (let spare = FIRST_SPARE_NAMES; groups.length > 0; spare *= 2) {
    const candidates = groups.flatMap((group) =>
      Array.from({ length: group.waiting.length + spare }, () => ({
        waiting: group.waiting,
        place: numberedPlace(group.waiting[0].place, group.nextNumber++),
      })),
    )
    const found = await find(candidates.map(({ place }) => place))
    for (const [index, { waiting, place }] of candidates.entries()) {
      const isFree = !found[index] && !taken.has(keyOfPlace(place)) && !isReserved(place)
      const upload = isFree && waiting.shift()
      if (!upload) continue
      taken.add(keyOfPlace(place))
      planned.push({ row: upload.row, path: place.path })
    }
    groups = groups.filter(({ waiting }) => waiting.length > 0)
  }
  return planned
}
