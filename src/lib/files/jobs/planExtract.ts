import { uniq } from 'es-toolkit'

import { hasCode } from '@/lib/api/nasError'
import { type ArchivePreview, previewArchive, folderNameFor } from '@/lib/files/archives'
import { WRONG_ARCHIVE_PASSWORD } from '@/lib/files/fileErrors'
import { findFreePath } from '@/lib/files/freeName'
import { assertDestination, assertItems } from '@/lib/files/guards'
import { temporaryName } from '@/lib/files/names'
import { childPath, comparablePath, parentOf } from '@/lib/files/paths'
import { contentVersionOf } from '@/lib/files/versions'
import type { AskAboutClash, NameClashChoice } from '@/types/clashes'
import type { JobNote, Plan, Step } from '@/types/jobs'
import type { NasClient } from '@/types/nasClient'

import type { ArchivePasswords } from './archivePasswords'
import { batchOf, stepOn } from './batches'
import { fewPathsAround } from './storedJobs'

interface Options {
  /** Without it, each archive goes into the folder where it lies. */
  folder?: string
  askAboutClash: AskAboutClash
  passwords: ArchivePasswords
  createId: () => string
}

const CHOICES: NameClashChoice[] = ['newFolder', 'skip', 'replace']

/** Asks about every archive before any is extracted. Resolves to null if the user cancels. */
export async function planExtract(
  client: NasClient,
  archives: string[],
  { folder: chosenFolder, askAboutClash, passwords, createId }: Options,
): Promise<Plan | null> {
  const steps: Step[] = []
  const notes: JobNote[] = []
  const folders = archives.map((archive) => chosenFolder ?? parentOf(archive))
  let destination = uniq(folders).length === 1 ? folders[0] : null
  const reserved = new Set<string>()
  const reserve = (path: string) => reserved.add(comparablePath(path))
  const isReserved = (path: string) => reserved.has(comparablePath(path))

  assertItems(archives)
  for (const [index, archive] of archives.entries()) {
    const folder = folders[index]
    assertDestination(folder)
    const content = await preview(client, archive, folder, passwords)
    if (!content) return null
    const meetsEarlierArchive = !!content.targets?.some(isReserved)
    const choice = meetsEarlierArchive ? 'newFolder' : await choose(content, askAboutClash)
    if (!choice) return null

    const temporary = childPath(folder, temporaryName(createId()))
    if (choice === 'newFolder') {
      const own = await findFreePath(client, folder, folderNameFor(archive), {
        isDir: true,
        isReserved,
      })
      reserve(own)
      steps.push(...stepsFor(archive, { ...stepOn([temporary], [own]), kind: 'rename' }))
      if (meetsEarlierArchive) notes.push({ kind: 'ownFolder', folder: own })
      if (archives.length === 1) destination = own
    } else {
      content.targets?.forEach(reserve)
      steps.push(...stepsFor(archive, moveUp(temporary, content, choice)))
      if (choice === 'skip') notes.push({ kind: 'keptExisting' })
    }
  }
  return { destination, steps, notes, results: [] }
}

async function preview(
  client: NasClient,
  archive: string,
  folder: string,
  passwords: ArchivePasswords,
): Promise<ArchivePreview | null> {
  try {
    return await previewArchive(client, archive, folder, passwords.of(archive))
  } catch (error) {
    if (!hasCode(error, WRONG_ARCHIVE_PASSWORD)) throw error
    return (await passwords.ask(archive)) ? preview(client, archive, folder, passwords) : null
  }
}

type Choice = NameClashChoice | 'noClash'

async function choose(
  { clashes }: ArchivePreview,
  ask: AskAboutClash,
): Promise<Choice | undefined> {
  if (clashes.length === 0) return 'noClash'
  const answer = await ask({
    existing: clashes[0],
    choices: CHOICES,
    othersLeft: clashes.length - 1,
    isOneDecision: true,
  })
  return answer?.choice
}

function moveUp(temporary: string, { targets, clashes }: ArchivePreview, choice: Choice): Step {
  const agreed = choice === 'replace' ? clashes : []
  return {
    ...stepOn([temporary], fewPathsAround(targets ?? [])),
    kind: 'moveContent',
    destination: parentOf(temporary),
    replaceable: Object.fromEntries(agreed.map((entry) => [entry.path, contentVersionOf(entry)])),
    merges: choice === 'skip',
  }
}

/**
 * An archive is unpacked in a temporary folder, and `putInPlace` takes it from there. DSM finds a
 * wrong password only after it has written every file, empty, over whatever had its name.
 */
function stepsFor(item: string, putInPlace: Step): Step[] {
  const [temporary] = putInPlace.paths
  return [
    batchOf('extract', [item], {
      destination: temporary,
      targets: [temporary],
      makesDestination: true,
      purpose: { item, role: 'first' },
    }),
    { ...putInPlace, purpose: { item, role: 'later' } },
    {
      ...stepOn([temporary]),
      kind: 'removeFolder',
      nameIfKept: `${folderNameFor(item)} (extracted)`,
      holdsSkipped: putInPlace.kind === 'moveContent' && putInPlace.merges,
      purpose: { item, role: 'cleanup' },
    },
  ]
}
