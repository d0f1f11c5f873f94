import { delay } from 'es-toolkit'

import type { NasClient } from '@/types/nasClient'

/** Polls quickly at first, which suits the fake, and then at a pace that suits a real NAS. */
export async function waitForJob(client: NasClient, id: string) {
  for (let intervalMs = 1; ; intervalMs = Math.min(intervalMs * 4, 1000)) {
    const status = await client.jobStatus(id)
    if (status.state !== 'running') return status
    await delay(intervalMs)
  }
}

export async function runJob(client: NasClient, ...job: Parameters<NasClient['startJob']>) {
  return waitForJob(client, await client.startJob(...job))
}
