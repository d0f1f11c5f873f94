import { virtualContent } from '../../../dev/nas/files/content'
import { eventually } from '../../support/eventually'
import { resultsOf, startSearcher } from '../../support/search'

const GIB = 1024 ** 3
const DAY_MS = 24 * 3_600_000

async function startWithLibrary() {
  const app = await startSearcher(0)
  const { files } = app.nas
  const daysAgo = (days) => ({ modifiedMs: app.phone.services.clock.now() - days * DAY_MS })
  files.write('/docs/Box/Film.MKV', virtualContent(5 * GIB), daysAgo(400))
  files.write('/docs/Box/clip.mp4', virtualContent(20), daysAgo(2))
  files.write('/docs/Box/Disk.img', virtualContent(2 * GIB), daysAgo(10))
  return app
}

function namesFoundBy(searcher) {
  return eventually(() => {
    const { phase, hasUnread, hits } = resultsOf(searcher)
    expect({ phase, hasUnread }).toEqual({ phase: 'finished', hasUnread: false })
    return hits.map(({ entry }) => entry.name)
  })
}

test.each([
  ['a kind', { kind: 'video' }, ['Film.MKV', 'clip.mp4']],
  ['folders', { kind: 'folder' }, ['Box']],
  ['a least size', { size: { minBytes: GIB } }, ['Film.MKV', 'Disk.img']],
  ['a greatest size', { size: { maxBytes: GIB } }, ['clip.mp4']],
  ['an old date', { age: { minDays: 365 } }, ['Film.MKV']],
  ['a kind and a recent date', { kind: 'video', age: { maxDays: 30 } }, ['clip.mp4']],
])('a search for %s needs no name', async (_, filters, names) => {
  const { searcher } = await startWithLibrary()

  searcher.filter(filters, '')

  expect(await namesFoundBy(searcher)).toEqual(names)
})

test('a name and a size must both match', async () => {
  const { searcher } = await startWithLibrary()

  searcher.filter({ size: { minBytes: GIB } }, '.m')

  expect(await namesFoundBy(searcher)).toEqual(['Film.MKV'])
})

test('with no name, the NAS itself leaves out the other kinds', async () => {
  const { searcher } = await startSearcher(30)

  searcher.filter({ kind: 'video' }, '')
  await namesFoundBy(searcher)

  expect(resultsOf(searcher).hasAnyKind).toBe(false)
})

test('an order alone starts no search', async () => {
  const { searcher } = await startWithLibrary()

  searcher.filter({ order: { key: 'size', direction: 'desc' } }, ' ')

  expect(searcher.store.getState().searches).toEqual([])
})

test.each([
  ['name', 'asc', ['clip.mp4', 'Disk.img', 'Film.MKV']],
  ['size', 'desc', ['Film.MKV', 'Disk.img', 'clip.mp4']],
  ['date', 'desc', ['clip.mp4', 'Disk.img', 'Film.MKV']],
])('hits sort by %s, %s', async (key, direction, names) => {
  const { searcher } = await startWithLibrary()

  searcher.filter({ order: { key, direction } }, 'i')

  expect(await namesFoundBy(searcher)).toEqual(names)
})

test('the largest hit comes first even when it was found last of thousands', async () => {
  const { searcher } = await startSearcher(3000)

  searcher.filter({ order: { key: 'size', direction: 'desc' } }, 'file')

  expect((await namesFoundBy(searcher))[0]).toBe('file-002999.txt')
})

test('another kind or order for the same name does not make the NAS search again', async () => {
  const { nas, searcher } = await startWithLibrary()
  searcher.start('i')

  searcher.filter({ kind: 'video', order: { key: 'size', direction: 'asc' } }, 'i')
  await namesFoundBy(searcher)

  expect(nas.callsTo('FileStation.Search', 'start')).toHaveLength(1)
})
