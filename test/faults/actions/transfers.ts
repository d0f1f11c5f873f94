import { isEqual } from 'es-toolkit'

import { describeErrorCode } from '@/lib/errorCodes'
import { nameOf, parentOf } from '@/lib/files/paths'
import { canRetry, isCancelUnconfirmed, isPending } from '@/lib/transfers/transfer'
import type { FileEntry } from '@/types/files'
import type { Transfer } from '@/types/transfers'

import type { Action, ActionContext } from './context'
import type { NasRequest } from '../../../dev/nas/http/request'
import { DOWNLOAD } from '../../support/transferFaults'
import { describeZip, type Change } from '../environment/changes'

/** Records the result of each transfer to or from the action's folder. */
export function recordTransferResults(
  context: ActionContext,
  direction: Transfer['direction'],
  changeFor: (row: Transfer) => Change,
): void {
  const lastStates = new Map<string, Transfer['state']>()
  context.env.appEvents.transferChanged.subscribe((row) => {
    const isOwn = row.direction === direction && row.remotePath.startsWith(`${context.folder}/`)
    if (!isOwn || isCancelUnconfirmed(row)) return
    const hasJustEnded = !isPending(row) && row.state !== lastStates.get(row.id)
    lastStates.set(row.id, row.state)
    // A failed transfer may still have arrived, so it is not checked as a failure.
    const status = row.state === 'failed' ? 'given up' : row.state
    const reason = row.error && describeErrorCode(row.error)
    if (hasJustEnded) context.recordResult(`${direction}load`, status, [changeFor(row)], reason)
  })
}

function recordQueued({ log }: ActionContext, rows: Transfer[]): void {
  rows.forEach(({ id }) => log.accepted.transfers.add(id))
}

/** The first file's name is taken on the server. */
export const upload: Action = async (context) => {
  const { env, core, folder, locationOf } = context
  const choice = context.random.pick(['keepBoth', 'skip', 'replace', 'replace'] as const)
  const existingFile = context.seedFile(`${folder}/a.txt`)
  const [first, second] = ['a.txt', 'b.txt'].map((name) => {
    const text = `The ${name} that was picked for ${locationOf(folder)}`
    return { ...env.phone.files.picked(name, text), text }
  })

  context.allow([[locationOf(`${folder}/b.txt`), second.text]])
  if (choice === 'keepBoth') context.allow([[locationOf(`${folder}/a (2).txt`), first.text]])
  if (choice === 'replace') {
    context.allow([[locationOf(existingFile), first.text]])
    context.allowLoss(existingFile)
  }
  recordTransferResults(context, 'up', ({ remotePath, mtime }) => [
    locationOf(remotePath),
    mtime === first.mtime ? first.text : second.text,
  ])
  context.log.uploadChoices.set(folder, choice)
  const ask = context.answering(choice)
  recordQueued(context, await core.transfers.upload(context.at(folder), [first, second], ask))
}

/** The file breaks off halfway, and someone then replaces it with another of the same size. */
function changeMidway({ server, log, recordSeeded }: ActionContext, path: string): string {
  const newText = server.nas.files.readText(path).toUpperCase()
  const when = (request: NasRequest) =>
    DOWNLOAD.when(request) && isEqual(request.params.path, [path])
  void server.nas.inject({ ...DOWNLOAD, when }, { kind: 'cutBody' }).reached.then(() => {
    log.addEvent('Fault', 'file changed during its download', path)
    server.nas.files.write(path, newText)
    recordSeeded(server, path, newText)
  })
  return newText
}

/** A file and a folder. Each download has the same names, so they clash on the phone. */
export const download: Action = async (context) => {
  const { core, server, folder, seedFile, log, random } = context
  const { files } = server.nas
  const path = seedFile(`${folder}/a.txt`)
  const text = random.oneIn(3) ? changeMidway(context, path) : files.readText(path)
  const zip = describeZip({ 'box/b.txt': files.readText(seedFile(`${folder}/box/b.txt`)) })
  log.requestedDownloads.add(text).add(zip)
  recordTransferResults(context, 'down', (row) => [
    row.localUri ?? row.remotePath,
    row.isFolder ? zip : text,
  ])
  const rows = await core.transfers.download(server.id, [
    entryAt(`${folder}/a.txt`, { ext: 'txt', size: text.length }),
    entryAt(`${folder}/box`, { isDir: true }),
  ])
  recordQueued(context, rows)
}

export const cancelTransfer: Action = async ({ core, random }) => {
  const rows = core.transfers.all().filter(isPending)
  if (rows.length > 0) await core.transfers.cancel([random.pick(rows).id])
}

/** An upload that was queued offline asks about its taken name only now. */
export const retryTransfers: Action = async ({ core, log }) => {
  const rows = core.transfers.all().filter(canRetry)
  for (const { id, remotePath, error } of rows) {
    // Skipping takes the transfer off the list, so its id must not count as lost.
    const choice = log.uploadChoices.get(parentOf(remotePath))
    if (error === 'uploadNameTaken' && choice === 'skip') log.accepted.transfers.delete(id)
  }
  const ids = rows.map(({ id }) => id)
  await core.transfers.retry(ids, async ({ existing }) => ({
    choice: log.uploadChoices.get(parentOf(existing.path)) ?? 'skip',
  }))
}

export function entryAt(path: string, details: Partial<FileEntry>): FileEntry {
  return { path, name: nameOf(path), ext: '', isDir: false, size: 0, mtime: 0, ...details }
}
