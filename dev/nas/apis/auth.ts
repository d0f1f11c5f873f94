import { ONE_TIME_CODES, type Account } from '../accounts'
import { findSession } from '../authenticate'
import { DsmError, successReply, type RawReply } from '../http/replies'
import type { Feature, OpenCall } from '../types'

const AUTO_BLOCK_WINDOW_MS = 5 * 60_000
const APPLICATIONS = ['FileStation', 'DownloadStation']
const REFUSALS_FOR_ANY_PASSWORD = [401, 406]

export interface Logins {
  /** When each wrong password or code came. */
  failedAt: number[]
  isBlocked: boolean
  unusedCodes: Set<string>
}

export function createAuth(): Feature<Logins> {
  const logins: Logins = { failedAt: [], isBlocked: false, unusedCodes: new Set(ONE_TIME_CODES) }
  return {
    controls: logins,
    apis: [
      {
        name: 'SYNO.API.Auth',
        endpoints: {
          '6.2': { path: 'auth.cgi', minVersion: 1, maxVersion: 6 },
          '7.2': { path: 'entry.cgi', minVersion: 1, maxVersion: 7 },
        },
        format: 'bare',
        openMethods: { login: (call) => login(call, logins), logout },
      },
    ],
  }
}

function login(call: OpenCall, logins: Logins): RawReply {
  if (call.nas.profile === '7.2' && call.version < 3) throw new DsmError(103)
  if (logins.isBlocked) throw new DsmError(407)

  const account = checkPassword(call, logins)
  checkApplication(call, account)
  if (account.hasTwoFactor && !isTrustedDevice(call, account)) checkCode(call, logins)
  return openSession(call, account)
}

function logout({ nas, request }: OpenCall): void {
  const session = findSession(nas, 'bare', request)
  if (session) nas.sessions.delete(session.sid)
}

function checkPassword(call: OpenCall, logins: Logins): Account {
  const account = call.nas.accounts.get(call.params.text('account', '').toLowerCase())
  const refusal = account?.refusal
  if (refusal && REFUSALS_FOR_ANY_PASSWORD.includes(refusal)) throw new DsmError(refusal)
  if (account?.password !== call.params.text('passwd', '')) {
    countFailure(call, logins)
    throw new DsmError(400)
  }
  if (refusal) throw new DsmError(refusal)
  return account
}

function checkApplication({ params }: OpenCall, account: Account): void {
  const isAllowed = params.has('session')
    ? account.isAdmin || APPLICATIONS.includes(params.text('session'))
    : !account.needsSessionName
  if (!isAllowed) throw new DsmError(402)
}

function isTrustedDevice({ nas, params }: OpenCall, account: Account): boolean {
  const device = nas.trustedDevices.get(params.text('device_id', ''))
  return (
    device?.username === account.username && device.deviceName === params.text('device_name', '')
  )
}

function checkCode(call: OpenCall, logins: Logins): void {
  const { nas, params } = call
  const code = params.text('otp_code', '')
  if (!code) {
    const challenge = { token: nas.secrets.issue(), types: [{ type: 'otp' }] }
    throw new DsmError(403, nas.profile === '7.2' ? challenge : undefined)
  }
  if (!logins.unusedCodes.delete(code)) {
    countFailure(call, logins)
    throw new DsmError(404)
  }
}

function countFailure({ nas }: OpenCall, logins: Logins): void {
  const now = nas.clock.now()
  logins.failedAt.push(now)
  const recent = logins.failedAt.filter((time) => now - time < AUTO_BLOCK_WINDOW_MS)
  logins.isBlocked = recent.length >= nas.switches.autoBlockAfter
}

function openSession(call: OpenCall, account: Account): RawReply {
  const { nas, params, version } = call
  const sid = nas.secrets.issue()
  const wantsToken = version >= 6 && params.text('enable_syno_token', 'no') === 'yes'
  const token = wantsToken && !nas.switches.issuesNoToken ? nas.secrets.issue() : undefined
  nas.sessions.set(sid, { sid, token, account, loginVersion: version })

  const data = { is_portal_port: false, sid, synotoken: token, ...deviceFields(call, account) }
  const setsCookie = params.text('format', 'cookie') === 'cookie'
  return successReply(data, setsCookie ? { 'Set-Cookie': `id=${sid};path=/;HttpOnly` } : {})
}

function deviceFields({ nas, params, version }: OpenCall, { username }: Account): object {
  const deviceToken = nas.secrets.issue()
  const isAsked = params.has('otp_code') && params.text('enable_device_token', 'no') === 'yes'
  const isTrusted = version >= 6 && isAsked
  if (isTrusted) {
    nas.trustedDevices.set(deviceToken, { username, deviceName: params.text('device_name', '') })
  }
  if (version < 7) return isTrusted ? { did: deviceToken } : {}

  // Version 7 always returns a device token, even one that cannot replace a one-time code.
  const presented = params.text('device_id', '')
  const isKept = !isTrusted && nas.trustedDevices.has(presented)
  return { account: username, device_id: isKept ? presented : deviceToken, ik_message: '' }
}
