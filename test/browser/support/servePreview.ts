import { createServer } from 'node:http'

import sirv from 'sirv'

import { PREVIEW_FOLDER } from './exportPreview'
import type { FakeNas } from '../../../dev/fakeNas'
import { startPreviewServers } from '../../../dev/gateway/startPreviewServers'
import { listen, LOOPBACK } from '../../../dev/node/listen'

export interface Preview {
  url: string
  home: FakeNas
  office: FakeNas
  close: () => Promise<void>
}

/** Serves the exported dev entry, with fresh demo servers behind it. */
export async function servePreview(): Promise<Preview> {
  const fakes = await startPreviewServers()
  const site = await listen(createServer(sirv(PREVIEW_FOLDER)))
  const [home, office] = fakes.servers.map((server) => server.nas)
  return {
    url: `http://${LOOPBACK}:${site.port}`,
    home,
    office,
    async close() {
      await Promise.all([site.close(), fakes.close()])
    },
  }
}
