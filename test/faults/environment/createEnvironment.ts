import { createEmitter } from '@/lib/emitter'

import { launchApp, type AppEvents } from './app'
import { createAcceleratedClock } from './clock'
import type { RunLog } from './runLog'
import { addServer } from './servers'
import { snapshotOfServers } from './snapshot'
import { createMemoryCloud } from '../../support/memoryCloud'
import { createTestPhone } from '../../support/testPhone'

export type Environment = Awaited<ReturnType<typeof createEnvironment>>

/** One phone that runs the app, and two servers that it knows. */
export async function createEnvironment(log: RunLog) {
  const cloud = createMemoryCloud()
  const phone = createTestPhone({ clock: createAcceleratedClock(), syncStore: cloud.connect() })
  const servers = [await addServer(phone, 'Home', '7.2'), await addServer(phone, 'Work', '6.2')]
  const appEvents: AppEvents = { jobFinished: createEmitter(), transferChanged: createEmitter() }
  log.seeded = await snapshotOfServers(servers)

  const env = {
    log,
    cloud,
    phone,
    servers,
    appEvents,
    app: await launchApp(phone.services, log, appEvents),

    async relaunchIfKilled(): Promise<void> {
      if (!env.app.appProcess.signal.aborted) return
      log.addEvent('Fault', 'app killed and launched again')
      env.app = await launchApp(phone.services, log, appEvents)
    },

    async close(): Promise<void> {
      env.app.appProcess.kill()
      await Promise.all(servers.map(({ nas }) => nas.close()))
      phone.files.dispose()
    },
  }
  return env
}
