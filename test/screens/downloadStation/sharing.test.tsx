import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import { CREATE, LINK, linksOn, numberedLinks } from '../../support/downloadStation'
import { tap } from '../../support/gestures'
import { startNas } from '../../support/nas'
import { chooseFolder, openDownloads, share } from '../../support/openDownloads'
import { renderApp } from '../../support/renderApp'
import { saveServer } from '../../support/saveServer'
import { startCore } from '../../support/startCore'
import { createTestPhone } from '../../support/testPhone'

async function shareWhileRunning(text) {
  const nas = await startNas()
  const { phone } = await openDownloads(nas)
  share(phone, text)
  await screen.findByRole('button', { name: 'Send' })
  return { nas, phone }
}

test('with no servers, the sheet says to add one', async () => {
  const phone = createTestPhone()
  phone.share(LINK)

  renderApp(phone)

  expect(await screen.findByText('Add a server in the app first')).toBeOnTheScreen()
})

test('a share that launches the app waits for the saved servers to load', async () => {
  const phone = createTestPhone()
  await saveServer(phone, await startNas())
  const { getItem } = phone.storage
  let releaseStorage
  const storageReady = new Promise((resolve) => (releaseStorage = resolve))
  phone.storage.getItem = (key) => storageReady.then(() => getItem(key))
  phone.share(LINK)
  renderApp(phone)
  await screen.findByLabelText('Loading')

  releaseStorage()

  expect(await screen.findByRole('button', { name: 'Server' })).toHaveTextContent(/Home/)
})

test('nothing is sent without a tap', async () => {
  const { nas } = await shareWhileRunning(LINK)

  await tap('Close')

  await screen.findByText('No downloads yet')
  expect(nas.callsTo(CREATE.api)).toEqual([])
})

test('titled text, a trip to another app and two taps on Send make one task', async () => {
  const { nas, phone } = await shareWhileRunning(`Debian 13 is out: ${LINK}.`)
  phone.setActive(false)
  phone.setActive(true)

  const send = screen.getByRole('button', { name: 'Send' })
  fireEvent.press(send)
  fireEvent.press(send)

  await screen.findByText('Added')
  expect(linksOn(nas)).toEqual([LINK])
})

test('"Added" waits until the NAS has agreed', async () => {
  const { nas } = await shareWhileRunning(LINK)
  const held = nas.inject(CREATE, { kind: 'holdRequest' })

  await tap('Send')
  await held.reached

  expect(screen.queryByText('Added')).not.toBeOnTheScreen()
})

async function sendRefusedLink() {
  const { nas } = await shareWhileRunning(LINK)
  nas.inject(CREATE, { kind: 'error', code: 401 })
  await tap('Send')
  return nas
}

test('a refused link shows the reason', async () => {
  await sendRefusedLink()

  expect(await screen.findByRole('listitem', { name: /too many tasks/ })).toBeOnTheScreen()
})

test('a refused link can be sent again', async () => {
  const nas = await sendRefusedLink()
  await screen.findByRole('listitem', { name: /too many tasks/ })

  await tap('Send')

  await waitFor(() => expect(linksOn(nas)).toEqual([LINK]))
})

test('text with no link cannot be sent', async () => {
  await shareWhileRunning('hello')

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
})

test('a second share gets its own sheet after the first', async () => {
  const links = numberedLinks(2)
  const { nas, phone } = await shareWhileRunning(links[0])
  share(phone, links[1])

  await tap('Send')
  await screen.findByText(links[1])
  await tap('Send')

  await waitFor(() => expect(linksOn(nas)).toEqual(links))
})

describe('a folder belongs to its server', () => {
  async function setDefaultFolderOnHome() {
    const phone = createTestPhone()
    const office = await startNas()
    await saveServer(phone, office, { name: 'Office' })
    await openDownloads(await startNas(), { phone })
    await tap('Settings', 'tab')
    await tap(/^Default folder/)
    await chooseFolder('video')
    await screen.findByText('/video')
    return { phone, office }
  }

  test('in Settings', async () => {
    await setDefaultFolderOnHome()

    await tap(/^Default server/)
    await tap(/^Office/)

    expect(await screen.findByText("Download Station's default folder")).toBeOnTheScreen()
  })

  test('in the sheet', async () => {
    const { phone, office } = await setDefaultFolderOnHome()
    share(phone, LINK)

    await tap(/^Server/)
    await tap(/^Office/)
    await tap('Send')

    await screen.findByText('Added')
    expect(office.downloadStation.tasks()).toMatchObject([{ destination: 'downloads' }])
  })
})

describe('in airplane mode', () => {
  async function queue() {
    const shared = await shareWhileRunning(LINK)
    shared.phone.setOnline(false)
    await tap('Send')
    await screen.findByText('Queued')
    return shared
  }

  test('a link becomes exactly one task after a restart and a reconnect', async () => {
    const { nas, phone } = await queue()
    screen.unmount()
    renderApp(phone)
    await screen.findByText('Home')

    phone.setOnline(true)

    await screen.findByText('Added 1 queued link to Home')
    expect(linksOn(nas)).toEqual([LINK])
  })

  test('a queued link can be removed in the Download centre', async () => {
    await queue()

    await tap('Remove from the outbox')

    await waitFor(() => expect(screen.queryByText(LINK)).not.toBeOnTheScreen())
  })
})

test('a link that waited for a deleted server can be sent to another', async () => {
  const phone = createTestPhone()
  const serverId = await saveServer(phone, await startNas(), { name: 'Office' })
  const core = await startCore(phone)
  phone.setOnline(false)
  await core.downloadStation.outbox.send({ serverId, path: '/' }, [LINK])
  await core.servers.remove(serverId)
  core.lifecycle.stop()
  phone.setOnline(true)
  const home = await startNas()
  await openDownloads(home, { phone })

  await tap(/Its server has been deleted/)
  await tap(/^Server/)
  await tap(/^Home/)
  await tap('Send now')

  await waitFor(() => expect(linksOn(home)).toEqual([LINK]))
})
