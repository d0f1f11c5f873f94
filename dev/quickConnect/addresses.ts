import type { Address } from '@/types/server'

/** Plain data, with nothing from Node, so that the dev entry can import it on a phone. */
export const RELAY_ID = 'farbay-demo'

export type Domain = 'quickconnect.to' | 'quickconnect.cn'

type AddressName =
  'global' | 'control' | 'lanName' | 'lanIp' | 'wanName' | 'wanIp' | 'relayName' | 'portal'

export type Addresses = Record<AddressName, Address>

export function addressesUnder(domain: Domain): Addresses {
  const direct = `${RELAY_ID}.direct.${domain}`
  return {
    global: { host: `global.${domain}`, port: 443 },
    control: { host: `dec.${domain}`, port: 443 },
    lanName: { host: `192-168-0-5.${direct}`, port: 5001 },
    lanIp: { host: '192.168.0.5', port: 5001 },
    wanName: { host: direct, port: 15001 },
    wanIp: { host: '203.0.113.7', port: 15001 },
    relayName: { host: `synr-de3.${direct}`, port: 39446 },
    portal: { host: `${RELAY_ID}.de3.${domain}`, port: 443 },
  }
}
