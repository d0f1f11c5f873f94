import { useStore } from 'zustand'

import type { FileEntry, ServerPath } from '@/types/files'
import type { ViewOptions } from '@/types/prefs'

import { useCore } from './useCore'
import { usePrefs } from './usePrefs'

/** The folder's own sort and view, or else the default ones. */
export function useViewOptions({ serverId, path }: ServerPath): ViewOptions {
  const sortOrder = usePrefs((prefs) => prefs.sortOrder)
  const viewMode = usePrefs((prefs) => prefs.viewMode)
  const own = useStore(
    useCore().places.folderViews,
    (byServer) => byServer[serverId]?.find((view) => view.path === path)?.options,
  )
  return own ?? { sortOrder, viewMode }
}

export function useRecentFiles(serverId: string): FileEntry[] {
  return useStore(useCore().places.recentFiles, (byServer) => byServer[serverId]) ?? []
}
