import { isEqual, omit, union } from 'es-toolkit'

import { type Check, quote, duplicatesIn } from './check'
import type { Job } from '../../../dev/nas/jobs'
import type { Change } from '../environment/changes'

const READING_JOBS = ['SYNO.FileStation.DirSize', 'SYNO.FileStation.MD5']

/** A location names its server, so this also finds a right change on the wrong server. */
export const findUnaskedChanges: Check = ({ log, onServers }) =>
  union([...log.seeded.keys()], [...onServers.keys()])
    .filter((location) => onServers.get(location) !== log.seeded.get(location))
    .map((location): Change => [location, onServers.get(location) ?? null])
    .filter((change) => !log.allowed.some((allowed) => isEqual(allowed, change)))
    .map(([location, content]) => `Unasked change: ${location} holds ${quote(content)}`)

/** A second delete or move leaves no trace on the disk, so the servers' histories are read. */
export const findRepeatedWrites: Check = ({ servers }) =>
  servers.flatMap(({ name, history }) => {
    const jobs = [...history.jobs]
      .filter(({ call }) => !READING_JOBS.includes(call.request.api))
      .map(describeJob)
    const tasks = [...history.tasks].map(({ uri }) => `a task for ${uri}`)
    return duplicatesIn([...jobs, ...tasks]).map((write) => `Done twice: ${write} on ${name}`)
  })

function describeJob({ call: { request } }: Job): string {
  return `${request.api} ${JSON.stringify(omit(request.params, ['_sid', 'SynoToken']))}`
}
