import { createCloudSyncApi } from './cloudSync'
import { createFigures, type SystemFigures } from './figures'
import { createHealthApis } from './health'
import { createPackageApis } from './packages'
import { createCloudStationApis, createDriveApis } from './syncServers'
import type { NasState } from '../state'
import type { Feature, NasOptions } from '../types'

/** The package list, the sync services and the health readings. */
export function createSystem(nas: NasState, options: NasOptions): Feature<SystemFigures> {
  const figures = createFigures(nas, options.samples)
  const apis = [
    ...createPackageApis(figures),
    ...createDriveApis(figures),
    ...createCloudStationApis(figures),
    createCloudSyncApi(figures),
    ...createHealthApis(figures),
  ]
  return { apis, controls: figures }
}
