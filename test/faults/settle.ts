import { isRunning } from '@/lib/files/jobs/batches'
import { isPending } from '@/lib/transfers/transfer'

import { signInIfAsked } from './actions'
import { retryIfAsked } from './actions/account'
import type { Environment } from './environment/createEnvironment'
import { endOutages } from './faults'

// Together these make over an hour on the app's accelerated clock.
const CHECK_INTERVAL_MS = 5000
const MAX_CHECKS = 1000

/**
 * Ends the faults and waits for the app to finish. The user acts only where it asks them to. Long
 * work outlasts the user's actions, so requests can go on failing for the first checks.
 */
export async function settle(env: Environment, checksWithRequestFaults = 0): Promise<void> {
  endOutages(env)
  env.app.appProcess.killAfter(Infinity)
  await env.relaunchIfKilled()

  await waitForWork(env, checksWithRequestFaults)
  env.servers.forEach(({ nas }) => nas.decideFaultsWith(undefined))
  await waitForWork(env, MAX_CHECKS)

  env.log.violations.push(...unfinishedWork(env).map((work) => `Never ended: ${work}`))
  env.servers.forEach(({ nas }) => nas.jobs.finishAll())
}

async function waitForWork(env: Environment, maxChecks: number): Promise<void> {
  for (let checks = 0; checks < maxChecks && unfinishedWork(env).length > 0; checks += 1) {
    signInIfAsked(env)
    retryIfAsked(env)
    await env.phone.services.clock.wait(CHECK_INTERVAL_MS, env.app.appProcess.signal)
    await env.relaunchIfKilled()
  }
}

function unfinishedWork({ app, servers }: Environment): string[] {
  const { files, transfers, downloadStation } = app.core
  const jobs = files.jobs.getState().jobs.filter(isRunning)
  const rows = transfers.all().filter(isPending)
  const { entries } = downloadStation.outbox.store.getState()
  const links = entries.filter(({ state }) => state === 'queued' || state === 'sent')
  const temporaryFolders = servers
    .flatMap(({ nas }) => nas.files.walk('/'))
    .filter(({ entry }) => entry.name.startsWith('.farbay-'))
  return [
    ...app.pendingActions,
    ...jobs.map(({ action }) => `a job to ${action}`),
    ...rows.map(({ remotePath }) => `the transfer of ${remotePath}`),
    ...links.map(({ link }) => `sending ${link}`),
    ...temporaryFolders.map(({ path }) => `removing ${path}`),
  ]
}
