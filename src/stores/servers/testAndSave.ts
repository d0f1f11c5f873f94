import { cancelledError, hasKind, NasError } from '@/lib/api/nasError'
import { appError } from '@/lib/errorCodes'
import { newAccount, refusalOf } from '@/lib/servers/account'
import { findDuplicate, joinAddresses } from '@/lib/servers/duplicates'
import type { ServerSubmission } from '@/lib/servers/form'
import { accessKey } from '@/lib/servers/serverRecord'
import { isAboutPassword } from '@/lib/servers/signInProblems'
import type { CoreDeps } from '@/stores/coreDeps'
import type { Account, Credential } from '@/types/credential'
import type { Server, ServerSettings } from '@/types/server'

import { type CertificateQuestion, createConnectionTest, type PassedTest } from './connectionTest'

export interface DuplicateQuestion {
  /** The saved server that is the same NAS and account. */
  duplicate: Server
  /** Its settings with the new addresses, or null if it cannot hold them. */
  joined: ServerSettings | null
}

export type DuplicateAnswer = 'join' | 'separate'

interface Request extends ServerSubmission {
  /** Shows the user a certificate, and resolves to whether they trust it. */
  askToTrust: (question: CertificateQuestion) => Promise<boolean>
  /** Without an answer, nothing is saved. */
  askAboutDuplicate: (question: DuplicateQuestion) => Promise<DuplicateAnswer | undefined>
  signal: AbortSignal
}

export interface SetupOutcome {
  /** That of the duplicate, if the address was added to one. */
  serverId: string
  /** Why the test failed, for a server that was saved anyway. */
  failure: unknown
}

/** Test & Save for one open form. When it rejects, the server is as it was. */
export type TestAndSave = (request: Request) => Promise<SetupOutcome>

interface TestResult extends Partial<PassedTest> {
  /** What to store if the server is saved. */
  credential: Credential
  failure: unknown
}

export function createTestAndSave(deps: CoreDeps, serverId: string): TestAndSave {
  const { servers, identities, credentials, toasts } = deps
  /** The last login that this form had refused, and the settings that it was tried with. */
  let refusal: { key: string; result: TestResult } | null = null
  let lastSeenEdit = servers.find(serverId)?.updatedAt
  const trustedHere = new Set<string>()

  /** Throws once for each edit from elsewhere, so that the form can show it. */
  function assertNotEditedElsewhere(): void {
    const server = servers.find(serverId)
    if (!server || server.updatedAt === lastSeenEdit) return
    lastSeenEdit = server.updatedAt
    throw appError('editedElsewhere')
  }

  async function review(request: Request, question: CertificateQuestion): Promise<void> {
    if (request.password === '') {
      const message = 'The server has a new certificate. Type the password again to review it.'
      throw new NasError('passwordNeeded', message)
    }
    const isTrusted = trustedHere.has(question.sha256) || (await request.askToTrust(question))
    if (!isTrusted) throw cancelledError()
    trustedHere.add(question.sha256)
  }

  async function test(request: Request): Promise<TestResult> {
    const { settings, signal } = request
    const server = servers.find(serverId)
    const knownPins = (server && (await credentials.read(server))?.pins) ?? {}
    const stored = await credentials.read({ ...settings, id: serverId })
    const account = accountToTry(request, stored?.account)
    const connectionTest = createConnectionTest(deps, settings, signal)
    let pins = settings.allowSelfSigned ? knownPins : {}
    try {
      pins = await connectionTest.gatherPins(pins, (question) => review(request, question))
      return { ...(await connectionTest.signIn({ account, pins })), failure: null }
    } catch (failure) {
      if (hasKind(failure, 'cancelled', 'passwordNeeded')) throw failure
      return { credential: { account: { ...account, refusal: refusalOf(failure) }, pins }, failure }
    } finally {
      connectionTest.close().catch(toasts.showError)
    }
  }

  /** If it was the stored password that DSM refused, the app must not send it again by itself. */
  async function noteRefusal(settings: ServerSettings, result: TestResult): Promise<void> {
    refusal = { key: accessKey(settings), result }
    const { account } = result.credential
    await credentials.accountStoreFor({ ...settings, id: serverId }).write(account)
  }

  function refusedBefore({ settings, password }: Request): TestResult | null {
    if (refusal?.key !== accessKey(settings)) return null
    return refusal.result.credential.account.password === password ? refusal.result : null
  }

  /** Resolves to the duplicate's id if the user chose to add this server's addresses to it. */
  async function offerDuplicate(request: Request, result: TestResult): Promise<string | null> {
    const nasIds = { ...identities.store.getState().nasIds, [serverId]: result.nasId }
    const saved = servers.store.getState().servers
    const duplicate = findDuplicate({ ...request.settings, id: serverId }, saved, nasIds)
    if (!duplicate) return null

    const joined = joinAddresses(duplicate, request.settings)
    const answer = await request.askAboutDuplicate({ duplicate, joined })
    if (!answer || request.signal.aborted) throw cancelledError()
    if (answer === 'separate' || !joined) return null

    const pins = { ...(await credentials.read(duplicate))?.pins, ...result.credential.pins }
    if (result.nasId) identities.learn(duplicate, result.nasId)
    await save(deps, duplicate.id, joined, {
      ...result,
      credential: { ...result.credential, pins },
    })
    return duplicate.id
  }

  return async (request) => {
    const { settings, saveAnyway, signal } = request
    assertNotEditedElsewhere()
    // Each failed login counts towards DSM's Auto Block, so saving one anyway does not repeat it.
    const result = (saveAnyway && refusedBefore(request)) || (await test(request))
    const { failure } = result
    if (hasKind(failure, 'loginRefused')) await noteRefusal(settings, result)
    if (signal.aborted) throw cancelledError()
    if (failure && !saveAnyway) throw failure

    const isNew = !servers.find(serverId)
    const duplicateId = isNew && !failure ? await offerDuplicate(request, result) : null
    if (duplicateId) return { serverId: duplicateId, failure }

    assertNotEditedElsewhere()
    await save(deps, serverId, settings, result)
    lastSeenEdit = servers.find(serverId)?.updatedAt
    return { serverId, failure }
  }
}

async function save(
  { servers, identities, credentials, connections }: CoreDeps,
  serverId: string,
  settings: ServerSettings,
  { credential, nasId, failure, copyCachesTo }: TestResult,
): Promise<void> {
  const before = servers.find(serverId)
  const after = { ...settings, id: serverId }
  // A new password alone is no edit, and must not outrank a real one on another device.
  const isUnchanged = before?.name === settings.name && accessKey(before) === accessKey(settings)
  const saveServer = async () => (isUnchanged ? undefined : servers.save(serverId, settings))
  const storedAccount = before && (await credentials.read(before))?.account
  const hasWorkingPassword = storedAccount && !isAboutPassword(storedAccount.refusal)

  // Learnt first, so that a new address of the same NAS is never in doubt.
  if (nasId !== undefined) identities.learn(after, nasId)
  if (hasWorkingPassword && hasKind(failure, 'loginRefused')) await saveServer()
  else await credentials.writeWith(after, credential, saveServer)
  copyCachesTo?.(serverId)
  connections.wake(serverId)
}

/** `stored` exists only if the address and username are still the ones that it was typed for. */
function accountToTry({ settings, password }: Request, stored?: Account): Account {
  if (password !== '') {
    return { ...newAccount(settings.username, password), deviceToken: stored?.deviceToken ?? null }
  }
  if (stored && !isAboutPassword(stored.refusal)) return { ...stored, refusal: null }
  throw new NasError('passwordNeeded', 'Type the password again to use it with these settings.')
}
