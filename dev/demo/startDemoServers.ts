import { startFakeNas, type FakeNas } from '../fakeNas'
import { DEMO_SERVERS, type DemoServer } from './demoServers'
import type { NasOptions } from '../nas/types'

const SETUPS: Record<DemoServer['name'], NasOptions> = {
  Home: {
    profile: '7.2',
    samples: 'home',
    packages: { SynologyDrive: 'running', CloudSync: 'running', HyperBackup: 'running' },
  },
  Office: {
    profile: '6.2',
    samples: 'office',
    packages: { CloudStation: 'running', HyperBackup: 'running' },
  },
}

interface DemoOptions {
  /** The interface to listen on. Loopback by default. */
  host?: string
  /** What to do when a server's usual port is busy. */
  whenBusy?: 'fail' | 'takeFreePort'
}

export interface RunningDemoServer extends DemoServer {
  url: string
  nas: FakeNas
}

export async function startDemoServers(
  options: DemoOptions = {},
): Promise<{ servers: RunningDemoServer[]; close: () => Promise<void> }> {
  const servers: RunningDemoServer[] = []
  async function close() {
    await Promise.all(servers.map(({ nas }) => nas.close()))
  }

  try {
    for (const server of DEMO_SERVERS) servers.push(await startDemoServer(server, options))
  } catch (error) {
    await close()
    throw error
  }
  return { servers, close }
}

async function startDemoServer(server: DemoServer, { host, whenBusy }: DemoOptions) {
  const options: NasOptions = {
    ...SETUPS[server.name],
    host,
    hostname: server.name,
    sessionIds: 'ordinary',
    logsRequests: false,
    onViolation: (message) => console.warn(`${server.name} flagged a request. ${message}`),
  }
  const nas = await startFakeNas({ ...options, port: server.port }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === 'EADDRINUSE' && whenBusy === 'takeFreePort') return startFakeNas(options)
      throw error
    },
  )
  for (const username of nas.accounts.keys()) nas.setPassword(username, server.password)
  return { ...server, port: nas.port, url: nas.url, nas }
}
