import { createCloudSyncApi } from './cloudSync'
import { createHealthApis } from './health'
import { createHyperBackupApi } from './hyperBackup'
import { createPackageApis } from './packages'
import { createStatusData, type StatusData } from './statusData'
import { createCloudStationApis, createDriveApis } from './syncServers'
import type { NasState } from '../state'
import type { Feature, NasOptions } from '../types'

/** The package list, the sync services, the backups and the health readings. */
export function createStatus(nas: NasState, options: NasOptions): Feature<StatusData> {
  const statusData = createStatusData(nas, options.samples)
  const apis = [
    ...createPackageApis(statusData),
    ...createDriveApis(statusData),
    ...createCloudStationApis(statusData),
    createCloudSyncApi(statusData),
    createHyperBackupApi(statusData),
    ...createHealthApis(statusData),
  ]
  return { apis, controls: statusData }
}
