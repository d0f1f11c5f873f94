import { hasKind } from '@/lib/api/nasError'
import { needsPassword } from '@/stores/servers/credentialsStore'
import { createTestAndSave } from '@/stores/servers/testAndSave'

import type { Action } from './context'
import type { Environment } from '../environment/createEnvironment'
import { passwordOf } from '../environment/servers'

export const switchServer: Action = async ({ env, core, server }) => {
  core.activateServer(env.servers.find((other) => other !== server)!.id)
}

/** Enters the current password for each server that asks for it. */
export async function typeNewPasswords({ app, servers, log }: Environment): Promise<void> {
  const { core } = app
  for (const server of servers) {
    const settings = core.servers.find(server.id)!
    if (!needsPassword(core.credentials.store.getState(), settings)) continue
    log.addEvent('User', 'type the new password', server.name)
    const testAndSave = createTestAndSave(core, server.id)
    await testAndSave({
      settings,
      password: passwordOf(server),
      saveAnyway: false,
      askToTrust: async () => false,
      askAboutTwin: async () => undefined,
      signal: core.lifecycle.signal,
    })
  }
}

/** After a session is refused twice running, transfers show "Sign in failed" and wait for Retry. */
export function retryFailedSignIns({ app: { core }, servers, log }: Environment): void {
  for (const { id, name } of servers) {
    if (!hasKind(core.transfers.waitReasons.getState()[id], 'signInFailed')) continue
    log.addEvent('User', 'retry after "Sign in failed"', name)
    core.connections.retry(id)
  }
}
