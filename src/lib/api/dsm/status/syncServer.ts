import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { NasError } from '@/lib/api/nasError'
import { describeCount, joinDetails } from '@/lib/format'
import type { ServiceReport } from '@/types/status'

import { resultOrError } from './resultOrError'

/** Drive succeeded Cloud Station and kept its methods. */
type ServerApi = 'SYNO.SynologyDrive' | 'SYNO.CloudStation.Server'

const statusSchema = v.object({
  enable_status: v.fallback(v.string(), 'enabled'),
  cstn_freeze: v.fallback(v.boolean(), false),
  no_folder_available: v.fallback(v.boolean(), false),
})

const totalSchema = v.fallback(v.object({ total: v.nullable(v.number()) }), { total: null })

export async function readServerReport(dsm: Dsm, api: ServerApi): Promise<Partial<ServiceReport>> {
  const [status, count] = await Promise.all([
    dsm.read({ api, method: 'get_status', schema: statusSchema, refusalExpected: true }),
    resultOrError(countConnections(dsm, api)),
  ])
  const problem = findProblem(status)
  const hasCount = count !== null && !(count instanceof NasError)
  const detail = joinDetails(problem, hasCount && describeCount(count, 'connection'))
  return { detail: detail || null, needsAttention: problem !== null }
}

/** Drive describes its caller to any of its users, and so shows that it runs. */
export async function answersDriveUser(dsm: Dsm): Promise<boolean> {
  const call = { api: 'SYNO.SynologyDrive.Info', method: 'get', refusalExpected: true } as const
  const result = await resultOrError(dsm.read({ ...call, schema: v.unknown() }))
  return !(result instanceof NasError)
}

function findProblem(status: v.InferOutput<typeof statusSchema>): string | null {
  if (status.cstn_freeze) return 'Syncing is suspended'
  if (status.no_folder_available) return 'No folder is enabled for syncing'
  const isEnabled = status.enable_status.toLowerCase() === 'enabled'
  return isEnabled ? null : `DSM reports “${status.enable_status}”`
}

async function countConnections(dsm: Dsm, serverApi: ServerApi): Promise<number | null> {
  const call = { api: `${serverApi}.Connection`, refusalExpected: true } as const
  const { version } = await dsm.catalog.endpoint(call.api)
  if (version < 2) {
    const { total } = await dsm.read({ ...call, method: 'list', schema: totalSchema })
    return total
  }
  const schema = v.object({ summary: totalSchema })
  const { summary } = await dsm.read({ ...call, method: 'summary', schema })
  return summary.total
}
