import { ACCOUNTS, ONE_TIME_CODES } from '../../dev/fakeNas'
import { connect, createClient } from '../support/connect'
import { PROFILES, startNas } from '../support/nas'

const { username, password } = ACCOUNTS.twoFactor

describe.each(PROFILES)('two-factor sign-in on DSM %s', (profile) => {
  /** Connects as a user who gives these answers in turn, and then cancels. */
  async function connectAnswering(...answers) {
    const nas = await startNas({ profile })
    const askForCode = jest.fn(async () => answers.shift() ?? null)
    const client = await connect(nas.url, username, password, { askForCode })
    return { nas, client, askForCode }
  }

  test('a login without a code says that one is needed', async () => {
    await expect(connectAnswering()).rejects.toMatchObject({ kind: 'codeNeeded' })
  })

  test('a code can be given with the login', async () => {
    const nas = await startNas({ profile })

    await createClient(nas.url).login(username, password, ONE_TIME_CODES[0])

    expect(nas.sessions.size).toBe(1)
  })

  test('a code keeps its leading zero', async () => {
    const { nas } = await connectAnswering('012345')

    expect(nas.callsTo('API.Auth', 'login').at(-1).raw.otp_code).toBe('012345')
  })

  test('the prompt after a wrong code says that it was wrong', async () => {
    const { askForCode } = await connectAnswering('999999', ONE_TIME_CODES[0])

    expect(askForCode.mock.calls).toEqual([[{ lastWasWrong: false }], [{ lastWasWrong: true }]])
  })

  test('an expired session needs no new code', async () => {
    const { nas, client, askForCode } = await connectAnswering(ONE_TIME_CODES[0])
    nas.expireSessions()

    await client.list('/docs')

    expect(askForCode).toHaveBeenCalledTimes(1)
  })

  test('once the NAS has forgotten the device, waiting calls share one prompt', async () => {
    const { nas, client, askForCode } = await connectAnswering(...ONE_TIME_CODES)
    askForCode.mockClear()
    nas.revokeDeviceTokens()
    nas.expireSessions()

    await Promise.all([client.list('/docs'), client.list('/photo'), client.list('/video')])

    expect(askForCode).toHaveBeenCalledTimes(1)
  })

  test('after the prompt is cancelled, no login is sent', async () => {
    const { nas, client } = await connectAnswering(ONE_TIME_CODES[0])
    nas.revokeDeviceTokens()
    nas.expireSessions()
    await expect(client.list('/docs')).rejects.toMatchObject({ kind: 'codeNeeded' })
    const requestsSoFar = nas.requests.length

    await expect(client.list('/docs')).rejects.toThrow('needs a one-time code')

    expect(nas.requests).toHaveLength(requestsSoFar)
  })
})
