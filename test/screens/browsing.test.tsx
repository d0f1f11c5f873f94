import { FlashList } from '@shopify/flash-list'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, screen, waitFor } from '@testing-library/react-native'

import { pullToRefresh, shownNames, switchServer, tap } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'
import { saveServer } from '../support/saveServer'
import { createTestPhone } from '../support/testPhone'

const LIST = { api: 'FileStation.List', method: 'list' }

const topList = () => screen.UNSAFE_getAllByType(FlashList).at(-1)
const scrollToEnd = () => act(() => topList().props.onEndReached())
const loadedNames = () => topList().props.data.map((entry) => entry.name)

function untilIdle() {
  const { client } = screen.UNSAFE_getByType(QueryClientProvider).props
  return waitFor(() => expect(client.isFetching()).toBe(0))
}

let nas
beforeEach(async () => {
  nas = await startNas()
  nas.files.write('/docs/big.txt', 'x'.repeat(1536), {
    modifiedMs: new Date(2026, 4, 17, 9, 30).getTime(),
  })
  nas.files.write('/docs/small.txt', 'x')
  nas.files.write('/docs/Taxes/2025.pdf', 'x')
})

test('a row shows its size and its date', async () => {
  await openFolder(nas, '/docs')

  expect(await screen.findByText('1.5 KiB · 17 May 2026, 09:30')).toBeOnTheScreen()
})

test('sorting by size keeps the folder first', async () => {
  await openFolder(nas, '/docs')

  await tap('View and sort')
  await tap('Size', 'radio')
  await tap('Done')

  await waitFor(() => expect(shownNames()).toEqual(['Taxes', 'small.txt', 'big.txt']))
})

test('the grid shows the same entries', async () => {
  await openFolder(nas, '/docs')

  await tap('View and sort')
  await tap('Grid', 'radio')
  await tap('Done')

  await waitFor(() => expect(shownNames()).toEqual(['Taxes', 'big.txt', 'small.txt']))
})

test('a breadcrumb shows its folder without waiting for the NAS', async () => {
  await openFolder(nas, '/docs/Taxes')
  nas.setReachability('hanging')

  await tap('Shared folders', 'link')

  expect(shownNames()).toContain('photo')
})

test('a folder that is opened again shows its rows before any reply', async () => {
  await openFolder(nas, '/docs/Taxes')
  await screen.findByText('2025.pdf')
  await tap('Back')
  nas.setReachability('hanging')

  await tap('Taxes')

  expect(shownNames()).toEqual(['2025.pdf'])
})

test('a pull shows a file that was added meanwhile', async () => {
  await openFolder(nas, '/docs')
  await screen.findByText('big.txt')
  nas.files.write('/docs/new.txt', '')

  pullToRefresh()

  expect(await screen.findByText('new.txt')).toBeOnTheScreen()
})

test('a folder that was deleted while open gives way to its parent', async () => {
  await openFolder(nas, '/docs/Taxes')
  await screen.findByText('2025.pdf')
  nas.files.remove('/docs/Taxes')

  pullToRefresh()

  await waitFor(() => expect(shownNames()).toEqual(['big.txt', 'small.txt']))
})

test('an empty folder says so', async () => {
  await openFolder(nas, '/video')

  expect(await screen.findByText('This folder is empty')).toBeOnTheScreen()
})

test('a refusal is shown in words', async () => {
  nas.inject(LIST, { kind: 'error', code: 407 })

  await openFolder(nas, '/docs')

  expect(await screen.findByText('This account does not have permission here.')).toBeOnTheScreen()
})

describe('switching server', () => {
  beforeEach(async () => {
    const office = await startNas()
    office.files.makeFolder('/projects')
    const phone = createTestPhone()
    await saveServer(phone, office, { name: 'Office' })
    await openFolder(nas, '/docs/Taxes', { phone })
    await screen.findByText('2025.pdf')
    await switchServer('Office')
  })

  test('shows the shared folders of the other', async () => {
    expect(await screen.findByText('projects')).toBeOnTheScreen()
  })

  test('and back shows the rows of the first before any reply', async () => {
    await screen.findByText('projects')
    nas.setReachability('hanging')

    await switchServer('Home')

    expect(shownNames()).toEqual(['2025.pdf'])
  })
})

describe('a large folder', () => {
  const pagesAskedFor = (order) =>
    nas.callsTo(LIST.api, LIST.method).filter(({ params }) => params.sort_by === order).length

  beforeEach(async () => {
    nas.files.fill('/photo', 400, (index) => `${1000 + index}.jpg`)
    await openFolder(nas, '/photo')
    await screen.findByText('1000.jpg')
  })

  test('loads only its first page while nobody scrolls', async () => {
    await untilIdle()

    expect(pagesAskedFor('name')).toBe(1)
  })

  test('loads its next page when its end comes near', async () => {
    scrollToEnd()

    await waitFor(() => expect(loadedNames()).toHaveLength(400))
  })

  describe('that has been scrolled to its end', () => {
    beforeEach(async () => {
      scrollToEnd()
      await waitFor(() => expect(loadedNames()).toHaveLength(400))
    })

    test('starts from one page when it is opened again', async () => {
      await tap('Back')

      await tap('photo')

      expect(loadedNames()).toHaveLength(50)
    })

    test('starts from one page in another order', async () => {
      await tap('View and sort')
      await tap('Size', 'radio')
      await tap('Done')

      await screen.findByText('1000.jpg')
      await untilIdle()
      expect(pagesAskedFor('size')).toBe(1)
    })
  })

  test('ends up equal to the folder when that changes between pages', async () => {
    nas.files.remove('/photo/1001.jpg')
    nas.files.remove('/photo/1002.jpg')
    nas.files.write('/photo/0999.jpg', '')

    scrollToEnd()

    await waitFor(() => expect(loadedNames()).toEqual(nas.files.names('/photo')))
  })

  test('is read again only a few times when it keeps changing', async () => {
    let arrivals = 0
    nas.decideFaultsWith(({ method }) => {
      if (method === 'list') nas.files.write(`/photo/new ${(arrivals += 1)}.jpg`, '')
    })

    scrollToEnd()
    await waitFor(() => expect(arrivals).toBeGreaterThanOrEqual(7))
    await untilIdle()

    // The second page, and then both pages three times.
    expect(arrivals).toBe(7)
  })

  test('fetches thumbnails only for the rows that are drawn', async () => {
    const fetched = () => nas.callsTo('FileStation.Thumb', 'get').map(({ params }) => params.path)

    await waitFor(() =>
      expect(fetched().sort()).toEqual(shownNames().map((name) => `/photo/${name}`)),
    )
  })
})
