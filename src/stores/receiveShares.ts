import type { IncomingFiles } from '@/types/incomingShares'

import type { CoreDeps } from './coreDeps'
import type { Shares } from './downloadStation/sharesStore'
import type { SharedFiles } from './transfers/sharedFiles'

/** Hands what other apps share to the store for its kind. */
export function startReceivingShares(deps: CoreDeps, links: Shares, files: SharedFiles): void {
  const { services, lifecycle, appLock } = deps

  /** A file is copied even behind the lock, since the app may be closed before it is unlocked. */
  function receive(share: string | IncomingFiles): void {
    if (typeof share === 'string') appLock.whenUnlocked(() => links.receive(share))
    else files.receive(share)
  }

  lifecycle.whenReady(() => lifecycle.whenStopped(services.incomingShares.onShare(receive)))
}
