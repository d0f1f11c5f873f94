import { randomBytes } from 'node:crypto'
import { once } from 'node:events'
import type { RequestListener } from 'node:http'
import { Readable } from 'node:stream'
import { buffer, text } from 'node:stream/consumers'
import type { TLSSocket } from 'node:tls'

import { countBytes, get, mebibytes, MIB, post, postThenRead } from './support/client'
import { startKotlinCore } from './support/kotlinCore'
import { HOST, startTlsServer } from './support/servers'

const core = startKotlinCore()
afterAll(core.stop)

async function tunnelTo(answer?: RequestListener) {
  const nas = await startTlsServer(answer)
  return { ...nas, url: `${await core.ensure(nas.target)}/file` }
}

function answerWith(status: number, headers = {}): RequestListener {
  return (_request, response) => response.writeHead(status, headers).end()
}

describe('the server', () => {
  test('gets the path and query without the token', async () => {
    const { url, requests } = await tunnelTo()
    await get(`${url}?path=%22%2Fa%20b%22`)
    expect(requests[0].url).toBe('/file?path=%22%2Fa%20b%22')
  })

  test('gets its own name and port as the Host', async () => {
    const { url, requests, target } = await tunnelTo()
    await get(url)
    expect(requests[0].headersDistinct.host).toEqual([`${HOST}:${target.port}`])
  })

  test('gets its own name in the TLS handshake', async () => {
    const { url, requests } = await tunnelTo()
    await get(url)
    expect((requests[0].socket as TLSSocket).servername).toBe(HOST)
  })

  test.each([
    { name: 'range', sent: 'bytes=2-4', received: 'bytes=2-4' },
    { name: 'cookie', sent: 'id=session', received: 'id=session' },
    { name: 'connection', sent: 'keep-alive', received: 'close' },
    { name: 'expect', sent: '100-continue', received: undefined },
  ])('gets "$name: $sent" as $received', async ({ name, sent, received }) => {
    const { url, requests } = await tunnelTo()
    await get(url, { headers: { [name]: sent } })
    expect(requests[0].headers[name]).toBe(received)
  })

  test('loses its connection when the client cancels', async () => {
    const { url, requests } = await tunnelTo((_request, response) => response.write('a start'))
    const response = await get(url)
    const closed = once(requests[0].socket, 'close')
    response.destroy()
    await expect(closed).resolves.toBeDefined()
  })
})

describe('the client', () => {
  test('gets a byte range as the server sent it', async () => {
    const { url } = await tunnelTo(answerWith(206, { 'Content-Range': 'bytes 2-4/10' }))
    const { statusCode, headers } = await get(url)
    expect([statusCode, headers['content-range']]).toEqual([206, 'bytes 2-4/10'])
  })

  test('gets no cookie', async () => {
    const { url } = await tunnelTo(answerWith(200, { 'SET-cookie': ['id=one', 'did=two'] }))
    expect((await get(url)).headers).not.toHaveProperty('set-cookie')
  })

  test.each([301, 302, 303, 307, 308])(
    'gets a failure in place of a %i redirect',
    async (status) => {
      const { url } = await tunnelTo(answerWith(status, { Location: '/elsewhere' }))
      const { statusCode, headers } = await get(url)
      expect([statusCode, headers['x-tunnel-error']]).toEqual([502, 'redirect'])
    },
  )

  test('gets no redirect that follows an interim response', async () => {
    const { url } = await tunnelTo((_request, response) => {
      response.writeProcessing()
      response.writeHead(307, { Location: '/elsewhere' }).end()
    })
    expect((await get(url)).headers['x-tunnel-error']).toBe('redirect')
  })

  test('gets "not modified", which is no redirect', async () => {
    const { url } = await tunnelTo(answerWith(304))
    expect((await get(url)).statusCode).toBe(304)
  })

  test("can tell the server's own 502 from the tunnel's", async () => {
    const { url } = await tunnelTo(answerWith(502, { 'X-Tunnel-Error': 'pin' }))
    expect((await get(url)).headers).not.toHaveProperty('x-tunnel-error')
  })

  test('is told when the server has stopped', async () => {
    const { url, server } = await tunnelTo()
    server.close()
    expect((await get(url)).headers['x-tunnel-error']).toBe('upstream')
  })

  test('is told when the server hangs up without an answer', async () => {
    const { url } = await tunnelTo((request) => request.socket.destroy())
    expect((await get(url)).headers['x-tunnel-error']).toBe('upstream')
  })

  test('notices a body that is cut short', async () => {
    const { url, requests } = await tunnelTo((_request, response) => response.write('a start'))
    const response = await get(url)
    requests[0].socket.destroy()
    await expect(text(response)).rejects.toThrow('aborted')
  })

  test('is told when the server hangs up during an upload', async () => {
    const { url } = await tunnelTo((request) => request.socket.destroy())
    expect(await postThenRead(url, Buffer.alloc(64 * MIB))).toContain('X-Tunnel-Error: upstream')
  })
})

describe('a body', () => {
  test('goes up and comes back byte for byte', async () => {
    const { url } = await tunnelTo((request, response) => request.pipe(response))
    const sent = randomBytes(3 * MIB)
    const received = await buffer(await post(url, [sent]))
    expect(received.equals(sent)).toBe(true)
  })

  test('of 1 GiB comes down through a 64 MiB heap', async () => {
    const { url } = await tunnelTo((_request, response) => {
      Readable.from(mebibytes(1024)).pipe(response)
    })
    expect(await countBytes(await get(url))).toBe(1024 * MIB)
  })

  test('of 1 GiB goes up through a 64 MiB heap', async () => {
    const { url } = await tunnelTo(async (request, response) => {
      response.end(String(await countBytes(request)))
    })
    expect(await text(await post(url, mebibytes(1024)))).toBe(String(1024 * MIB))
  })
})
