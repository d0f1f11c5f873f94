import type { SortOrder } from './files'

export type ViewMode = 'list' | 'grid' | 'photos'

/** How a folder is shown. */
export interface ViewOptions {
  sortOrder: SortOrder
  viewMode: ViewMode
}

export type AppearanceChoice = 'system' | 'light' | 'dark'

/** Choices that stay on this device. */
export interface AppPrefs {
  activeServerId: string | null
  cloudSyncEnabled: boolean
  /** With `viewMode`, how a folder is shown until it is given options of its own. */
  sortOrder: SortOrder
  viewMode: Exclude<ViewMode, 'photos'>
  appearance: AppearanceChoice
}
