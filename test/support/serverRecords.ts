import { range } from 'es-toolkit'

import type { QuickShareSettings, Server, ServerList, ServerSettings } from '@/types/server'

export const SETTINGS: ServerSettings = {
  name: 'Home',
  connType: 'address',
  relayId: null,
  host: 'nas.example',
  port: 5001,
  https: true,
  allowSelfSigned: false,
  furtherAddresses: [],
  username: 'owner',
}

export function idOf(number: number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`
}

export function serverRecord(number: number, changes: Partial<Server> = {}): Server {
  const stamps = { createdAt: 1000, updatedAt: 1000, lastUsedAt: null }
  return { ...SETTINGS, ...stamps, id: idOf(number), deleted: false, ...changes }
}

/** They are numbered from 1,000, clear of the records that a test makes one by one. */
export function manyRecords(count: number, changes: Partial<Server> = {}): Server[] {
  return range(1000, 1000 + count).map((number) => serverRecord(number, changes))
}

export function serverList(
  records: Server[],
  quickShare?: Partial<QuickShareSettings>,
): ServerList {
  return {
    records,
    quickShare: { defaultServerId: null, defaultFolder: '/', updatedAt: 0, ...quickShare },
  }
}
