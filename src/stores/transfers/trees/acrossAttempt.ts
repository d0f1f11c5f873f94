import { TargetError } from '@/lib/transfers/trees/targetError'
import type { CoreDeps } from '@/stores/coreDeps'
import { clientUnlessStopped } from '@/stores/transfers/transferAttempt'
import type { NasClient } from '@/types/nasClient'
import type { TreeTarget } from '@/types/trees'

import { pathBelowRoot, type TreeAttempt } from './treeAttempt'

/** One try at a transfer between servers. `nas` is the source. */
export interface AcrossAttempt extends TreeAttempt {
  target: TreeTarget
  targetPathOf: (sourcePath: string) => string
  /** Every call to the receiving server goes through this. It rejects with a `TargetError`. */
  atTarget: <Result>(call: (client: NasClient) => Promise<Result>) => Promise<Result>
  /** The two servers are known to be different machines. Only then is anything replaced or deleted. */
  areTwoMachines: () => boolean
}

export function createAcrossAttempt(attempt: TreeAttempt, target: TreeTarget): AcrossAttempt {
  const { deps, transfer } = attempt
  return {
    ...attempt,
    target,
    targetPathOf: (sourcePath) => target.path + pathBelowRoot(attempt, sourcePath),
    areTwoMachines: () =>
      deps.identities.compareNas(transfer.serverId, target.serverId) === 'different',
    atTarget: (call) => callTarget(deps, target, call),
  }
}

export async function callTarget<Result>(
  deps: CoreDeps,
  target: TreeTarget,
  call: (client: NasClient) => Promise<Result>,
): Promise<Result> {
  try {
    return await call(clientUnlessStopped(deps, target.serverId))
  } catch (error) {
    throw new TargetError(error)
  }
}
