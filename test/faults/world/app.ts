import { setMaxListeners } from 'node:events'

import type { Emitter } from '@/lib/emitter'
import { type Core, createCore } from '@/stores/createCore'
import type { Outcome } from '@/types/operations'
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
  outcomes: Emitter<Outcome>
  /** Every row, whenever any of them changes. */
  transfers: Emitter<Transfer>
}

export async function launchApp(services: Services, ledger: Ledger, news: News): Promise<App> {
  const life = createLife()
  const http = watchLogins(services.http, ledger, life.signal)
  const core = createCore(mortalServices({ ...services, http }, life))
  // Node takes more than ten waits on one signal for a leak.
  setMaxListeners(0, core.launch.signal)

  const unsubscribers = [
    core.files.onOutcome(news.outcomes.emit),
    core.transfers.store.subscribe(() => core.transfers.all().forEach(news.transfers.emit)),
    core.downloads.outbox.store.subscribe(({ entries, attendedIds }) => {
      const waiting = entries.filter(({ id }) => !attendedIds.includes(id))
      waiting.forEach(({ link }) => ledger.accepted.links.add(link))
    }),
    core.toasts.store.subscribe(({ current }) => ledger.note('App', 'toast', current?.message)),
  ]
  life.signal.addEventListener('abort', () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    core.launch.stop()
  })

  await core.launch.start()
  const { unreadable } = core.launch.store.getState()
  if (unreadable.length > 0) throw new Error(`The app cannot read its own ${unreadable}`)
  await core.transfers.restored
  return { core, life, awaited: new Set() }
}
