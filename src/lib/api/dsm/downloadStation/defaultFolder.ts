import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { dsmError } from '@/lib/api/dsm/core/dsmError'
import { NasError } from '@/lib/api/nasError'

import { fromStation } from './availability'
import { toDestination, toFolder } from './destination'

const api = 'SYNO.DownloadStation.Info'

export function noDefaultFolderError(): NasError {
  return dsmError(api, 406)
}

export async function readDefaultFolder(dsm: Dsm): Promise<string | null> {
  const schema = v.object({ default_destination: v.nullish(v.string()) })
  const config = await fromStation(dsm, dsm.read({ api, method: 'getconfig', schema }))
  return config.default_destination ? toFolder(config.default_destination) : null
}

export async function setDefaultFolder(dsm: Dsm, folder: string): Promise<void> {
  const params = { default_destination: toDestination(folder) }
  await dsm.write({ api, method: 'setserverconfig', params, schema: v.unknown() })
  // Synology's guide reserves this call for administrators, so its success is not taken on trust.
  if ((await readDefaultFolder(dsm)) !== toFolder(folder)) {
    throw new NasError('refused', 'Download Station did not keep that folder. Set it in DSM.')
  }
}
