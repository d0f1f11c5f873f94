import * as v from 'valibot'

import { hasCode, hasKind, NasError } from '@/lib/api/nasError'
import { sendRequest } from '@/lib/api/sendRequest'
import type { Account, AccountStore, Session } from '@/types/credential'
import type { Http } from '@/types/http'

import type { ApiList, Catalog } from './catalog'
import { formPost, type Params } from './encode'
import { readReply } from './reply'
import type { Transport } from './transport'

/** Asks the user for the one-time code. Resolves to null if they cancel. */
export type AskForCode = (question: { lastWasWrong: boolean }) => Promise<string | null>

/** The account with its new session, and anything else that the login's reply changed. */
type SignedIn = Account & { session: Session }

export type SignIn = (account: Account, code?: string) => Promise<SignedIn>

/** Limits the logins that do not succeed. */
export interface LoginLimiter {
  assertAllowed: () => void
  /** Runs the login if it is allowed, and counts it unless it succeeds. */
  attempt: <Reply>(login: () => Promise<Reply>) => Promise<Reply>
}

interface Options {
  http: Http
  transport: Transport
  catalog: Catalog
  askForCode: AskForCode
  loginLimiter?: LoginLimiter
}

// DSM ties a device token to this name, so changing it would ask every user for a new code.
const DEVICE_NAME = 'Farbay'
const PERMISSION_DENIED = 402
const CODE_NEEDED = 403

const loginSchema = v.object({
  sid: v.string(),
  synotoken: v.optional(v.string()),
  // The device token is `did` in version 6 and `device_id` in version 7.
  did: v.optional(v.string()),
  device_id: v.optional(v.string()),
})

export function createSignIn({
  http,
  transport,
  catalog,
  askForCode,
  loginLimiter,
}: Options): SignIn {
  async function sendLogin(account: Account, code?: string): Promise<SignedIn> {
    const endpoint = await catalog.endpoint('SYNO.API.Auth')
    const params = loginParams(account, code)
    const login = () =>
      transport.login({ ...endpoint, method: 'login' }, async (route) => {
        const request = formPost({ route, session: null, endpoint, method: 'login', params })
        return readReply(endpoint.api, await sendRequest(http, request), loginSchema)
      })
    const reply = await (loginLimiter ? loginLimiter.attempt(login) : login())
    const issuedToken = reply.device_id ?? reply.did ?? null
    const carrier = account.session?.carrier ?? 'cookie'
    return {
      ...account,
      deviceToken: code ? issuedToken : account.deviceToken,
      session: { id: reply.sid, token: reply.synotoken ?? null, carrier },
    }
  }

  async function answerChallenges(account: Account, code?: string): Promise<SignedIn> {
    try {
      return await sendLogin(account, code)
    } catch (error) {
      if (hasCode(error, PERMISSION_DENIED) && !account.namesApplication) {
        return answerChallenges({ ...account, namesApplication: true }, code)
      }
      if (!hasKind(error, 'codeNeeded')) throw error

      const nextCode = await askForCode({ lastWasWrong: code !== undefined })
      if (nextCode === null) throw error
      return answerChallenges({ ...account, deviceToken: null }, nextCode)
    }
  }

  return async (account, code) => {
    loginLimiter?.assertAllowed()
    // A DSM update ends every session, so this is the moment when a stored list can be stale.
    assertSupported(await catalog.discover())
    return answerChallenges(account, code)
  }
}

/** The password was right, and DSM wants the login again with something more. */
export function isChallenge(error: unknown): boolean {
  return hasCode(error, PERMISSION_DENIED, CODE_NEEDED)
}

/** Ends the stored session, if there is one. It never signs in to do so. */
export async function signOut(
  { http, transport, catalog }: Pick<Options, 'http' | 'transport' | 'catalog'>,
  accountStore: AccountStore,
): Promise<void> {
  const session = (await accountStore.read())?.session
  if (!session) return
  const endpoint = await catalog.endpoint('SYNO.API.Auth')
  await transport.write({ ...endpoint, method: 'logout' }, (route) =>
    sendRequest(http, formPost({ route, session, endpoint, method: 'logout' })),
  )
}

function assertSupported(apis: ApiList): void {
  const authVersion = apis['SYNO.API.Auth']?.maxVersion ?? 0
  const listVersion = apis['SYNO.FileStation.List']?.maxVersion ?? 0
  if (authVersion < 6 || listVersion < 2) {
    throw new NasError('unavailable', 'Farbay needs DSM 6.2 or later, with File Station.')
  }
}

function loginParams(account: Account, code?: string): Params {
  const common = {
    account: account.username,
    passwd: account.password,
    // A login that names no application serves File Station and Download Station alike.
    session: account.namesApplication ? 'FileStation' : undefined,
    enable_syno_token: 'yes',
  }
  if (code) {
    return { ...common, otp_code: code, enable_device_token: 'yes', device_name: DEVICE_NAME }
  }
  if (account.deviceToken) {
    return { ...common, device_id: account.deviceToken, device_name: DEVICE_NAME }
  }
  // The first login names no application, because that breaks two-factor logins on DSM 7.0.1.
  return { ...common, format: 'sid' }
}
