import { hasKind } from '@/lib/api/nasError'
import { nameOf } from '@/lib/files/paths'

import type { Action } from './context'
import { type Change, describeTask, locationOfTask } from '../environment/changes'

const ONE_FILE = '6:lengthi5000e'
const TWO_FILES = '5:filesld6:lengthi5000e4:pathl5:a.mp4eed6:lengthi40e4:pathl5:a.srteee'

/** A torrent of one file starts at once. One of several waits until its files are chosen. */
export const addTorrent: Action = async (context) => {
  const { env, server, folder, random } = context
  const { torrents } = context.core.downloadStation
  const place = context.at(folder)
  const title = `Film of ${nameOf(folder)}`
  const bencoded = `d4:infod${random.pick([ONE_FILE, TWO_FILES])}4:name${title.length}:${title}ee`
  const changes: Change[] = [[locationOfTask(server.name, title), describeTask(false, folder)]]
  context.seedFile(`${folder}/other.txt`)
  context.allow(changes)

  try {
    const upload = await torrents.upload(place, env.phone.files.picked('film.torrent', bencoded))
    const { results } = upload.draft ? await torrents.start(place, upload.draft, [0]) : upload
    context.recordResult('torrent', results[0].outcome, changes, results[0].reason)
  } catch (error) {
    context.recordResult('torrent', hasKind(error, 'answerLost') ? 'unknown' : 'failed', changes)
    throw error
  }
}
