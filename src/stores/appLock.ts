import { noop } from 'es-toolkit'
import * as v from 'valibot'
import { createStore, type StoreApi } from 'zustand/vanilla'

import type { LockAnswer } from '@/types/lock'

import type { CoreDeps } from './coreDeps'

const LOCK_AFTER_MS = 60_000

interface AppLockState {
  isOn: boolean
  isLocked: boolean
  hasUnlockFailed: boolean
}

/** The lock hides screens only. Transfers, music and the keychain go on behind it. */
export interface AppLock {
  store: StoreApi<AppLockState>
  /** Changes nothing unless the phone confirms its owner. */
  setOn: (isOn: boolean) => Promise<void>
  unlock: () => Promise<void>
  /** Calls back once the app is unlocked, or at once if it is not locked. */
  whenUnlocked: (callback: () => void) => void
}

type Deps = Pick<CoreDeps, 'services' | 'storageRegistry' | 'lifecycle' | 'toasts'>

export function createAppLock({ services, storageRegistry, lifecycle, toasts }: Deps): AppLock {
  const { clock, foreground } = services
  const store = createStore<AppLockState>()(() => ({
    isOn: false,
    isLocked: false,
    hasUnlockFailed: false,
  }))
  const stored = storageRegistry.register({
    key: 'appLock',
    label: 'app lock setting',
    version: 1,
    schema: v.boolean(),
    keepsCopy: true,
    onLoad: (isOn) => store.setState({ isOn, isLocked: isOn }),
  })
  const unlockCallbacks: (() => void)[] = []
  let leftAt: number | null = null
  let openPrompts = 0

  async function authenticate(reason: string): Promise<LockAnswer> {
    openPrompts += 1
    const answer = await services.lock.authenticate(reason).catch((): LockAnswer => 'failed')
    openPrompts -= 1
    // Android's passcode screen puts the app in the background, and that is no time away.
    if (answer === 'confirmed' && leftAt !== null) leftAt = clock.now()
    return answer
  }

  function applySetting(isOn: boolean): void {
    store.setState({ isOn })
    services.lock.hideInSwitcher(isOn).catch(toasts.showError)
  }

  async function setOn(isOn: boolean): Promise<void> {
    const answer = await authenticate(isOn ? 'Turn on the app lock' : 'Turn off the app lock')
    if (answer === 'cancelled') return
    if (answer === 'failed') return toasts.showFailure('Could not confirm that it is you.')
    if (answer === 'noPasscode' && isOn) {
      return toasts.showFailure('Set a passcode in this device’s settings first.')
    }
    await stored.save(isOn).then(() => applySetting(isOn), toasts.showError)
  }

  async function unlock(): Promise<void> {
    store.setState({ hasUnlockFailed: false })
    const answer = await authenticate('Unlock Farbay')
    if (answer === 'cancelled') return
    if (answer === 'failed') return store.setState({ hasUnlockFailed: true })
    if (answer === 'noPasscode') {
      applySetting(false)
      toasts.showFailure('The app lock is now off, because this device has no passcode.')
      await stored.save(false).catch(toasts.showError)
    }
    store.setState({ isLocked: false })
    unlockCallbacks.splice(0).forEach((callback) => callback())
  }

  function followForeground(isActive: boolean): void {
    if (!isActive) {
      leftAt ??= clock.now()
      return
    }
    const awayMs = leftAt === null ? 0 : clock.now() - leftAt
    leftAt = null
    const wasClockSetBack = awayMs < 0
    if (store.getState().isOn && (awayMs >= LOCK_AFTER_MS || wasClockSetBack)) {
      store.setState({ isLocked: true })
      if (openPrompts === 0) void unlock()
    }
  }

  // A setting that cannot be read counts as on, unless its copy later says otherwise.
  lifecycle.store.subscribe(() => {
    if (stored.condition() === 'unreadable') store.setState({ isOn: true, isLocked: true })
  })
  lifecycle.whenReady(() => {
    if (!store.getState().isOn) return
    const wasSetAside = stored.condition() === 'missing'
    if (wasSetAside) stored.save(true).catch(toasts.showError)
    applySetting(true)
    if (foreground.isActive()) void unlock()
  })
  lifecycle.whenReady(() => lifecycle.whenStopped(foreground.onChange(followForeground)))
  // Android's library ignores a second request to hide, so a new activity would go uncovered.
  lifecycle.whenStopped(() => {
    if (store.getState().isOn) services.lock.hideInSwitcher(false).catch(noop)
  })

  return {
    store,
    setOn,
    unlock,
    whenUnlocked(callback) {
      if (store.getState().isLocked) unlockCallbacks.push(callback)
      else callback()
    },
  }
}
