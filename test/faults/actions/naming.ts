import { hasKind } from '@/lib/api/nasError'

import type { Action, ActionContext } from './context'
import { type Change, FOLDER } from '../environment/changes'

export const rename: Action = (context) => {
  const { core, folder, seedFile, random } = context
  const path = seedFile(`${folder}/a.txt`)
  const newPath = `${folder}/b.txt`
  const changes = [...context.copyOf(path, newPath), ...context.removalOf(path)]
  if (random.oneIn(4)) seedFile(newPath)
  else context.allow(changes)
  return recordResultOf(context, 'rename', changes, core.files.rename(context.at(path), 'b.txt'))
}

export const createFolder: Action = (context) => {
  const { core, folder, seedFile } = context
  seedFile(`${folder}/a.txt`)
  const changes: Change[] = [[context.locationOf(`${folder}/New`), FOLDER]]
  context.allow(changes)
  return recordResultOf(
    context,
    'new folder',
    changes,
    core.files.createFolder(context.at(folder), 'New'),
  )
}

async function recordResultOf(
  { recordResult }: ActionContext,
  subject: string,
  changes: Change[],
  work: Promise<unknown>,
) {
  try {
    await work
    recordResult(subject, 'done', changes)
  } catch (error) {
    recordResult(subject, hasKind(error, 'answerLost') ? 'unknown' : 'failed', changes)
    throw error
  }
}
