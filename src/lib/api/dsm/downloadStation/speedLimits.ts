import { isEqual } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import type { SpeedLimits } from '@/types/downloadStation'

import { withAvailabilityErrors } from './availability'
import { numberOrText, toNumber } from './taskRow'
import { writeAndReadBack } from './writeAndReadBack'

const api = 'SYNO.DownloadStation.Info'

const infoSchema = v.object({ is_manager: v.boolean() })

const limitsSchema = v.object({
  bt_max_download: numberOrText,
  bt_max_upload: numberOrText,
  ftp_max_download: numberOrText,
})

/** An ordinary account reads zeros whatever the limits are, so it gets null. */
export async function readSpeedLimits(dsm: Dsm): Promise<SpeedLimits | null> {
  const reads = Promise.all([
    dsm.read({ api, method: 'getinfo', schema: infoSchema }),
    dsm.read({ api, method: 'getconfig', schema: limitsSchema }),
  ])
  const [info, config] = await withAvailabilityErrors(dsm, reads)
  if (!info.is_manager) return null
  return {
    torrentDown: toNumber(config.bt_max_download),
    torrentUp: toNumber(config.bt_max_upload),
    webDown: toNumber(config.ftp_max_download),
  }
}

export async function setSpeedLimits(dsm: Dsm, limits: Partial<SpeedLimits>): Promise<void> {
  // HTTP and FTP share one limit.
  const params = {
    bt_max_download: limits.torrentDown,
    bt_max_upload: limits.torrentUp,
    http_max_download: limits.webDown,
    ftp_max_download: limits.webDown,
  }
  const write = dsm.write({ api, method: 'setserverconfig', params, schema: v.unknown() })
  await writeAndReadBack(write, 'Download Station did not keep the limit.', async () => {
    const kept = await readSpeedLimits(dsm)
    return isEqual(kept, { ...kept, ...limits })
  })
}
