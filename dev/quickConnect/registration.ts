import type { Addresses } from './addresses'

/** It starts with a zero, which a client that takes it for a number would lose. */
export const SERVER_ID = '047110815'

/** What the directory knows of the one NAS that it lists. Tests may change it as they go. */
export interface Registration {
  addresses: Addresses
  controlHost: string
  /** DSM 6 is listed under an older service name, and has no names of its own. */
  isDsm6: boolean
  externalPort: number | string
  /** A tunnel that is `off` cannot be opened. */
  tunnel: 'closed' | 'open' | 'off'
}

/** The directory's entry, with the placeholders and mixed case that the real one has. */
export function describeServer(registration: Registration): object {
  const { addresses, controlHost, isDsm6, externalPort } = registration
  const isOpen = registration.tunnel === 'open'
  const relay = { relay_dn: addresses.relayName.host, relay_port: addresses.relayName.port }
  const smartdns = {
    host: addresses.wanName.host.toUpperCase(),
    lan: [addresses.lanName.host.toUpperCase()],
    lanv6: [],
    hole_punch: `127-0-0-1.${addresses.wanName.host}`,
  }
  return {
    errno: 0,
    env: { control_host: controlHost, relay_region: isOpen ? 'de3' : 'de' },
    server: {
      serverID: SERVER_ID,
      ddns: 'NULL',
      fqdn: 'NULL',
      external: { ip: addresses.wanIp.host, ipv6: '::' },
      interface: [{ ip: addresses.lanIp.host, ipv6: [{ address: 'fe80::1', scope: 'link' }] }],
      pingpong_path: '',
    },
    service: {
      port: addresses.lanIp.port,
      ext_port: externalPort,
      pingpong: 'DISCONNECTED',
      ...(isOpen && relay),
    },
    ...(!isDsm6 && { smartdns }),
  }
}
