import { compact, uniq } from 'es-toolkit'

import { NasError } from '@/lib/api/nasError'
import type { RouteContext } from '@/lib/api/route/routeContext'
import { withDeadline } from '@/lib/waiting'
import type { DirectoryLocation } from '@/types/router'

import { askDirectory, isDirectoryHost } from './askDirectory'
import type { ServerInfo } from './serverInfo'

/** China has a directory of its own, and often cannot reach the other one. */
const GLOBAL_HOSTS = ['global.quickconnect.to', 'global.quickconnect.cn']
/** DSM 6 may be listed only under the second name. */
const SERVICES = ['mainapp_https', 'dsm_portal_https']
const MAX_HOSTS = 8
const NOT_LISTED_HERE = 4

export interface DirectoryEntry {
  info: ServerInfo
  listing: DirectoryLocation
}

interface Misses {
  errorNumbers: number[]
  silentHosts: string[]
}

/** Finds the directory's entry for a relay ID, or the reason why there is none. */
export async function findDirectoryEntry(
  context: RouteContext,
  signal: AbortSignal,
): Promise<DirectoryEntry | NasError> {
  const known = context.cache.read().listing
  const misses: Misses = { errorNumbers: [], silentHosts: [] }

  async function tryServices(deadline: AbortSignal): Promise<DirectoryEntry | null> {
    for (const service of uniq(compact([known?.service, ...SERVICES]))) {
      const listed = await followReferrals(service, deadline)
      if (listed) return listed
    }
    return null
  }

  async function followReferrals(
    service: string,
    deadline: AbortSignal,
  ): Promise<DirectoryEntry | null> {
    const hosts = startingHosts(known)
    const done = new Set(misses.silentHosts)
    while (done.size < MAX_HOSTS && !deadline.aborted) {
      const host = hosts.find((each) => !done.has(each))
      if (host === undefined) break
      done.add(host)

      const listing = { host, service }
      const answer = await askDirectory(
        context,
        { ...listing, command: 'get_server_info' },
        deadline,
      )
      if (answer === null) {
        misses.silentHosts.push(host)
      } else if ('server' in answer) {
        return { info: answer, listing }
      } else {
        misses.errorNumbers.push(answer.errno)
        hosts.unshift(...answer.sites.filter(isDirectoryHost))
      }
    }
    return null
  }

  const listed = await withDeadline(context.timings.lookupMs, signal, tryServices).catch(() => null)
  return listed ?? new NasError('unreachable', describeMisses(misses))
}

function startingHosts(known: DirectoryLocation | null): string[] {
  if (known === null) return [...GLOBAL_HOSTS]
  return [known.host, ...(known.host.endsWith('.cn') ? GLOBAL_HOSTS.toReversed() : GLOBAL_HOSTS)]
}

function describeMisses({ errorNumbers, silentHosts }: Misses): string {
  if (errorNumbers.length === 0) return 'QuickConnect did not answer. Check your connection.'

  const unusual = errorNumbers.find((number) => number !== NOT_LISTED_HERE)
  if (unusual !== undefined) return `Could not reach the NAS (QuickConnect error ${unusual}).`

  const gap = silentHosts.length > 0 ? ` No answer came from ${silentHosts.join(' or ')}.` : ''
  return `ID not found, or the NAS is offline.${gap}`
}
