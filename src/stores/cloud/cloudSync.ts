import pLimit from 'p-limit'
import { createStore, type StoreApi } from 'zustand/vanilla'

import { planUpload, readCloud } from '@/lib/cloud/cloudItems'
import type { CoreDeps } from '@/stores/coreDeps'
import type { CloudEvent, CloudStatus } from '@/types/cloud'

import { createCloudAccount } from './cloudAccount'
import { mergeIn } from './mergeIn'

const RETRY_DELAYS_MS = [5000, 30_000, 120_000, 600_000]

/** Keeps the server list and the quick-share settings in step with the user's cloud account. */
export interface CloudSync {
  store: StoreApi<{ status: CloudStatus }>
  /** Reads, merges and writes back, once. A failure goes to the status. */
  syncNow: () => Promise<void>
  /** Also ends a pause: the user agrees to sync with the account that is signed in. */
  turnOn: () => void
  turnOff: () => void
}

export function createCloudSync(deps: CoreDeps): CloudSync {
  const { services, storageRegistry, lifecycle, toasts, prefs, servers } = deps
  const { syncStore, clock, foreground, network } = services
  const store = createStore<{ status: CloudStatus }>()(() => ({ status: { phase: 'checking' } }))
  const account = createCloudAccount(storageRegistry)
  const oneAtATime = pLimit(1)
  let retries = new AbortController()

  const mayRun = () =>
    lifecycle.store.getState().phase === 'ready' &&
    !lifecycle.signal.aborted &&
    prefs.store.getState().cloudSyncEnabled

  async function exchange(): Promise<CloudStatus> {
    await account.save()
    const items = await syncStore.readAll()
    if (!mayRun()) return { phase: 'checking' }
    if (!account.isFamiliar(items)) return { phase: 'paused' }

    const cloud = readCloud(items)
    const report = await mergeIn(servers, cloud)
    const upload = planUpload(servers.store.getState(), cloud)
    // The switch or the account may have changed while the merge was being stored.
    if (!mayRun() || !account.isFamiliar(items)) return { phase: 'checking' }
    if (Object.keys(upload.items).length > 0) await syncStore.write(upload.items)

    // Android's snapshot is a file on this device, and belongs to no account.
    if (syncStore.kind === 'iCloud') account.learn(items, upload.items)
    await account.save()
    return {
      phase: 'checked',
      checkedAt: clock.now(),
      wasEmpty: Object.keys(items).length === 0,
      notAdded: report.servers.filter(({ outcome }) => outcome === 'noRoom').length,
      notSent: upload.heldBack,
      unreadable: cloud.unreadableKeys.length,
    }
  }

  const syncNow = () =>
    oneAtATime(async () => {
      if (!mayRun()) return
      const status = await exchange().catch((error): CloudStatus => ({ phase: 'failed', error }))
      store.setState({ status })
    })

  async function syncUntilSettled(signal: AbortSignal): Promise<void> {
    await syncNow()
    for (const delayMs of RETRY_DELAYS_MS) {
      const { status } = store.getState()
      // An empty cloud may be one that has yet to reach this device.
      if (!mayRun() || (status.phase === 'checked' && !status.wasEmpty)) return
      await clock.wait(delayMs, signal)
      if (signal.aborted || !foreground.isActive()) return
      await syncNow()
    }
  }

  function requestSync(): void {
    retries.abort()
    retries = new AbortController()
    void syncUntilSettled(retries.signal)
  }

  function handleCloudEvent(event: CloudEvent): void {
    if (event === 'accountChanged') account.noteChange()
    if (event === 'firstSync') account.noteFirstSync()
    requestSync()
  }

  lifecycle.whenReady(requestSync)
  lifecycle.whenStopped(syncStore.onChange(handleCloudEvent))
  lifecycle.whenStopped(servers.store.subscribe(requestSync))
  lifecycle.whenStopped(network.onChange(requestSync))
  lifecycle.whenStopped(foreground.onChange((isActive) => isActive && requestSync()))
  lifecycle.whenStopped(() => retries.abort())

  return {
    store,
    syncNow,
    turnOn() {
      account.accept()
      store.setState({ status: { phase: 'checking' } })
      prefs.set({ cloudSyncEnabled: true })
      requestSync()
    },
    turnOff() {
      prefs.set({ cloudSyncEnabled: false })
      oneAtATime(() => syncStore.withdraw?.()).catch(toasts.showError)
    },
  }
}
