import { posix } from 'node:path'

import { fileStationApi } from '../endpoints'
import { describeEntry } from '../files/describeEntry'
import { segmentsOf } from '../files/fileTree'
import { findReadable, PathError, resolvePaths } from '../files/paths'
import { checkWritable, childPath, flagIfShareOrRecycleBin, wrapFailure } from '../files/writing'
import { DsmError } from '../http/replies'
import type { Call } from '../types'

export const renameApi = fileStationApi('Rename', 2, { rename })

function rename(call: Call): object {
  const paths = resolvePaths(call, 'path')
  const names = call.params.list('name')
  if (paths.length !== names.length) throw new DsmError(400)

  return wrapFailure(1200, () => ({
    files: paths.map((path, index) => renameOne(call, path, names[index])),
  }))
}

function renameOne(call: Call, source: string, name: string): object {
  const { nas } = call
  flagIfShareOrRecycleBin(nas, source, 'renamed')
  const entry = { ...findReadable(nas, source), name }
  checkWritable(nas, source)
  const path = childPath(posix.dirname(source), name)
  if (nas.files.exists(path)) throw new PathError(414, path)

  nas.files.remove(source)
  // A renamed shared folder vanishes under both names.
  if (segmentsOf(source).length > 1) nas.files.put(path, entry)
  return describeEntry(call, { path, entry })
}
