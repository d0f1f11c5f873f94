import { noop } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { hasCode } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { NO_SUCH_JOB } from '@/lib/files/fileErrors'
import { assertValidPath } from '@/lib/files/paths'

const API = 'SYNO.FileStation.MD5'

const statusSchema = v.object({
  finished: v.boolean(),
  // Two servers that both give an empty text must not count as agreeing.
  md5: v.fallback(v.nullable(v.pipe(v.string(), v.hash(['md5']), v.toLowerCase())), null),
})

/** DSM tells a result only once, so if that was lost the file is read a second time. */
export async function readMd5(
  dsm: Dsm,
  path: string,
  betweenPolls: () => Promise<void>,
): Promise<string> {
  assertValidPath(path)
  try {
    return await runMd5Job(dsm, path, betweenPolls)
  } catch (error) {
    if (!hasCode(error, NO_SUCH_JOB)) throw error
    return runMd5Job(dsm, path, betweenPolls)
  }
}

async function runMd5Job(
  dsm: Dsm,
  path: string,
  betweenPolls: () => Promise<void>,
): Promise<string> {
  const job = await dsm.read({
    api: API,
    method: 'start',
    params: { file_path: path },
    schema: v.object({ taskid: v.string() }),
  })
  const call = { api: API, params: job } as const

  for (;;) {
    const { finished, md5 } = await dsm.read({ ...call, method: 'status', schema: statusSchema })
    if (finished && md5) return md5
    if (finished) throw appError('noChecksum')
    try {
      await betweenPolls()
    } catch (error) {
      await dsm.read({ ...call, method: 'stop', schema: v.unknown() }).catch(noop)
      throw error
    }
  }
}
