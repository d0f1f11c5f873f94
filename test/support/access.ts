import type { Address, ServerAccess } from '@/types/server'

import { ACCOUNTS } from '../../dev/nas/accounts'
import { RELAY_ID } from '../../dev/quickConnect/addresses'

export const PUBLIC_ADDRESS: Address = { host: 'nas.example.org', port: 5001 }
export const HOME_ADDRESS: Address = { host: '192.168.0.5', port: 5001 }

export function accessAt(address: Address, change: Partial<ServerAccess> = {}): ServerAccess {
  return {
    ...address,
    connType: 'address',
    relayId: null,
    https: true,
    allowSelfSigned: false,
    furtherAddresses: [],
    username: ACCOUNTS.owner.username,
    ...change,
  }
}

export function relayAccess(change: Partial<ServerAccess> = {}): ServerAccess {
  return accessAt(PUBLIC_ADDRESS, { connType: 'relay', relayId: RELAY_ID, host: null, ...change })
}
