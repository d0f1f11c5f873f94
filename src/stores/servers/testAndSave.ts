import { cancelledError, hasKind, NasError } from '@/lib/api/nasError'
import { newAccount } from '@/lib/servers/account'
import type { ServerSubmission } from '@/lib/servers/form'
import { accessKey } from '@/lib/servers/serverRecord'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Account, Credential } from '@/types/credential'
import type { ServerSettings } from '@/types/server'

import {
  type CertificateQuestion,
  type ConnectionTest,
  createConnectionTest,
} from './connectionTest'

interface Request extends ServerSubmission {
  /** Shows the user a certificate, and resolves to whether they trust it. */
  askToTrust: (question: CertificateQuestion) => Promise<boolean>
  signal: AbortSignal
}

export type SetupOutcome = 'signedIn' | 'savedAnyway'

/** Test & Save for one open form. When it rejects, the server is as it was. */
export type TestAndSave = (request: Request) => Promise<SetupOutcome>

interface TestResult {
  /** What to store if the server is saved. */
  credential: Credential
  failure: unknown
}

export function createTestAndSave(deps: CoreDeps, serverId: string): TestAndSave {
  const { servers, credentials, connections, toasts } = deps
  /** The last login that this form had refused, and the settings that it was tried with. */
  let refusal: { key: string; credential: Credential } | null = null
  const trustedHere = new Set<string>()

  async function review(request: Request, question: CertificateQuestion): Promise<void> {
    if (request.password === '') {
      const message = 'The server has a new certificate. Type the password again to review it.'
      throw new NasError('passwordNeeded', message)
    }
    const isTrusted = trustedHere.has(question.sha256) || (await request.askToTrust(question))
    if (!isTrusted) throw cancelledError()
    trustedHere.add(question.sha256)
  }

  async function test(connectionTest: ConnectionTest, request: Request): Promise<TestResult> {
    const server = servers.find(serverId)
    const knownPins = (server && (await credentials.read(server))?.pins) ?? {}
    const stored = await credentials.read({ ...request.settings, id: serverId })
    const account = accountToTry(request, stored?.account)
    let pins = request.settings.allowSelfSigned ? knownPins : {}
    try {
      pins = await connectionTest.gatherPins(pins, (question) => review(request, question))
      const signedIn = await connectionTest.signIn({ account, pins })
      return { credential: { account: signedIn, pins }, failure: null }
    } catch (failure) {
      if (hasKind(failure, 'cancelled', 'passwordNeeded')) throw failure
      const refused = hasKind(failure, 'loginRefused', 'codeNeeded')
      return { credential: { account: { ...account, refused }, pins }, failure }
    }
  }

  /** If it was the stored password that DSM refused, the app must not send it again by itself. */
  async function noteRefusal(settings: ServerSettings, credential: Credential): Promise<void> {
    refusal = { key: accessKey(settings), credential }
    const owner = { ...settings, id: serverId }
    const stored = await credentials.read(owner)
    if (stored?.account.password !== credential.account.password) return
    await credentials.write(owner, { ...stored, account: credential.account })
  }

  function refusedBefore({ settings, password }: Request): Credential | null {
    if (refusal?.key !== accessKey(settings)) return null
    return refusal.credential.account.password === password ? refusal.credential : null
  }

  async function save(settings: ServerSettings, credential: Credential): Promise<void> {
    const server = servers.find(serverId)
    // A new password alone is no edit, and must not outrank a real one on another device.
    const isUnchanged = server?.name === settings.name && accessKey(server) === accessKey(settings)
    if (!isUnchanged) await servers.save(serverId, settings)
    await credentials.write({ ...settings, id: serverId }, credential)
    connections.retry(serverId)
  }

  return async (request) => {
    const { settings, saveAnyway, signal } = request
    // Each failed login counts towards DSM's Auto Block, so saving one anyway does not repeat it.
    const refused = saveAnyway ? refusedBefore(request) : null
    if (refused) {
      await save(settings, refused)
      return 'savedAnyway'
    }

    const connectionTest = createConnectionTest(deps, settings, signal)
    const { credential, failure } = await test(connectionTest, request).finally(() => {
      connectionTest.close().catch(toasts.showError)
    })
    if (hasKind(failure, 'loginRefused')) await noteRefusal(settings, credential)
    if (failure && !saveAnyway) throw failure

    await save(settings, credential)
    connectionTest.copyCachesTo(serverId)
    return failure ? 'savedAnyway' : 'signedIn'
  }
}

/** `stored` exists only if the address and username are still the ones that it was typed for. */
function accountToTry({ settings, password }: Request, stored?: Account): Account {
  if (password !== '') {
    return { ...newAccount(settings.username, password), deviceToken: stored?.deviceToken ?? null }
  }
  if (stored && !stored.refused) return stored
  throw new NasError('passwordNeeded', 'Type the password again to use it with these settings.')
}
