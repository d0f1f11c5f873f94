import * as v from 'valibot'

import type { Server, ServerAccess } from '@/types/server'

export const MAX_SERVERS = 50

export const serverSchema = v.object({
  id: v.string(),
  name: v.string(),
  connType: v.picklist(['relay', 'address']),
  relayId: v.nullable(v.string()),
  host: v.nullable(v.string()),
  port: v.number(),
  https: v.boolean(),
  allowSelfSigned: v.boolean(),
  furtherAddresses: v.array(v.object({ host: v.string(), port: v.number() })),
  username: v.string(),
  createdAt: v.number(),
  updatedAt: v.number(),
  lastUsedAt: v.nullable(v.number()),
  deleted: v.boolean(),
})

export const quickShareSchema = v.object({
  defaultServerId: v.nullable(v.string()),
  defaultFolder: v.string(),
  updatedAt: v.number(),
})

/** Two servers have the same key only if a password for one may be sent to the other. */
export function accessKey(access: ServerAccess): string {
  const { connType, relayId, host, port, https, allowSelfSigned, username } = access
  const further = access.furtherAddresses.map((address) => [address.host, address.port])
  return JSON.stringify([connType, relayId, host, port, https, allowSelfSigned, further, username])
}

/** Nothing is left of a deleted server but its id and the time. */
export function toTombstone({ id, updatedAt }: Pick<Server, 'id' | 'updatedAt'>): Server {
  return {
    id,
    updatedAt,
    deleted: true,
    name: '',
    connType: 'address',
    relayId: null,
    host: null,
    port: 0,
    https: true,
    allowSelfSigned: false,
    furtherAddresses: [],
    username: '',
    createdAt: 0,
    lastUsedAt: null,
  }
}

/** An edit always outranks the version that it replaces, however wrong this device's clock is. */
export function stampAfter(previous: number, now: number): number {
  return Math.max(now, previous + 1)
}
