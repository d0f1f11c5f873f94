import { nameOf } from '@/lib/files/paths'
import type { NameClashChoice } from '@/types/clashes'
import type { PasswordQuestion } from '@/types/jobs'

import { hearJob } from './jobs'
import type { Action, Scene } from './scene'
import { toContent } from '../../../dev/nas/files/content'
import { writeZip } from '../../../dev/nas/files/zip'
import { ARCHIVE_PASSWORD } from '../../support/secrets'
import { describeZip, type Fact, FOLDER } from '../world/facts'
import type { Server } from '../world/servers'

export const compress: Action = (scene) => {
  const { core, server, folder, plant, placeOf, ledger } = scene
  const items = [plant(`${folder}/a.txt`), plant(`${folder}/b.txt`)]
  const isNameTaken = scene.random.oneIn(2)
  if (isNameTaken) plant(`${folder}/a.zip`)

  const texts = items.map((item) => [nameOf(item), ledger.planted.get(placeOf(item))])
  const zipPath = `${folder}/${isNameTaken ? 'a (2).zip' : 'a.zip'}`
  const facts: Fact[] = [[placeOf(zipPath), describeZip(Object.fromEntries(texts))]]
  scene.allow(facts)
  hearJob(scene, [items[0]], () => facts)
  return core.files.compress(server.id, items)
}

export const extract: Action = async (scene) => {
  const { core, folder, random, ledger } = scene
  const isLocked = random.oneIn(2)
  const firstGuess = random.pick([ARCHIVE_PASSWORD, 'a wrong guess'])
  // With no choice, no name is taken.
  const choice = random.pick(['newFolder', 'skip', 'replace', undefined] as const)
  const archive = await plantArchive(scene, isLocked ? ARCHIVE_PASSWORD : undefined)
  const namesake = choice && scene.plant(`${folder}/a.txt`)
  if (choice === 'replace') scene.agreeToLose(`${folder}/a.txt`)

  const keptPlace = choice === 'skip' && scene.placeOf(`${folder}/a.txt`)
  const arrivalsIn = (destination: string) =>
    Object.entries(membersFor(scene.server, archive))
      .map(([name, text]): Fact => [scene.placeOf(`${destination}/${name}`), text])
      .filter(([place]) => place !== keptPlace)

  for (const destination of destinationsFor(folder, choice, isLocked)) {
    const arrivals = arrivalsIn(destination)
    scene.allow([[scene.placeOf(destination), FOLDER], ...arrivals])
    // DSM leaves empty files after a wrong password.
    const newFiles = arrivals.filter(([place]) => !namesake || place !== scene.placeOf(namesake))
    if (isLocked) scene.allow(newFiles.map(([place]) => [place, '']))
  }
  hearJob(scene, [archive], (_, { destination }) => arrivalsIn(destination!))

  async function askForPassword({ wasWrong }: PasswordQuestion): Promise<string> {
    ledger.note('User', 'type the archive password')
    return wasWrong ? ARCHIVE_PASSWORD : firstGuess
  }
  const questions = { askAboutClash: scene.answering(choice), askForPassword }
  return core.files.extract(scene.at(archive), folder, questions)
}

function membersFor({ name }: Server, archive: string): Record<string, string> {
  return { 'a.txt': `A from ${name}${archive}`, 'b.txt': `B from ${name}${archive}` }
}

async function plantArchive(
  { world, folder, notePlanted }: Scene,
  password?: string,
): Promise<string> {
  const { servers, app } = world
  const archive = `${folder}/box.zip`
  const zips = await Promise.all(
    servers.map((server) => zipOf(membersFor(server, archive), password)),
  )
  // Nobody waits for a killed app's action, so the judge may already be at work.
  await app.life.moment()
  servers.forEach((server, index) => {
    server.nas.files.write(archive, zips[index]!)
    notePlanted(server, archive, describeZip(membersFor(server, archive)))
  })
  return archive
}

function zipOf(texts: Record<string, string>, password?: string) {
  const members = Object.entries(texts).map(([path, text]) => ({ path, content: toContent(text) }))
  return writeZip(members, password)
}

/** Replace unpacks beside the old files first. So does Skip, after a wrong password. */
function destinationsFor(folder: string, choice: NameClashChoice | undefined, isLocked: boolean) {
  if (choice === 'newFolder') return [`${folder}/box`]
  if (choice === 'replace') return [folder, `${folder}/box (extracted)`]
  return choice === 'skip' && isLocked ? [folder, `${folder}/box`] : [folder]
}
