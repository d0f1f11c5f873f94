import type { SendOutcome } from '@/types/shares'

import type { Action, Scene } from './scene'
import { describeTask, type Fact, placeOfTask } from '../world/facts'

const DEFAULT_FOLDER = '/downloads'

export function linkFor({ folder }: Scene, name: string): string {
  return encodeURI(`https://mirror.example${folder}/${name}`)
}

export const addLinks: Action = async (scene) => {
  const { core, server, random } = scene
  const links = [linkFor(scene, 'a.iso'), linkFor(scene, 'b.iso')]
  const folder = random.pick(['/', '/video'])
  scene.allow(links.map((link) => taskFor(server.name, link, folder)))
  const send = () => core.downloadStation.outbox.send(scene.at(folder), links)
  // Now and then the button is tapped twice.
  const [outcome] = await Promise.all([send(), random.oneIn(3) && send()])
  hearSending(scene, server.name, folder, outcome)
}

export const shareLink: Action = async (scene) => {
  const { world, server } = scene
  const { shares } = scene.core.downloadStation
  const link = linkFor(scene, 'shared.iso')
  const findShare = () => shares.store.getState().waiting.find(({ text }) => text.includes(link))
  scene.allow([taskFor(server.name, link, '/')])
  world.phone.share(`Have a look ${link}`)

  const outcome = await shares.send(findShare()!.id, shares.defaultDestination()!)
  hearSending(scene, server.name, '/', outcome)
  if (!scene.ledger.accepted.links.has(link) && !findShare()) {
    scene.ledger.mishaps.push(`Lost link: ${link} was not sent, and has left the share sheet`)
  }
}

/** Sends again a link that the outbox shows as failed or not confirmed. */
export const resendLink: Action = async (scene) => {
  const { outbox } = scene.core.downloadStation
  const { entries, sendingIds } = outbox.store.getState()
  const entry = entries.find(
    ({ id, state }) => ['failed', 'unknown'].includes(state) && !sendingIds.includes(id),
  )
  if (!entry) return
  const { id, serverId, folder } = entry
  const outcome = await outbox.resend(id, { serverId, path: folder })
  hearSending(scene, scene.core.servers.find(serverId)!.name, folder, outcome)
}

function taskFor(serverName: string, link: string, folder: string): Fact {
  return [
    placeOfTask(serverName, link),
    describeTask(false, folder === '/' ? DEFAULT_FOLDER : folder),
  ]
}

function hearSending(scene: Scene, serverName: string, folder: string, { results }: SendOutcome) {
  for (const { link, outcome, reason } of results) {
    if (outcome !== 'failed') scene.ledger.accepted.links.add(link)
    scene.hear('link', outcome, [taskFor(serverName, link, folder)], reason)
  }
}
