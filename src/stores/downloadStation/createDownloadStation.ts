import type { CoreDeps } from '@/stores/coreDeps'
import type { Files } from '@/stores/files/createFiles'

import { createOutbox, type Outbox } from './outbox'
import { createSeeding, type Seeding } from './seeding'
import { createSeenTasks, type SeenTasks } from './seenTasks'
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
  seenTasks: SeenTasks
  seeding: Seeding
}

export function createDownloadStation(deps: CoreDeps, files: Files): DownloadStation {
  const lists = createTaskLists(deps)
  const outbox = createOutbox(deps, lists)
  return {
    lists,
    outbox,
    seenTasks: createSeenTasks(deps),
    seeding: createSeeding(deps),
    tasks: createTaskActions(deps, lists, files),
    shares: createShares(deps, outbox),
    torrents: createTorrents(deps, lists),
  }
}
