import { isHomeHost, isHost } from '@/lib/servers/hosts'
import type { Candidate } from '@/types/router'
import type { ServerAccess } from '@/types/server'

/** The addresses in a server's own settings. A server with a relay ID has none. */
export function typedCandidates(access: ServerAccess): Candidate[] {
  const { connType, host, port, https, furtherAddresses } = access
  if (connType === 'relay' || host === null) return []

  // Without a certificate nothing tells the NAS from a stranger, so plain HTTP uses only the main
  // address.
  const addresses = [{ host, port }, ...(https ? furtherAddresses : [])]
  return addresses
    .filter((address) => isHost(address.host))
    .map((address) => ({
      ...address,
      https,
      tier: isHomeHost(address.host) ? 'lan' : 'wan',
      portal: false,
      ezid: null,
    }))
}
