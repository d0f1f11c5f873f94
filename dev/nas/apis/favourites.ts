import { fileStationApi } from '../endpoints'
import { pageOf } from '../files/listing'
import { resolvePath } from '../files/paths'
import { DsmError } from '../http/replies'
import type { NasState } from '../state'
import type { Answer, Call, Feature } from '../types'

export interface FavouriteControls {
  /** DSM keeps a list for each account. Here all accounts have the same one. */
  namesByPath: Map<string, string>
}

export function createFavourites(nas: NasState): Feature<FavouriteControls> {
  const namesByPath = new Map<string, string>()

  function list({ params }: Call): Answer {
    const { offset, total, page } = pageOf([...namesByPath], params)
    const favorites = page.map(([path, name]) => {
      const isdir = nas.files.isFolder(path)
      return { isdir, name, path, status: isdir ? 'valid' : 'broken' }
    })
    return { favorites, offset, total }
  }

  function add({ params }: Call): void {
    const path = resolvePath(nas, params.text('path'))
    const name = params.text('name')
    if (namesByPath.has(path)) throw new DsmError(800)
    if ([...namesByPath.values()].includes(name)) throw new DsmError(801)
    namesByPath.set(path, name)
  }

  function remove({ params }: Call): void {
    namesByPath.delete(resolvePath(nas, params.text('path')))
  }

  return {
    apis: [fileStationApi('Favorite', 2, { list, add, delete: remove })],
    controls: { namesByPath },
  }
}
