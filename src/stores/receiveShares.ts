import type { IncomingFiles } from '@/types/incomingShares'

import type { CoreDeps } from './coreDeps'
import type { Shares } from './downloadStation/sharesStore'
import type { SharedFiles } from './transfers/sharedFiles'

/** Hands what other apps share to the store for its kind, once the app is unlocked. */
export function startReceivingShares(deps: CoreDeps, links: Shares, files: SharedFiles): void {
  const { services, lifecycle, appLock } = deps

  function receive(share: string | IncomingFiles): void {
    appLock.whenUnlocked(() =>
      typeof share === 'string' ? links.receive(share) : files.receive(share),
    )
  }

  lifecycle.whenReady(() => lifecycle.whenStopped(services.incomingShares.onShare(receive)))
}
