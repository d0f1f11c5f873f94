import { findCertificates } from '@/lib/api/route/findCertificates'
import { hostAndPort } from '@/lib/api/route/serverOrigin'

import { routedClient } from './routedClient'
import { createCertificate } from '../../../../dev/tls/certificates'
import { accessAt, HOME_ADDRESS, PUBLIC_ADDRESS } from '../../../support/access'
import { denyingLocalNetwork, placeStranger, startInternet } from '../../../support/internet'
import { startNas } from '../../../support/nas'

const ALLOWING = accessAt(HOME_ADDRESS, { allowSelfSigned: true })

/** A NAS that is self-signed at home, and has a valid certificate at its public address. */
async function startServer() {
  const nas = await startNas()
  const internet = await startInternet()
  const own = await createCertificate(['synology'])
  await internet.serve(HOME_ADDRESS, nas.listener, own)
  await internet.serve(PUBLIC_ADDRESS, nas.listener)
  const pinned = { readPins: async () => ({ [hostAndPort(HOME_ADDRESS)]: own.sha256 }) }
  const plainAccess = accessAt({ host: '127.0.0.1', port: nas.port }, { https: false })
  return { nas, internet, own, pinned, plainAccess }
}

describe('a self-signed server', () => {
  test('is refused, for its certificate, with the toggle off', async () => {
    const { internet, pinned } = await startServer()
    const { client } = routedClient(internet, accessAt(HOME_ADDRESS), pinned)
    await expect(client.list('/')).rejects.toMatchObject({ kind: 'certificateInvalid' })
  })

  test('is refused with the toggle on until it has a pin', async () => {
    const { internet } = await startServer()
    const { client } = routedClient(internet, ALLOWING)
    await expect(client.list('/')).rejects.toThrow('review it')
  })

  test('works with its pin', async () => {
    const { internet, pinned } = await startServer()
    const { client } = routedClient(internet, ALLOWING, pinned)
    await expect(client.list('/docs')).resolves.toEqual([])
  })

  test('is said to differ once it shows another certificate', async () => {
    const { internet, pinned } = await startServer()
    await placeStranger(internet, HOME_ADDRESS, await createCertificate(['synology']))
    const { client } = routedClient(internet, ALLOWING, pinned)
    await expect(client.list('/')).rejects.toMatchObject({ kind: 'certificateChanged' })
  })

  test('gets neither a call nor a thumbnail request once it shows another certificate', async () => {
    const { internet, pinned } = await startServer()
    const { client, options } = routedClient(internet, ALLOWING, pinned)
    await client.list('/docs')
    const asked = await placeStranger(internet, HOME_ADDRESS, await createCertificate(['synology']))

    const { signal } = new AbortController()
    await Promise.allSettled([
      client.list('/docs'),
      client.fetchThumbnail('/photo/a.jpg', (target) =>
        options.http({ ...target, method: 'GET', signal }),
      ),
    ])
    expect([...asked]).toEqual([])
  })

  test('leaves the tunnel when it gets a valid certificate', async () => {
    const { nas, internet, pinned } = await startServer()
    await internet.serve(HOME_ADDRESS, nas.listener)
    const { client, router } = routedClient(internet, ALLOWING, pinned)
    await client.list('/docs')
    await expect(router.route()).resolves.toMatchObject({ tunnelled: false })
  })
})

describe('a server with one address', () => {
  test('has a route without anything being dialled', async () => {
    const { internet } = await startServer()
    await routedClient(internet, accessAt(PUBLIC_ADDRESS)).router.verifiedRoute()
    expect([...internet.dialled]).toEqual([])
  })

  test('is refused if its valid certificate is for another name', async () => {
    const { nas, internet } = await startServer()
    await internet.serve(PUBLIC_ADDRESS, nas.listener, await internet.certify('other.example'))
    const { client } = routedClient(internet, accessAt(PUBLIC_ADDRESS))
    await expect(client.list('/')).rejects.toMatchObject({ kind: 'certificateInvalid' })
  })

  test('points to the HTTPS switch, rather than downgrade, when its port speaks plain HTTP', async () => {
    const { internet, plainAccess } = await startServer()
    const { client } = routedClient(internet, { ...plainAccess, https: true })
    await expect(client.list('/')).rejects.toThrow('does not use HTTPS')
  })

  test('says so when the phone denies the local network', async () => {
    const internet = await startInternet()
    const tunnel = denyingLocalNetwork()
    const { client } = routedClient(internet, accessAt(HOME_ADDRESS), { tunnel })
    await expect(client.list('/')).rejects.toMatchObject({ kind: 'localNetworkDenied' })
  })

  test('dials nothing if its stored host is more than a host', async () => {
    const internet = await startInternet()
    const access = accessAt({ host: 'nas.example@other.example', port: 5001 })
    await Promise.allSettled([routedClient(internet, access).client.list('/')])
    expect([...internet.dialled]).toEqual([])
  })

  test.each([
    ['trusted', accessAt(PUBLIC_ADDRESS)],
    ['pinned', ALLOWING],
  ])('takes no login from a %s address to where it redirects', async (_, access) => {
    const { nas, internet, pinned } = await startServer()
    const asked = await placeStranger(internet, { host: 'other.example', port: 443 })
    const location = 'https://other.example/webapi/entry.cgi'
    const redirect = nas.inject({ method: 'login' }, { kind: 'redirect', location })
    await Promise.allSettled([
      routedClient(internet, access, pinned).client.list('/'),
      redirect.reached,
    ])
    expect([...asked]).toEqual([])
  })
})

describe('a server with further addresses', () => {
  const ROAMING = { ...ALLOWING, furtherAddresses: [PUBLIC_ADDRESS] }

  test('offers only the untrusted certificates for pinning', async () => {
    const { internet, own } = await startServer()
    const { options } = routedClient(internet, ROAMING)
    const { untrusted } = await findCertificates(options, new AbortController().signal)
    expect(untrusted).toMatchObject([{ sha256: own.sha256, pinKey: '192.168.0.5:5001' }])
  })

  test('prefers the home address, whichever was typed first', async () => {
    const { internet, pinned } = await startServer()
    const access = { ...ALLOWING, ...PUBLIC_ADDRESS, furtherAddresses: [HOME_ADDRESS] }
    const { router } = routedClient(internet, access, { ...pinned, timings: { staggerMs: 15_000 } })
    await expect(router.route()).resolves.toMatchObject({ endpoint: HOME_ADDRESS })
  })

  test('moves on without an error when a stranger has the home address', async () => {
    const { nas, internet, pinned } = await startServer()
    await internet.remove(PUBLIC_ADDRESS)
    const { client } = routedClient(internet, ROAMING, pinned)
    await client.list('/docs')

    await placeStranger(internet, HOME_ADDRESS, await createCertificate(['synology']))
    await internet.serve(PUBLIC_ADDRESS, nas.listener)
    await expect(client.list('/docs')).resolves.toEqual([])
  })

  test('does not lend the pin of one address to another', async () => {
    const { nas, internet, own, pinned } = await startServer()
    await internet.remove(HOME_ADDRESS)
    await internet.serve(PUBLIC_ADDRESS, nas.listener, own)
    const { router } = routedClient(internet, ROAMING, pinned)
    await expect(router.route()).rejects.toMatchObject({ kind: 'certificateInvalid' })
  })
})

describe('without the native module', () => {
  test('a plain HTTP server works', async () => {
    const { internet, plainAccess } = await startServer()
    const { client } = routedClient(internet, plainAccess, { tunnel: null })
    await expect(client.list('/docs')).resolves.toEqual([])
  })

  test('a server works by whichever address has a valid certificate', async () => {
    const { internet, pinned } = await startServer()
    const access = { ...ALLOWING, furtherAddresses: [PUBLIC_ADDRESS] }
    const { client } = routedClient(internet, access, { ...pinned, tunnel: null })
    await expect(client.list('/docs')).resolves.toEqual([])
  })

  test('a self-signed server gets no request', async () => {
    const { nas, internet, pinned } = await startServer()
    const { client } = routedClient(internet, ALLOWING, { ...pinned, tunnel: null })
    await Promise.allSettled([client.list('/')])
    expect(nas.requests).toEqual([])
  })
})
