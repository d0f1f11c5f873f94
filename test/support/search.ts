import { mergeHits, mergeProgress } from '@/stores/search/mergeResults'

import { afterTest } from './cleanup'
import { eventually } from './eventually'
import { startNas } from './nas'
import { startCoreWith } from './startCore'

export const POLL = { api: 'FileStation.Search', method: 'list' }

/** The app without its screens, and a NAS on which the text 'file' has that many hits. */
export async function startSearcher(hitCount, { path = '/docs', profile = undefined } = {}) {
  const nas = await startNas({ profile })
  nas.files.fill('/docs/Box', hitCount)
  const app = await startCoreWith(nas)
  const searcher = app.core.searches.within({ serverId: app.serverId, path })
  afterTest(async () => {
    searcher.close()
    await untilCleaned(nas)
  })
  return { ...app, nas, searcher }
}

export function untilCleaned(nas) {
  return eventually(() => expect(nas.finding.search.tasks.size).toBe(0))
}

export function untilPhase(search, phase) {
  return eventually(() => expect(search.store.getState().phase).toBe(phase))
}

export function untilHitCount(search, count) {
  return eventually(() => expect(pathsOf(search).length).toBe(count))
}

export function resultsOf(searcher) {
  const { searches, filters } = searcher.store.getState()
  const states = searches.map(({ store }) => store.getState())
  const lists = states.map(({ hits }) => hits)
  return { ...mergeProgress(searches, states), hits: mergeHits(searches, lists, filters) }
}

export function pathsOf(search) {
  return search.store.getState().hits.map(({ path }) => path)
}

/** A search that has read the first third of its hits, and finds no more while the NAS is paused. */
export async function startPausedSearch(hitCount = 9) {
  const app = await startSearcher(hitCount)
  const [search] = app.searcher.start('file')
  const stopWatching = search.store.subscribe(() => (app.nas.finding.search.isPaused = true))
  await untilHitCount(search, hitCount / 3)
  stopWatching()
  return { ...app, search }
}
