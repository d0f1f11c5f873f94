import { setTimeout as sleep } from 'node:timers/promises'

import { ACTIONS, startAction, signInIfAsked } from './actions'
import { findViolations } from './checks'
import { createEnvironment, type Environment } from './environment/createEnvironment'
import type { RunLog, LogEvent } from './environment/runLog'
import { injectRandomFault, injectReadErrors, injectRequestFaults } from './faults'
import { createRandom } from './random'
import { settle } from './settle'

const STEPS = 14
const LONGEST_PAUSE_TICKS = 16
const CHECKS_WITH_REQUEST_FAULTS = [0, 20, 100]

export interface RunResult {
  seed: number
  events: LogEvent[]
  violations: string[]
}

/**
 * The seed decides every action and the series of faults. The sockets and timers are real, so the
 * request that a fault lands on can differ between two runs of one seed.
 */
export async function runSeed(seed: number, log: RunLog): Promise<RunResult> {
  const env = await createEnvironment(log)
  try {
    env.servers.forEach((server) =>
      injectRequestFaults(env, server, createRandom(seed, server.name)),
    )
    injectReadErrors(env, createRandom(seed, 'storage'))
    for (let step = 1; step <= STEPS; step += 1) await runStep(env, seed, step)
    await settle(env, createRandom(seed, 'settle').pick(CHECKS_WITH_REQUEST_FAULTS))
    return { seed, events: log.events, violations: await findViolations(env) }
  } finally {
    await env.close()
  }
}

async function runStep(env: Environment, seed: number, step: number): Promise<void> {
  const random = createRandom(seed, step)
  await env.relaunchIfKilled()
  injectRandomFault(env, random)
  const pauseTicks = random.below(LONGEST_PAUSE_TICKS)
  const name = random.pick(Object.keys(ACTIONS))
  if (random.oneIn(2)) signInIfAsked(env)
  startAction(env, name, `step ${step}`, random)
  // Many short waits give the app as many turns on a busy computer as on an idle one.
  for (let tick = 0; tick < pauseTicks; tick += 1) await sleep(1)
}
