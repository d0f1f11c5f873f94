import type { NasState } from '../state'
import type { Feature, NasOptions } from '../types'

export type SystemControls = object

export function createSystem(_nas: NasState, _options: NasOptions): Feature<SystemControls> {
  return { apis: [], controls: {} }
}
