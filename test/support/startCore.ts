import { createCore } from '@/stores/createCore'

import { afterTest } from './cleanup'
import { saveServer, type ServerChoices } from './saveServer'
import { createTestPhone } from './testPhone'

/** The app without its screens. For a restart, stop it and start another on the same phone. */
export async function startCore(phone = createTestPhone()) {
  afterTest(phone.files.dispose)
  const core = createCore(phone.services)
  afterTest(core.lifecycle.stop)
  await core.lifecycle.start()
  return core
}

export async function startCoreWith(nas: { url: string }, choices?: ServerChoices) {
  const phone = createTestPhone()
  const serverId = await saveServer(phone, nas, choices)
  const core = await startCore(phone)
  return { phone, core, serverId, client: core.connections.clientFor(serverId) }
}
