import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { isOverMobileLimit, isPending } from '@/lib/transfers/transfer'
import type { CoreDeps } from '@/stores/coreDeps'
import type { NetworkKind } from '@/types/device'
import type { Transfer } from '@/types/transfers'

import type { TransferList } from './transferList'

const settingsSchema = v.object({ isPaused: v.boolean(), isWifiOnly: v.boolean() })

type Settings = v.InferOutput<typeof settingsSchema>

/** Why a transfer may not run, whatever state its server is in. */
export type PauseReason = 'paused' | 'noWifi' | 'overMobileLimit'

interface GateState extends Settings {
  networkKind: NetworkKind
  /** The transfers that the user has let use any network. A restart forgets them. */
  allowedIds: ReadonlySet<string>
  exemptIds: ReadonlySet<string>
  /** The large transfers that the user has yet to be asked about. */
  unasked: Transfer[]
}

/** Says whether the queue may run a transfer. The queue stops one that may not, and keeps it queued. */
export interface QueueGate {
  store: StoreApi<GateState>
  pauseReasonOf: (transfer: Transfer) => PauseReason | null
  /** A pause outlasts a restart, and ends by itself when nothing is left to resume. */
  setPaused: (isPaused: boolean) => void
  setWifiOnly: (isWifiOnly: boolean) => void
  allowAnyNetwork: (transfers: Transfer[]) => void
  /** Nothing pauses this transfer. It is for a small one that the user is waiting on. */
  exempt: (id: string) => void
  /** Gives each transfer only once. */
  takeUnasked: () => Transfer[]
}

export function createQueueGate(deps: CoreDeps, list: TransferList): QueueGate {
  const { services, storageRegistry, lifecycle, toasts } = deps
  const store = createStore<GateState>()(() => ({
    isPaused: false,
    isWifiOnly: false,
    networkKind: 'other',
    allowedIds: new Set(),
    exemptIds: new Set(),
    unasked: [],
  }))
  const seenLargeIds = new Set<string>()
  const stored = storageRegistry.register({
    key: 'transferSettings',
    label: 'transfer settings',
    version: 1,
    schema: settingsSchema,
    onLoad: apply,
  })

  function apply(settings: Settings): void {
    // A suspended app cannot stop a transfer when the phone leaves Wi-Fi.
    services.fileTransport.allowWhileSuspended(!settings.isWifiOnly)
    store.setState(settings)
  }

  function change(changes: Partial<Settings>): void {
    const { isPaused, isWifiOnly } = { ...store.getState(), ...changes }
    apply({ isPaused, isWifiOnly })
    stored.save({ isPaused, isWifiOnly }).catch(toasts.showError)
    addUnasked(list.all())
  }

  function pauseReasonOf(transfer: Transfer): PauseReason | null {
    const { isPaused, isWifiOnly, networkKind, allowedIds, exemptIds } = store.getState()
    if (!isPending(transfer) || exemptIds.has(transfer.id)) return null
    if (isPaused) return 'paused'
    if (networkKind === 'wifi' || allowedIds.has(transfer.id)) return null
    if (isWifiOnly) return 'noWifi'
    return networkKind === 'mobile' && isOverMobileLimit(transfer) ? 'overMobileLimit' : null
  }

  function addUnasked(transfers: Transfer[]): void {
    const large = transfers.filter(
      (row) =>
        pauseReasonOf(row) === 'overMobileLimit' &&
        !row.isCheckingName &&
        !seenLargeIds.has(row.id),
    )
    large.forEach(({ id }) => seenLargeIds.add(id))
    if (large.length > 0) store.setState(({ unasked }) => ({ unasked: [...unasked, ...large] }))
  }

  function followNetwork(networkKind: NetworkKind): void {
    store.setState({ networkKind })
    addUnasked(list.all())
  }

  list.onChange((transfers) => {
    if (!list.hasPending() && store.getState().isPaused) change({ isPaused: false })
    addUnasked(transfers)
  })
  lifecycle.whenReady(() => lifecycle.whenStopped(services.network.watchKind(followNetwork)))

  return {
    store,
    pauseReasonOf,
    setPaused: (isPaused) => change({ isPaused }),
    setWifiOnly: (isWifiOnly) => change({ isWifiOnly }),
    exempt: (id) => store.setState(({ exemptIds }) => ({ exemptIds: new Set(exemptIds).add(id) })),

    allowAnyNetwork(transfers) {
      const ids = transfers.map(({ id }) => id)
      store.setState(({ allowedIds }) => ({ allowedIds: new Set([...allowedIds, ...ids]) }))
    },

    takeUnasked() {
      const { unasked } = store.getState()
      store.setState({ unasked: [] })
      return unasked
    },
  }
}
