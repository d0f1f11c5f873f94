import { isEqual } from 'es-toolkit'
import * as v from 'valibot'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import type { Params } from '@/lib/api/dsm/core/encode'
import { rowsOf } from '@/lib/api/dsm/core/rows'
import { readFileStationInfo } from '@/lib/api/dsm/fileStation/info'
import { listArchive } from '@/lib/api/dsm/fileStation/listArchive'
import { lookUp } from '@/lib/api/dsm/fileStation/lookUp'
import { createFolder } from '@/lib/api/dsm/fileStation/naming'
import { throwInvalidInput } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { type ArchiveClient, findExtractFolder, findZipPath } from '@/lib/files/archives'
import { alreadyExistsError } from '@/lib/files/fileErrors'
import {
  assertDestination,
  assertItems,
  assertRemovable,
  withLowerCaseShare,
} from '@/lib/files/guards'
import { childPath, nameOf, parentOf, pathsWithAncestors, ROOT } from '@/lib/files/paths'
import type { JobKind, JobOptions } from '@/types/nasJobs'

import { JOB_APIS, toJobId } from './jobId'

const taskSchema = v.object({ taskid: v.string() })
const taskListSchema = v.object({
  tasks: rowsOf(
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
  assertSafeJob(kind, paths, options)
  const destination =
    options.destination ?? (await defaultDestination(dsm, kind, paths[0], options.password))
  const settings = await settingsFor(dsm, kind, options)
  // Every mode of Compress alters an archive that is already there.
  if (kind === 'compress' && destination) await assertFree(dsm, destination)

  const { taskid } = await dsm.write({
    api: JOB_APIS[kind],
    method: 'start',
    params: { ...subjectOf(kind, paths, { destination }), ...settings },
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
  return tasks.rows
    .filter(({ api }) => api === JOB_APIS[kind])
    .filter(({ params }) => subject.every(([name, value]) => isEqual(params[name], value)))
    .map(({ taskid }) => toJobId(kind, taskid))
}

async function defaultDestination(
  dsm: Dsm,
  kind: JobKind,
  firstPath: string,
  password?: string,
): Promise<string | undefined> {
  const client: ArchiveClient = {
    lookUp: (paths) => lookUp(dsm, paths),
    listArchive: (path) => listArchive(dsm, path, password),
    createFolder: (parent, name) => createFolder(dsm, parent, name),
  }
  if (kind === 'compress') return findZipPath(client, firstPath)
  if (kind === 'extract') return findExtractFolder(client, firstPath, password)
  return undefined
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

/** Refuses, before any request, a job that DSM would accept and that could destroy files. */
function assertSafeJob(kind: JobKind, paths: string[], options: JobOptions): void {
  const { destination, overwrite } = options
  if (kind === 'move' || kind === 'delete') assertRemovable(paths)
  else assertItems(paths)
  if (kind === 'delete') return

  if (new Set(paths.map(nameOf)).size < paths.length) {
    throw appError('duplicateNames')
  }
  if (kind === 'compress') {
    assertDestination(parentOf(destination ?? paths[0]))
  } else if (kind === 'extract') {
    if (paths.length > 1) throwInvalidInput('Extract one archive at a time.')
    assertDestination(destination ?? parentOf(paths[0]))
  } else {
    const folder = destination ?? ROOT
    assertDestination(folder, paths)
    if (overwrite) assertSourcesSurvive(paths.map(withLowerCaseShare), withLowerCaseShare(folder))
  }
}

function assertSourcesSurvive(paths: string[], destination: string): void {
  const needed = pathsWithAncestors(paths)
  if (paths.some((path) => needed.has(childPath(destination, nameOf(path))))) {
    throw appError('replacesItself')
  }
}
