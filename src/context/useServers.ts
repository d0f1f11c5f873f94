import { useStore } from 'zustand'

import type { NasError } from '@/lib/api/nasError'
import type { ServerChange } from '@/lib/servers/identity'
import { findSignInProblem, needsPassword } from '@/stores/servers/credentialsStore'
import type { ErrorCode } from '@/types/errors'
import type { Server } from '@/types/server'

import { useCore } from './useCore'
import { usePrefs } from './usePrefs'

export function useServers(): Server[] {
  return useStore(useCore().servers.store, (state) => state.servers)
}

export function useServer(serverId: string | null | undefined): Server | undefined {
  return useStore(useCore().servers.store, (state) =>
    state.servers.find(({ id }) => id === serverId),
  )
}

export function useActiveServer(): Server | undefined {
  return useServer(usePrefs((prefs) => prefs.activeServerId))
}

export function useNeedsPassword(server: Server | undefined): boolean {
  return useStore(useCore().credentials.store, (state) => !!server && needsPassword(state, server))
}

export function useSignInProblem(server: Server | undefined): ErrorCode | null {
  return useStore(useCore().credentials.store, (state) =>
    server ? findSignInProblem(state, server) : null,
  )
}

export function useServerChange(server: Server | undefined): ServerChange | undefined {
  return useStore(useCore().identities.store, ({ changes }) => server && changes[server.id])
}

/** Why the server's last request got no reply, if it got none. */
export function useConnectionProblem(serverId: string): NasError | null {
  return useStore(useCore().connections.problems, (problems) => problems[serverId] ?? null)
}
