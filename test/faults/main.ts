import { countBy, groupBy, sumBy } from 'es-toolkit'
import pLimit from 'p-limit'

import { createRunLog, type RunLog, type LogEvent } from './environment/runLog'
import { type Options, readOptions, USAGE } from './options'
import { createRandom } from './random'
import { runSeed, type RunResult } from './runSeed'

// A run mostly waits, so several share the processor.
const RUNS_AT_ONCE = 4

/** Each seed follows from the one before, so any run can be repeated alone under its own seed. */
function seedsFor({ runs, seed }: Options): number[] {
  const seeds = [seed]
  while (seeds.length < runs) seeds.push(createRandom(seeds[seeds.length - 1]).below(2 ** 32))
  return seeds
}

function printViolations({ seed, events, violations }: RunResult): void {
  if (violations.length === 0) return
  console.log(`Seed ${seed} (npm run faults -- --runs 1 --seed ${seed})`)
  events.forEach(({ topic, event, detail }) => console.log(`    ${topic}: ${event}  ${detail}`))
  violations.forEach((violation) => console.log(`  VIOLATION ${violation}`))
}

function printEventCounts(events: LogEvent[]): void {
  for (const [topic, lines] of Object.entries(groupBy(events, (line) => line.topic))) {
    const counts = Object.entries(countBy(lines, ({ event }) => event))
    const parts = counts.map(([event, count]) => `${event} ${count}`)
    console.log(`${topic}: ${parts.sort().join(', ')}\n`)
  }
}

async function runAll(options: Options): Promise<void> {
  const activeLogs = new Set<RunLog>()
  process.on('unhandledRejection', (error: Error) => {
    if (activeLogs.size === 0) throw error
    const violation = `Unhandled rejection: in this run or one beside it, ${error.stack}`
    activeLogs.forEach((log) => log.violations.push(violation))
  })

  const results = await pLimit(RUNS_AT_ONCE).map(seedsFor(options), async (seed) => {
    const log = createRunLog()
    activeLogs.add(log)
    const result = await runSeed(seed, log)
    activeLogs.delete(log)
    printViolations(result)
    return result
  })

  const violationCount = sumBy(results, ({ violations }) => violations.length)
  printEventCounts(results.flatMap(({ events }) => events))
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

void runAll(optionsOrExit())
