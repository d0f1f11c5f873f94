import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { afterTest } from '../support/cleanup'
import { chooseFromMenu, confirmDelete, openFiles, select } from '../support/fileGestures'
import { longPress, shownNames, tap, type } from '../support/gestures'
import { startNas } from '../support/nas'
import { openFolder } from '../support/renderApp'
import { saveServer } from '../support/saveServer'
import { untilCleaned } from '../support/search'
import { createTestPhone } from '../support/testPhone'

const FILES = {
  '/docs/Trips/Lake plan.txt': 'A',
  '/docs/Trips/Lake.mp4': 'B',
  '/docs/Trips/Tickets.pdf': 'C',
  '/photo/Lake.jpg': 'D',
}

async function openSearch() {
  const { nas } = await openFiles(FILES)
  afterTest(() => untilCleaned(nas))
  await tap('Search')
  return nas
}

async function searchFor(text) {
  await type('Search by name', text)
  fireEvent(screen.getByLabelText('Search by name'), 'submitEditing')
}

async function findLakes() {
  const nas = await openSearch()
  await searchFor('lake')
  await screen.findByText('2 results in “docs”')
  return nas
}

test('a search lists what it finds below the current folder', async () => {
  await findLakes()

  expect(shownNames()).toEqual(['Lake plan.txt', 'Lake.mp4'])
})

test('the kind filter narrows the results', async () => {
  await findLakes()

  await tap('Videos', 'tab')

  await waitFor(() => expect(shownNames()).toEqual(['Lake.mp4']))
})

test('choosing a kind searches without a name', async () => {
  await openSearch()

  await tap('Documents', 'tab')
  await screen.findByText('1 result in “docs”')

  expect(shownNames()).toEqual(['Tickets.pdf'])
})

test('changing the filter ends the selection', async () => {
  await findLakes()
  await select('Lake plan.txt')

  await tap('Videos', 'tab')

  await waitFor(() => expect(screen.queryByText('1 selected')).not.toBeOnTheScreen())
})

test('a result opens its folder', async () => {
  await findLakes()

  await chooseFromMenu('Lake.mp4', 'Show in folder')

  await waitFor(() => expect(shownNames()).toContain('Tickets.pdf'))
})

test('Back from that folder returns to the results', async () => {
  await findLakes()
  await chooseFromMenu('Lake.mp4', 'Show in folder')
  await screen.findByText('Tickets.pdf')

  await tap('Back')

  expect(await screen.findByText('2 results in “docs”')).toBeOnTheScreen()
})

test('Show in folder marks a file that lies pages deep', async () => {
  const nas = await openSearch()
  nas.files.fill('/docs/Trips', 1200)
  await searchFor('tickets')
  await screen.findByText('1 result in “docs”')

  await chooseFromMenu('Tickets.pdf', 'Show in folder')

  expect(await screen.findByTestId('mark-Tickets.pdf')).toBeOnTheScreen()
})

test('Show in folder says when the file has gone', async () => {
  const nas = await findLakes()
  nas.files.remove('/docs/Trips/Lake.mp4')

  await chooseFromMenu('Lake.mp4', 'Show in folder')

  expect(await screen.findByText('“Lake.mp4” is no longer here.')).toBeOnTheScreen()
})

test('a deleted result leaves the list', async () => {
  await findLakes()

  await chooseFromMenu('Lake.mp4', 'Delete')
  await confirmDelete()

  await waitFor(() => expect(shownNames()).toEqual(['Lake plan.txt']))
})

test('a search with no hits says so', async () => {
  await openSearch()

  await searchFor('desert')

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen()
})

test.each(['Stop', 'Back'])('%s ends a running search on the NAS', async (button) => {
  const nas = await openSearch()
  nas.finding.search.isPaused = true
  await searchFor('lake')

  await tap(button)

  await waitFor(() => expect(nas.callsTo('FileStation.Search', 'clean')).toHaveLength(1))
})

async function startRefusedSearch() {
  const nas = await openSearch()
  nas.inject({ api: 'FileStation.Search', method: 'start' }, { kind: 'error', code: 407 })
  await searchFor('lake')
}

test('a refused search gives the reason', async () => {
  await startRefusedSearch()

  expect(await screen.findByText('This account does not have permission here.')).toBeOnTheScreen()
})

test('a refused search can be tried again', async () => {
  await startRefusedSearch()

  await tap('Try again')

  expect(await screen.findByText('2 results in “docs”')).toBeOnTheScreen()
})

describe('on all servers', () => {
  async function searchHomeAndOffice(arrange = (_office) => {}) {
    const [home, office] = [await startNas(), await startNas()]
    home.files.write('/docs/Lake house.txt', 'A')
    office.files.write('/docs/Lake project.txt', 'B')
    arrange(office)
    const phone = createTestPhone()
    await saveServer(phone, office, { name: 'Office' })
    await openFolder(home, '/', { phone })
    afterTest(() => Promise.all([home, office].map(untilCleaned)))
    for (const name of ['Search', /^Where/, 'All servers']) await tap(name)
    await searchFor('lake')
    return office
  }

  test.each([
    ['its menu', () => tap('More for Lake project.txt')],
    ['the selection bar', () => select('Lake project.txt')],
  ])("Delete from %s goes to the hit's own server", async (_, showActions) => {
    const office = await searchHomeAndOffice()
    await screen.findByText('2 results on all servers')

    await showActions()
    await tap('Delete')
    await confirmDelete()

    await waitFor(() => expect(office.files.exists('/docs/Lake project.txt')).toBe(false))
  })

  test('the Delete question says that a hit is seeding', async () => {
    await searchHomeAndOffice(({ downloadStation }) =>
      downloadStation.add({
        title: 'Lake project.txt',
        destination: 'docs',
        type: 'bt',
        status: 'seeding',
      }),
    )
    await screen.findByText('2 results on all servers')

    await chooseFromMenu('Lake project.txt', 'Delete')

    expect(await screen.findByText(/seeding/)).toBeOnTheScreen()
  })

  test("a range passes over another server's hits", async () => {
    await searchHomeAndOffice((office) => {
      office.files.write('/docs/Lake boat.txt', 'C')
      office.files.write('/docs/Lake map.txt', 'D')
    })
    await screen.findByText('4 results on all servers')
    await select('Lake boat.txt')

    await longPress('Lake project.txt')

    expect(await screen.findByText('3 selected')).toBeOnTheScreen()
  })

  test('a server that could not be searched is named', async () => {
    await searchHomeAndOffice((office) =>
      office.inject({ api: 'FileStation.Search', method: 'start' }, { kind: 'error', code: 407 }),
    )
    await screen.findByText('Incomplete · 1 result on all servers')

    expect(screen.getByText('Could not search Office')).toBeOnTheScreen()
  })
})
