import { noop, pickBy } from 'es-toolkit'
import * as v from 'valibot'

import { isChallenge, type LoginLimiter } from '@/lib/api/dsm/core/signIn'
import { appError } from '@/lib/errorCodes'
import { md5Hex } from '@/lib/md5'
import { describeAddress } from '@/lib/servers/describeServer'
import type { StorageRegistry } from '@/lib/storage/storageRegistry'
import type { Clock } from '@/types/device'
import type { ServerAccess } from '@/types/server'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS

// By default DSM's Auto Block bans an address, for good, after ten failed logins in five minutes.
const LIMITS_WHEN_ASKED = [{ failures: 6, withinMs: 5 * MINUTE_MS }]
const LIMITS_UNASKED = [
  { failures: 2, withinMs: MINUTE_MS },
  { failures: 3, withinMs: 5 * MINUTE_MS },
  { failures: 6, withinMs: HOUR_MS },
]

/**
 * Gives the limiter of one address, which its accounts and the server form share. `askedAt` tells
 * when the user last asked for a login. The first login after that has the higher limit.
 */
export type LoginLimiterFor = (access: ServerAccess, askedAt: () => number) => LoginLimiter

export function createLoginLimiters(
  storageRegistry: StorageRegistry,
  clock: Clock,
): LoginLimiterFor {
  let failureTimes: Record<string, number[] | undefined> = {}
  const stored = storageRegistry.register<typeof failureTimes>({
    key: 'failedLogins',
    label: 'record of failed sign-ins',
    version: 1,
    schema: v.record(v.string(), v.array(v.number())),
    isCache: true,
    onLoad: (loaded) => (failureTimes = loaded),
  })

  // A time in the future means that the clock was set back, which must not lengthen a wait by much.
  const within = (times: number[] | undefined, spanMs: number) =>
    (times ?? []).filter((time) => Math.abs(clock.now() - time) < spanMs)

  /** A full disk must not stop a login, and memory still keeps the count. */
  function save(key: string, times: number[]): Promise<void> {
    const next = { ...failureTimes, [key]: times }
    failureTimes = pickBy(next, (each) => within(each, HOUR_MS).length > 0)
    return stored.save(failureTimes).catch(noop)
  }

  return (access, askedAt) => {
    const key = md5Hex(describeAddress(access))
    const recentFailures = () => within(failureTimes[key], HOUR_MS)

    function assertAllowed(): void {
      const times = recentFailures()
      const limits = times.every((time) => time < askedAt()) ? LIMITS_WHEN_ASKED : LIMITS_UNASKED
      if (limits.some(({ failures, withinMs }) => within(times, withinMs).length >= failures)) {
        throw appError('tooManyLogins')
      }
    }

    return {
      assertAllowed,
      async attempt(login) {
        assertAllowed()
        // It counts as failed until it is known to have succeeded, since its answer may never come.
        await save(key, [...recentFailures(), clock.now()])
        try {
          const reply = await login()
          void save(key, [])
          return reply
        } catch (error) {
          if (isChallenge(error)) void save(key, recentFailures().slice(0, -1))
          throw error
        }
      },
    }
  }
}
