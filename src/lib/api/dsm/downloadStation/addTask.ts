import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { hasKind, NasError, refuse } from '@/lib/api/nasError'
import { linkProblem, withEncodedCommas, withPlainScheme } from '@/lib/downloads/links'
import { ROOT } from '@/lib/files/paths'

import { noDefaultFolderError, readDefaultFolder } from './defaultFolder'
import { toDestination, toFolder } from './destination'

export const CREATE_CALL = { api: 'SYNO.DownloadStation2.Task', method: 'create' } as const

export async function addTask(dsm: Dsm, uri: string, dest = ROOT): Promise<void> {
  const link = withPlainScheme(uri.trim())
  const problem = linkProblem(link)
  if (problem) refuse(problem)

  const folder = toFolder(dest) === ROOT ? await readDefaultFolder(dsm) : dest
  if (folder === null) throw noDefaultFolderError()
  const destination = toDestination(folder)
  try {
    await createInNewerFamily(dsm, link, destination)
  } catch (error) {
    if (!hasKind(error, 'unavailable')) throw error
    await createInOlderFamily(dsm, link, destination)
  }
}

/** Nothing is known of the newer family's first version. */
export async function assertNewerFamily(dsm: Dsm): Promise<void> {
  const { version } = await dsm.catalog.endpoint(CREATE_CALL.api)
  if (version < 2) throw new NasError('unavailable', 'This needs a newer Download Station.')
}

async function createInNewerFamily(dsm: Dsm, link: string, destination: string): Promise<void> {
  await assertNewerFamily(dsm)
  const params = { type: 'url', url: [link], destination, create_list: false }
  await dsm.write({ ...CREATE_CALL, params, schema: v.unknown() })
}

async function createInOlderFamily(dsm: Dsm, link: string, destination: string): Promise<void> {
  await dsm.write({
    api: 'SYNO.DownloadStation.Task',
    method: 'create',
    params: { uri: withEncodedCommas(link), destination },
    schema: v.unknown(),
  })
}
