import { nameOf, parentOf } from '@/lib/files/paths'
import type { PasswordQuestion } from '@/types/jobs'

import type { Action, ActionContext } from './context'
import { recordJobResults } from './jobs'
import { toContent } from '../../../dev/nas/files/content'
import { writeZip } from '../../../dev/nas/files/zip'
import { ARCHIVE_PASSWORD } from '../../support/secrets'
import { describeZip, type Change, FOLDER } from '../environment/changes'
import type { Server } from '../environment/servers'
import { killAppDuringJob } from '../faults'

export const compress: Action = (context) => {
  const { core, server, folder, seedFile, locationOf, log } = context
  const items = [seedFile(`${folder}/a.txt`), seedFile(`${folder}/b.txt`)]
  const isNameTaken = context.random.oneIn(2)
  if (isNameTaken) seedFile(`${folder}/a.zip`)

  const texts = items.map((item) => [nameOf(item), log.seeded.get(locationOf(item))])
  const zipPath = `${folder}/${isNameTaken ? 'a (2).zip' : 'a.zip'}`
  const changes: Change[] = [[locationOf(zipPath), describeZip(Object.fromEntries(texts))]]
  context.allow(changes)
  recordJobResults(context, [items[0]], () => changes)
  return core.files.compress(server.id, items)
}

export const extract: Action = async (context) => {
  const { core, folder, random, log } = context
  const isLocked = random.oneIn(2)
  const firstGuess = random.pick([ARCHIVE_PASSWORD, 'a wrong guess'])
  // With no choice, no name is taken.
  const choice = random.pick(['newFolder', 'skip', 'replace', undefined] as const)
  const archive = await seedArchive(context, folder, isLocked ? ARCHIVE_PASSWORD : undefined)
  if (choice) context.seedFile(`${folder}/a.txt`)
  if (choice === 'replace') context.allowLoss(`${folder}/a.txt`)

  const keptLocation = choice === 'skip' && context.locationOf(`${folder}/a.txt`)
  const extractedInto = (destination: string) =>
    Object.entries(membersFor(context.server, archive))
      .map(([name, text]): Change => [context.locationOf(`${destination}/${name}`), text])
      .filter(([location]) => location !== keptLocation)

  const destination = choice === 'newFolder' ? `${folder}/box` : folder
  context.allow([[context.locationOf(destination), FOLDER], ...extractedInto(destination)])
  // What was not put in place is kept here. DSM leaves empty files after a wrong password.
  const leftovers = extractedInto(`${folder}/box (extracted)`)
  context.allow([[context.locationOf(`${folder}/box (extracted)`), FOLDER], ...leftovers])
  if (isLocked) context.allow(leftovers.map(([location]) => [location, '']))
  recordJobResults(context, [archive], (_, job) => extractedInto(job.destination!))

  async function askForPassword({ wasWrong }: PasswordQuestion): Promise<string> {
    log.addEvent('User', 'type the archive password')
    return wasWrong ? ARCHIVE_PASSWORD : firstGuess
  }
  const questions = { askAboutClash: context.answering(choice), askForPassword }
  return core.files.extract(context.server.id, [archive], questions)
}

/** This is the longest work that the app has, so it is often killed half way. */
export const extractSeveral: Action = async (context) => {
  const { env, core, server, folder, random, locationOf } = context
  if (random.oneIn(2)) killAppDuringJob(env, server, random)
  const archives = await Promise.all(
    ['1', '2', '3'].map((name) => seedArchive(context, `${folder}/${name}`)),
  )
  const extracted = (archive: string, into = parentOf(archive)) =>
    Object.entries(membersFor(server, archive)).map(([name, text]): Change => [
      locationOf(`${into}/${name}`),
      text,
    ])

  for (const archive of archives) {
    const kept = `${parentOf(archive)}/box (extracted)`
    context.allow([...extracted(archive), [locationOf(kept), FOLDER], ...extracted(archive, kept)])
  }
  recordJobResults(context, archives, (archive) => extracted(archive))
  return core.files.extract(server.id, archives, {
    askAboutClash: context.answering(undefined),
    askForPassword: async () => undefined,
  })
}

function membersFor({ name }: Server, archive: string): Record<string, string> {
  return { 'a.txt': `A from ${name}${archive}`, 'b.txt': `B from ${name}${archive}` }
}

async function seedArchive(
  { env, recordSeeded }: ActionContext,
  folder: string,
  password?: string,
): Promise<string> {
  const { servers, app } = env
  const archive = `${folder}/box.zip`
  const zips = await Promise.all(
    servers.map((server) => zipOf(membersFor(server, archive), password)),
  )
  // If the app was killed meanwhile, stop here: the final checks may already be running.
  await app.appProcess.killPoint()
  servers.forEach((server, index) => {
    server.nas.files.write(archive, zips[index]!)
    recordSeeded(server, archive, describeZip(membersFor(server, archive)))
  })
  return archive
}

function zipOf(texts: Record<string, string>, password?: string) {
  const members = Object.entries(texts).map(([path, text]) => ({ path, content: toContent(text) }))
  return writeZip(members, password)
}
