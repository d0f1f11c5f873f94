import { setTimeout as sleep } from 'node:timers/promises'

import { isEqual, remove } from 'es-toolkit'

import type { SendOutcome } from '@/types/outbox'

import type { Action, ActionContext } from './context'
import { trackAction } from './trackAction'
import type { NasRequest } from '../../../dev/nas/http/request'
import { type Change, describeTask, locationOfTask } from '../environment/changes'

const DEFAULT_FOLDER = '/downloads'
const CREATE = { api: 'DownloadStation2.Task', method: 'create' }
const SLOW_REQUEST_TICKS = 80

export function linkFor({ folder }: ActionContext, name: string): string {
  return encodeURI(`https://mirror.example${folder}/${name}`)
}

export const addLinks: Action = async (context) => {
  const { core, server, random } = context
  const links = [linkFor(context, 'a.iso'), linkFor(context, 'b.iso')]
  const folder = random.pick(['/', '/video'])
  context.allow(links.map((link) => taskFor(server.name, link, folder)))
  if (random.oneIn(2)) sendAgainWhileOnItsWay(context, links[1], folder)
  const send = () => core.downloadStation.outbox.send(context.at(folder), links)
  // Now and then the button is tapped twice.
  const [outcome] = await Promise.all([send(), random.oneIn(3) && send()])
  recordLinkResults(context, server.name, folder, outcome)
}

export const shareLink: Action = async (context) => {
  const { env, server } = context
  const { shares } = context.core.downloadStation
  const link = linkFor(context, 'shared.iso')
  const findShare = () => shares.store.getState().waiting.find(({ text }) => text.includes(link))
  context.allow([taskFor(server.name, link, '/')])
  if (context.random.oneIn(2)) sendAgainWhileOnItsWay(context, link, '/')
  env.phone.share(`Have a look ${link}`)

  const outcome = await shares.send(findShare()!.id, shares.defaultDestination()!)
  recordLinkResults(context, server.name, '/', outcome)
  if (!context.log.accepted.links.has(link) && !findShare()) {
    context.log.violations.push(`Lost link: ${link} was not sent, and has left the share sheet`)
  }
}

/** Taps "Send now" on a link in the outbox, which may be sending it by itself just then. */
export const resendLink: Action = async (context) => {
  const { outbox } = context.core.downloadStation
  const { entries, sendingIds } = outbox.store.getState()
  const entry = entries.find(({ id }) => !sendingIds.includes(id))
  if (!entry) return
  const { id, serverId, folder, link } = entry
  const { name, nas } = context.env.servers.find((server) => server.id === serverId)!
  // An earlier "Failed" is judged now, since this tap may rightly make the task.
  if (!nas.downloadStation.tasks().some(({ uri }) => uri === link)) {
    const location = locationOfTask(name, link)
    remove(context.log.reports, ({ isDone, changes }) => !isDone && changes[0][0] === location)
  }
  const outcome = await outbox.resend(id, { serverId, path: folder })
  recordLinkResults(context, name, folder, outcome)
}

/**
 * The link's request is slow, but arrives by the time the app gives up on it. No client can tell a
 * request that arrives later still from one that was lost.
 */
function sendAgainWhileOnItsWay({ env, server, at }: ActionContext, link: string, folder: string) {
  const when = ({ params }: NasRequest) => isEqual(params.url, [link])
  const { reached, release } = server.nas.inject({ ...CREATE, when }, { kind: 'holdRequest' })
  void reached.then(async () => {
    const { core, appProcess, pendingActions } = env.app
    const label = `sending ${link} again`
    const isAwaited = () => pendingActions.has(label) && !appProcess.signal.aborted
    env.log.addEvent('User', 'send a link that is on its way', link)
    trackAction(env, label, core.downloadStation.outbox.send(at(folder), [link]))
    for (let tick = 0; tick < SLOW_REQUEST_TICKS && isAwaited(); tick += 1) await sleep(1)
    release()
  })
}

function taskFor(serverName: string, link: string, folder: string): Change {
  return [
    locationOfTask(serverName, link),
    describeTask(false, folder === '/' ? DEFAULT_FOLDER : folder),
  ]
}

function recordLinkResults(
  context: ActionContext,
  serverName: string,
  folder: string,
  { results }: SendOutcome,
) {
  for (const { link, outcome, reason } of results) {
    if (outcome !== 'failed') context.log.accepted.links.add(link)
    context.recordResult('link', outcome, [taskFor(serverName, link, folder)], reason)
  }
}
