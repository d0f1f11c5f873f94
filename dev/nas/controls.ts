import { isApiNamed, matches, type Faults } from './faults'
import type { NasRequest } from './http/request'
import type { NasState } from './state'
import type { Api } from './types'

export interface Controls {
  /** The logged requests for an API, named whole or by its end, such as `FileStation.List`. */
  callsTo: (api: string, method?: string) => NasRequest[]
  /** Makes the next matching request fail, or as many as `times` says. */
  inject: Faults['inject']
  decideFaultsWith: Faults['decideWith']
  expireSessions: () => void
  revokeDeviceTokens: () => void
  /** Open sessions go on working. */
  setPassword: (username: string, password: string) => void
  /** Hands over the violations so far, for a test that expects them. */
  takeViolations: () => string[]
}

export function createControls(nas: NasState, apis: Api[], faults: Faults): Controls {
  // A misspelt name would match nothing, and let a test pass for the wrong reason.
  function checkApiName(name?: string): void {
    if (name !== undefined && !apis.some((api) => isApiNamed(api.name, name))) {
      throw new Error(`The fake NAS has no API named ${name}`)
    }
  }

  return {
    callsTo(api, method) {
      checkApiName(api)
      return nas.requests.filter((request) => matches(request, { api, method }))
    },
    inject(match, fault, times) {
      checkApiName(match.api)
      return faults.inject(match, fault, times)
    },
    decideFaultsWith: faults.decideWith,
    expireSessions: () => nas.sessions.clear(),
    revokeDeviceTokens: () => nas.trustedDevices.clear(),
    setPassword(username, password) {
      const account = nas.accounts.get(username)
      if (!account) throw new Error(`The fake NAS has no account named ${username}`)
      account.password = password
    },
    takeViolations: () => nas.violations.splice(0),
  }
}
