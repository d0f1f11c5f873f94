import { findCertificates } from '@/lib/api/route/findCertificates'

import { startRelayServer } from './relayServer'
import { nasListener, webPageListener } from '../../../../dev/quickConnect/devices'
import { createCertificate } from '../../../../dev/tls/certificates'
import { relayAccess } from '../../../support/access'
import { eventually } from '../../../support/eventually'
import { denyingLocalNetwork, placeStranger } from '../../../support/internet'

const PING = '/webman/pingpong.cgi'
const LAN_FIRST = { timings: { staggerMs: 15_000 } }
const SELF_SIGNED = { access: relayAccess({ allowSelfSigned: true }) }
const { signal } = new AbortController()

describe('the addresses of a relay ID', () => {
  test('need no relay tunnel when the LAN answers', async () => {
    const { connect, registration } = await startRelayServer()
    await connect(LAN_FIRST).client.list('/docs')
    expect(registration.tunnel).toBe('closed')
  })

  test('include an external port that comes as text', async () => {
    const { connect, registration } = await startRelayServer({ whereabouts: 'away', tunnel: 'off' })
    registration.externalPort = '15001'
    const { endpoint } = await connect().router.route()
    expect(endpoint).toMatchObject({ tier: 'wan', port: 15001 })
  })

  test('leave out placeholders, port 0 and addresses that mean the phone itself', async () => {
    const { connect, registration, internet } = await startRelayServer({ whereabouts: 'relayOnly' })
    registration.externalPort = 0
    await connect(SELF_SIGNED).router.route()
    expect([...internet.dialled].join(' ')).not.toMatch(/null|\[::\]|fe80|127-0-0-1|:0\b/i)
  })

  test('leave out bare IP addresses unless self-signed certificates are allowed', async () => {
    const { connect, internet } = await startRelayServer({ whereabouts: 'relayOnly' })
    await connect().router.route()
    expect([...internet.dialled].join(' ')).not.toMatch(/192\.168|203\.0/)
  })

  test.each(['portal', 'relayName'] as const)(
    'reach the NAS by the other form of relay when the %s is down',
    async (form) => {
      const { connect, internet, addresses } = await startRelayServer({ whereabouts: 'relayOnly' })
      await internet.hang(addresses[form])
      await expect(connect().client.list('/docs')).resolves.toEqual([])
    },
  )

  test('open the relay tunnel again after it has closed', async () => {
    const { connect, registration } = await startRelayServer({ whereabouts: 'relayOnly' })
    const { client } = connect()
    await client.list('/docs')
    registration.tunnel = 'closed'
    await expect(client.list('/docs')).resolves.toEqual([])
  })

  test('are searched again once the user has allowed the local network', async () => {
    const { connect, internet, addresses, nas } = await startRelayServer()
    await internet.remove(addresses.lanName)
    const { client, router } = connect({ tunnel: denyingLocalNetwork() })
    await client.list('/docs')

    await internet.serve(addresses.lanName, nasListener(nas))
    router.markUnverified()
    await eventually(() =>
      expect(router.route()).resolves.toMatchObject({ endpoint: { tier: 'lan' } }),
    )
  })

  test('are pinged again while a new relay tunnel is still opening', async () => {
    const { connect, internet, addresses, nas } = await startRelayServer({
      whereabouts: 'relayOnly',
    })
    const answers = [webPageListener, webPageListener, nasListener(nas)]
    await internet.remove(addresses.relayName)
    await internet.serve(addresses.portal, (request, response) =>
      answers.shift()?.(request, response),
    )
    await expect(connect().router.route()).resolves.toMatchObject({ endpoint: { portal: true } })
  })

  test('are named in the error when none works', async () => {
    const { connect, internet, addresses } = await startRelayServer({ tunnel: 'off' })
    await placeStranger(internet, addresses.lanName)
    await internet.remove(addresses.wanName)
    await expect(connect().router.route()).rejects.toThrow(
      'Could not reach the NAS. Tried the home network (not this NAS), the internet (no answer). The relay may be turned off on this NAS.',
    )
  })
})

describe('another NAS that takes over the cached LAN address', () => {
  async function takeOver() {
    const { connect, internet, addresses, nas } = await startRelayServer({ tunnel: 'off' })
    await internet.remove(addresses.wanName)
    const connection = connect()
    await connection.client.list('/docs')
    const asked = await placeStranger(internet, addresses.lanName)
    return { ...connection, connect, nas, asked }
  }

  test.each([
    ['a network change', 'forget'],
    ['a return to the foreground', 'markUnverified'],
  ] as const)('sees only pings after %s', async (_, notify) => {
    const { router, client, asked } = await takeOver()
    router[notify]()
    await Promise.allSettled([client.list('/docs')])
    expect([...asked]).toEqual([PING])
  })

  test('sees only pings after a restart', async () => {
    const { connect, options, asked } = await takeOver()
    await Promise.allSettled([connect({ cache: options.cache }).client.list('/docs')])
    expect([...asked]).toEqual([PING])
  })

  test('is given no login', async () => {
    const { router } = await takeOver()
    await expect(router.verifiedRoute()).rejects.toThrow('not this NAS')
  })
})

describe('the certificate to pin for a relay ID', () => {
  test('is the one that the NAS shows on its LAN address', async () => {
    const { connect, ownCertificate } = await startRelayServer({ profile: '6.2' })
    const { untrusted } = await findCertificates(connect(SELF_SIGNED).options, signal)
    expect(untrusted).toMatchObject([
      { sha256: ownCertificate.sha256, address: '192.168.0.5:5001' },
    ])
  })

  test('then opens the LAN address', async () => {
    const { connect } = await startRelayServer({ profile: '6.2' })
    const { untrusted } = await findCertificates(connect(SELF_SIGNED).options, signal)
    const [{ pinKey, sha256 }] = untrusted
    const readPins = async () => ({ [pinKey]: sha256 })
    const route = await connect({ ...SELF_SIGNED, ...LAN_FIRST, readPins }).router.route()
    expect(route).toMatchObject({ tunnelled: true, endpoint: { tier: 'lan' } })
  })

  test('is never that of the relay on port 443', async () => {
    const { connect, internet, addresses, nas, ownCertificate } = await startRelayServer({
      whereabouts: 'relayOnly',
      tunnel: 'open',
    })
    await internet.remove(addresses.relayName)
    await internet.serve(addresses.portal, nasListener(nas), ownCertificate)
    const { options } = connect({ ...SELF_SIGNED, timings: { answerMs: 1_000 } })
    await expect(findCertificates(options, signal)).rejects.toMatchObject({ kind: 'unreachable' })
  })

  test('is never that of another device on the LAN address', async () => {
    const { connect, internet, addresses, ownCertificate } = await startRelayServer({
      profile: '6.2',
    })
    await placeStranger(internet, addresses.lanIp, await createCertificate(['synology']))
    const { untrusted } = await findCertificates(connect(SELF_SIGNED).options, signal)
    expect(untrusted).toMatchObject([{ sha256: ownCertificate.sha256 }])
  })
})
