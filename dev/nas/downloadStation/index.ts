import type { NasState } from '../state'
import type { Feature, NasOptions } from '../types'

export type DownloadStationControls = object

export function createDownloadStation(
  _nas: NasState,
  _options: NasOptions,
): Feature<DownloadStationControls> {
  return { apis: [], controls: {} }
}
