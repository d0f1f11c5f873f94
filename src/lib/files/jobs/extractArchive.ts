import { hasCode } from '@/lib/api/nasError'
import { type ArchivePreview, createFreeFolder, previewArchive, stemOf } from '@/lib/files/archives'
import { quoteName } from '@/lib/files/describeEntry'
import { WRONG_ARCHIVE_PASSWORD } from '@/lib/files/fileErrors'
import { assertDestination } from '@/lib/files/guards'
import type { NameClashChoice } from '@/types/clashes'
import type { ExtractQuestions, Outcome } from '@/types/operations'

import { replaceWithExtracted } from './replaceWithExtracted'
import { batchOf, isAllDone, type Workplace } from './work'

/** Where one try puts the archive's content. */
interface Site {
  destination: string
  targets: string[]
  /** Nothing had any of the archive's names before, so all that has them now came out of it. */
  wasClear: boolean
  overwrite?: boolean
  note?: string
}

const CHOICES: NameClashChoice[] = ['newFolder', 'skip', 'replace']
const KEPT = 'Any files that were already there were kept.'

/** Resolves to null if the user cancels before anything is written. The password stays in here. */
export async function extractArchive(
  workplace: Workplace,
  archivePath: string,
  folder: string,
  { askAboutClash, askForPassword }: ExtractQuestions,
): Promise<Outcome | null> {
  const { client, run, dismiss } = workplace
  let password: string | undefined

  async function obtainPassword(): Promise<boolean> {
    password = await askForPassword({ archivePath, wasWrong: password !== undefined })
    return password !== undefined
  }

  async function preview(): Promise<ArchivePreview | null> {
    try {
      return await previewArchive(client, archivePath, folder, password)
    } catch (error) {
      if (!hasCode(error, WRONG_ARCHIVE_PASSWORD)) throw error
      return (await obtainPassword()) ? preview() : null
    }
  }

  async function inNewFolder(name = stemOf(archivePath)): Promise<Site> {
    const destination = await createFreeFolder(client, folder, name)
    return { destination, targets: [destination], wasClear: true }
  }

  async function unpack(site: Site): Promise<Outcome> {
    const { destination, note } = site
    const batches = [batchOf([archivePath], site)]
    const outcome = await run(
      { action: 'extract', destination, note, batches, results: [] },
      password,
    )
    const isLocked = outcome.results.some(({ code }) => code === WRONG_ARCHIVE_PASSWORD)
    if (!isLocked || !(await obtainPassword())) return outcome

    // A failed try leaves empty files, which the next would skip. They can be overwritten only
    // where they cannot be the user's own.
    const leftovers = `The try without the password may have left empty files in ${quoteName(folder)}.`
    const next = site.wasClear
      ? { ...site, overwrite: true }
      : { ...(await inNewFolder()), note: leftovers }
    dismiss(outcome.id)
    return unpack(next)
  }

  /** Extracting straight over files would empty them if the password or the archive were bad. */
  async function unpackThenReplace(): Promise<Outcome> {
    const site = await inNewFolder(`${stemOf(archivePath)} (extracted)`)
    const outcome = await unpack(site)
    return isAllDone(outcome) ? replaceWithExtracted(workplace, outcome, site.destination) : outcome
  }

  assertDestination(folder)
  const content = await preview()
  if (!content) return null
  const { targets, clashes } = content
  if (!targets) return unpack({ destination: folder, targets: [], wasClear: false, note: KEPT })
  if (clashes.length === 0) return unpack({ destination: folder, targets, wasClear: true })

  const answer = await askAboutClash({
    existing: clashes[0],
    choices: CHOICES,
    othersLeft: clashes.length - 1,
    isOneDecision: true,
  })
  if (!answer) return null
  if (answer.choice === 'replace') return unpackThenReplace()
  if (answer.choice === 'newFolder') return unpack(await inNewFolder())
  return unpack({ destination: folder, targets, wasClear: false, note: KEPT })
}
