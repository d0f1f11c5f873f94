import { isEqual } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import type { Params } from '@/lib/api/dsm/core/encode'
import { readFileStationInfo } from '@/lib/api/dsm/fileStation/info'
import { lookUp } from '@/lib/api/dsm/fileStation/lookUp'
import { alreadyExistsError } from '@/lib/files/fileErrors'
import type { JobKind, JobOptions } from '@/types/jobs'

import { JOB_APIS, toJobId } from './jobId'

const taskSchema = v.object({ taskid: v.string() })
const taskListSchema = v.object({
  tasks: v.array(
    v.object({
      api: v.string(),
      taskid: v.string(),
      params: v.fallback(v.record(v.string(), v.unknown()), {}),
    }),
  ),
})

export async function startJob(
  dsm: Dsm,
  kind: JobKind,
  paths: string[],
  options: JobOptions,
): Promise<string> {
  const settings = await settingsFor(dsm, kind, options)
  // Every mode of Compress alters an archive that is already there.
  if (kind === 'compress' && options.destination) await assertFree(dsm, options.destination)

  const { taskid } = await dsm.write({
    api: JOB_APIS[kind],
    method: 'start',
    params: { ...subjectOf(kind, paths, options), ...settings },
    schema: taskSchema,
  })
  return toJobId(kind, taskid)
}

export async function findJobs(
  dsm: Dsm,
  kind: JobKind,
  paths: string[],
  options: JobOptions,
): Promise<string[]> {
  const { tasks } = await dsm.read({
    api: 'SYNO.FileStation.BackgroundTask',
    method: 'list',
    schema: taskListSchema,
  })
  const subject = Object.entries(subjectOf(kind, paths, options))
  return tasks
    .filter(({ api }) => api === JOB_APIS[kind])
    .filter(({ params }) => subject.every(([name, value]) => isEqual(params[name], value)))
    .map(({ taskid }) => toJobId(kind, taskid))
}

/** The parameters that say what a job works on, and by which it can be recognised. */
function subjectOf(kind: JobKind, paths: string[], { destination }: JobOptions): Params {
  switch (kind) {
    case 'copy':
    case 'move':
      return { path: paths, dest_folder_path: destination, remove_src: kind === 'move' }
    case 'delete':
      return { path: paths }
    case 'compress':
      return { path: paths, dest_file_path: destination }
    case 'extract':
      return { file_path: paths[0], dest_folder_path: destination }
  }
}

async function settingsFor(dsm: Dsm, kind: JobKind, options: JobOptions): Promise<Params> {
  const { overwrite = false, password } = options
  switch (kind) {
    case 'copy':
    case 'move':
      return { overwrite }
    case 'delete':
      return { recursive: true }
    case 'compress': {
      // These are what DSM's own web interface sends. The documented values have been seen to fail.
      const { system_codepage: codepage } = await readFileStationInfo(dsm)
      return { level: 'normal', mode: 'replace', format: 'zip', password: null, codepage }
    }
    case 'extract':
      return { overwrite, keep_dir: true, create_subfolder: false, password }
  }
}

async function assertFree(dsm: Dsm, path: string): Promise<void> {
  const [existing] = await lookUp(dsm, [path])
  if (existing) throw alreadyExistsError()
}
