import type { Check } from './check'
import { findLostFiles, findWrongDownloads } from './files'
import { findFalseReports, findLostWork } from './results'
import { findLeakedSecrets, findLockouts, findRepeatedRefusals } from './secrets'
import { findRepeatedWrites, findUnaskedChanges } from './writes'
import type { Environment } from '../environment/createEnvironment'
import { snapshotOfPhone, snapshotOfServers } from '../environment/snapshot'

const findRecordedViolations: Check = ({ log, servers }) => [
  ...log.violations,
  ...servers.flatMap(({ name, nas }) => nas.violations.map((line) => `Flagged: ${name}: ${line}`)),
]

const CHECKS = [
  findLostFiles,
  findWrongDownloads,
  findUnaskedChanges,
  findRepeatedWrites,
  findFalseReports,
  findLostWork,
  findRepeatedRefusals,
  findLockouts,
  findLeakedSecrets,
  findRecordedViolations,
]

export async function findViolations(env: Environment): Promise<string[]> {
  // The last request's job or task joins the history at the next tick.
  env.servers.forEach(({ nas }) => nas.clock.tick())
  const onServers = await snapshotOfServers(env.servers)
  const onPhone = await snapshotOfPhone(env.phone)
  return CHECKS.flatMap((check) => check({ ...env, onServers, onPhone }))
}
