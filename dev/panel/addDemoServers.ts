import Constants from 'expo-constants'

import { serverOrigin } from '@/lib/api/route/serverOrigin'
import { sendRequest } from '@/lib/api/sendRequest'
import { newAccount } from '@/lib/servers/account'
import { createCoreDeps } from '@/stores/coreDeps'
import { createServerStatuses } from '@/stores/serverStatuses'
import type { ServerSettings } from '@/types/server'
import type { Services } from '@/types/services'

import { DEMO_SERVERS, type DemoServer } from '../demo/demoServers'

// The demo servers run on the computer that serves the bundle.
const DEMO_HOST = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1'
const ANSWER_TIMEOUT_MS = 5000

/** Stores the demo servers with their passwords. One that is already there is reset. */
export async function addDemoServers(services: Services): Promise<void> {
  await assertDemoAnswers(services)
  const deps = createCoreDeps(services)
  const { lifecycle, servers, credentials } = deps
  const statuses = createServerStatuses(deps)
  await lifecycle.start()
  const savedServers = servers.store.getState().servers
  try {
    for (const demo of DEMO_SERVERS) {
      const saved = savedServers.find(({ host, port }) => host === DEMO_HOST && port === demo.port)
      const id = saved?.id ?? services.createId()
      const settings = settingsOf(demo)
      const account = newAccount(demo.username, demo.password)
      await servers.save(id, settings)
      await credentials.write({ ...settings, id }, { account, pins: {} })
      // The app does not ask a plain-HTTP server by itself.
      await statuses.check(id)
    }
  } finally {
    lifecycle.stop()
  }
}

function settingsOf({ name, port, username }: DemoServer): ServerSettings {
  return {
    name,
    connType: 'address',
    relayId: null,
    host: DEMO_HOST,
    port,
    https: false,
    allowSelfSigned: false,
    furtherAddresses: [],
    username,
  }
}

async function assertDemoAnswers({ http }: Services): Promise<void> {
  const url = serverOrigin({ host: DEMO_HOST, port: DEMO_SERVERS[0].port, https: false })
  try {
    await sendRequest(http, { method: 'GET', url, headers: {}, timeoutMs: ANSWER_TIMEOUT_MS })
  } catch {
    throw new Error('The demo servers do not answer. For a phone, use: npm run dev -- --lan')
  }
}
