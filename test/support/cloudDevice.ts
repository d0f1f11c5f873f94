import type { Services } from '@/types/services'

import type { createMemoryCloud } from './memoryCloud'
import { startCore } from './startCore'
import { createTestPhone } from './testPhone'

export type CloudDevice = Awaited<ReturnType<typeof startDevice>>

/** The app, running on a phone that is signed in to this cloud account. */
export async function startDevice(
  cloud: ReturnType<typeof createMemoryCloud>,
  overrides: Partial<Services> = {},
) {
  const link = cloud.connect()
  const phone = createTestPhone({ syncStore: link, ...overrides })
  const device = {
    link,
    phone,
    core: await startCore(phone),
    sync: () => device.core.cloudSync.syncNow(),
    status: () => device.core.cloudSync.store.getState().status,
    names: () =>
      device.core.servers.store
        .getState()
        .servers.map(({ name }) => name)
        .sort(),
    async restart() {
      device.core.lifecycle.stop()
      device.core = await startCore(phone)
    },
  }
  await device.sync()
  return device
}

/** Two rounds carry the last device's changes to the first. */
export async function syncAll(...devices: CloudDevice[]) {
  for (const device of [...devices, ...devices]) await device.sync()
}
