import { describeSeries } from '@/lib/files/tidy/describeTidy'
import { placementsOf } from '@/lib/files/tidy/planTidy'

import { fileEntry } from '../../support/fileEntries'
import { listerOf, planningTools, planTidyOf } from '../../support/planning'

type Options = Parameters<typeof planTidyOf>[2] & { others?: string[] }

const EPISODE = 'Low.Tide.S01E01.720p.mkv'
const ITS_PLACE = 'Low Tide/Season 01/Low Tide - S01E01.mkv'

const pathOf = (name: string) => `/video/${name}`

function plan(selected: string[], { others = [], ...options }: Options = {}) {
  const tools = planningTools(listerOf([...selected, ...others].map(pathOf)))
  return planTidyOf(tools, selected.map(pathOf).map(fileEntry), options)
}

async function places(selected: string[], options?: Options) {
  const { series } = await plan(selected, options)
  return placementsOf(series).map(({ target }) => target.replace('/video/', ''))
}

async function reasons(selected: string[], options?: Options) {
  return (await plan(selected, options)).leftAlone.map(({ reason }) => reason)
}

test('an episode goes into its series and season, with its subtitles beside it', async () => {
  expect(await places([EPISODE], { others: ['Low.Tide.S01E01.720p.de.srt'] })).toEqual([
    ITS_PLACE,
    'Low Tide/Season 01/Low Tide - S01E01.de.srt',
  ])
})

test('a double episode keeps both numbers', async () => {
  expect(await places(['Fog.S01E01E02.mkv'])).toEqual(['Fog/Season 01/Fog - S01E01-E02.mkv'])
})

test('the ways of writing one series count as one', async () => {
  const { series } = await plan(["Gull's Rock 1x01.mkv", 'gulls.rock.s02e01.mkv', EPISODE])

  expect(describeSeries(series)).toBe('2 series, 3 seasons')
})

test('file names can be kept', async () => {
  expect(await places([EPISODE], { keepsFileNames: true })).toEqual([
    `Low Tide/Season 01/${EPISODE}`,
  ])
})

test('a corrected name is used as typed, although a similar folder is there', async () => {
  const seriesNames = [{ id: 'lowtide', name: 'Low Tide' }]

  expect(await places([EPISODE], { seriesNames, others: ['Low Tide (1998)/a'] })).toEqual([
    ITS_PLACE,
  ])
})

describe('folders that are there', () => {
  test.each([
    ['LOW TIDE/Season 1', 'LOW TIDE - S01E01.mkv'],
    ['Low Tide (2019)/S01', 'Low Tide (2019) - S01E01.mkv'],
    ['Low Tide (2019) {tvdb-1}/Staffel 1', 'Low Tide (2019) - S01E01.mkv'],
  ])('are used again: %s', async (folder, name) => {
    expect(await places([EPISODE], { others: [`${folder}/a`] })).toEqual([`${folder}/${name}`])
  })

  test('are not guessed between when only their years differ', async () => {
    const others = ['Low Tide (1998)/a', 'Low Tide (2019)/a']

    expect(await places([EPISODE], { others })).toEqual([ITS_PLACE])
  })

  test.each(['Low Tide', 'Low Tide/Season 01'])('are not made again inside %s', async (folder) => {
    expect(await places([`${folder}/${EPISODE}`])).toEqual([ITS_PLACE])
  })

  test('never include the recycle bin', async () => {
    expect(await places(['Recycle.S01E01.mkv'], { others: ['#recycle/a'] })).toEqual([
      'Recycle/Season 01/Recycle - S01E01.mkv',
    ])
  })
})

describe('left alone', () => {
  test.each([
    ['Harbour.2019.1080p.mkv', 'notEpisode'],
    ['Low.Tide.S01E01-sample.mkv', 'sample'],
    [`Sample/${EPISODE}`, 'sample'],
    ['S01E01.mkv', 'noSeries'],
    ['#recycle S01E01.mkv', 'refusedName'],
    ['Low.Tide.S01E01.nfo', 'notVideo'],
    [`._${EPISODE}`, 'notVideo'],
    ['Low.Tide.S01E01.srt', 'loneSubtitle'],
    [ITS_PLACE, 'inPlace'],
  ])('is %s, as %s', async (name, reason) => {
    expect(await reasons([name])).toEqual([reason])
  })

  test('is an episode whose new name would be too long', async () => {
    expect(await reasons([`${'Tide.'.repeat(49)}S01E01.mkv`])).toEqual(['refusedName'])
  })

  test.each([EPISODE, 'Low.Tide.S01E01.720p.srt'])('is an episode while %s seeds', async (name) => {
    const options = { others: ['Low.Tide.S01E01.720p.srt'], seeding: [pathOf(name)] }

    expect(await reasons([EPISODE], options)).toEqual(['seeding'])
  })

  test.each([
    ITS_PLACE,
    'Low Tide/Season 01/Low Tide - S01E01.srt',
    'Low Tide/Season 01',
    'Low Tide',
  ])('is an episode that has the file %s in its way', async (file) => {
    const others = [file, 'Low.Tide.S01E01.720p.srt']

    expect(await reasons([EPISODE], { others })).toEqual(['taken'])
  })

  test('are both files of one episode', async () => {
    expect(await reasons([EPISODE, 'Low.Tide.S01E01.1080p.mkv'])).toEqual([
      'samePlace',
      'samePlace',
    ])
  })
})
