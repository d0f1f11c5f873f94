import { createHash } from 'node:crypto'

import { delay } from 'es-toolkit'
import fc from 'fast-check'

import { serverOrigin } from '@/lib/api/route/serverOrigin'
import { createCachedValue } from '@/lib/cachedValue'
import type { Http } from '@/types/http'
import type { CachedRoute, Tier } from '@/types/router'

import { type Addresses, addressesUnder } from '../../../../dev/quickConnect/addresses'
import { describeServer, SERVER_ID } from '../../../../dev/quickConnect/registration'
import { relayAccess } from '../../../support/access'
import { createUnpinnedRouter } from '../../../support/unpinnedRouter'

/** How long each address takes to answer. One that is left out never does. */
type Latencies = Partial<Record<keyof Addresses, number>>

const MINUTE_MS = 60_000
const NEVER_MS = 60 * MINUTE_MS
const addresses = addressesUnder('quickconnect.to')
const registration = {
  addresses,
  controlHost: addresses.control.host,
  isDsm6: false,
  externalPort: addresses.wanName.port,
}
const pong = { success: true, ezid: createHash('md5').update(SERVER_ID).digest('hex') }

function simulate(latencies: Latencies, { hasTunnel = true, foreground = undefined } = {}) {
  const lookups: string[] = []
  const http: Http = async ({ url, method, signal }) => {
    const place = (Object.keys(addresses) as (keyof Addresses)[]).find((each) =>
      url.startsWith(`${serverOrigin({ ...addresses[each], https: true })}/`),
    )
    if (place === 'global') lookups.push(url)
    const latency = (place && latencies[place]) ?? NEVER_MS
    if (latency > 0) await delay(latency, { signal })
    const tunnel = hasTunnel || place === 'control' ? 'open' : 'closed'
    const entry = describeServer({ ...registration, tunnel })
    return { status: 200, headers: {}, body: JSON.stringify(method === 'POST' ? entry : pong) }
  }
  const cache = createCachedValue<CachedRoute>()
  const router = createUnpinnedRouter({ access: relayAccess(), http, cache, foreground })

  /** What a request that asks for a route now has been told after `elapsedMs`. */
  async function outcomeAfter(elapsedMs: number) {
    let outcome = 'waiting'
    router.route().then(
      (route) => (outcome = route.endpoint.tier),
      (error) => (outcome = error.kind),
    )
    await jest.advanceTimersByTimeAsync(elapsedMs)
    return outcome
  }
  return { router, cache, lookups, outcomeAfter }
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('the search', () => {
  test('uses the relay without waiting for dead direct addresses', async () => {
    const { outcomeAfter } = simulate({ global: 100, portal: 100 })
    expect(await outcomeAfter(300)).toBe('relay')
  })

  test('moves later requests to a better tier that answers in time', async () => {
    const { outcomeAfter } = simulate({ global: 100, lanName: 3_000, portal: 100 })
    expect([await outcomeAfter(3_100), await outcomeAfter(0)]).toEqual(['relay', 'lan'])
  })

  test('ends on the tier that a one-by-one search picks, over 1,000 mixes', async () => {
    const latency = fc.oneof(
      fc.integer({ min: 1, max: 200 }),
      fc.integer({ min: 200, max: 7_000 }),
      fc.integer({ min: 4_900, max: 5_100 }),
      fc.constant(NEVER_MS),
    )
    const mix = fc.record({ lan: latency, wan: latency, relay: latency })
    const property = fc.asyncProperty(mix, async (times) => {
      const { lan: lanName, wan: wanName, relay: portal } = times
      const { cache, outcomeAfter } = simulate({ global: 100, lanName, wanName, portal })
      await outcomeAfter(MINUTE_MS)
      const oneByOne = (['lan', 'wan', 'relay'] satisfies Tier[]).find(
        (tier) => times[tier] < 5_000,
      )
      expect(cache.read()?.endpoint?.tier).toBe(oneByOne)
    })
    await fc.assert(property, { seed: 3, numRuns: 1_000 })
  })

  test.each<[string, Latencies]>([
    ['nothing answers', {}],
    ['only a slow directory answers', { global: 4_999, control: 4_999 }],
  ])('fails within 20 seconds when %s', async (_, latencies) => {
    expect(await simulate(latencies).outcomeAfter(20_000)).toBe('unreachable')
  })

  test('is cancelled at once when the router closes', async () => {
    const { router } = simulate({})
    const route = router.route()
    await router.close()
    await expect(route).rejects.toMatchObject({ kind: 'cancelled' })
  })

  test('leaves nothing running when the router closes', async () => {
    const { router, outcomeAfter } = simulate({ global: 100 })
    await outcomeAfter(1_000)
    await router.close()
    await jest.advanceTimersByTimeAsync(0)
    expect(jest.getTimerCount()).toBe(0)
  })

  test('starts again for a waiting request when the network changes', async () => {
    const latencies: Latencies = {}
    const { router } = simulate(latencies)
    const route = router.route()
    await jest.advanceTimersByTimeAsync(1_000)

    Object.assign(latencies, { global: 100, lanName: 100 })
    router.forget()
    await jest.advanceTimersByTimeAsync(200)
    await expect(route).resolves.toMatchObject({ endpoint: { tier: 'lan' } })
  })

  test('runs once for many requests that fail on the same route', async () => {
    const { router, lookups, outcomeAfter } = simulate({ global: 100, lanName: 100 })
    await outcomeAfter(200)
    const route = await router.route()
    for (let request = 0; request < 30; request += 1) {
      void router.recover(route, new Error('No answer'))
      await jest.advanceTimersByTimeAsync(50)
    }
    expect(lookups).toHaveLength(2)
  })
})

describe('a slow relay', () => {
  test('has its own 5 seconds after the tunnel was asked for', async () => {
    const { outcomeAfter } = simulate(
      { global: 100, control: 3_800, portal: 4_900 },
      { hasTunnel: false },
    )
    expect(await outcomeAfter(10_000)).toBe('relay')
  })

  test.each([
    [14_900, 'relay'],
    [15_100, 'unreachable'],
  ])('that takes %i ms fails the first search, and the next ends as %s', async (portal, second) => {
    const { outcomeAfter } = simulate({ global: 100, control: 100, portal })
    expect([await outcomeAfter(6_000), await outcomeAfter(16_000)]).toEqual(['unreachable', second])
  })

  test('keeps the longer wait while it is the only way', async () => {
    const { router, outcomeAfter } = simulate({ global: 100, control: 100, portal: 8_000 })
    await outcomeAfter(6_000)
    await outcomeAfter(9_000)
    router.markUnverified()
    expect(await outcomeAfter(10_000)).toBe('relay')
  })
})

describe('in picture in picture, where no timer fires', () => {
  test.each<[Tier, Latencies]>([
    ['wan', { wanName: 0 }],
    ['relay', { control: 0, portal: 0 }],
  ])('the %s takes over from a home address that went silent', async (tier, others) => {
    const latencies: Latencies = { global: 0, lanName: 0, ...others }
    const foreground = { isActive: () => true }
    const { router } = simulate(latencies, { hasTunnel: false, foreground })
    await router.route()

    delete latencies.lanName
    foreground.isActive = () => false
    router.markUnverified()

    expect((await router.route()).endpoint.tier).toBe(tier)
  })
})

describe('the chosen address', () => {
  test.each([
    ['is kept just short of ten minutes', 10 * MINUTE_MS - 1, 1],
    ['is looked up again after ten minutes', 10 * MINUTE_MS, 2],
    ['is looked up again after the clock is set back', -MINUTE_MS, 2],
  ])('%s', async (_, elapsedMs, lookupCount) => {
    const { lookups, outcomeAfter } = simulate({ global: 100, lanName: 100 })
    await outcomeAfter(200)
    jest.setSystemTime(Date.now() + elapsedMs)
    await outcomeAfter(200)
    expect(lookups).toHaveLength(lookupCount)
  })

  test('proves itself in the foreground without a new lookup', async () => {
    const { router, lookups, outcomeAfter } = simulate({ global: 100, lanName: 100 })
    await outcomeAfter(200)
    router.markUnverified()
    await outcomeAfter(200)
    expect(lookups).toHaveLength(1)
  })

  test('delays a request for a second at most once it has died', async () => {
    const latencies: Latencies = { global: 100, lanName: 100, portal: 100 }
    const { router, outcomeAfter } = simulate(latencies)
    await outcomeAfter(200)
    delete latencies.lanName
    router.markUnverified()
    expect(await outcomeAfter(1_300)).toBe('relay')
  })
})
