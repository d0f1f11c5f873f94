import { screen, waitFor } from '@testing-library/react-native'

import { DELETE, LIST, PAUSE } from '../../support/downloadStation'
import { longPress, tap, type } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { openDownloads, shownTitles } from '../../support/openDownloads'
import { saveServer } from '../../support/saveServer'
import { createTestPhone } from '../../support/testPhone'

const statusesOn = (nas) => nas.downloadStation.tasks().map(({ status }) => status)

async function openWith(...tasks) {
  const nas = await startNas()
  const { add, addFinished } = nas.downloadStation
  tasks.forEach((task) => (task.status === 'finished' ? addFinished(task) : add(task)))
  const { phone } = await openDownloads(nas)
  await screen.findByRole('button', { name: 'Add task' })
  return { nas, phone }
}

test('an empty list says how to add a task', async () => {
  await openWith()

  expect(screen.getByText(/^Tap \+ to add a link/)).toBeOnTheScreen()
})

test('a card shows the title, status, size and percentage', async () => {
  await openWith({ title: 'a.iso', status: 'paused', size: 4096, downloaded: 1024 })

  expect(screen.getByRole('button', { name: /^a\.iso/ })).toHaveTextContent('a.iso25%Paused4 KiB')
})

test('a task that is being checked is under Active', async () => {
  await openWith({ title: 'a.iso', status: 'hash_checking' }, { title: 'b.iso', status: 'paused' })

  await tap('Active 1', 'tab')

  expect(shownTitles()).toEqual(['a.iso'])
})

test('a search narrows the list', async () => {
  await openWith({ title: 'debian.iso' }, { title: 'Sintel.mkv' })

  await tap('Search tasks')
  await type('Search by title', 'sin')

  expect(shownTitles()).toEqual(['Sintel.mkv'])
})

test('the list can be sorted', async () => {
  await openWith({ title: 'large', size: 9, createdMs: 0 }, { title: 'small', size: 1 })

  await tap('Download options')
  await tap(/^Sort by/)
  await tap('Largest first')

  expect(shownTitles()).toEqual(['large', 'small'])
})

test('a stopped Download Station is reported as unavailable', async () => {
  await openDownloads(await startNas({ packages: { DownloadStation: 'stopped' } }))

  expect(await screen.findByText('Download service unavailable on this server')).toBeOnTheScreen()
})

test('an account that may not use it gets another message', async () => {
  const nas = await startNas()
  nas.downloadStation.switches.barsEveryAccount = true

  await openDownloads(nas)

  expect(await screen.findByText('This account may not use Download Station')).toBeOnTheScreen()
})

test('the tasks stay in view under the offline banner', async () => {
  const { phone } = await openWith({ title: 'a.iso' })

  phone.setOnline(false)

  await screen.findByRole('alert', { name: /^Offline/ })
  expect(shownTitles()).toEqual(['a.iso'])
})

test("a task's own error inside a successful reply is shown", async () => {
  const { nas } = await openWith({ title: 'a.iso' })
  nas.inject(PAUSE, { kind: 'data', data: [{ id: 'dbid_1', error: 405 }] })

  await tap('Pause a.iso')

  expect(await screen.findByText(/^Could not pause the task.*present state/)).toBeOnTheScreen()
})

test('a selection is resumed as a whole', async () => {
  const { nas } = await openWith({ title: 'a.iso', status: 'paused' }, { status: 'paused' })

  await longPress(/^a\.iso/)
  await tap('Select all')
  await tap('Resume')

  await waitFor(() => expect(statusesOn(nas)).toEqual(['waiting', 'waiting']))
})

test('Clear finished leaves the tasks that are seeding', async () => {
  const { nas } = await openWith({ status: 'finished' }, { status: 'seeding' })

  await tap('Download options')
  await tap(/^Clear finished/)
  await screen.findByText(/leaves 1 seeding task in the list/)
  await tap('Clear')

  await waitFor(() => expect(statusesOn(nas)).toEqual(['seeding']))
})

test("Show in Files opens the task's folder with its file marked", async () => {
  await openWith({ title: 'a.iso', status: 'finished', destination: 'video' })

  await tap(/^a\.iso/)
  await tap(/^Show in Files/)

  expect(await screen.findByTestId('mark-a.iso')).toBeOnTheScreen()
})

describe('deleting', () => {
  const FINISHED = { title: 'a.iso', status: 'finished' }

  test('the card goes before the NAS has answered', async () => {
    const { nas } = await openWith(FINISHED)
    const held = nas.inject(DELETE, { kind: 'holdRequest' })

    await tap('Delete a.iso')
    await tap('Delete')
    await held.reached

    expect(await screen.findByText('No downloads yet')).toBeOnTheScreen()
  })

  test('"Also remove files" removes the path that it showed', async () => {
    const { nas } = await openWith(FINISHED)
    await tap('Delete a.iso')
    await tap('Also remove files', 'switch')
    await screen.findByText('/downloads/a.iso')

    await tap('Delete')

    await screen.findByText('Deleted 1 task and the files')
    expect(nas.files.names('/downloads')).toEqual([])
  })

  test("files that may not be the task's are reported as kept", async () => {
    const { nas } = await openWith(FINISHED)
    nas.files.write('/downloads/a.iso', 'something else')
    await tap('Delete a.iso')
    await tap('Also remove files', 'switch')
    await screen.findByText(/will be kept in \/downloads/)

    await tap('Delete')

    expect(
      await screen.findByText(
        /^Deleted 1 task. Files were kept in \/downloads. What has the task's name/,
      ),
    ).toBeOnTheScreen()
  })
})

describe('all servers', () => {
  async function openAllServers(office) {
    const home = await startNas()
    home.downloadStation.add({ title: 'home.iso' })
    const phone = createTestPhone()
    await saveServer(phone, office, { name: 'Office' })
    await openDownloads(home, { phone })
    await tap('Download options')
    await tap(/^All servers/)
    return home
  }

  test('a server that never answers holds up no other', async () => {
    const office = await startNas()
    office.inject(LIST, { kind: 'holdRequest' }, Infinity)
    const home = await openAllServers(office)
    await screen.findByText('Waiting for Office…')

    home.downloadStation.add({ title: 'later.iso' })

    expect(await screen.findByText('later.iso')).toBeOnTheScreen()
  })

  test('with no list from any server, it does not say that there are no downloads', async () => {
    const stopped = { packages: { DownloadStation: 'stopped' } }
    const phone = createTestPhone()
    await saveServer(phone, await startNas(stopped), { name: 'Office' })
    await openDownloads(await startNas(stopped), { phone })

    await tap('Download options')
    await tap(/^All servers/)

    expect(await screen.findByText('Could not list the downloads')).toBeOnTheScreen()
  })

  test("an action goes to the task's own server, although the ids are the same", async () => {
    const office = await startNas()
    office.downloadStation.add({ title: 'office.iso' })
    const home = await openAllServers(office)

    await tap('Pause office.iso')

    await waitFor(() =>
      expect([home, office].flatMap(statusesOn)).toEqual(['downloading', 'paused']),
    )
  })
})
