import { eventually } from '../../support/eventually'
import {
  pathsOf,
  POLL,
  startPausedSearch,
  startSearcher,
  untilCleaned,
  untilPhase,
} from '../../support/search'
import { startCore } from '../../support/startCore'

function expectOneClean(nas) {
  return eventually(() => expect(nas.callsTo('FileStation.Search', 'clean')).toHaveLength(1))
}

test('a search is cleaned as soon as all its hits are read', async () => {
  const { nas, searcher } = await startSearcher(9)

  searcher.start('file')

  await expectOneClean(nas)
})

test.each([
  ['it is closed', ({ searcher }) => searcher.close()],
  ['another one starts', ({ searcher }) => searcher.start('other')],
  ['a poll fails', ({ nas }) => nas.inject(POLL, { kind: 'error', code: 600 })],
])('a running search is cleaned when %s', async (_, interrupt) => {
  const app = await startPausedSearch()

  interrupt(app)

  await expectOneClean(app.nas)
})

test('a stopped search keeps its hits after it is cleaned', async () => {
  const { nas, search } = await startPausedSearch(9)

  search.stop()
  await untilCleaned(nas)

  expect(pathsOf(search)).toHaveLength(3)
})

test('a search that is closed before its start has answered is cleaned', async () => {
  const { nas, searcher } = await startSearcher(9)
  const start = nas.inject({ api: 'FileStation.Search', method: 'start' }, { kind: 'holdReply' })
  searcher.start('file')
  await start.reached

  searcher.close()
  start.release()

  await expectOneClean(nas)
})

test('a search that broke off offline is cleaned when the network returns', async () => {
  const { nas, phone, search } = await startPausedSearch()
  phone.setOnline(false)
  await untilPhase(search, 'failed')

  phone.setOnline(true)

  await expectOneClean(nas)
})

test('a search that outlived the app is cleaned at the next launch', async () => {
  const { nas, phone, core } = await startPausedSearch()
  core.lifecycle.stop()

  await startCore(phone)

  await expectOneClean(nas)
})
