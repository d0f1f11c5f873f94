import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { hasCode, hasKind } from '@/lib/api/nasError'
import { WRONG_ARCHIVE_PASSWORD } from '@/lib/files/fileErrors'
import { isValidName } from '@/lib/files/names'
import { assertValidPath } from '@/lib/files/paths'

const ALL_ITEMS = -1

const itemsSchema = v.object({ items: v.array(v.object({ name: v.string() })) })

export async function listArchive(
  dsm: Dsm,
  path: string,
  password?: string,
): Promise<string[] | null> {
  assertValidPath(path)
  try {
    const { items } = await dsm.read({
      api: 'SYNO.FileStation.Extract',
      method: 'list',
      params: { file_path: path, offset: 0, limit: ALL_ITEMS, password },
      schema: itemsSchema,
    })
    const names = items.map(({ name }) => name)
    // A tar can hold everything under '.', which does not tell what it will put where.
    return names.every(isValidName) ? names : null
  } catch (error) {
    const cannotList = hasKind(error, 'refused') && !hasCode(error, WRONG_ARCHIVE_PASSWORD)
    if (cannotList) return null
    throw error
  }
}
