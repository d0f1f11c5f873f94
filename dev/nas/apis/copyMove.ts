import { posix } from 'node:path'

import { fileStationApi } from '../endpoints'
import { segmentsOf, type FileEntry } from '../files/fileTree'
import { totalFileBytes } from '../files/listing'
import { findReadable, PathError, resolvePath, resolvePaths } from '../files/paths'
import {
  checkWritable,
  checkWritableFolder,
  claimSpace,
  flagIfShareOrRecycleBin,
  wrapFailure,
} from '../files/writing'
import { countOf, status, stop } from '../jobMethods'
import { isFinished } from '../jobs'
import type { NasState } from '../state'
import type { Call } from '../types'

interface Paste {
  nas: NasState
  isMove: boolean
  /** Undefined if the call did not say. */
  overwrite?: boolean
  hasSkipped: boolean
}

export const copyMoveApi = fileStationApi('CopyMove', 3, { start, status, stop })

function start(call: Call): object {
  const { nas, params } = call
  const sources = resolvePaths(call, 'path')
  const destination = resolvePath(nas, params.text('dest_folder_path'))
  const overwrite = params.has('overwrite') ? params.boolean('overwrite') : undefined
  const paste = { nas, overwrite, isMove: params.boolean('remove_src', false), hasSkipped: false }
  const targetOf = (source: string) => posix.join(destination, posix.basename(source))
  sources.forEach((source) => flagDangers(paste, source, targetOf(source)))
  wrapFailure(1002, () => checkWritableFolder(nas, destination))

  const totalBytes = totalFileBytes(sources.flatMap((source) => nas.files.walk(source)))
  return nas.jobs.start(call, {
    steps: sources.map((source) => () => pasteEntry(paste, source, targetOf(source))),
    describe(job) {
      const { processed, total } = countOf(job, totalBytes)
      return {
        dest_folder_path: destination,
        path: '',
        processed_size: processed,
        progress: job.progress,
        skipstatus: { status: paste.hasSkipped ? 'all' : 'none' },
        status: isFinished(job) && job.errors.length > 0 ? 'FAIL' : 'PROCESSING',
        total,
      }
    },
  })
}

function flagDangers({ nas, isMove, overwrite }: Paste, source: string, target: string): void {
  if (isMove) flagIfShareOrRecycleBin(nas, source, 'moved')
  if (isInside(target, source)) nas.flag(`${source} was pasted into itself`)
  if (overwrite && target === source) nas.flag(`${source} was told to overwrite itself`)
}

function isInside(path: string, folderPath: string): boolean {
  return path.startsWith(`${folderPath}/`)
}

function pasteEntry(paste: Paste, source: string, target: string): void {
  const { nas, overwrite } = paste
  const entry = findReadable(nas, source)
  if (isInside(target, source)) throw new PathError(1002, source)
  if (paste.isMove) checkWritable(nas, source)

  const existing = nas.files.find(target)
  if (existing && existing.kind !== entry.kind) throw new PathError(1004, source)
  if (existing && overwrite === undefined) throw new PathError(1003, source)
  if (existing && !overwrite) {
    paste.hasSkipped = true
    return
  }

  checkWritable(nas, target)
  if (entry.kind === 'file') pasteFile(paste, entry, source, target)
  else pasteFolder(paste, source, target)
  if (paste.isMove) nas.files.remove(source)
}

function pasteFile({ nas, isMove }: Paste, file: FileEntry, source: string, target: string): void {
  const staysInShare = segmentsOf(source)[0] === segmentsOf(target)[0]
  if (!isMove || !staysInShare) claimSpace(nas, source, file.content.size)
  nas.files.put(target, { ...file, access: undefined })
}

function pasteFolder(paste: Paste, source: string, target: string): void {
  paste.nas.files.makeFolder(target)
  for (const name of paste.nas.files.names(source)) {
    pasteEntry(paste, `${source}/${name}`, `${target}/${name}`)
  }
}
