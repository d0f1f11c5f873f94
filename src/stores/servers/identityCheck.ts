import { noop } from 'es-toolkit'

import type { CallGuard } from '@/lib/api/dsm/core/identity'
import { appError } from '@/lib/errorCodes'
import { singleFlight } from '@/lib/singleFlight'
import type { Server } from '@/types/server'

import type { Identities } from './identitiesStore'

interface IdentityCheck {
  guardCall: CallGuard
  beforeWrite: () => Promise<void>
  onSignIn: () => void
}

/**
 * Every call to a server passes through this, so no work can reach a NAS or an account that it was
 * not meant for. The refusal is transient, and work waits as it would for a password.
 */
export function createIdentityCheck(
  identities: Identities,
  server: Server,
  readNasId: () => Promise<string | null>,
): IdentityCheck {
  // Another NAS can take over an address, and it shows only in that a new sign-in is needed. A stored
  // session proves nothing, since the app may have ended between that sign-in and its check.
  let isSessionChecked = false
  // A read checks only after a sign-in or while the NAS is unknown, so a launch costs no request.
  let checksAfterCall = identities.nasIdOf(server.id) === null

  const identify = singleFlight(async () => {
    identities.learn(server, await readNasId())
    isSessionChecked = true
    checksAfterCall = false
  })

  function assertUnchanged(): void {
    if (identities.changeOf(server.id)) throw appError('serverChanged')
  }

  return {
    async guardCall(call) {
      if (identities.changeOf(server.id) === 'unchecked') await identify()
      assertUnchanged()
      const result = await call()
      // The caller does not wait for this. If it fails, the next call tries again.
      if (checksAfterCall) identify().catch(noop)
      return result
    },

    async beforeWrite() {
      if (!isSessionChecked) await identify()
      assertUnchanged()
    },

    onSignIn() {
      isSessionChecked = false
      checksAfterCall = true
    },
  }
}
