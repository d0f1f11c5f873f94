import { hasKind } from '@/lib/api/nasError'

import type { Action, Scene } from './scene'
import { type Fact, FOLDER } from '../world/facts'

export const rename: Action = (scene) => {
  const { core, folder, plant, random } = scene
  const path = plant(`${folder}/a.txt`)
  const newPath = `${folder}/b.txt`
  const facts = [...scene.copyOf(path, newPath), ...scene.absenceOf(path)]
  if (random.oneIn(4)) plant(newPath)
  else scene.allow(facts)
  return hearEnd(scene, 'rename', facts, core.files.rename(scene.at(path), 'b.txt'))
}

export const createFolder: Action = (scene) => {
  const { core, folder, plant } = scene
  plant(`${folder}/a.txt`)
  const facts: Fact[] = [[scene.placeOf(`${folder}/New`), FOLDER]]
  scene.allow(facts)
  return hearEnd(scene, 'new folder', facts, core.files.createFolder(scene.at(folder), 'New'))
}

async function hearEnd({ hear }: Scene, subject: string, facts: Fact[], work: Promise<unknown>) {
  try {
    await work
    hear(subject, 'done', facts)
  } catch (error) {
    hear(subject, hasKind(error, 'answerLost') ? 'unknown' : 'failed', facts)
    throw error
  }
}
