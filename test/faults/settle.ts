import { setTimeout as sleep } from 'node:timers/promises'

import { isRunning } from '@/lib/files/jobs/work'
import { isPending } from '@/lib/transfers/transfer'

import { signInIfAsked } from './actions'
import { retryFailedSignIns } from './actions/account'
import { reconnect } from './faults'
import type { World } from './world/world'

const CHECK_INTERVAL_MS = 20
// On the app's hurried clock, this is over an hour.
const MOST_CHECKS = 1000

/** Ends the faults and waits for the app to finish. The user acts only where it asks them to. */
export async function settle(world: World): Promise<void> {
  world.servers.forEach(({ nas }) => nas.decideFaultsWith(undefined))
  reconnect(world)
  world.app.life.endAfter(Infinity)
  await world.relaunchIfKilled()

  for (let checks = 0; checks < MOST_CHECKS && unfinishedWork(world).length > 0; checks += 1) {
    signInIfAsked(world)
    retryFailedSignIns(world)
    await sleep(CHECK_INTERVAL_MS)
  }
  world.ledger.mishaps.push(...unfinishedWork(world).map((work) => `Never ended: ${work}`))
  world.servers.forEach(({ nas }) => nas.jobs.finishAll())
}

function unfinishedWork({ app, servers }: World): string[] {
  const { files, transfers, downloadStation } = app.core
  const jobs = files.jobs.getState().jobs.filter(isRunning)
  const rows = transfers.all().filter(isPending)
  const { entries } = downloadStation.outbox.store.getState()
  const links = entries.filter(({ state }) => state === 'queued' || state === 'sent')
  const temporaryFolders = servers
    .flatMap(({ nas }) => nas.files.walk('/'))
    .filter(({ entry }) => entry.name.startsWith('.farbay-'))
  return [
    ...app.awaited,
    ...jobs.map(({ action }) => `a job to ${action}`),
    ...rows.map(({ remotePath }) => `the transfer of ${remotePath}`),
    ...links.map(({ link }) => `sending ${link}`),
    ...temporaryFolders.map(({ path }) => `removing ${path}`),
  ]
}
