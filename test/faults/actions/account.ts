import { hasKind } from '@/lib/api/nasError'
import { needsPassword } from '@/stores/servers/credentialsStore'
import { createTestAndSave } from '@/stores/servers/testAndSave'

import type { Action } from './scene'
import { passwordOf } from '../world/servers'
import type { World } from '../world/world'

export const switchServer: Action = async ({ world, core, server }) => {
  core.activateServer(world.servers.find((other) => other !== server)!.id)
}

/** For each server that shows "Password needed". */
export async function typeNewPasswords({ app, servers, ledger }: World): Promise<void> {
  const { core } = app
  for (const server of servers) {
    const settings = core.servers.find(server.id)!
    if (!needsPassword(core.credentials.store.getState(), settings)) continue
    ledger.note('User', 'type the new password', server.name)
    const testAndSave = createTestAndSave(core, server.id)
    await testAndSave({
      settings,
      password: passwordOf(server),
      saveAnyway: false,
      askToTrust: async () => false,
      signal: core.lifecycle.signal,
    })
  }
}

/** After a session is refused twice running, transfers show "Sign in failed" and wait for Retry. */
export function retryFailedSignIns({ app: { core }, servers, ledger }: World): void {
  for (const { id, name } of servers) {
    if (!hasKind(core.transfers.waitReasons.getState()[id], 'signInFailed')) continue
    ledger.note('User', 'retry after "Sign in failed"', name)
    core.connections.retry(id)
  }
}
