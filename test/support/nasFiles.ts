import type { FakeNas } from '../../dev/fakeNas'
import { toContent } from '../../dev/nas/files/content'
import { writeZip } from '../../dev/nas/files/zip'

/** The text of each file, by its path. */
export type Texts = Record<string, string>

export function writeTexts(nas: FakeNas, texts: Texts) {
  for (const [path, text] of Object.entries(texts)) nas.files.write(path, text)
}

/** Every file below a folder, by its path from there. Zips are left out. */
export function textsIn(nas: FakeNas, folder: string): Texts {
  const files = nas.files
    .walk(folder)
    .filter(({ path, entry }) => entry.kind === 'file' && !path.endsWith('.zip'))
  return Object.fromEntries(
    files.map(({ path }) => [path.slice(folder.length + 1), nas.files.readText(path)]),
  )
}

export async function writeArchive(nas: FakeNas, path: string, texts: Texts, password?: string) {
  const members = Object.entries(texts).map(([name, text]) => ({
    path: name,
    content: toContent(text),
  }))
  nas.files.write(path, (await writeZip(members, password))!)
}
