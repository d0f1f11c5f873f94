import { uniqBy } from 'es-toolkit'

import { hostAndPort } from '@/lib/api/route/serverOrigin'
import type { Address, Server, ServerAccess, ServerSettings } from '@/types/server'

import { MAX_FURTHER_ADDRESSES } from './form'
import { compareNasIds } from './identity'

/** Another saved server that is the same NAS and account. `nasIds` is by server id. */
export function findDuplicate(
  server: ServerAccess & { id: string },
  saved: Server[],
  nasIds: Record<string, string | null | undefined>,
): Server | undefined {
  return saved.find((other) => {
    if (other.id === server.id) return false
    if (other.username.toLowerCase() !== server.username.toLowerCase()) return false
    const sameness = compareNasIds(nasIds[server.id] ?? null, nasIds[other.id] ?? null)
    if (sameness !== 'unknown') return sameness === 'same'
    return listAddresses(server).some((address) => listAddresses(other).includes(address))
  })
}

/** A server's relay ID, or else all its addresses. */
export function listAddresses(access: ServerAccess): string[] {
  return access.relayId ? [access.relayId] : addressesOf(access).map(hostAndPort)
}

export function listNewAddresses(duplicate: ServerAccess, arriving: ServerAccess): string[] {
  return listAddresses(arriving).filter((address) => !listAddresses(duplicate).includes(address))
}

/** Null if one server cannot hold them all: a relay ID or a plain HTTP address stands alone. */
export function joinAddresses(
  duplicate: ServerSettings,
  arriving: ServerAccess,
): ServerSettings | null {
  const { name, connType, relayId, host, port, https, username } = duplicate
  const all = uniqBy([...addressesOf(duplicate), ...addressesOf(arriving)], hostAndPort)
  const furtherAddresses = all.slice(1)
  const canJoin =
    listNewAddresses(duplicate, arriving).length === 0
      ? https === arriving.https
      : [duplicate, arriving].every((each) => each.connType === 'address' && each.https)
  if (!canJoin || furtherAddresses.length > MAX_FURTHER_ADDRESSES) return null

  const allowSelfSigned = duplicate.allowSelfSigned || arriving.allowSelfSigned
  return { name, connType, relayId, host, port, https, allowSelfSigned, furtherAddresses, username }
}

function addressesOf({ host, port, furtherAddresses }: ServerAccess): Address[] {
  return host === null ? [] : [{ host, port }, ...furtherAddresses]
}
