import { screen, waitFor } from '@testing-library/react-native'

import { writeListFile } from '@/lib/cloud/listFile'
import { DARK } from '@/theme/palettes'

import { afterTest } from '../../support/cleanup'
import { tap } from '../../support/gestures'
import { createMemoryCloud } from '../../support/memoryCloud'
import { renderApp } from '../../support/renderApp'
import { saveServer } from '../../support/saveServer'
import { idOf, serverList, serverRecord } from '../../support/serverRecords'
import { createTestPhone } from '../../support/testPhone'

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }))

const NAS = { url: 'https://nas.example' }

// Every test here runs in airplane mode, and most with no server.
let cloud, link, phone
beforeEach(() => {
  cloud = createMemoryCloud()
  link = cloud.connect()
  phone = createTestPhone({ syncStore: link })
  phone.setOnline(false)
  afterTest(phone.files.dispose)
})

async function openSettings() {
  renderApp(phone)
  await tap('Open Settings')
}

describe('cloud sync', () => {
  test.each([
    ['iCloud', /^On, checked /],
    ['androidBackup', /^Ready for backup, checked /],
  ])('the status of %s reads %s', async (kind, status) => {
    link.kind = kind

    await openSettings()

    expect(await screen.findByText(status)).toBeOnTheScreen()
  })

  test('the switch turns it off', async () => {
    await openSettings()

    await tap('Sync with iCloud', 'switch')

    expect(await screen.findByText(/^Off\./)).toBeOnTheScreen()
  })

  test('a cloud that is out of reach is reported', async () => {
    link.isReachable = false

    await openSettings()

    expect(await screen.findByText(/could not be reached/)).toBeOnTheScreen()
  })

  test('a record in a newer format is mentioned', async () => {
    cloud.items.set(`srv.${idOf(1)}`, '{"version":2}')

    await openSettings()

    expect(await screen.findByText(/^1 record could not be read/)).toBeOnTheScreen()
  })

  test('a changed account gets the list once the user agrees', async () => {
    await saveServer(phone, NAS)
    renderApp(phone)
    await waitFor(() => expect(cloud.items.size).toBe(1))
    cloud.items.clear()
    link.announce('accountChanged')

    await tap('Sync with this account')

    await waitFor(() => expect(cloud.items.size).toBe(1))
  })
})

describe('the server list', () => {
  test('Export opens the share sheet with the file', async () => {
    await saveServer(phone, NAS)
    await openSettings()

    await tap('Export server list')

    await waitFor(() => expect(phone.files.shared).toMatchObject([{ name: 'farbay-servers.json' }]))
  })

  test('Import tells what it added', async () => {
    const content = writeListFile(serverList([serverRecord(1)]))
    phone.files.pickNext({ name: 'farbay-servers.json', content })
    await openSettings()

    await tap('Import server list')

    expect(await screen.findByText('Added')).toBeOnTheScreen()
  })

  test('Import explains a bad file in a toast, which is always in view', async () => {
    phone.files.pickNext({ name: 'notes.txt', content: 'hello' })
    await openSettings()

    await tap('Import server list')

    expect(await screen.findByRole('status', { name: /not a server list/ })).toBeOnTheScreen()
  })
})

test('Dark changes the look at once', async () => {
  await openSettings()

  await tap('Dark', 'radio')

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: DARK.ink })
})

test('Clear thumbnail cache empties the folder', async () => {
  phone.thumbnailFolder.files.set('picture', { name: 'picture', size: 2048, savedAt: 0 })
  await openSettings()
  await screen.findByText('2 KiB in use')

  await tap('Clear thumbnail cache')

  expect(phone.thumbnailFolder.files.size).toBe(0)
})

describe('About', () => {
  beforeEach(async () => {
    await openSettings()
    await tap('About')
  })

  test.each(['Version 1.2.3', 'Farbay collects no data', 'not affiliated with Synology'])(
    'it says "%s"',
    async (text) => {
      expect(await screen.findByText(text, { exact: false })).toBeOnTheScreen()
    },
  )

  test('it shows the privacy policy', async () => {
    await tap(/^Privacy policy/)

    expect(await screen.findByRole('heading', { name: 'Where your data goes' })).toBeOnTheScreen()
  })

  test("a tap on a library shows its licence's text", async () => {
    await tap('zustand')

    expect(await screen.findByText(/Permission is hereby granted/)).toBeOnTheScreen()
  })
})
