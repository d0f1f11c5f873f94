import { createStore, type StoreApi } from 'zustand/vanilla'

import { accessKey } from '@/lib/servers/serverRecord'
import { isAboutPassword } from '@/lib/servers/signInProblems'
import { type BoundCredential, createCredentialKeychain } from '@/lib/storage/credentialKeychain'
import type { AccountStore, Credential } from '@/types/credential'
import type { KeyValueStore } from '@/types/device'
import type { ErrorCode } from '@/types/errors'
import type { ServerAccess } from '@/types/server'

type Owner = ServerAccess & { id: string }

/**
 * What screens need to know about the credentials, by server id. It contains no secret. A server is
 * missing until the keychain has answered for it, and null if that holds nothing.
 */
type CredentialsState = Record<
  string,
  { boundTo: string; refusal: ErrorCode | null } | null | undefined
>

/** A credential is handed out only for the very address and account that it was typed for. */
export interface Credentials {
  store: StoreApi<CredentialsState>
  read: (server: Owner) => Promise<Credential | null>
  write: (server: Owner, credential: Credential) => Promise<void>
  /** Stores the credential and then the server. If either fails, both stay as they were. */
  writeWith: (
    server: Owner,
    credential: Credential,
    saveServer: () => Promise<void>,
  ) => Promise<void>
  /** Lets the password be sent again, unless it was the password that DSM refused. */
  clearRefusal: (serverId: string) => Promise<void>
  removeWhere: (shouldGo: (serverId: string) => boolean) => Promise<void>
  accountStoreFor: (server: Owner) => AccountStore
}

/** Why no login is sent to this server until the user acts. */
export function findSignInProblem(state: CredentialsState, server: Owner): ErrorCode | null {
  const known = state[server.id]
  if (known === undefined) return null
  return known?.boundTo === accessKey(server) ? known.refusal : 'passwordNeeded'
}

export function needsPassword(state: CredentialsState, server: Owner): boolean {
  return isAboutPassword(findSignInProblem(state, server))
}

export function createCredentials(secureStore: KeyValueStore): Credentials {
  const store = createStore<CredentialsState>()(() => ({}))
  const keychain = createCredentialKeychain(secureStore)
  const known = new Map<string, BoundCredential | null>()

  function remember(serverId: string, credential: BoundCredential | null): void {
    known.set(serverId, credential)
    store.setState({
      [serverId]: credential && {
        boundTo: credential.boundTo,
        refusal: credential.account.refusal,
      },
    })
  }

  async function load(serverId: string): Promise<BoundCredential | null> {
    if (!known.has(serverId)) {
      const stored = await keychain.read(serverId)
      // A write may have come while the keychain was being read.
      if (!known.has(serverId)) remember(serverId, stored)
    }
    return known.get(serverId) ?? null
  }

  async function read(server: Owner): Promise<Credential | null> {
    const credential = await load(server.id)
    return credential?.boundTo === accessKey(server) ? credential : null
  }

  async function keep(serverId: string, credential: BoundCredential): Promise<void> {
    // Kept in memory first, so that a refused password is not sent again even if the keychain write
    // fails.
    remember(serverId, credential)
    await keychain.write(serverId, credential)
  }

  const write: Credentials['write'] = (server, credential) =>
    keep(server.id, bind(server, credential))

  return {
    store,
    read,
    write,

    async writeWith(server, credential, saveServer) {
      const before = await load(server.id)
      const after = bind(server, credential)
      await keychain.write(server.id, after)
      try {
        await saveServer()
      } catch (error) {
        if (before) await keychain.write(server.id, before)
        else await keychain.removeWhere((serverId) => serverId === server.id)
        throw error
      }
      remember(server.id, after)
    },

    async clearRefusal(serverId) {
      const credential = known.get(serverId)
      if (!credential?.account.refusal || isAboutPassword(credential.account.refusal)) return
      await keep(serverId, { ...credential, account: { ...credential.account, refusal: null } })
    },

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

function bind(server: Owner, { account, pins }: Credential): BoundCredential {
  return { boundTo: accessKey(server), account, pins }
}
