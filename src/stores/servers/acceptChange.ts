import type { CoreDeps } from '@/stores/coreDeps'

/** Goes on with a server that has become another NAS or account, once the user has been asked. */
export async function acceptChange(
  { servers, identities, connections }: CoreDeps,
  serverId: string,
  waitingWork: 'continue' | 'discard',
): Promise<void> {
  if (waitingWork === 'discard') await servers.discardWork(serverId)
  identities.accept(serverId)
  connections.wake(serverId)
}
