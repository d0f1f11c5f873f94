import { createStore, type StoreApi } from 'zustand/vanilla'

import { findLinks } from '@/lib/downloadStation/findLinks'
import { failedLinks } from '@/lib/downloadStation/outboxRules'
import { defaultShareDestination } from '@/lib/downloadStation/quickShare'
import type { CoreDeps } from '@/stores/coreDeps'
import type { ServerPath } from '@/types/files'
import type { SendOutcome } from '@/types/outbox'

import type { Outbox } from './outbox'

export interface Share {
  id: string
  text: string
}

export interface Shares {
  /** Oldest first. A new share waits its turn, so it never changes what a tap is about to send. */
  store: StoreApi<{ waiting: Share[] }>
  /** Opens the share sheet for this text, as if another app had shared it. */
  receive: (text: string) => void
  /** Null with no servers. */
  defaultDestination: () => ServerPath | null
  /** Links that fail stay behind as the share's text. A share that is gone sends nothing. */
  send: (id: string, place: ServerPath) => Promise<SendOutcome>
  dismiss: (id: string) => void
}

export function createShares({ services, servers, prefs }: CoreDeps, outbox: Outbox): Shares {
  const store = createStore<{ waiting: Share[] }>()(() => ({ waiting: [] }))
  const allBut = (id: string) => store.getState().waiting.filter((share) => share.id !== id)

  function receive(text: string): void {
    const { waiting } = store.getState()
    if (waiting.some((share) => share.text === text)) return
    store.setState({ waiting: [...waiting, { id: services.createId(), text }] })
  }

  return {
    store,
    receive,
    defaultDestination: () =>
      defaultShareDestination(servers.store.getState(), prefs.store.getState().activeServerId),
    dismiss: (id) => store.setState({ waiting: allBut(id) }),

    async send(id, place) {
      const share = store.getState().waiting.find((waiting) => waiting.id === id)
      if (!share) return { results: [], lacksDefaultFolder: false }

      const outcome = await outbox.send(place, findLinks(share.text))
      const text = failedLinks(outcome).join('\n')
      store.setState({ waiting: text ? [{ id, text }, ...allBut(id)] : allBut(id) })
      return outcome
    },
  }
}
