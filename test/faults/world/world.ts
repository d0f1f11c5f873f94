import { createEmitter } from '@/lib/emitter'

import { launchApp, type News } from './app'
import { createHurriedClock } from './clock'
import type { Ledger } from './ledger'
import { addServer } from './servers'
import { snapshotOfServers } from './snapshot'
import { createMemoryCloud } from '../../support/memoryCloud'
import { createTestPhone } from '../../support/testPhone'

export type World = Awaited<ReturnType<typeof createWorld>>

/** One phone that runs the app, and two servers that it knows. */
export async function createWorld(ledger: Ledger) {
  const cloud = createMemoryCloud()
  const phone = createTestPhone({ clock: createHurriedClock(), syncStore: cloud.connect() })
  const servers = [await addServer(phone, 'Home', '7.2'), await addServer(phone, 'Work', '6.2')]
  const news: News = { outcomes: createEmitter(), transfers: createEmitter() }
  ledger.planted = await snapshotOfServers(servers)

  const world = {
    ledger,
    cloud,
    phone,
    servers,
    news,
    app: await launchApp(phone.services, ledger, news),

    async relaunchIfKilled(): Promise<void> {
      if (!world.app.life.signal.aborted) return
      ledger.note('Fault', 'app killed and launched again')
      world.app = await launchApp(phone.services, ledger, news)
    },

    async close(): Promise<void> {
      world.app.life.end()
      await Promise.all(servers.map(({ nas }) => nas.close()))
      phone.files.dispose()
    },
  }
  return world
}
