import { compact, isEqual, uniqBy } from 'es-toolkit'
import * as v from 'valibot'

import { followEntry, followPath, type PathChange } from '@/lib/files/pathChanges'
import { pathWithAncestors, ROOT } from '@/lib/files/paths'
import type { FileEntry, ServerPath } from '@/types/files'
import type { ViewOptions } from '@/types/prefs'

import type { CoreDeps } from './coreDeps'
import { sortOrderSchema } from './prefsStore'
import { createServerCache, type ServerCache } from './servers/serverCacheStore'

const MAX_FOLDER_VIEWS = 200
const MAX_RECENT_FILES = 10

interface FolderView {
  path: string
  options: ViewOptions
}

/** Where the user has been on each server. Its lists are newest first. */
export interface Places {
  lastFolderOn: (serverId: string) => ServerPath
  rememberFolder: (folder: ServerPath) => void
  folderViews: ServerCache<FolderView[]>['store']
  rememberView: (folder: ServerPath, options: ViewOptions) => void
  recentFiles: ServerCache<FileEntry[]>['store']
  rememberFile: (serverId: string, file: FileEntry) => void
  forgetFile: (file: ServerPath) => void
  forgetAllFiles: (serverId: string) => void
}

const viewsSchema = v.array(
  v.object({
    path: v.string(),
    options: v.object({
      sortOrder: sortOrderSchema,
      viewMode: v.picklist(['list', 'grid', 'photos']),
    }),
  }),
)

const filesSchema = v.array(
  v.object({
    path: v.string(),
    name: v.string(),
    ext: v.string(),
    isDir: v.boolean(),
    size: v.number(),
    mtime: v.number(),
  }),
)

export function createPlaces(deps: CoreDeps): Places {
  const lastFolders = createServerCache(deps, 'lastFolders', v.string())
  const views = createServerCache<FolderView[]>(deps, 'folderViews', viewsSchema)
  const files = createServerCache<FileEntry[]>(deps, 'recentFiles', filesSchema)
  const lastPathOn = (serverId: string) => lastFolders.valueFor(serverId).read() ?? ROOT

  function rememberFolder({ serverId, path }: ServerPath): void {
    if (path !== lastPathOn(serverId)) lastFolders.valueFor(serverId).write(path)
  }

  const changeViews = listChanger(views, MAX_FOLDER_VIEWS)
  const changeFiles = listChanger(files, MAX_RECENT_FILES)

  function follow(change: PathChange): void {
    const { serverId } = change
    const steps = pathWithAncestors(lastPathOn(serverId)).map((step) => followPath(change, step))
    rememberFolder({ serverId, path: compact(steps).at(-1) ?? ROOT })
    changeFiles(serverId, (known) => compact(known.map((file) => followEntry(change, file))))
    changeViews(serverId, (known) =>
      known.flatMap((view) => {
        const path = followPath(change, view.path)
        return path ? { ...view, path } : []
      }),
    )
  }

  deps.pathChanges.subscribe(follow)

  return {
    lastFolderOn: (serverId) => ({ serverId, path: lastPathOn(serverId) }),
    rememberFolder,
    folderViews: views.store,
    rememberView: ({ serverId, path }, options) =>
      changeViews(serverId, (known) => [{ path, options }, ...known]),
    recentFiles: files.store,
    rememberFile: (serverId, file) => changeFiles(serverId, (known) => [file, ...known]),
    forgetFile: ({ serverId, path }) =>
      changeFiles(serverId, (known) => known.filter((file) => file.path !== path)),
    forgetAllFiles: (serverId) => changeFiles(serverId, () => []),
  }
}

/** Its list holds each path once and keeps to a length. Only a real change is stored. */
function listChanger<Item extends { path: string }>(
  cache: ServerCache<Item[]>,
  maxLength: number,
): (serverId: string, change: (known: Item[]) => Item[]) => void {
  return (serverId, change) => {
    const known = cache.valueFor(serverId).read() ?? []
    const changed = uniqBy(change(known), ({ path }) => path).slice(0, maxLength)
    if (!isEqual(changed, known)) cache.valueFor(serverId).write(changed)
  }
}
