import type { SortOrder } from './files'

export type ViewMode = 'list' | 'grid'

export type AppearanceChoice = 'system' | 'light' | 'dark'

/** Choices that stay on this device. */
export interface AppPrefs {
  activeServerId: string | null
  cloudSyncEnabled: boolean
  sortOrder: SortOrder
  viewMode: ViewMode
  appearance: AppearanceChoice
}
