import { LINK, linksOn, numberedLinks, startDownloads } from '../../support/downloadStation'
import { startNas } from '../../support/nas'
import { saveServer } from '../../support/saveServer'
import { startCore } from '../../support/startCore'
import { createTestPhone } from '../../support/testPhone'

const waitingTexts = (shares) => shares.store.getState().waiting.map(({ text }) => text)
const firstId = (shares) => shares.store.getState().waiting[0].id

async function startWithTwoServers() {
  const phone = createTestPhone()
  const homeId = await saveServer(phone, await startNas())
  const officeId = await saveServer(phone, await startNas(), { name: 'Office' })
  const core = await startCore(phone)
  return { core, shares: core.downloadStation.shares, homeId, officeId }
}

test('with no default, a share goes to the active server and its own default folder', async () => {
  const { core, shares, officeId } = await startWithTwoServers()
  core.activateServer(officeId)

  expect(shares.defaultDestination()).toEqual({ serverId: officeId, path: '/' })
})

test('the quick-share default wins over the active server', async () => {
  const { core, shares, officeId } = await startWithTwoServers()
  await core.servers.setQuickShare({ defaultServerId: officeId, defaultFolder: '/video' })

  expect(shares.defaultDestination()).toEqual({ serverId: officeId, path: '/video' })
})

test("a deleted default server's folder is not used on another server", async () => {
  const { core, shares, homeId, officeId } = await startWithTwoServers()
  await core.servers.setQuickShare({ defaultServerId: officeId, defaultFolder: '/video' })

  await core.servers.remove(officeId)

  expect(shares.defaultDestination()).toEqual({ serverId: homeId, path: '/' })
})

test('a second share waits behind the first', async () => {
  const { phone, shares } = await startDownloads()

  numberedLinks(2).forEach(phone.share)

  expect(waitingTexts(shares)).toEqual(numberedLinks(2))
})

test('a share that arrives twice waits once', async () => {
  const { phone, shares } = await startDownloads()

  phone.share(LINK)
  phone.share(LINK)

  expect(waitingTexts(shares)).toEqual([LINK])
})

test('a share that has been sent cannot be sent again', async () => {
  const { nas, phone, shares, place } = await startDownloads()
  phone.share(`Debian ${LINK}`)
  const id = firstId(shares)

  await shares.send(id, place)
  await shares.send(id, place)

  expect(linksOn(nas)).toEqual([LINK])
})

test('only the links that failed stay in a share', async () => {
  const { nas, phone, shares, place } = await startDownloads()
  nas.downloadStation.switches.taskLimit = 1
  const links = numberedLinks(2)
  phone.share(links.join(' and '))

  await shares.send(firstId(shares), place)

  expect(waitingTexts(shares)).toEqual([links[1]])
})

test('a share that fails after its sheet was closed comes back', async () => {
  const { phone, shares, serverId } = await startDownloads()
  phone.share(LINK)
  const id = firstId(shares)

  const sending = shares.send(id, { serverId, path: '/archive' })
  shares.dismiss(id)
  await sending

  expect(waitingTexts(shares)).toEqual([LINK])
})
