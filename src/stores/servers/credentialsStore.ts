import { createStore, type StoreApi } from 'zustand/vanilla'

import { accessKey } from '@/lib/servers/serverRecord'
import { type BoundCredential, createCredentialKeychain } from '@/lib/storage/credentialKeychain'
import type { AccountStore, Credential } from '@/types/credential'
import type { KeyValueStore } from '@/types/device'
import type { ServerAccess } from '@/types/server'

type Owner = ServerAccess & { id: string }

/** What screens need to know about the credentials. It contains no secret. */
interface CredentialsState {
  /**
   * By server id, the `accessKey` for which a password may be sent, or null if none may.
   * A server is missing here until the keychain has answered for it.
   */
  usableFor: Record<string, string | null>
}

/** A credential is handed out only for the very address and account that it was typed for. */
export interface Credentials {
  store: StoreApi<CredentialsState>
  read: (server: Owner) => Promise<Credential | null>
  write: (server: Owner, credential: Credential) => Promise<void>
  removeWhere: (shouldGo: (serverId: string) => boolean) => Promise<void>
  accountStoreFor: (server: Owner) => AccountStore
}

export function needsPassword({ usableFor }: CredentialsState, server: Owner): boolean {
  return server.id in usableFor && usableFor[server.id] !== accessKey(server)
}

export function createCredentials(secureStore: KeyValueStore): Credentials {
  const store = createStore<CredentialsState>()(() => ({ usableFor: {} }))
  const keychain = createCredentialKeychain(secureStore)
  const known = new Map<string, BoundCredential | null>()

  function remember(serverId: string, credential: BoundCredential | null): void {
    known.set(serverId, credential)
    const usable = credential && !credential.account.refused ? credential.boundTo : null
    store.setState(({ usableFor }) => ({ usableFor: { ...usableFor, [serverId]: usable } }))
  }

  async function read(server: Owner): Promise<Credential | null> {
    if (!known.has(server.id)) {
      const stored = await keychain.read(server.id)
      // A write may have come while the keychain was being read.
      if (!known.has(server.id)) remember(server.id, stored)
    }
    const credential = known.get(server.id)
    return credential?.boundTo === accessKey(server) ? credential : null
  }

  async function write(server: Owner, { account, pins }: Credential): Promise<void> {
    const credential = { boundTo: accessKey(server), account, pins }
    // Kept in memory first, so that a refused password is not sent again even if the keychain write
    // fails.
    remember(server.id, credential)
    await keychain.write(server.id, credential)
  }

  return {
    store,
    read,
    write,

    async removeWhere(shouldGo) {
      for (const serverId of known.keys()) {
        if (shouldGo(serverId)) remember(serverId, null)
      }
      await keychain.removeWhere(shouldGo)
    },

    accountStoreFor: (server) => ({
      read: async () => (await read(server))?.account ?? null,
      async write(account) {
        const credential = await read(server)
        // A slow login must not undo a password that the user has typed since.
        if (credential?.account.password !== account.password) return
        await write(server, { ...credential, account })
      },
    }),
  }
}
