import { sendRequest } from '@/lib/api/sendRequest'

import { createNodeHttp } from '../../dev/node/nodeHttp'
import { connectOwner } from '../support/connectOwner'
import { PROFILES } from '../support/nas'

const FILM = '/video/a+b & c.mp4'
const NAMED_ADDRESS = { when: (request) => request.pathname.startsWith('/fbdownload/') }

async function contentAt(url: string, headers = {}) {
  return (await sendRequest(createNodeHttp(), { method: 'GET', url, headers })).body
}

describe.each(PROFILES)('a stream URL on DSM %s', (profile) => {
  async function connectWithFilm() {
    const { nas, client } = await connectOwner({ profile })
    nas.files.write(FILM, 'frames')
    return { nas, client }
  }

  test('has a path that ends in the name of the file', async () => {
    const { client } = await connectWithFilm()

    const { pathname } = new URL(await client.streamUrl(FILM))

    expect(decodeURIComponent(pathname)).toBe('/fbdownload/a+b & c.mp4')
  })

  test('works when it is asked for after the session has expired', async () => {
    const { nas, client } = await connectWithFilm()
    nas.expireSessions()

    expect(await contentAt(await client.streamUrl(FILM))).toBe('frames')
  })

  test.each([
    ['is missing', { kind: 'html', status: 404 }],
    ['redirects', { kind: 'redirect', location: '/' }],
    ['refuses a live session', { kind: 'error', code: 119 }],
  ] as const)('takes the documented form where the named one %s', async (_case, fault) => {
    const { nas, client } = await connectWithFilm()
    nas.inject(NAMED_ADDRESS, fault, Infinity)

    expect(await contentAt(await client.streamUrl(FILM))).toBe('frames')
  })

  test('comes with the cookie where the NAS wants it, and costs no new login', async () => {
    const { nas, client } = await connectWithFilm()
    nas.switches.needsCookie = true

    const { url, headers } = await client.openStream(FILM)

    expect(await contentAt(url, headers)).toBe('frames')
    expect(nas.callsTo('API.Auth', 'login')).toHaveLength(1)
  })

  test('works behind a proxy that ignores ranges', async () => {
    const { nas, client } = await connectWithFilm()
    nas.switches.ignoresRange = true

    expect(await contentAt(await client.streamUrl(FILM))).toBe('frames')
  })

  test('costs one request, for one byte', async () => {
    const { nas, client } = await connectWithFilm()
    const before = nas.requests.length

    await client.streamUrl(FILM)

    expect(nas.requests.slice(before).map(({ headers }) => headers.range)).toEqual(['bytes=0-0'])
  })

  test('is refused for a file that the account may not read', async () => {
    const { nas, client } = await connectWithFilm()
    nas.files.setAccess(FILM, 'none')

    await expect(client.streamUrl(FILM)).rejects.toMatchObject({ kind: 'noPermission' })
  })

  test('is refused for a path with a dot segment', async () => {
    const { client } = await connectWithFilm()

    await expect(client.streamUrl('/video/../a.mp4')).rejects.toMatchObject({
      kind: 'invalidInput',
    })
  })
})
