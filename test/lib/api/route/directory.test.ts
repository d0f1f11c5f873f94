import type { RequestListener } from 'node:http'

import { startRelayServer } from './relayServer'
import { webPageListener } from '../../../../dev/quickConnect/devices'
import { createCertificate } from '../../../../dev/tls/certificates'
import { relayAccess } from '../../../support/access'
import { placeStranger } from '../../../support/internet'

const GLOBAL = { host: 'global.quickconnect.to', port: 443 }
const ON_THE_LAN = { endpoint: { tier: 'lan' } }

describe('looking up a relay ID', () => {
  test('follows the referral to its region', async () => {
    const { connect, questions, addresses } = await startRelayServer()
    await connect({ timings: { relayWaitMs: 60_000 } }).router.route()
    expect(questions.map(({ host }) => host)).toEqual([GLOBAL.host, addresses.control.host])
  })

  test('goes straight to that region the next time', async () => {
    const { connect, questions } = await startRelayServer()
    const { router } = connect()
    await router.route()
    router.forget()
    await router.route()
    expect(questions.filter(({ host }) => host === GLOBAL.host)).toHaveLength(1)
  })

  test('finds an ID in China when the other directory is out of reach', async () => {
    const { connect } = await startRelayServer({ domain: 'quickconnect.cn' })
    const { endpoint } = await connect().router.route()
    expect(endpoint.host).toMatch(/\.quickconnect\.cn$/)
  })

  test('finds a DSM 6 NAS under the older service name', async () => {
    const { connect } = await startRelayServer({ profile: '6.2' })
    await expect(connect().client.list('/docs')).resolves.toEqual([])
  })

  test('says when no directory knows the ID', async () => {
    const { connect } = await startRelayServer()
    const { router } = connect({ access: relayAccess({ relayId: 'another-id' }) })
    await expect(router.route()).rejects.toThrow('ID not found, or the NAS is offline')
  })

  test('quotes an error number that it does not know', async () => {
    const { connect, serveDirectory } = await startRelayServer()
    await serveDirectory(GLOBAL.host, () => ({ errno: 30 }))
    await expect(connect().router.route()).rejects.toThrow('QuickConnect error 30')
  })

  test('gives up on endless referrals after 8 hosts', async () => {
    const { connect, serveDirectory, questions } = await startRelayServer()
    const sites = [...'abcdefghij'].map((letter) => `${letter}.quickconnect.to`)
    for (const host of [GLOBAL.host, ...sites]) {
      await serveDirectory(host, () => ({ errno: 4, sites: [GLOBAL.host, ...sites] }))
    }
    await Promise.allSettled([connect().router.route()])
    expect(new Set(questions.map(({ host }) => host)).size).toBe(8)
  })

  test.each<[string, RequestListener]>([
    ['a web page', webPageListener],
    ['HTTP 503', (_request, response) => response.writeHead(503).end()],
  ])('takes %s from the directory for being offline', async (_, listener) => {
    const { connect, internet } = await startRelayServer()
    await internet.serve(GLOBAL, listener)
    await expect(connect().router.route()).rejects.toThrow('QuickConnect did not answer')
  })

  test.each(['other.example', 'someone.direct.quickconnect.to'])(
    'follows no referral to %s',
    async (host) => {
      const { connect, serveDirectory, internet } = await startRelayServer()
      await serveDirectory(GLOBAL.host, () => ({ errno: 4, sites: [host] }))
      await Promise.allSettled([connect().router.route()])
      expect(internet.dialled).not.toContain(`${host}:443`)
    },
  )

  test('asks no foreign control host for a tunnel', async () => {
    const { connect, registration, internet, addresses } = await startRelayServer()
    await Promise.all([addresses.lanName, addresses.wanName].map(internet.remove))
    registration.controlHost = 'other.example'
    await Promise.allSettled([connect().router.route()])
    expect(internet.dialled).not.toContain('other.example:443')
  })

  test('refuses a self-signed directory, even when self-signed certificates are allowed', async () => {
    const { connect, internet } = await startRelayServer()
    const asked = await placeStranger(internet, GLOBAL, await createCertificate([GLOBAL.host]))
    const { router } = connect({ access: relayAccess({ allowSelfSigned: true }) })
    await Promise.allSettled([router.route()])
    expect([...asked]).toEqual([])
  })

  test('falls back on the last home address when the internet is down', async () => {
    const { connect, internet, addresses } = await startRelayServer()
    const { router } = connect({ timings: { staggerMs: 15_000 } })
    await router.route()
    await Promise.all([GLOBAL, addresses.control].map(internet.remove))
    router.forget()
    await expect(router.route()).resolves.toMatchObject(ON_THE_LAN)
  })
})
