import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { dsmError } from '@/lib/api/dsm/core/dsmError'
import type { NasError } from '@/lib/api/nasError'
import { assertDestination } from '@/lib/files/guards'

import { withAvailabilityErrors } from './availability'
import { writeAndReadBack } from './writeAndReadBack'

const OUTER_SLASHES = /^\/+|\/+$/g

const api = 'SYNO.DownloadStation.Info'

/** Download Station writes a folder with no slash at either end, and refuses one that has any. */
export function toDestination(folder: string): string {
  const path = toFolder(folder)
  assertDestination(path)
  return path.slice(1)
}

export function toFolder(destination: string): string {
  return `/${destination.replace(OUTER_SLASHES, '')}`
}

export function noDefaultFolderError(): NasError {
  return dsmError(api, 406)
}

export async function readDefaultFolder(dsm: Dsm): Promise<string | null> {
  const schema = v.object({ default_destination: v.nullish(v.string()) })
  const config = await withAvailabilityErrors(dsm, dsm.read({ api, method: 'getconfig', schema }))
  return config.default_destination ? toFolder(config.default_destination) : null
}

export async function setDefaultFolder(dsm: Dsm, folder: string): Promise<void> {
  const params = { default_destination: toDestination(folder) }
  await writeAndReadBack(
    dsm.write({ api, method: 'setserverconfig', params, schema: v.unknown() }),
    'Download Station did not keep that folder. Set it in DSM.',
    async () => (await readDefaultFolder(dsm)) === toFolder(folder),
  )
}
