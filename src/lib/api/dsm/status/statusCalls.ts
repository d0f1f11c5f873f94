import pLimit from 'p-limit'

import type { Dsm } from '@/lib/api/dsm/core/dsm'
import { NasError } from '@/lib/api/nasError'
import { singleFlight } from '@/lib/singleFlight'
import { EVERY_SERVICE } from '@/lib/status/summarySchema'
import type { StatusCalls, StatusSummary, SyncService } from '@/types/status'

import { countDownloading } from './downloadingCount'
import { readPackageList } from './packageList'
import { resultOrRefusal } from './resultOrError'
import { readServiceStatus } from './serviceStatus'
import { readStorageHealth } from './storage'
import { readSystemInfo, readSystemLoad } from './system'

// A phone opens only a few connections to one host, and the user may open this server meanwhile.
const SUMMARY_READS_AT_ONCE = 2

export function createStatusCalls(dsm: Dsm): StatusCalls {
  // Calls that are made at the same time share one list of packages.
  const loadPackages = singleFlight(() => readPackageList(dsm))
  const serviceStatus = (service: SyncService) => readServiceStatus(dsm, service, loadPackages())
  return {
    serviceStatus,
    syncStatus: () => Promise.all([serviceStatus('drive'), serviceStatus('cloudStation')]),
    systemInfo: () => readSystemInfo(dsm),
    systemLoad: () => readSystemLoad(dsm),
    storageHealth: () => readStorageHealth(dsm),
    downloadingCount: async () => countDownloading(dsm, await loadPackages()),
    statusSummary: () => readSummary(dsm),
  }
}

async function readSummary(dsm: Dsm): Promise<StatusSummary> {
  const limit = pLimit(SUMMARY_READS_AT_ONCE)
  const calls = createStatusCalls({ ...dsm, read: (call) => limit(() => dsm.read(call)) })

  // One request goes ahead, so that a dead server costs only that one.
  const info = await resultOrRefusal(calls.systemInfo())
  const [storage, services, downloadingCount] = await Promise.all([
    resultOrRefusal(calls.storageHealth()),
    Promise.all(EVERY_SERVICE.map(calls.serviceStatus)),
    calls.downloadingCount(),
  ])
  return {
    services,
    storage: storage instanceof NasError ? null : storage,
    isTooHot: info instanceof NasError ? null : info.isTooHot,
    downloadingCount,
  }
}
