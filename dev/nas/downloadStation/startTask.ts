import type { Account } from '../accounts'
import { HEALTHY_SWARM } from './sampleSwarms'
import { checkDestination, type Station, type Task } from './station'
import { DsmError } from '../http/replies'

const MEBIBYTE = 2 ** 20
const KNOWN_SCHEME = /^(https?|ftp|magnet):/

type Source = Pick<Task, 'type' | 'title' | 'uri' | 'size' | 'files'>

/** An empty destination stands for the account's default. */
export function startTask(
  station: Station,
  { username }: Account,
  source: Source,
  askedDestination: string,
): Task {
  const { nas, tasks, defaultFolders, switches } = station
  const destination = askedDestination || defaultFolders.get(username)
  if (!destination) throw new DsmError(406)
  checkDestination(nas, destination)
  if (tasks.size >= (switches.taskLimit ?? Infinity)) throw new DsmError(401)

  const isDuplicate =
    source.uri.startsWith('magnet:') && [...tasks.values()].some(({ uri }) => uri === source.uri)
  return station.add({
    ...source,
    ...(source.type === 'bt' && HEALTHY_SWARM),
    username,
    destination,
    status: isDuplicate ? 'error' : 'waiting',
    errorDetail: isDuplicate ? 'torrent_duplicate' : undefined,
    bytesPerSecond: switches.stallsNewTasks ? 0 : 4 * MEBIBYTE,
    createdMs: nas.clock.now(),
  })
}

/** Nothing is fetched: every link holds 700 MiB. */
export function sourceAt(uri: string): Source {
  const scheme = KNOWN_SCHEME.exec(uri)?.[1]
  if (!scheme) throw new DsmError(1901)

  const isMagnet = scheme === 'magnet'
  const title = isMagnet ? new URL(uri).searchParams.get('dn') : uri.split('/').at(-1)
  return { uri, type: isMagnet ? 'bt' : scheme, title: title || 'Unknown', size: 700 * MEBIBYTE }
}
