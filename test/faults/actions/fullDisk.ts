import { nameOf } from '@/lib/files/paths'

import type { Action } from './context'
import { recordJobResults } from './jobs'

/** The folder goes to another shared folder, on a disk that has room for only some of its files. */
export const moveOntoFullDisk: Action = (context) => {
  const { core, server, folder, random, seedFile } = context
  const box = `${folder}/box`
  const into = `/photo/${nameOf(folder)}`
  const files = ['a', 'b', 'c'].map((name) => seedFile(`${box}/${name}.jpg`))
  seedFile(`${into}/other.txt`)
  const moveOf = (path: string) => [
    ...context.copyOf(path, path.replace(folder, into)),
    ...context.removalOf(path),
  ]
  context.allow(moveOf(box))
  // "Could not move" is false as soon as one of the files has moved.
  files.forEach((file) => recordJobResults(context, [box], () => moveOf(file)))

  server.nas.space.freeBytes = random.below(files.length) * server.nas.files.read(files[0]).length
  core.files.clipboard.put({ serverId: server.id, paths: [box], mode: 'cut' })
  return core.files.paste(context.at(into), context.answering('skip'))
}
