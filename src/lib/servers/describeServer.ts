import { hostAndPort, serverOrigin } from '@/lib/api/route/serverOrigin'
import type { Candidate, Tier } from '@/types/router'
import type { ConnectionType, ServerAccess } from '@/types/server'

export const CONNECTION_NAMES: Record<ConnectionType, string> = {
  relay: 'Relay ID',
  address: 'Address',
}

export const PLAIN_HTTP_WARNING =
  'Without HTTPS, others on the network can read your password and files.'

const TIER_NAMES: Record<Tier, string> = {
  lan: 'the home network',
  wan: 'the internet',
  relay: 'the relay',
}

/** A server's relay ID, or else its main address. */
export function describeAddress(
  access: Pick<ServerAccess, 'relayId' | 'host' | 'port' | 'https'>,
): string {
  const { relayId, host, port, https } = access
  return relayId ?? serverOrigin({ host: host ?? '', port, https })
}

/** The directory's addresses are many and unreadable, so they go by their tier. */
export function describeRoute(candidate: Candidate): string {
  return candidate.ezid === null ? hostAndPort(candidate) : TIER_NAMES[candidate.tier]
}

/** In pairs of capitals, the way browsers show a certificate's SHA-256. */
export function describeFingerprint(sha256: string): string {
  return sha256.toUpperCase().replace(/(..)(?!$)/g, '$1 ')
}
