import { fileStationApi } from '../endpoints'
import { describeEntry } from '../files/describeEntry'
import { PathError, resolvePaths } from '../files/paths'
import { checkWritableFolder, childPath, ensureFolder, wrapFailure } from '../files/writing'
import { DsmError } from '../http/replies'
import type { Call } from '../types'

export const createFolderApi = fileStationApi('CreateFolder', 2, { create })

function create(call: Call): object {
  const parents = resolvePaths(call, 'folder_path')
  const names = call.params.list('name')
  if (parents.length !== names.length) throw new DsmError(400)

  return wrapFailure(1100, () => ({
    folders: parents.map((parent, index) => createOne(call, parent, names[index])),
  }))
}

function createOne(call: Call, parent: string, name: string): object {
  const { nas, params } = call
  const path = childPath(parent, name)
  // With `force_parent`, a folder that is already there passes for a new one.
  if (!params.boolean('force_parent', false)) {
    checkWritableFolder(nas, parent)
    if (nas.files.exists(path)) throw new PathError(414, path)
  }
  ensureFolder(nas, path)
  return describeEntry(call, { path, entry: nas.files.folder(path) })
}
