import { retry } from 'es-toolkit'

import { isTransient } from '@/lib/api/nasError'
import { isPending } from '@/lib/transfers/transfer'
import type { Transfer } from '@/types/transfers'

import type { ActionContext } from './context'
import type { RequestMatch } from '../../../dev/nas/faults'
import { DOWNLOAD, UPLOAD } from '../../support/transferFaults'
import type { Change } from '../environment/changes'
import type { Server } from '../environment/servers'
import { justBefore, namesPath } from '../faults'

type MoveFault = 'damaged bytes' | 'changed source'

const MAX_KILL_POINTS = 300
const MAX_PASTE_RETRIES = 30

/** A folder and a file go to the other server, where the folder's name may be taken. */
export async function moveBetweenServers(
  context: ActionContext,
  faults: MoveFault[],
): Promise<void> {
  const { env, core, server, folder, random, seedFile, log } = context
  const receiver = env.servers.find((other) => other !== server)!
  const choice = random.pick([undefined, undefined, 'keepBoth', 'merge', 'replace'] as const)
  const [box, destination] = [`${folder}/box`, `${folder}/to`]
  const newBox = `${destination}/${choice === 'keepBoth' ? 'box (2)' : 'box'}`
  const changingFile = seedFile(`${box}/inner/b.txt`)
  const damagedFile = seedFile(`${box}/a.txt`)
  const looseFile = seedFile(`${folder}/c.txt`)
  seedFile(`${destination}/${choice ? 'box/a.txt' : 'other.txt'}`)

  function allowArrivals(): void {
    context.allow(arrivalOf(context, box, receiver, newBox))
    context.allow(arrivalOf(context, looseFile, receiver, `${destination}/c.txt`))
  }

  allowArrivals()
  context.allow([...context.removalOf(box), ...context.removalOf(looseFile)])
  if (choice === 'replace') log.allowedLosses.add(`${receiver.name}${newBox}/a.txt`)
  if (faults.includes('damaged bytes')) {
    context.allow([[`${receiver.name}${newBox}/a.txt`, damageOnce(context, damagedFile, receiver)]])
  }
  if (faults.includes('changed source')) {
    changeMeanwhile(context, changingFile, receiver, allowArrivals)
  }
  recordMoves(context, receiver)

  function onQueued(rows: Transfer[]): void {
    rows.forEach(({ id }) => log.accepted.transfers.add(id))
    if (random.oneIn(2)) env.app.appProcess.killAfter(random.below(MAX_KILL_POINTS))
  }

  const paste = () =>
    core.files.copyOrMove(
      { serverId: server.id, paths: [box, looseFile], mode: 'cut' },
      { serverId: receiver.id, path: destination },
      context.answering(choice),
      { confirm: async () => ({}), onQueued },
    )
  // A paste needs both servers to answer, so the user taps again after a lost connection.
  await retry(paste, { retries: MAX_PASTE_RETRIES, delay: 20, shouldRetry: isTransient })
}

/** The item and all that it holds now, as they would be on the other server. */
function arrivalOf(
  context: ActionContext,
  path: string,
  receiver: Server,
  newPath: string,
): Change[] {
  return context
    .copyOf(path, newPath)
    .map(([location, content]) => [location.replace(context.server.name, receiver.name), content])
}

function uploadOf(text: string): RequestMatch {
  return { ...UPLOAD, when: ({ parts }) => parts.at(-1)?.bytes.toString() === text }
}

/** The file's first upload arrives with its size and other bytes. Returns the damaged text. */
function damageOnce({ server, log }: ActionContext, path: string, receiver: Server): string {
  const text = server.nas.files.readText(path)
  const damaged = `?${text.slice(1)}`
  justBefore(receiver, uploadOf(text), ({ parts }) => {
    log.addEvent('Fault', 'bytes damaged between servers', path)
    parts.at(-1)?.bytes.write(damaged)
  })
  return damaged
}

/** Someone saves over the source at some point of its move, now and then keeping its size and time. */
function changeMeanwhile(
  { server, log, random, recordSeeded }: ActionContext,
  path: string,
  receiver: Server,
  onChanged: () => void,
): void {
  const { files } = server.nas
  const text = files.readText(path)
  const details = random.oneIn(2) ? { modifiedMs: files.find(path)?.modifiedMs } : {}
  const when = namesPath(path)
  const [watched, request] = random.pick<[Server, RequestMatch]>([
    [server, { api: DOWNLOAD.api, when }],
    [receiver, uploadOf(text)],
    [server, { api: 'MD5', when }],
  ])
  justBefore(watched, request, () => {
    log.addEvent('Fault', 'source changed during its move', path)
    files.write(path, text.toUpperCase(), details)
    recordSeeded(server, path, text.toUpperCase())
    onChanged()
  })
}

/** A row that says "Moved" and nothing more has to be whole on one side and gone from the other. */
function recordMoves(context: ActionContext, receiver: Server): void {
  const lastStates = new Map<string, Transfer['state']>()
  context.env.appEvents.transferChanged.subscribe((row) => {
    const { id, state, remotePath, tree, error } = row
    if (!tree?.target || !remotePath.startsWith(`${context.folder}/`)) return
    const hasJustEnded = !isPending(row) && state !== lastStates.get(id)
    lastStates.set(id, state)
    if (!hasJustEnded) return

    const isWhole = state === 'done' && tree.notes.length === 0
    const changes = [
      ...arrivalOf(context, remotePath, receiver, tree.target.path),
      ...context.removalOf(remotePath),
    ]
    const reason = tree.failures.at(0)?.error ?? error ?? tree.notes.at(0)
    const status = isWhole ? 'done' : `ended in part (${reason ?? state})`
    context.recordResult('move between servers', status, changes)
  })
}
