import { isEqual, omit, union } from 'es-toolkit'

import { type Check, quote, repeatsAmong } from './check'
import type { Job } from '../../../dev/nas/jobs'
import type { Fact } from '../world/facts'

/** A place names its server, so this also finds a right change on the wrong server. */
export const findUnaskedChanges: Check = ({ ledger, onServers }) =>
  union([...ledger.planted.keys()], [...onServers.keys()])
    .filter((place) => onServers.get(place) !== ledger.planted.get(place))
    .map((place): Fact => [place, onServers.get(place) ?? null])
    .filter((change) => !ledger.allowed.some((fact) => isEqual(fact, change)))
    .map(([place, content]) => `Unasked change: ${place} holds ${quote(content)}`)

/** A second delete or move leaves no trace on the disk, so the servers' histories are read. */
export const findRepeatedWrites: Check = ({ servers }) =>
  servers.flatMap(({ name, history }) => {
    const jobs = [...history.jobs].map(describeJob)
    const tasks = [...history.tasks].map(({ uri }) => `a task for ${uri}`)
    return repeatsAmong([...jobs, ...tasks]).map((write) => `Done twice: ${write} on ${name}`)
  })

function describeJob({ call: { request } }: Job): string {
  return `${request.api} ${JSON.stringify(omit(request.params, ['_sid', 'SynoToken']))}`
}
