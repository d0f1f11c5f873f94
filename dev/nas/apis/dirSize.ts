import { fileStationApi } from '../endpoints'
import { totalFileBytes } from '../files/listing'
import { findReadable, resolvePaths } from '../files/paths'
import { countOf, status, stop } from '../jobMethods'
import type { Call } from '../types'

export const dirSizeApi = fileStationApi('DirSize', 2, { start, status, stop })

function start(call: Call): object {
  const { nas } = call
  // A missing folder counts as an empty one.
  const paths = resolvePaths(call, 'path').filter((path) => nas.files.exists(path))
  const found = paths.flatMap((path) => nas.files.walk(path))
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
