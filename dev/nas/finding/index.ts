import type { NasState } from '../state'
import type { Feature, NasOptions } from '../types'

export type FindingControls = object

export function createFinding(_nas: NasState, _options: NasOptions): Feature<FindingControls> {
  return { apis: [], controls: {} }
}
