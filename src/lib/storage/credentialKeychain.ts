import { partition } from 'es-toolkit'
import pLimit from 'p-limit'
import * as v from 'valibot'

import { appError, errorCodeSchema } from '@/lib/errorCodes'
import type { Credential } from '@/types/credential'
import type { KeyValueStore } from '@/types/device'

import { credentialFromVersion1 } from './migrations'
import { type Format, readJson, writeJson } from './versionedJson'

export interface BoundCredential extends Credential {
  /** The `accessKey` of the server as it stood when the user typed the password. */
  boundTo: string
}

export interface CredentialKeychain {
  /** Null means that there is none. A locked keychain rejects instead. */
  read: (serverId: string) => Promise<BoundCredential | null>
  write: (serverId: string, credential: BoundCredential) => Promise<void>
  removeWhere: (shouldGo: (serverId: string) => boolean) => Promise<void>
}

const sessionSchema = v.object({
  id: v.string(),
  token: v.nullable(v.string()),
  carrier: v.picklist(['cookie', 'parameter']),
})

const credentialFormat: Format<BoundCredential> = {
  version: 2,
  migrations: { 1: credentialFromVersion1 },
  schema: v.object({
    boundTo: v.string(),
    pins: v.record(v.string(), v.string()),
    account: v.object({
      username: v.string(),
      password: v.string(),
      refusal: v.nullable(errorCodeSchema),
      deviceToken: v.nullable(v.string()),
      namesApplication: v.boolean(),
      session: v.nullable(sessionSchema),
    }),
  }),
}

// A keychain cannot list its keys, so one item lists the servers that have a credential.
const INDEX_KEY = 'credentials'
const indexFormat: Format<string[]> = { version: 1, schema: v.array(v.string()) }

const keyOf = (serverId: string) => `credential.${serverId}`

export function createCredentialKeychain(keychain: KeyValueStore): CredentialKeychain {
  const oneAtATime = pLimit(1)

  async function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      return await oneAtATime(work)
    } catch {
      throw appError('keychainLocked')
    }
  }

  async function readItem<Data>(key: string, format: Format<Data>): Promise<Data | null> {
    const text = await keychain.getItem(key)
    return text === null ? null : readJson(format, text)
  }

  async function write(serverId: string, credential: BoundCredential): Promise<void> {
    const serverIds = (await readItem(INDEX_KEY, indexFormat)) ?? []
    if (!serverIds.includes(serverId)) {
      await keychain.setItem(INDEX_KEY, writeJson(indexFormat, [...serverIds, serverId]))
    }
    await keychain.setItem(keyOf(serverId), writeJson(credentialFormat, credential))
  }

  async function removeWhere(shouldGo: (serverId: string) => boolean): Promise<void> {
    const serverIds = (await readItem(INDEX_KEY, indexFormat)) ?? []
    const [going, staying] = partition(serverIds, shouldGo)
    if (going.length === 0) return
    await Promise.all(going.map((serverId) => keychain.removeItem(keyOf(serverId))))
    await keychain.setItem(INDEX_KEY, writeJson(indexFormat, staying))
  }

  return {
    read: (serverId) => inTurn(() => readItem(keyOf(serverId), credentialFormat)),
    write: (serverId, credential) => inTurn(() => write(serverId, credential)),
    removeWhere: (shouldGo) => inTurn(() => removeWhere(shouldGo)),
  }
}
