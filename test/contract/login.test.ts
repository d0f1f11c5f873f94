import { ACCOUNTS } from '../../dev/fakeNas'
import { connect, createClient } from '../support/connect'
import { connectOwner } from '../support/connectOwner'
import { PROFILES, startNas } from '../support/nas'

const { owner } = ACCOUNTS

describe.each(PROFILES)('logging in to DSM %s', (profile) => {
  test('a login resolves to a session that the NAS knows', async () => {
    const nas = await startNas({ profile })

    const sessionId = await createClient(nas.url).login(owner.username, owner.password)

    expect(nas.sessions.has(sessionId)).toBe(true)
  })

  test.each([' spaces at both ends ', 'a+b&c=d#e%20', '12345678', '"quoted"', '密码🔑'])(
    'the password %j arrives as typed',
    async (password) => {
      const nas = await startNas({ profile })
      nas.setPassword(owner.username, password)

      await connect(nas.url, owner.username, password)

      expect(nas.sessions.size).toBe(1)
    },
  )

  test('a wrong password is refused in words', async () => {
    const nas = await startNas({ profile })

    await expect(connect(nas.url, owner.username, 'wrong')).rejects.toThrow(
      'Wrong username or password',
    )
  })

  test('a failed login leaves the working one in place', async () => {
    const { nas, client } = await connectOwner({ profile })
    await expect(client.login(owner.username, 'wrong')).rejects.toThrow()
    nas.expireSessions()

    expect(await client.list('/docs')).toEqual([])
  })

  test.each([
    ['disabled', /disabled/],
    ['mustSetUpTwoFactor', /set up two-factor/],
    ['expiredForGood', /expired. Ask an administrator/],
    ['expired', /expired. Change it/],
    ['mustChangePassword', /must be changed/],
  ])('the %s account is told what to do', async (name, advice) => {
    const nas = await startNas({ profile })
    const { username, password } = ACCOUNTS[name]

    await expect(connect(nas.url, username, password)).rejects.toThrow(advice)
  })

  test('a banned address is explained as Auto Block', async () => {
    const nas = await startNas({ profile })
    nas.switches.autoBlockAfter = 1
    await expect(connect(nas.url, owner.username, 'wrong')).rejects.toThrow()

    await expect(connect(nas.url, owner.username, owner.password)).rejects.toThrow('Auto Block')
  })

  test('an account that may only use File Station gets in', async () => {
    const nas = await startNas({ profile })

    const client = await connect(nas.url, ACCOUNTS.filesOnly.username, ACCOUNTS.filesOnly.password)

    expect(await client.list('/docs')).toEqual([])
  })

  test('a NAS that issues no token works without one', async () => {
    const nas = await startNas({ profile })
    nas.switches.issuesNoToken = true

    const client = await connect(nas.url, owner.username, owner.password)

    expect(await client.list('/docs')).toEqual([])
  })
})

test('a redirected login sends nothing to the new address', async () => {
  const [nas, other] = [await startNas(), await startNas()]
  nas.inject({ api: 'API.Auth' }, { kind: 'redirect', location: `${other.url}/webapi/entry.cgi` })

  await expect(connect(nas.url, owner.username, owner.password)).rejects.toThrow(
    `redirects to ${other.url}`,
  )

  expect(other.requests).toEqual([])
})

test('a web server that is not DSM gets no password', async () => {
  const nas = await startNas()
  nas.inject({}, { kind: 'html', status: 200 }, Infinity)

  await expect(connect(nas.url, owner.username, owner.password)).rejects.toMatchObject({
    kind: 'notDsm',
  })

  expect(nas.callsTo('API.Auth', 'login')).toEqual([])
})

test('DSM 5 is refused as too old', async () => {
  const nas = await startNas()
  const data = {
    'SYNO.API.Auth': { path: 'auth.cgi', minVersion: 1, maxVersion: 4 },
    'SYNO.FileStation.List': { path: 'FileStation/file_share.cgi', minVersion: 1, maxVersion: 1 },
  }
  nas.inject({ api: 'API.Info' }, { kind: 'data', data })

  await expect(connect(nas.url, owner.username, owner.password)).rejects.toThrow('DSM 6.2 or later')
})
