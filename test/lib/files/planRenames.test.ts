import { planRenames } from '@/lib/files/planRenames'
import { EMPTY_RULE, type RenameRule } from '@/lib/files/renameRules'

import { fileEntry } from '../../support/fileEntries'
import { listerOf, planningTools } from '../../support/planning'

const pathOf = (name: string) => `/video/${name}`

function plan(selected: string[], rule: Partial<RenameRule>, others: string[] = []) {
  const tools = planningTools(listerOf([...selected, ...others].map(pathOf)))
  return planRenames(tools, selected.map(pathOf).map(fileEntry), { ...EMPTY_RULE, ...rule })
}

async function newNames(...request: Parameters<typeof plan>) {
  return (await plan(...request)).renames.map(({ newName }) => newName)
}

async function problems(...request: Parameters<typeof plan>) {
  return (await plan(...request)).renames.map(({ problem }) => problem)
}

describe('replacing', () => {
  test('changes every match, in any letter case', async () => {
    expect(await newNames(['IMG img.jpg'], { find: 'Img', replacement: 'x' })).toEqual(['x x.jpg'])
  })

  test('leaves the extension', async () => {
    expect(await newNames(['a.b.tar.gz'], { find: '.', replacement: ' ' })).toEqual(['a b.tar.gz'])
  })

  test('takes both texts literally', async () => {
    expect(await newNames(['a (1).txt'], { find: '(1)', replacement: '$&' })).toEqual(['a $&.txt'])
  })

  test('finds an accent that is spelt the other way', async () => {
    const name = 'Café.txt'.normalize('NFD')

    expect(await newNames([name], { find: 'é', replacement: 'e' })).toEqual(['Cafe.txt'])
  })

  test('does not touch a name without a match, however it is spelt', async () => {
    const { changeCount } = await plan([' Café .txt'.normalize('NFD')], { find: 'z' })

    expect(changeCount).toBe(0)
  })
})

test('text is added around the name, inside the extension', async () => {
  const rule = { mode: 'add', before: '2024 ', after: ' old' } as const

  expect(await newNames(['a.txt'], rule)).toEqual(['2024 a old.txt'])
})

test.each([
  ['Lake', '1', ['Lake 01.jpg', 'Lake 02.png']],
  ['Lake ', ' 99 ', ['Lake 099.jpg', 'Lake 100.png']],
  ['IMG_', '0007', ['IMG_0007.jpg', 'IMG_0008.png']],
  ['Fog S01E', '1', ['Fog S01E01.jpg', 'Fog S01E02.png']],
  ['', '1', ['01 b.jpg', '02 a.png']],
  ['Lake', '1.5', ['b.jpg', 'a.png']],
])('numbering as "%s" from "%s" gives %j', async (name, start, names) => {
  expect(await newNames(['b.jpg', 'a.png'], { mode: 'number', name, start })).toEqual(names)
})

describe('a problem', () => {
  test.each([
    ['x/y', 'A name cannot contain “/”.'],
    ['x: y', 'A name cannot contain “:”.'],
    [' ', 'Nothing is left of the name.'],
    ['b', 'This name is already taken.'],
  ])('is found in the new name "%s"', async (replacement, problem) => {
    expect(await problems(['a.txt'], { find: 'a', replacement }, ['b.txt'])).toEqual([problem])
  })

  test('is found in both items that would get one name, and they come first', async () => {
    const clash = 'Another item would get this name too.'

    expect(await problems(['b-.txt', 'a-.txt', '-a.txt'], { find: '-' })).toEqual([
      clash,
      clash,
      null,
    ])
  })

  test('is not found in a name that another item gives up', async () => {
    const rule = { mode: 'number', name: 'a', start: '2' } as const

    expect(await problems(['a 01.txt', 'a 02.txt'], rule)).toEqual([null, null])
  })
})

describe('subtitles', () => {
  const rule = { mode: 'number', name: 'Fog' } as const

  test('follow their video although they are not selected', async () => {
    expect(await newNames(['a.b.mkv'], rule, ['A.B.pt-BR.forced.srt', 'a.b.idx'])).toEqual([
      'Fog 01.mkv',
      'Fog 01.pt-BR.forced.srt',
      'Fog 01.idx',
    ])
  })

  test('that are selected take no number of their own', async () => {
    expect(await newNames(['a.de.srt', 'a.mkv', 'b.mkv'], rule)).toEqual([
      'Fog 01.mkv',
      'Fog 01.de.srt',
      'Fog 02.mkv',
    ])
  })

  test('stay if the user says so', async () => {
    const names = await newNames(['a.mkv'], { ...rule, includesSubtitles: false }, ['a.srt'])

    expect(names).toEqual(['Fog 01.mkv'])
  })

  test('stay with another video that shares them', async () => {
    expect(await newNames(['a.mkv'], rule, ['a.mp4', 'a.srt'])).toEqual(['Fog 01.mkv'])
  })
})

test('an item is refused if its folder is renamed with it', async () => {
  expect(await problems(['old', 'old/old.txt'], { find: 'old', replacement: 'new' })).toEqual([
    'Its folder is being renamed too. Rename one after the other.',
    null,
  ])
})
