import { setImmediate as nextTurn } from 'node:timers/promises'

import type { Http } from '@/types/http'

import type { RunLog } from './runLog'

const WRONG_PASSWORD = '"code":400'
const TURNS_TO_WRITE_THE_KEYCHAIN = 20

/** Records each login. A refusal counts only if the app got it and had time to store it. */
export function watchLogins(http: Http, log: RunLog, killed: AbortSignal): Http {
  async function survivesKeychainWrite(): Promise<boolean> {
    for (let turn = 0; turn < TURNS_TO_WRITE_THE_KEYCHAIN; turn += 1) await nextTurn()
    return !killed.aborted
  }

  return async (request) => {
    const params = new URLSearchParams(request.body)
    const password = params.get('passwd')
    if (password === null) return http(request)

    const login = { password, oneTimeCode: params.get('otp_code'), wasRefused: false }
    log.logins.push(login)
    const response = await http(request)
    if (response.body.includes(WRONG_PASSWORD)) {
      void survivesKeychainWrite().then((isAlive) => (login.wasRefused = isAlive))
    }
    return response
  }
}
