import { setMaxListeners } from 'node:events'

import type { Emitter } from '@/lib/emitter'
import { type Core, createCore } from '@/stores/createCore'
import type { FinishedJob } from '@/types/jobs'
import type { Services } from '@/types/services'
import type { Transfer } from '@/types/transfers'

import { createAppProcess, type AppProcess, killableServices } from './appProcess'
import type { RunLog } from './runLog'
import { watchJobs } from './watchJobs'
import { watchLogins } from './watchLogins'

export interface App {
  core: Core
  appProcess: AppProcess
  /** The actions that were started in this launch and have not ended. */
  pendingActions: Set<string>
}

/** The app's results. Subscriptions to them last across launches. */
export interface AppEvents {
  jobFinished: Emitter<FinishedJob>
  /** Emits every transfer whenever any of them changes. */
  transferChanged: Emitter<Transfer>
}

export async function launchApp(
  services: Services,
  log: RunLog,
  appEvents: AppEvents,
): Promise<App> {
  const appProcess = createAppProcess()
  const http = watchLogins(services.http, log, appProcess.signal)
  const core = createCore(killableServices({ ...services, http }, appProcess))
  // Node would warn of a leak when more than ten listeners wait on one signal.
  setMaxListeners(0, core.lifecycle.signal)

  const unsubscribers = [
    core.files.onJobFinished(appEvents.jobFinished.emit),
    ...watchJobs(core.files, log),
    core.transfers.store.subscribe(() =>
      core.transfers.all().forEach(appEvents.transferChanged.emit),
    ),
    core.downloadStation.outbox.store.subscribe(({ entries, sendingIds }) => {
      const waiting = entries.filter(({ id }) => !sendingIds.includes(id))
      waiting.forEach(({ link }) => log.accepted.links.add(link))
    }),
    core.toasts.store.subscribe(({ current }) => log.addEvent('App', 'toast', current?.message)),
  ]
  appProcess.signal.addEventListener('abort', () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe())
    core.lifecycle.stop()
  })

  await core.lifecycle.start()
  const { unreadable } = core.lifecycle.store.getState()
  if (unreadable.length > 0) throw new Error(`The app cannot read its own ${unreadable}`)
  await core.transfers.restored
  return { core, appProcess, pendingActions: new Set() }
}
