import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native'
import { Dimensions } from 'react-native'

import GroupedActions from '@/components/common/GroupedActions'

import { chooseFromMenu, openFiles, select } from '../../support/fileGestures'
import { shownNames, tap } from '../../support/gestures'

const FILES = { '/docs/a.txt': 'long text', '/docs/b.txt': '' }

function resize(width, height) {
  act(() => Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } }))
}

describe("a file's menu", () => {
  async function menuOf(name) {
    await openFiles({ [`/docs/${name}`]: 'x' })
    await tap(`More for ${name}`)
    await screen.findByText('Rename')
    const menu = within(screen.UNSAFE_getByType(GroupedActions))
    return menu.getAllByText(/./).map((label) => label.props.children)
  }

  test.each([
    ['film.mp4', 'Play'],
    ['box.zip', 'Extract'],
    ['model.xyz', 'Open in…'],
  ])('for %s leads with %s', async (name, mainAction) => {
    expect((await menuOf(name)).at(0)).toBe(mainAction)
  })

  test('ends with Delete', async () => {
    expect((await menuOf('film.mp4')).at(-1)).toBe('Delete')
  })

  test('takes the middle out of a long name', async () => {
    await menuOf(`${'a'.repeat(200)} final.mp4`)

    expect(screen.getByRole('heading', { name: /^a{26}…a+ final\.mp4$/ })).toBeOnTheScreen()
  })
})

describe('Rename', () => {
  const field = () => screen.findByLabelText('Name')

  beforeEach(async () => {
    await openFiles({ '/docs/site.tar.gz': '' })
    await chooseFromMenu('site.tar.gz', 'Rename')
  })

  test('selects the stem', async () => {
    expect((await field()).props.selection).toEqual({ start: 0, end: 4 })
  })

  test('lets the cursor move away from it', async () => {
    fireEvent(await field(), 'selectionChange')

    expect((await field()).props.selection).toBeUndefined()
  })
})

test('Download says where the file goes', async () => {
  await openFiles(FILES)

  await chooseFromMenu('a.txt', 'Download')

  expect(await screen.findByText(/to “On this phone” in Files$/)).toBeOnTheScreen()
})

test('with a clipboard held, an empty folder points to Paste', async () => {
  await openFiles(FILES)
  await chooseFromMenu('a.txt', 'Cut')

  await tap('Back')
  await tap('video')

  expect(await screen.findByText(/^Tap Paste/)).toBeOnTheScreen()
})

test('a folder that cannot be reached has one button to try again', async () => {
  const { nas } = await openFiles({ '/docs/Taxes/a.txt': '' })
  await screen.findByText('Taxes')
  nas.setReachability('dropping')

  await tap('Taxes')

  await screen.findByText('Could not open this folder')
  expect(screen.getAllByRole('button', { name: /Retry|Try again/ })).toHaveLength(1)
})

describe('the wall of photos', () => {
  beforeEach(async () => {
    await openFiles({
      '/docs/a.jpg': 'x',
      '/docs/b.jpg': 'x',
      '/docs/clip.mp4': 'x',
      '/docs/Trip/c.jpg': 'x',
    })
    await tap('View and sort')
    await tap('Photos', 'radio')
    await tap('Done')
  })

  test('names a video that has no thumbnail', async () => {
    expect(await screen.findByText('clip.mp4')).toBeOnTheScreen()
  })

  test('names only what is not a photo', async () => {
    await screen.findByText('Trip')

    expect(screen.queryByText('a.jpg')).not.toBeOnTheScreen()
  })

  test('selects like the list', async () => {
    await select('a.jpg', 'b.jpg')

    expect(screen.getByRole('button', { name: 'b.jpg' })).toBeSelected()
  })
})

describe('on a tablet', () => {
  test("a column's name sorts by that column", async () => {
    await openFiles(FILES)
    resize(1180, 820)

    await tap('Sort by size')

    await waitFor(() => expect(shownNames()).toEqual(['b.txt', 'a.txt']))
  })

  test('the sorted column turns its order round', async () => {
    await openFiles(FILES)
    resize(1180, 820)

    await tap('Sort by name')

    await waitFor(() => expect(shownNames()).toEqual(['b.txt', 'a.txt']))
  })

  test('a favourite in the rail opens from another tab', async () => {
    await openFiles({ '/docs/Taxes/form.txt': '' })
    resize(1180, 820)
    await chooseFromMenu('Taxes', 'Add to favourites')
    await tap('Settings', 'tab')

    await tap('Favourite Taxes')

    await waitFor(() => expect(shownNames()).toEqual(['form.txt']))
  })
})

test('turning the phone on its side keeps the selection', async () => {
  await openFiles(FILES)
  await select('a.txt')

  resize(844, 390)

  expect(screen.getByText('1 selected')).toBeOnTheScreen()
})
