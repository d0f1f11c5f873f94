import { randomUUID } from 'node:crypto'

import { hasKind } from '@/lib/api/nasError'
import { isAboutCode } from '@/lib/servers/signInProblems'
import { findSignInProblem, needsPassword } from '@/stores/servers/credentialsStore'
import { createTestAndSave } from '@/stores/servers/testAndSave'

import type { Action } from './context'
import { PASSWORD_MARK } from '../../support/secrets'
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
      askAboutDuplicate: async () => undefined,
      signal: core.lifecycle.signal,
    })
  }
}

/** Answers each prompt for a one-time code. Every third code is mistyped. */
export function typeCodes({ app, servers, log }: Environment): void {
  for (const { id, serverName, answer } of app.core.codePrompts.store.getState().waiting) {
    const code = `${PASSWORD_MARK} for once ${randomUUID()}`
    const isRight = id % 3 !== 0
    if (isRight) servers.find(({ name }) => name === serverName)!.nas.logins.unusedCodes.add(code)
    log.addEvent('User', isRight ? 'type a one-time code' : 'mistype a one-time code', serverName)
    answer(code)
  }
}

/** Taps Retry wherever the app waits for that: after a failed sign-in, for a code, or for room. */
export function retryIfAsked({ app: { core }, servers, log }: Environment): void {
  for (const { id, name } of servers) {
    const problem = findSignInProblem(core.credentials.store.getState(), core.servers.find(id)!)
    const isAsked =
      hasKind(core.transfers.waitReasons.getState()[id], 'signInFailed') ||
      (problem && isAboutCode(problem)) ||
      core.transfers.noRoomReasons.getState()[id]
    if (!isAsked) continue
    log.addEvent('User', 'retry a server', name)
    core.connections.retry(id)
  }
}
