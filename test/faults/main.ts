import { countBy, groupBy, sumBy } from 'es-toolkit'
import pLimit from 'p-limit'

import { type Options, readOptions, USAGE } from './options'
import { playRun, type RunResult } from './playRun'
import { createRandom } from './random'
import { createLedger, type Ledger, type StoryLine } from './world/ledger'

// A run mostly waits, so several share the processor.
const RUNS_AT_ONCE = 4

/** Each seed follows from the one before, so any run can be played alone under its own seed. */
function seedsFor({ runs, seed }: Options): number[] {
  const seeds = [seed]
  while (seeds.length < runs) seeds.push(createRandom(seeds[seeds.length - 1]).below(2 ** 32))
  return seeds
}

function printViolations({ seed, story, violations }: RunResult): void {
  if (violations.length === 0) return
  console.log(`Seed ${seed} (npm run faults -- --runs 1 --seed ${seed})`)
  story.forEach(({ topic, event, detail }) => console.log(`    ${topic}: ${event}  ${detail}`))
  violations.forEach((violation) => console.log(`  VIOLATION ${violation}`))
}

function printTally(story: StoryLine[]): void {
  for (const [topic, lines] of Object.entries(groupBy(story, (line) => line.topic))) {
    const counts = Object.entries(countBy(lines, ({ event }) => event))
    const parts = counts.map(([event, count]) => `${event} ${count}`)
    console.log(`${topic}: ${parts.sort().join(', ')}\n`)
  }
}

async function playAll(options: Options): Promise<void> {
  const underWay = new Set<Ledger>()
  process.on('unhandledRejection', (error: Error) => {
    if (underWay.size === 0) throw error
    const mishap = `Unhandled rejection: in this run or one beside it, ${error.stack}`
    underWay.forEach((ledger) => ledger.mishaps.push(mishap))
  })

  const results = await pLimit(RUNS_AT_ONCE).map(seedsFor(options), async (seed) => {
    const ledger = createLedger()
    underWay.add(ledger)
    const result = await playRun(seed, ledger)
    underWay.delete(ledger)
    printViolations(result)
    return result
  })

  const violationCount = sumBy(results, ({ violations }) => violations.length)
  printTally(results.flatMap(({ story }) => story))
  // The timers of killed apps would keep Node waiting.
  process.stdout.write(`${results.length} runs, ${violationCount} violations\n`, () =>
    process.exit(violationCount > 0 ? 1 : 0),
  )
}

function optionsOrExit(): Options {
  try {
    return readOptions(process.argv.slice(2))
  } catch (error) {
    console.error(`${(error as Error).message}\n${USAGE}`)
    process.exit(2)
  }
}

void playAll(optionsOrExit())
