import { screen } from '@testing-library/react-native'
import { range } from 'es-toolkit'

import * as entryTouch from '@/components/files/selection/useEntryTouch'

import { chooseFromMenu, select } from '../../support/fileGestures'
import { startNas } from '../../support/nas'
import { openFolder } from '../../support/renderApp'

const ROWS = 10_000

afterEach(() => jest.restoreAllMocks())

/** The first page holds them all, which saves scrolling through twenty. */
async function openWithAllRowsLoaded() {
  const nas = await startNas()
  nas.files.fill('/docs', ROWS, String)
  const files = range(ROWS).map((index) => ({
    name: `${index}`,
    path: `/docs/${index}`,
    isdir: false,
  }))
  nas.inject(
    { api: 'FileStation.List', method: 'list' },
    { kind: 'data', data: { total: ROWS, files } },
  )
  await openFolder(nas, '/docs')
  await screen.findByText('15')
  return nas
}

/** Returns the names of the rows that render from now on. Each render calls this hook once. */
function watchRowRenders() {
  const hook = jest.spyOn(entryTouch, 'useEntryTouch')
  return () => hook.mock.calls.map(([{ entry }]) => entry.name)
}

test('with 10,000 rows loaded, selecting a row renders no other row', async () => {
  await openWithAllRowsLoaded()
  const renderedRows = watchRowRenders()

  await select('3', '5')

  expect(renderedRows()).toEqual(['3', '5'])
})

test("with 10,000 rows loaded, a job's progress renders no row", async () => {
  const nas = await openWithAllRowsLoaded()
  const progressTo = (progress) => ({ kind: 'data', data: { finished: false, progress } })
  nas.inject({ method: 'status' }, progressTo(0.2))
  nas.inject({ method: 'status' }, progressTo(0.7), Infinity)
  const renderedRows = watchRowRenders()

  await chooseFromMenu('3', 'Compress')
  await screen.findByText('70%')

  expect(renderedRows()).toEqual([])
})
