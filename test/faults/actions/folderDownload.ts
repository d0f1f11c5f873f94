import type { Action } from './context'
import { entryAt } from './transfers'
import type { Change } from '../environment/changes'

const MAX_KILL_POINTS = 100
const NAMES = ['a.txt', 'inner/b.txt']

/** Every such folder has the same name, so they clash on the phone. */
export const downloadFolder: Action = async (context) => {
  const { env, core, server, folder, random, log } = context
  const album = `${folder}/album`
  const texts = NAMES.map((name) => server.nas.files.readText(context.seedFile(`${album}/${name}`)))
  texts.forEach((text) => log.requestedDownloads.add(text))

  const unsubscribe = env.appEvents.transferChanged.subscribe(({ remotePath, state, tree }) => {
    if (remotePath !== album || state !== 'done') return
    unsubscribe()
    const changes = NAMES.map((name, index): Change => [
      `${tree?.localFolder}/${name}`,
      texts[index],
    ])
    context.recordResult('folder download', state, changes)
  })
  if (random.oneIn(2)) env.app.appProcess.killAfter(random.below(MAX_KILL_POINTS))
  const [row] = await core.transfers.downloadFolders(server.id, [entryAt(album, { isDir: true })])
  log.accepted.transfers.add(row.id)
}
