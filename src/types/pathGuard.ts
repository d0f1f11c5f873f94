export type WorkKind = 'job' | 'transfer' | 'rename' | 'taskRemoval'

/** The paths that one piece of work needs. A folder stands for all that is in it. */
export interface PathUse {
  serverId: string
  kind: WorkKind
  reads: string[]
  changes: string[]
}

/** Other work that stands in the way, and the wanted path that it concerns. */
export interface PathConflict {
  workId: string
  kind: WorkKind
  path: string
}
