import type { UndoRecord } from '@/types/history'
import type { ItemsResult, Plan } from '@/types/jobs'

import { removeIfEmptySteps } from './folderSteps'
import { reversed } from './moves'
import { planRelocation, type RelocationContext, withPutBack } from './planRelocation'

/** Every Undo is the operation's own moves, backwards, for the items that are unchanged. */
export async function planUndo(
  context: RelocationContext,
  { moves, newFolders, lostCount }: UndoRecord,
): Promise<Plan> {
  const { steps, results } = await planRelocation(context, moves.map(reversed))
  return {
    destination: null,
    steps: [...withPutBack(steps), ...removeIfEmptySteps(newFolders)],
    results: results.map(wordedForUndo),
    notes: lostCount > 0 ? [{ kind: 'notUndone', count: lostCount }] : [],
  }
}

function wordedForUndo(result: ItemsResult): ItemsResult {
  return result.error === 'nameInUse' ? { ...result, error: 'oldNameTaken' } : result
}
