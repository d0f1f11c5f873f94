import type { CoreDeps } from '@/stores/coreDeps'

/** Asks the server now, unless it is known already which NAS it is. */
export async function learnNasId(deps: CoreDeps, serverId: string): Promise<string | null> {
  const { servers, identities, connections } = deps
  const server = servers.find(serverId)
  if (server && identities.nasIdOf(serverId) === null) {
    identities.learn(server, await connections.clientFor(serverId).readNasId())
  }
  return identities.nasIdOf(serverId)
}

/** The two servers are known to be one account on one NAS. */
export async function isOneAccount(
  deps: CoreDeps,
  serverId: string,
  otherId: string,
): Promise<boolean> {
  await Promise.all([learnNasId(deps, serverId), learnNasId(deps, otherId)])
  const isOneNas = deps.identities.compareNas(serverId, otherId) === 'same'
  const accountOf = (id: string) => deps.servers.find(id)?.username.toLowerCase()
  return isOneNas && accountOf(serverId) === accountOf(otherId)
}
