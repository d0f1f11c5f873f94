import { systemClock } from '@/lib/clock'
import type { NasClient } from '@/types/nasClient'

import { createNodeHttp } from '../../../dev/node/nodeHttp'
import { createClient } from '../../support/connect'
import { createNodeFiles } from '../../support/files/nodeFiles'

/** All that a harmless test may touch. It is filled in before each test. */
export interface Scratch {
  client: NasClient
  /** The local files that the client uploads from and downloads to. */
  files: ReturnType<typeof createNodeFiles>
  /** An empty folder on the NAS for this test alone. */
  folder: string
}

export async function signIn(url: string, { username, password, code = undefined }) {
  const files = createNodeFiles()
  const services = { ...files.services, http: createNodeHttp(), clock: systemClock }
  const client = createClient(url, { services })
  await client.login(username, password, code)
  return { client, files }
}
