import type { Snapshot } from '../world/snapshot'
import type { World } from '../world/world'

/** The world after a run, with what its servers and its phone really hold. */
export interface Evidence extends World {
  onServers: Snapshot
  onPhone: Snapshot
}

/** Returns one line for each violation. The words before its colon name the kind. */
export type Check = (evidence: Evidence) => string[]

export function repeatsAmong(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) < index)
}

export function quote(content: string | null): string {
  return content === null ? 'nothing' : JSON.stringify(content.slice(0, 200))
}
