import { fileStationApi } from '../endpoints'
import { segmentsOf } from '../files/fileTree'
import { totalFileBytes } from '../files/listing'
import { findReadable, resolvePaths } from '../files/paths'
import { countOf, status, stop } from '../jobMethods'
import type { Call } from '../types'

export const dirSizeApi = fileStationApi('DirSize', 2, { start, status, stop })

function start(call: Call): object {
  const { nas } = call
  const isShare = (path: string) => segmentsOf(path).length === 1
  // A missing or forbidden folder counts as an empty one. A forbidden shared folder gives an error.
  const paths = resolvePaths(call, 'path').filter(
    (path) => nas.files.exists(path) && (nas.files.isReadable(path) || isShare(path)),
  )
  const found = paths
    .flatMap((path) => nas.files.walk(path))
    .filter(({ path }) => nas.files.isReadable(path))
  const fileCount = found.filter(({ entry }) => entry.kind === 'file').length
  const askedFolderCount = paths.filter((path) => nas.files.isFolder(path)).length

  return nas.jobs.start(call, {
    steps: paths.map((path) => () => findReadable(nas, path)),
    describe(job) {
      if (job.errors.length > 0) return {}
      return {
        num_dir: countOf(job, found.length - fileCount - askedFolderCount).processed,
        num_file: countOf(job, fileCount).processed,
        total_size: countOf(job, totalFileBytes(found)).processed,
      }
    },
  })
}
