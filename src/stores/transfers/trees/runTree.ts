import { appError } from '@/lib/errorCodes'
import { notFoundError } from '@/lib/files/fileErrors'
import { createRetryBudget } from '@/lib/transfers/scheduling'
import type { CoreDeps } from '@/stores/coreDeps'
import type { TemporaryFolders } from '@/stores/transfers/temporaryFolders'
import type { TransferAttempt } from '@/stores/transfers/transferAttempt'
import type { Tree } from '@/types/trees'

import { callTarget, createAcrossAttempt } from './acrossAttempt'
import { createPhoneReceivers } from './phoneReceiver'
import { createServerReceivers } from './serverReceiver'
import { createTreeAttempt } from './treeAttempt'
import { walkTree } from './walkTree'

export function createTreeRunner(
  deps: CoreDeps,
  temporaryFolders: TemporaryFolders,
): (attempt: TransferAttempt, tree: Tree) => Promise<void> {
  const toPhone = createPhoneReceivers(deps)
  const toServer = createServerReceivers(deps, temporaryFolders)
  const retryBudget = createRetryBudget()
  deps.connections.onRetry(retryBudget.renew)

  return async (rowAttempt, tree) => {
    const { remotePath, isFolder } = rowAttempt.transfer
    const [root] = await rowAttempt.nas().lookUp([remotePath])
    if (!root && tree.isRemovingRoot) return
    if (!root) throw notFoundError()
    if (root.isDir !== isFolder) throw appError('sourceChanged')

    const cursor = tree.cursor && (await destinationExists(rowAttempt, tree)) ? tree.cursor : null
    const attempt = createTreeAttempt(rowAttempt, { ...tree, cursor, isRemovingRoot: false })
    const receiver = tree.target
      ? toServer(createAcrossAttempt(attempt, tree.target))
      : await toPhone(attempt)
    await walkTree(attempt, root, receiver, retryBudget)
  }
}

/** If it was deleted while the tree waited, the files before the cursor have to be sent again. */
async function destinationExists(
  { deps }: TransferAttempt,
  { target, localFolder }: Tree,
): Promise<boolean> {
  if (!target) return localFolder !== null && deps.services.localFiles.exists(localFolder)
  const [folder] = await callTarget(deps, target, (client) => client.lookUp([target.path]))
  return folder !== null
}
