import { eventually } from '../../support/eventually'
import { PROFILES } from '../../support/nas'
import {
  pathsOf,
  POLL,
  startPausedSearch,
  startSearcher,
  untilHitCount,
  untilPhase,
} from '../../support/search'

const pollsOn = (nas) => nas.callsTo(POLL.api, POLL.method)

test.each(PROFILES)(
  'a search from the root covers every shared folder on DSM %s',
  async (profile) => {
    const { nas, searcher } = await startSearcher(1, { path: '/', profile })
    nas.files.write('/photo/Profile.jpg', 'A')

    const [search] = searcher.start('file')
    await untilPhase(search, 'finished')

    expect(pathsOf(search)).toEqual(['/docs/Box/file-000000.txt', '/photo/Profile.jpg'])
  },
)

test('the hits of the first poll are there before the second is answered', async () => {
  const { nas, searcher } = await startSearcher(9)
  const second = nas.inject(
    { ...POLL, when: ({ params }) => params.offset !== 0 },
    { kind: 'holdRequest' },
  )

  const [search] = searcher.start('file')
  await second.reached

  expect(pathsOf(search)).toHaveLength(3)
})

test('each poll starts where the last one ended', async () => {
  const { nas, searcher } = await startSearcher(9)

  await untilPhase(searcher.start('file')[0], 'finished')

  expect(pollsOn(nas).map(({ params }) => params.offset)).toEqual([0, 3, 6])
})

test('hits that the NAS sorts in before those already read are not missed', async () => {
  const { nas, searcher } = await startSearcher(0)
  nas.finding.search.sortsHits = true
  for (const name of ['c', 'b', 'a']) nas.files.write(`/docs/${name}.txt`, name)

  const [search] = searcher.start('.txt')

  await eventually(() =>
    expect(pathsOf(search).sort()).toEqual(['/docs/a.txt', '/docs/b.txt', '/docs/c.txt']),
  )
})

describe('with 10,000 hits', () => {
  async function finishLargeSearch() {
    const app = await startSearcher(10_000)
    const [search] = app.searcher.start('file')
    await untilPhase(search, 'finished')
    return { ...app, search }
  }

  test('only about a first page is read', async () => {
    const { search } = await finishLargeSearch()

    expect(pathsOf(search).length).toBeLessThan(110)
  })

  test('asking for more reads one more page', async () => {
    const { search } = await finishLargeSearch()
    const before = pathsOf(search).length

    search.loadMore()

    await eventually(() => expect(pathsOf(search).length).toBe(before + 500))
  })

  test('a hit that was deleted before its page was read is left out', async () => {
    const { core, serverId, search } = await finishLargeSearch()

    await core.files.delete(serverId, ['/docs/Box/file-009000.txt'])

    expect(await search.loadAll()).toHaveLength(9_999)
  })
})

test('50,000 hits can all be loaded', async () => {
  const { searcher } = await startSearcher(50_000)
  const [search] = searcher.start('file')
  await untilPhase(search, 'finished')

  expect((await search.loadAll()).length).toBe(50_000)
})

test('loading 50,001 hits is refused', async () => {
  const { searcher } = await startSearcher(50_001)
  const [search] = searcher.start('file')
  await untilPhase(search, 'finished')

  await expect(search.loadAll()).rejects.toThrow('More than 50,000 names match.')
})

test('a kind filter finds a hit that lies pages ahead', async () => {
  const { nas, searcher } = await startSearcher(1200)
  nas.files.write('/docs/Box/last file.mp4', 'A')
  const [search] = searcher.start('file')

  searcher.filter({ kind: 'video' }, 'file')

  await eventually(() => expect(pathsOf(search).at(-1)).toBe('/docs/Box/last file.mp4'))
})

test('the hits inside a renamed folder follow it', async () => {
  const { core, serverId, searcher } = await startSearcher(3)
  const [search] = searcher.start('file')
  await untilHitCount(search, 3)

  await core.files.rename({ serverId, path: '/docs/Box' }, 'Crate')

  expect(pathsOf(search)).toEqual([0, 1, 2].map((index) => `/docs/Crate/file-00000${index}.txt`))
})

test('a renamed hit stays in its place, under its new name', async () => {
  const { core, serverId, searcher } = await startSearcher(3)
  const [search] = searcher.start('file')
  await untilHitCount(search, 3)

  await core.files.rename({ serverId, path: pathsOf(search)[1] }, 'clip.mp4')

  expect(search.store.getState().hits[1]).toMatchObject({ name: 'clip.mp4', ext: 'mp4' })
})

test('a deleted hit is listed again after Undo', async () => {
  const { nas, core, serverId, searcher } = await startSearcher(0, { path: '/home' })
  nas.files.write('/home/file.txt', 'A')
  const [search] = searcher.start('file')
  await untilHitCount(search, 1)
  const job = await core.files.delete(serverId, ['/home/file.txt'])
  await untilHitCount(search, 0)

  await core.files.undo(job.id)

  await eventually(() => expect(pathsOf(search)).toEqual(['/home/file.txt']))
})

test('a search that the NAS has dropped fails rather than reading as finished', async () => {
  const { nas, search } = await startPausedSearch()

  nas.finding.search.tasks.clear()
  await untilPhase(search, 'failed')

  expect(search.store.getState().error).toMatchObject({ kind: 'notFound' })
})

test.each([
  ['its screen is covered', ({ search }) => search.setVisible(false)],
  ['the app is in the background', ({ phone }) => phone.setActive(false)],
])('a search is not polled while %s', async (_, hide) => {
  const { nas, phone, searcher } = await startSearcher(9)
  const waits = jest.spyOn(phone.services.clock, 'wait')

  hide({ phone, search: searcher.start('file')[0] })
  await eventually(() => expect(waits.mock.calls.length).toBeGreaterThan(5))
  waits.mockRestore()

  expect(pollsOn(nas)).toEqual([])
})
