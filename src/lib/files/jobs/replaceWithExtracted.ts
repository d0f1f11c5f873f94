import { hasKind } from '@/lib/api/nasError'
import { describeError } from '@/lib/errors'
import { quoteName } from '@/lib/files/describeEntry'
import { childPath, parentOf } from '@/lib/files/paths'
import type { Outcome } from '@/types/operations'

import { batchOf, isAllDone, placementBatches, type Workplace } from './work'

/** Moves all that was extracted into a temporary folder up over the files beside that folder. */
export async function replaceWithExtracted(
  workplace: Workplace,
  extraction: Outcome,
  temporary: string,
): Promise<Outcome> {
  let move: Outcome
  try {
    move = await moveContentUp(workplace, temporary)
  } catch (error) {
    if (hasKind(error, 'cancelled')) throw error
    return { ...extraction, note: `Nothing was replaced. ${describeError(error)}` }
  }
  if (!isAllDone(move)) return { ...move, note: `The rest is in ${quoteName(temporary)}.` }

  const isRemoved = await removeIfEmpty(workplace, temporary).catch(() => false)
  const note = isRemoved ? undefined : `The folder ${quoteName(temporary)} was left behind.`
  return { ...extraction, destination: parentOf(temporary), note }
}

async function moveContentUp({ client, run }: Workplace, folder: string): Promise<Outcome> {
  const destination = parentOf(folder)
  const entries = await client.list(folder)
  const placements = entries.map(({ path, name }) => ({
    source: path,
    target: childPath(destination, name),
  }))
  const batches = placementBatches(placements, { overwrite: true })
  return run({ action: 'move', destination, batches, results: [] })
}

async function removeIfEmpty({ client, run }: Workplace, folder: string): Promise<boolean> {
  const entries = await client.list(folder)
  if (entries.length > 0) return false
  const batches = [batchOf([folder])]
  return isAllDone(await run({ action: 'delete', destination: null, batches, results: [] }))
}
