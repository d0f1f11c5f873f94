import type { NasClient } from '@/types/nasClient'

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
  const client = createClient(url, { services: files.services })
  await client.login(username, password, code)
  return { client, files }
}
