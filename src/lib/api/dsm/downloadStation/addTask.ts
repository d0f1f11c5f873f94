import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { hasKind, NasError, throwInvalidInput } from '@/lib/api/nasError'
import { linkProblem, withEncodedCommas, withLowerCaseScheme } from '@/lib/downloadStation/links'
import { ROOT } from '@/lib/files/paths'

import { noDefaultFolderError, readDefaultFolder, toDestination, toFolder } from './destination'

export const CREATE_CALL = { api: 'SYNO.DownloadStation2.Task', method: 'create' } as const

export async function addTask(dsm: Dsm, uri: string, dest = ROOT): Promise<void> {
  const link = withLowerCaseScheme(uri.trim())
  const problem = linkProblem(link)
  if (problem) throwInvalidInput(problem)

  const folder = toFolder(dest) === ROOT ? await readDefaultFolder(dsm) : dest
  if (folder === null) throw noDefaultFolderError()
  const destination = toDestination(folder)
  try {
    await createWithDownloadStation2(dsm, link, destination)
  } catch (error) {
    if (!hasKind(error, 'unavailable')) throw error
    await createWithLegacyApi(dsm, link, destination)
  }
}

/** Version 1 of the DownloadStation2 API is undocumented, so it is never used. */
export async function assertDownloadStation2(dsm: Dsm): Promise<void> {
  const { version } = await dsm.catalog.endpoint(CREATE_CALL.api)
  if (version < 2) throw new NasError('unavailable', 'This needs a newer Download Station.')
}

async function createWithDownloadStation2(
  dsm: Dsm,
  link: string,
  destination: string,
): Promise<void> {
  await assertDownloadStation2(dsm)
  const params = { type: 'url', url: [link], destination, create_list: false }
  await dsm.write({ ...CREATE_CALL, params, schema: v.unknown() })
}

async function createWithLegacyApi(dsm: Dsm, link: string, destination: string): Promise<void> {
  await dsm.write({
    api: 'SYNO.DownloadStation.Task',
    method: 'create',
    params: { uri: withEncodedCommas(link), destination },
    schema: v.unknown(),
  })
}
