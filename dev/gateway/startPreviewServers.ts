import { createDemoNetwork } from './demoNetwork'
import { GATEWAY_PORT } from './protocol'
import { startGateway } from './startGateway'
import { startDemoInternet } from '../demo/startDemoInternet'
import { type RunningDemoServer, startDemoServers } from '../demo/startDemoServers'

/** Starts all that the dev entry talks to. Only the fake NAS servers listen on `host`. */
export async function startPreviewServers(
  host?: string,
): Promise<{ servers: RunningDemoServer[]; close: () => Promise<void> }> {
  const demo = await startDemoServers({ host })
  const internet = await startDemoInternet(demo.servers)
  const nasPorts = demo.servers.map((server) => server.port)
  const gateway = await startGateway(createDemoNetwork(internet, nasPorts), GATEWAY_PORT)

  return {
    servers: demo.servers,
    async close() {
      await Promise.all([gateway.close(), internet.close(), demo.close()])
    },
  }
}
