import { setTimeout as sleep } from 'node:timers/promises'

import { ACTIONS, act, signInIfAsked } from './actions'
import { judge } from './checks'
import { disturb, spoilReplies } from './faults'
import { createRandom } from './random'
import { settle } from './settle'
import type { Ledger, StoryLine } from './world/ledger'
import { createWorld, type World } from './world/world'

const STEPS = 14
const LONGEST_PAUSE_TICKS = 16

export interface RunResult {
  seed: number
  story: StoryLine[]
  violations: string[]
}

/**
 * The seed decides every action and the series of faults. The sockets and timers are real, so the
 * request that a fault lands on can differ from one playing to the next.
 */
export async function playRun(seed: number, ledger: Ledger): Promise<RunResult> {
  const world = await createWorld(ledger)
  try {
    world.servers.forEach((server) => spoilReplies(world, server, createRandom(seed, server.name)))
    for (let step = 1; step <= STEPS; step += 1) await playStep(world, seed, step)
    await settle(world)
    return { seed, story: ledger.story, violations: await judge(world) }
  } finally {
    await world.close()
  }
}

async function playStep(world: World, seed: number, step: number): Promise<void> {
  const random = createRandom(seed, step)
  await world.relaunchIfKilled()
  disturb(world, random)
  const pauseTicks = random.below(LONGEST_PAUSE_TICKS)
  const name = random.pick(Object.keys(ACTIONS))
  if (random.oneIn(3)) signInIfAsked(world)
  act(world, name, `step ${step}`, random)
  // Many short waits give the app as many turns on a busy computer as on an idle one.
  for (let tick = 0; tick < pauseTicks; tick += 1) await sleep(1)
}
