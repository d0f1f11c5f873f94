import { childPath } from '@/lib/files/paths'

import type { TestPhone } from './testPhone'

/** Every password that a test makes up holds this. No encoding changes it. */
export const PASSWORD_MARK = 'MARKEDpassword'

/** Every session id, token and device token of a fake NAS holds this. */
export const ISSUED_MARK = '_nas_'

export const ARCHIVE_PASSWORD = `${PASSWORD_MARK} of the archive`

/** The name and the text of every file in the app's folders. */
export function filesOn(phone: TestPhone): string[] {
  const { localFiles } = phone.services
  const below = (path: string): string[] =>
    localFiles.sizeOf(path) === null
      ? localFiles.namesIn(path).flatMap((name) => below(childPath(path, name)))
      : [`${path} ${phone.files.read(path)}`]
  return ['cache', 'documents'].flatMap(below)
}

export function textsWrittenTo(store: { writes: { key: string; value: string }[] }): string[] {
  return store.writes.map(({ key, value }) => `${key} ${value}`)
}
