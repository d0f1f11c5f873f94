import { isEqual, partition } from 'es-toolkit'

import { nameOf, parentOf } from '@/lib/files/paths'
import { canCancel, canRetry, isPending, NAME_TAKEN } from '@/lib/transfers/transfer'
import type { FileEntry } from '@/types/files'
import type { Transfer } from '@/types/transfers'

import type { Action, Scene } from './scene'
import type { NasRequest } from '../../../dev/nas/http/request'
import { DOWNLOAD } from '../../support/transferFaults'
import { describeZip, type Fact } from '../world/facts'

/** Listens for the end of each transfer to or from the scene's folder. */
function hearTransfers(scene: Scene, subject: string, factFor: (row: Transfer) => Fact): void {
  const lastStates = new Map<string, Transfer['state']>()
  scene.world.news.transfers.subscribe((row) => {
    if (!row.remotePath.startsWith(`${scene.folder}/`)) return
    const hasJustEnded = !isPending(row) && row.state !== lastStates.get(row.id)
    lastStates.set(row.id, row.state)
    // A row that has failed may have arrived all the same. Its Retry looks before it sends.
    const status = row.state === 'failed' ? 'given up' : row.state
    if (hasJustEnded) scene.hear(subject, status, [factFor(row)], row.error)
  })
}

function noteQueued({ ledger }: Scene, rows: Transfer[] | null): void {
  rows?.forEach(({ id }) => ledger.accepted.transfers.add(id))
}

/** The first file's name is taken on the server. */
export const upload: Action = async (scene) => {
  const { world, core, folder, placeOf } = scene
  const choice = scene.random.pick(['keepBoth', 'skip', 'replace', 'replace'] as const)
  const namesake = scene.plant(`${folder}/a.txt`)
  const [first, second] = ['a.txt', 'b.txt'].map((name) => {
    const text = `The ${name} that was picked for ${placeOf(folder)}`
    return { ...world.phone.files.picked(name, text), text }
  })

  scene.allow([[placeOf(`${folder}/b.txt`), second.text]])
  if (choice === 'keepBoth') scene.allow([[placeOf(`${folder}/a (2).txt`), first.text]])
  if (choice === 'replace') {
    scene.allow([[placeOf(namesake), first.text]])
    scene.agreeToLose(namesake)
  }
  hearTransfers(scene, 'upload', ({ remotePath, mtime }) => [
    placeOf(remotePath),
    mtime === first.mtime ? first.text : second.text,
  ])
  scene.ledger.uploadChoices.set(folder, choice)
  const ask = scene.answering(choice)
  noteQueued(scene, await core.transfers.upload(scene.at(folder), [first, second], ask))
}

/** The file breaks off halfway, and someone then replaces it with another of the same size. */
function changeMidway({ server, ledger, notePlanted }: Scene, path: string): string {
  const newText = server.nas.files.readText(path).toUpperCase()
  const when = (request: NasRequest) =>
    DOWNLOAD.when(request) && isEqual(request.params.path, [path])
  void server.nas.inject({ ...DOWNLOAD, when }, { kind: 'cutBody' }).reached.then(() => {
    ledger.note('Fault', 'file changed during its download', path)
    server.nas.files.write(path, newText)
    notePlanted(server, path, newText)
  })
  return newText
}

/** A file and a folder. Each download has the same names, so they clash on the phone. */
export const download: Action = async (scene) => {
  const { core, server, folder, plant, ledger, random } = scene
  const { files } = server.nas
  const path = plant(`${folder}/a.txt`)
  const text = random.oneIn(3) ? changeMidway(scene, path) : files.readText(path)
  const zip = describeZip({ 'box/b.txt': files.readText(plant(`${folder}/box/b.txt`)) })
  ledger.wantedOnPhone.add(text).add(zip)
  hearTransfers(scene, 'download', (row) => [
    row.localUri ?? row.remotePath,
    row.isFolder ? zip : text,
  ])
  const rows = await core.transfers.download(server.id, [
    entryAt(`${folder}/a.txt`, { ext: 'txt', size: text.length }),
    entryAt(`${folder}/box`, { isDir: true }),
  ])
  noteQueued(scene, rows)
}

export const cancelTransfer: Action = async ({ core, random }) => {
  const rows = core.transfers.all().filter(canCancel)
  if (rows.length > 0) await core.transfers.cancel([random.pick(rows).id])
}

/** An upload that was queued offline asks about its taken name only now. */
export const retryTransfers: Action = async ({ core, ledger, answering }) => {
  const rows = core.transfers.all().filter(canRetry)
  const [undecided, others] = partition(rows, ({ error }) => error === NAME_TAKEN)
  await core.transfers.retry(others.map(({ id }) => id))
  for (const { id, remotePath } of undecided) {
    // The answer puts a new row in this one's place.
    if (!ledger.accepted.transfers.delete(id)) continue
    await core.transfers.decideAgain(id, answering(ledger.uploadChoices.get(parentOf(remotePath))))
  }
}

function entryAt(path: string, details: Partial<FileEntry>): FileEntry {
  return { path, name: nameOf(path), ext: '', isDir: false, size: 0, mtime: 0, ...details }
}
