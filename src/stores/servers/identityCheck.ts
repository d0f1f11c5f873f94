import { noop } from 'es-toolkit'

import type { CallGuard } from '@/lib/api/dsm/core/identity'
import { appError } from '@/lib/errorCodes'
import { singleFlight } from '@/lib/singleFlight'
import type { Server } from '@/types/server'

import type { Identities } from './identitiesStore'

interface IdentityCheck {
  guardCall: CallGuard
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
  let isDue = identities.nasIdOf(server.id) === null

  const identify = singleFlight(async () => {
    identities.learn(server, await readNasId())
    isDue = false
  })

  return {
    async guardCall(call) {
      if (identities.changeOf(server.id) === 'unchecked') await identify()
      if (identities.changeOf(server.id)) throw appError('serverChanged')
      const result = await call()
      // The caller does not wait for this. If it fails, the next call tries again.
      if (isDue) identify().catch(noop)
      return result
    },

    onSignIn() {
      isDue = true
    },
  }
}
