import { setMaxListeners } from 'node:events'

import type { Emitter } from '@/lib/emitter'
import { type Core, createCore } from '@/stores/createCore'
import type { FinishedJob } from '@/types/jobs'
import type { Services } from '@/types/services'
import type { Transfer } from '@/types/transfers'

import type { Ledger } from './ledger'
import { createLife, type Life, mortalServices } from './life'
import { watchLogins } from './watchLogins'

export interface App {
  core: Core
  life: Life
  /** The actions of this launch whose end the user still waits for. */
  awaited: Set<string>
}

/** What the screens would show, whichever launch shows it. */
export interface News {
  outcomes: Emitter<FinishedJob>
  /** Every row, whenever any of them changes. */
  transfers: Emitter<Transfer>
}

export async function launchApp(services: Services, ledger: Ledger, news: News): Promise<App> {
  const life = createLife()
  const http = watchLogins(services.http, ledger, life.signal)
  const core = createCore(mortalServices({ ...services, http }, life))
  // Node takes more than ten waits on one signal for a leak.
  setMaxListeners(0, core.lifecycle.signal)

  const unsubscribers = [
    core.files.onJobFinished(news.outcomes.emit),
    core.transfers.store.subscribe(() => core.transfers.all().forEach(news.transfers.emit)),
    core.downloadStation.outbox.store.subscribe(({ entries, sendingIds }) => {
      const waiting = entries.filter(({ id }) => !sendingIds.includes(id))
      waiting.forEach(({ link }) => ledger.accepted.links.add(link))
    }),
    core.toasts.store.subscribe(({ current }) => ledger.note('App', 'toast', current?.message)),
  ]
  life.signal.addEventListener('abort', () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    core.lifecycle.stop()
  })

  await core.lifecycle.start()
  const { unreadable } = core.lifecycle.store.getState()
  if (unreadable.length > 0) throw new Error(`The app cannot read its own ${unreadable}`)
  await core.transfers.restored
  return { core, life, awaited: new Set() }
}
