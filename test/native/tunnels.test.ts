import { text } from 'node:stream/consumers'

import { get, MIB, postThenRead } from './support/client'
import { startKotlinCore } from './support/kotlinCore'
import { HOST, sayHello, startTlsServer } from './support/servers'
import { createCertificate } from '../../dev/tls/certificates'

const OTHER_PIN = 'ab'.repeat(32)

const core = startKotlinCore()
afterAll(core.stop)

describe('the right pin', () => {
  test('reaches a self-signed server', async () => {
    const { target } = await startTlsServer()
    const base = await core.ensure(target)
    expect(await text(await get(`${base}/`))).toBe('hello')
  })

  test('reaches a server whose certificate is for another name', async () => {
    const { target } = await startTlsServer(sayHello, await createCertificate(['synology']))
    const base = await core.ensure(target)
    expect(await text(await get(`${base}/`))).toBe('hello')
  })

  test('stops working when the server changes its certificate', async () => {
    const { target, server } = await startTlsServer()
    const base = await core.ensure(target)
    await text(await get(`${base}/`))
    server.setSecureContext(await createCertificate([HOST]))
    expect((await get(`${base}/`)).headers['x-tunnel-error']).toBe('pin')
  })
})

describe('a wrong pin', () => {
  test('is answered with a failure that names the pin', async () => {
    const { target } = await startTlsServer()
    const base = await core.ensure({ ...target, sha256: OTHER_PIN })
    const { statusCode, headers } = await get(`${base}/`)
    expect([statusCode, headers['x-tunnel-error']]).toEqual([502, 'pin'])
  })

  test('lets no request reach the server', async () => {
    const { target, requests } = await startTlsServer()
    await get(`${await core.ensure({ ...target, sha256: OTHER_PIN })}/`)
    expect(requests).toHaveLength(0)
  })

  test('is still reported after a large upload', async () => {
    const { target } = await startTlsServer()
    const base = await core.ensure({ ...target, sha256: OTHER_PIN })
    expect(await postThenRead(`${base}/`, Buffer.alloc(64 * MIB))).toContain('X-Tunnel-Error: pin')
  })

  test('cannot resume the TLS session of the right one', async () => {
    const { target } = await startTlsServer()
    await text(await get(`${await core.ensure(target)}/`))
    const base = await core.ensure({ ...target, sha256: OTHER_PIN })
    expect((await get(`${base}/`)).headers['x-tunnel-error']).toBe('pin')
  })
})

describe('the base URL', () => {
  test('is a loopback port and a 128-bit token', async () => {
    const { target } = await startTlsServer()
    expect(await core.ensure(target)).toMatch(/^http:\/\/127\.0\.0\.1:\d+\/[0-9a-f]{32}$/)
  })

  test('stays the same from one request to the next', async () => {
    const { target } = await startTlsServer()
    expect(await core.ensure(target)).toBe(await core.ensure(target))
  })

  test.each([
    ['no token', (base: string) => new URL('/file', base).href],
    ['another token', (base: string) => new URL(`/${'0'.repeat(32)}/file`, base).href],
    ['a longer token', (base: string) => `${base}0/file`],
    ['a head over 32 KiB', (base: string) => `${base}/${'a'.repeat(32 * 1024)}`],
  ])('hangs up on a request with %s', async (_case, urlFrom) => {
    const { target } = await startTlsServer()
    const url = urlFrom(await core.ensure(target))
    await expect(get(url)).rejects.toMatchObject({ code: 'ECONNRESET' })
  })
})

describe('the tunnel of an address', () => {
  test('stays open when its server gains a second address', async () => {
    const [home, away] = await Promise.all([startTlsServer(), startTlsServer()])
    const base = await core.ensure(home.target)
    await core.ensure(away.target)
    expect(await text(await get(`${base}/`))).toBe('hello')
  })

  test('is replaced when the pin changes', async () => {
    const { target } = await startTlsServer()
    const oldBase = await core.ensure(target)
    await core.ensure({ ...target, sha256: OTHER_PIN })
    await expect(get(`${oldBase}/`)).rejects.toThrow()
  })

  test('closes with every other tunnel of its server', async () => {
    const [home, away] = await Promise.all([startTlsServer(), startTlsServer()])
    const bases = [await core.ensure(home.target), await core.ensure(away.target)]
    await core.close(home.target.serverId)
    const outcomes = await Promise.allSettled(bases.map((base) => get(`${base}/`)))
    expect(outcomes.map(({ status }) => status)).toEqual(['rejected', 'rejected'])
  })

  test('ends a running download when it closes', async () => {
    const { target } = await startTlsServer((_request, response) => response.write('a start'))
    const response = await get(`${await core.ensure(target)}/`)
    const closing = Promise.all([text(response), core.close(target.serverId)])
    await expect(closing).rejects.toThrow('aborted')
  })

  test('stays open when another server is closed', async () => {
    const { target } = await startTlsServer()
    const base = await core.ensure(target)
    await core.ensure({ ...target, serverId: 'office' })
    await core.close('office')
    expect(await text(await get(`${base}/`))).toBe('hello')
  })
})
