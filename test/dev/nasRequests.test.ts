import { encode, startRaw, startSignedIn } from './rawClient'

const INFO = { api: 'SYNO.FileStation.Info', version: 2, method: 'get' }

describe('routing', () => {
  test.each([
    ['no method', { api: INFO.api, version: 2 }, 101],
    ['an unknown API', { ...INFO, api: 'SYNO.Nothing' }, 102],
    ['an unknown method', { ...INFO, method: 'getinfo' }, 103],
    ['a version out of range', { ...INFO, version: 3 }, 104],
    ['no session', INFO, 119],
  ])('a call with %s is refused', async (_, values, code) => {
    const { post } = await startRaw()
    expect(await post(values)).toEqual({ success: false, error: { code } })
  })

  test('the query of a form POST is ignored', async () => {
    const { post, cookie } = await startSignedIn()
    expect((await post({}, cookie, `entry.cgi?${encode(INFO)}`)).error.code).toBe(101)
  })

  test.each([
    ['6.2', { path: 'auth.cgi', minVersion: 1, maxVersion: 6 }],
    ['7.2', { path: 'entry.cgi', minVersion: 1, maxVersion: 7 }],
  ])('discovery on %s gives only the API that was asked for', async (profile, endpoint) => {
    const { send } = await startRaw({ profile })
    const query = { api: 'SYNO.API.Info', version: 1, method: 'query', query: 'SYNO.API.Auth' }
    const response = await send(`/webapi/query.cgi?${encode(query)}`)
    expect(JSON.parse(response.body).data).toEqual({ 'SYNO.API.Auth': endpoint })
  })

  test.each([
    ['passwd=secret', 'passwd is in the URL'],
    ['name=a+b', 'a + is not percent-encoded'],
  ])('the query %s is flagged', async (query, violation) => {
    const { nas, send } = await startRaw()
    await send(`/webapi/entry.cgi?${query}`)
    expect(nas.takeViolations()).toEqual([expect.stringContaining(violation)])
  })
})

describe('sessions', () => {
  test('a bare session id that begins like a number is not recognised', async () => {
    const { post, sid } = await startSignedIn()
    expect((await post({ ...INFO, _sid: sid })).error.code).toBe(119)
  })

  test('a quoted session id is recognised', async () => {
    const { post, sid } = await startSignedIn()
    expect((await post({ ...INFO, _sid: `"${sid}"` })).success).toBe(true)
  })

  test('a session that asked for a token is refused without it', async () => {
    const { call } = await startSignedIn({}, { enable_syno_token: 'yes' })
    expect((await call('Info', 'get')).error.code).toBe(119)
  })

  test('a session id of another server is flagged', async () => {
    const { cookie } = await startSignedIn()
    const other = await startRaw()
    await other.post(INFO, cookie)
    expect(other.nas.takeViolations()).toEqual([expect.stringContaining('another server')])
  })
})

describe('faults', () => {
  test('an injected fault happens as often as asked', async () => {
    const { nas, call } = await startSignedIn()
    nas.inject({ api: 'FileStation.Info' }, { kind: 'error', code: 105 }, 2)
    const succeeds = async () => (await call('Info', 'get')).success
    expect([await succeeds(), await succeeds(), await succeeds()]).toEqual([false, false, true])
  })

  test.each(['dropBefore', 'dropAfter', 'cutBody'])('%s fails the request', async (kind) => {
    const { nas, call } = await startSignedIn()
    nas.inject({}, { kind })
    await expect(call('Info', 'get')).rejects.toMatchObject({ code: 'ECONNRESET' })
  })

  test.each([
    ['holdRequest', 1],
    ['holdReply', 0],
  ])('a listing under %s sees %i files written meanwhile', async (kind, total) => {
    const { nas, call } = await startSignedIn()
    const held = nas.inject({ method: 'list' }, { kind })
    const listing = call('List', 'list', { folder_path: '/docs' })
    await held.reached
    nas.files.write('/docs/a.txt')
    held.release()
    expect((await listing).data.total).toBe(total)
  })

  test('a NAS that was unreachable answers the first request after it is back', async () => {
    const { nas, call } = await startSignedIn()
    nas.setReachability('dropping')
    await expect(call('Info', 'get')).rejects.toMatchObject({ code: 'ECONNRESET' })
    nas.setReachability('up')
    expect((await call('Info', 'get')).success).toBe(true)
  })
})
