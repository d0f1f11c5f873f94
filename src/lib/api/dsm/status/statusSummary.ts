import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { readFileStationInfo } from '@/lib/api/dsm/fileStation/info'
import { NasError } from '@/lib/api/nasError'
import type { StatusSummary, SyncService } from '@/types/status'

import { resultOrError, resultOrRefusal } from './resultOrError'
import { createServiceReader } from './serviceStatus'
import { readStorageHealth } from './storage'

const EVERY_SERVICE: SyncService[] = ['drive', 'cloudStation', 'cloudSync']

export async function readStatusSummary(dsm: Dsm): Promise<StatusSummary> {
  // One request goes ahead, so that a dead server ties up only one of the phone's connections.
  await resultOrRefusal(readFileStationInfo(dsm))
  const [services, storage] = await Promise.all([
    Promise.all(EVERY_SERVICE.map(createServiceReader(dsm))),
    resultOrError(readStorageHealth(dsm)),
  ])
  return { services, storage: storage instanceof NasError ? null : storage }
}
