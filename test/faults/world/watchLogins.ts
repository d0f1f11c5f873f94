import { setImmediate as nextTurn } from 'node:timers/promises'

import type { Http } from '@/types/http'

import type { Ledger } from './ledger'

const WRONG_PASSWORD = '"code":400'
const TURNS_TO_WRITE_THE_KEYCHAIN = 20

/** Notes each login. No app can know of a refusal that was lost on the way, or that it died hearing. */
export function watchLogins(http: Http, ledger: Ledger, killed: AbortSignal): Http {
  async function survivesAMoment(): Promise<boolean> {
    for (let turn = 0; turn < TURNS_TO_WRITE_THE_KEYCHAIN; turn += 1) await nextTurn()
    return !killed.aborted
  }

  return async (request) => {
    const password = new URLSearchParams(request.body).get('passwd')
    if (password === null) return http(request)

    const login = { password, wasRefused: false }
    ledger.logins.push(login)
    const response = await http(request)
    if (response.body.includes(WRONG_PASSWORD)) {
      void survivesAMoment().then((isAlive) => (login.wasRefused = isAlive))
    }
    return response
  }
}
