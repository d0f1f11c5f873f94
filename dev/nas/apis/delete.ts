import { fileStationApi } from '../endpoints'
import { RECYCLE_BIN, segmentsOf } from '../files/fileTree'
import { PathError, resolvePaths } from '../files/paths'
import { checkWritable, flagIfShareOrRecycleBin, wrapFailure } from '../files/writing'
import { countOf, status, stop } from '../jobMethods'
import type { NasState } from '../state'
import type { Call } from '../types'

export const deleteApi = fileStationApi('Delete', 2, { start, status, stop, delete: deleteAtOnce })

function start(call: Call): object {
  const { nas } = call
  const paths = pathsToDelete(call)
  const found = paths.flatMap((path) => nas.files.walk(path))
  const folderCount = found.filter(({ entry }) => entry.kind === 'folder').length

  return nas.jobs.start(call, {
    steps: paths.map((path) => () => deleteEntry(call, path)),
    describe(job) {
      const { processed, total } = countOf(job, found.length)
      const common = {
        path: '',
        processed_num: processed,
        processing_path: '',
        progress: job.progress,
      }
      // DSM reports success for paths that do not exist, and only leaves the total at -1.
      if (found.length === 0) return { ...common, total: -1 }
      const counts = { found_dir_num: folderCount, found_file_num: found.length - folderCount }
      return { ...common, ...counts, has_dir: folderCount > 0, total }
    },
  })
}

function deleteAtOnce(call: Call): void {
  const paths = pathsToDelete(call)
  wrapFailure(900, () => paths.forEach((path) => deleteEntry(call, path)))
}

function pathsToDelete(call: Call): string[] {
  const paths = resolvePaths(call, 'path')
  paths.forEach((path) => flagIfShareOrRecycleBin(call.nas, path, 'deleted'))
  return paths
}

function deleteEntry({ nas, params }: Call, path: string): void {
  const entry = nas.files.find(path)
  if (!entry) return
  checkWritable(nas, path)
  const hasChildren = entry.kind === 'folder' && entry.children.size > 0
  if (hasChildren && !params.boolean('recursive', true)) throw new PathError(401, path)

  keepInRecycleBin(nas, path)
  nas.files.remove(path)
}

/** Only files are kept, so empty folders are lost. */
function keepInRecycleBin({ files }: NasState, deletedPath: string): void {
  const [shareName, firstName] = segmentsOf(deletedPath)
  const share = `/${shareName}`
  if (!files.folder(share).hasRecycleBin || firstName === RECYCLE_BIN) return

  for (const { path, entry } of files.walk(deletedPath)) {
    if (entry.kind === 'file')
      files.put(`${share}/${RECYCLE_BIN}${path.slice(share.length)}`, entry)
  }
}
