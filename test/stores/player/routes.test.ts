import { hostAndPort } from '@/lib/api/route/serverOrigin'
import { newAccount } from '@/lib/servers/account'

import { ACCOUNTS } from '../../../dev/fakeNas'
import { startFakeQuickConnect } from '../../../dev/quickConnect/fakeQuickConnect'
import { createCertificate } from '../../../dev/tls/certificates'
import { accessAt, HOME_ADDRESS, PUBLIC_ADDRESS, relayAccess } from '../../support/access'
import { createPhoneOn, placeStranger, startInternet } from '../../support/internet'
import { playFilm, startNasWithFilm, UNHURRIED } from '../../support/player'
import { startCore } from '../../support/startCore'
import { openFilmInVlc } from '../../support/vlcPlayer'

async function startCoreOn(internet, access, pins = {}) {
  const phone = createPhoneOn(internet, UNHURRIED)
  const core = await startCore(phone)
  const server = { ...access, id: core.services.createId(), name: 'Home' }
  const account = newAccount(ACCOUNTS.owner.username, ACCOUNTS.owner.password)
  await core.credentials.write(server, { account, pins })
  await core.servers.save(server.id, server)
  return { phone, core, serverId: server.id }
}

async function startPinnedServer(furtherAddresses = []) {
  const nas = await startNasWithFilm()
  const internet = await startInternet()
  const certificate = await createCertificate(['synology'])
  await internet.serve(HOME_ADDRESS, nas.listener, certificate)
  const access = accessAt(HOME_ADDRESS, { allowSelfSigned: true, furtherAddresses })
  const pins = { [hostAndPort(HOME_ADDRESS)]: certificate.sha256 }
  return { nas, internet, ...(await startCoreOn(internet, access, pins)) }
}

describe('a server with a pinned certificate', () => {
  async function seekAfterSwap() {
    const app = await startPinnedServer()
    const film = await playFilm(app)
    const certificate = await createCertificate(['synology'])
    const asked = await placeStranger(app.internet, HOME_ADDRESS, certificate)
    await film.player.seekTo(240)
    await film.reaches({ failure: expect.anything() })
    return { film, asked }
  }

  test('streams to the phone and not to a television', async () => {
    const film = await playFilm(await startPinnedServer())

    expect(film.player.allowsExternalPlayback).toBe(false)
  })

  test('serves a photo preview', async () => {
    const { nas, phone, core, serverId } = await startPinnedServer()
    nas.files.write('/photo/a.jpg', 'pixels')
    const [photo] = await core.connections.clientFor(serverId).list('/photo')

    const copy = await core.previews.loadPhoto(core.previews.sourceFor(serverId), photo)

    expect(phone.files.read(copy).toString()).toBe('pixels')
  })

  test('gets no request for the video once it shows another certificate', async () => {
    const { asked } = await seekAfterSwap()

    expect([...asked]).toEqual([])
  })

  test('has a changed certificate named as the reason why the video stopped', async () => {
    const { film } = await seekAfterSwap()

    await film.reaches({ failure: { cause: 'certificate' } })
  })
})

test('a video goes on at the same position by another address when the user leaves the house', async () => {
  const app = await startPinnedServer([PUBLIC_ADDRESS])
  const film = await playFilm(app)
  await app.internet.serve(PUBLIC_ADDRESS, app.nas.listener)
  await app.internet.remove(HOME_ADDRESS)

  await film.player.seekTo(240)

  await film.playsAt(240)
})

describe('through the relay on port 443', () => {
  async function startBehindRelay() {
    const internet = await startInternet()
    const nas = await startNasWithFilm()
    const { addresses } = await startFakeQuickConnect(internet, nas, { whereabouts: 'relayOnly' })
    await internet.hang(addresses.relayName)
    return startCoreOn(internet, relayAccess())
  }

  test('a video plays with the headers that the relay wants', async () => {
    const film = await playFilm(await startBehindRelay())

    expect(film.player.sources).toMatchObject([{ headers: { Referer: expect.any(String) } }])
  })

  test('a video that fails in VLC blames the connection', async () => {
    const film = openFilmInVlc(await startBehindRelay())

    await film.reaches({ failure: { title: 'This video cannot stream over this connection' } })
  })
})
