import * as v from 'valibot'

import { describeSpeed, joinDetails } from '@/lib/format'
import type { SpeedLimits } from '@/types/downloadStation'

const limitSchema = v.pipe(
  v.string(),
  v.normalize('NFKC'),
  v.trim(),
  v.regex(/^\d{0,7}$/, 'Enter a whole number of up to seven digits, or nothing for no limit.'),
  v.transform(Number),
)

export const limitsFormSchema = v.object({
  torrentDown: limitSchema,
  torrentUp: limitSchema,
  webDown: limitSchema,
})

export function describeLimits({ torrentDown, torrentUp, webDown }: SpeedLimits): string {
  const speedOf = (kibibytes: number) => describeSpeed(kibibytes * 1024)
  const limits = joinDetails(
    torrentDown > 0 && `Torrents ${speedOf(torrentDown)}`,
    torrentUp > 0 && `Upload ${speedOf(torrentUp)}`,
    webDown > 0 && `Web and FTP ${speedOf(webDown)}`,
  )
  return limits || 'None'
}
