import type { CoreDeps } from '@/stores/coreDeps'

import { createOutbox, type Outbox } from './outbox'
import { createShares, type Shares } from './sharesStore'
import { createTaskActions, type TaskActions } from './taskActions'
import { createTaskLists, type TaskLists } from './taskLists'
import { createTorrents, type Torrents } from './torrents'

/** All that the app does with Download Station. */
export interface DownloadStation {
  lists: TaskLists
  tasks: TaskActions
  outbox: Outbox
  shares: Shares
  torrents: Torrents
}

export function createDownloadStation(deps: CoreDeps): DownloadStation {
  const lists = createTaskLists(deps)
  const outbox = createOutbox(deps, lists)
  return {
    lists,
    outbox,
    tasks: createTaskActions(deps, lists),
    shares: createShares(deps, outbox),
    torrents: createTorrents(deps, lists),
  }
}
