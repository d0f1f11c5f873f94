import { SELF_SIGNED_ADDRESS } from './selfSignedAddress'
import type { RunningDemoServer } from './startDemoServers'
import { startFakeQuickConnect } from '../quickConnect/fakeQuickConnect'
import { createCertificate } from '../tls/certificates'
import { type FakeInternet, startFakeInternet } from '../tls/fakeInternet'

/** Gives the Home server a relay ID, and the Office server a self-signed HTTPS address. */
export async function startDemoInternet(servers: RunningDemoServer[]): Promise<FakeInternet> {
  const internet = await startFakeInternet()
  for (const { name, nas } of servers) {
    if (name === 'Home') {
      await startFakeQuickConnect(internet, nas)
    } else {
      await internet.serve(SELF_SIGNED_ADDRESS, nas.listener, await createCertificate(['synology']))
    }
  }
  return internet
}
