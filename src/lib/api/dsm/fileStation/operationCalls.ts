import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { findRoomFor, findZipPath } from '@/lib/files/archives'
import type { JobKind, OperationCalls } from '@/types/jobs'

import { browseCalls } from './browseCalls'
import { measureFolder, readDetails } from './details'
import { assertSafeJob } from './jobs/assertSafeJob'
import { jobStatus, stopJob } from './jobs/jobStatus'
import { findJobs, startJob } from './jobs/startJob'
import { listArchive } from './listArchive'
import { createFolder, makeFolder, rename } from './naming'

export function operationCalls(dsm: Dsm): OperationCalls {
  const calls: OperationCalls = {
    rename: (path, newName) => rename(dsm, path, newName),
    createFolder: (parent, name) => createFolder(dsm, parent, name),
    ensureFolder: (path) => makeFolder(dsm, path, { withParents: true }),
    async startJob(kind, paths, options = {}) {
      assertSafeJob(kind, paths, options)
      const destination =
        options.destination ?? (await defaultDestination(kind, paths[0], options.password))
      return startJob(dsm, kind, paths, { ...options, destination })
    },
    jobStatus: (id) => jobStatus(dsm, id),
    stopJob: (id) => stopJob(dsm, id),
    findJobs: (kind, paths, options = {}) => findJobs(dsm, kind, paths, options),
    listArchive: (path, password) => listArchive(dsm, path, password),
    readDetails: (path) => readDetails(dsm, path),
    measureFolder: (path, pause) => measureFolder(dsm, path, pause),
  }

  async function defaultDestination(
    kind: JobKind,
    firstPath: string,
    password?: string,
  ): Promise<string | undefined> {
    const client = { ...browseCalls(dsm), ...calls }
    if (kind === 'compress') return findZipPath(client, firstPath)
    if (kind === 'extract') return findRoomFor(client, firstPath, password)
    return undefined
  }

  return calls
}
