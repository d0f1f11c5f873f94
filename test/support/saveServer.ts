import { newAccount } from '@/lib/servers/account'
import { createCoreDeps } from '@/stores/coreDeps'
import type { ServerSettings } from '@/types/server'

import { accessTo } from './connect'
import type { TestPhone } from './testPhone'
import { ACCOUNTS } from '../../dev/fakeNas'

export type ServerChoices = Partial<ServerSettings> & { password?: string }

/**
 * Leaves a server and its password on the phone, as an earlier run of the app would have.
 * The first one becomes active. Resolves to its id.
 */
export async function saveServer(
  phone: TestPhone,
  nas: { url: string },
  choices: ServerChoices = {},
) {
  const { username, password, ...settings } = { name: 'Home', ...ACCOUNTS.owner, ...choices }
  const server = { ...accessTo(nas.url, username), ...settings }
  const id = phone.services.createId()

  const { lifecycle, credentials, servers, prefs } = createCoreDeps(phone.services)
  await lifecycle.start()
  prefs.set({ activeServerId: prefs.store.getState().activeServerId ?? id })
  await credentials.write({ ...server, id }, { account: newAccount(username, password), pins: {} })
  await servers.save(id, server)
  lifecycle.stop()
  return id
}
