import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'

const infoSchema = v.object({
  is_manager: v.optional(v.boolean(), false),
  system_codepage: v.optional(v.string(), 'enu'),
})

export function readFileStationInfo(dsm: Dsm): Promise<v.InferOutput<typeof infoSchema>> {
  return dsm.read({ api: 'SYNO.FileStation.Info', method: 'get', schema: infoSchema })
}
