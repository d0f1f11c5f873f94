import { askDirectory, isDirectoryHost } from './askDirectory'
import { type DirectoryEntry, findDirectoryEntry } from './findDirectoryEntry'
import { listedCandidates } from './listedCandidates'
import { NasError } from '../../nasError'
import type { RouteContext } from '../routeContext'
import type { OpenRelay, SearchPlan } from '../searchReport'

export async function planRelaySearch(
  context: RouteContext,
  signal: AbortSignal,
): Promise<SearchPlan> {
  const { access, cache } = context
  const listed = await findDirectoryEntry(context, signal)
  if (listed instanceof NasError) {
    // When the internet is down at home, the NAS is most likely where it was last time.
    const { home } = cache.read()
    return { candidates: home ? [home] : [], lookupError: listed }
  }

  cache.update({ listing: listed.listing })
  return {
    candidates: listedCandidates(access, listed.info),
    openRelay: relayOpener(context, listed),
  }
}

function relayOpener(
  context: RouteContext,
  { info, listing }: DirectoryEntry,
): OpenRelay | undefined {
  const host = info.env?.control_host
  if (!host || !isDirectoryHost(host)) return undefined

  return async (signal) => {
    const { service } = listing
    const answer = await askDirectory(context, { host, service, command: 'request_tunnel' }, signal)
    if (answer === null) throw new NasError('unreachable', `${host} did not answer.`)
    if (!('server' in answer)) return []
    // The region in this answer can differ from the one in the first.
    return listedCandidates(context.access, answer).filter(({ tier }) => tier === 'relay')
  }
}
