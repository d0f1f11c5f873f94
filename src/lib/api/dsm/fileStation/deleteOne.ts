import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { assertRemovable } from '@/lib/files/guards'

/** It is not recursive, so DSM itself refuses a folder into which a file has just come. */
export async function deleteOne(dsm: Dsm, path: string): Promise<void> {
  assertRemovable([path])
  await dsm.write({
    api: 'SYNO.FileStation.Delete',
    method: 'delete',
    params: { path: [path], recursive: false },
    schema: v.unknown(),
  })
}
