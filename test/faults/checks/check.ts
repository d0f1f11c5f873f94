import type { Environment } from '../environment/createEnvironment'
import type { Snapshot } from '../environment/snapshot'

/** The environment after a run, with snapshots of its servers and its phone. */
export interface FinalState extends Environment {
  onServers: Snapshot
  onPhone: Snapshot
}

/** Returns one line for each violation. The words before its colon name the kind. */
export type Check = (state: FinalState) => string[]

export function duplicatesIn(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) < index)
}

export function quote(content: string | null): string {
  return content === null ? 'nothing' : JSON.stringify(content.slice(0, 200))
}
