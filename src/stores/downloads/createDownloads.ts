import type { Base } from '@/stores/createBase'

import { createOutbox, type Outbox } from './outbox'
import { createShares, type Shares } from './sharesStore'
import { createTaskActions, type TaskActions } from './taskActions'
import { createTaskLists, type TaskLists } from './taskLists'
import { createTorrents, type Torrents } from './torrents'

/** All that the app does with Download Station. */
export interface Downloads {
  lists: TaskLists
  tasks: TaskActions
  outbox: Outbox
  shares: Shares
  torrents: Torrents
}

export function createDownloads(base: Base): Downloads {
  const lists = createTaskLists(base)
  const outbox = createOutbox(base, lists)
  return {
    lists,
    outbox,
    tasks: createTaskActions(base, lists),
    shares: createShares(base, outbox),
    torrents: createTorrents(base, lists),
  }
}
