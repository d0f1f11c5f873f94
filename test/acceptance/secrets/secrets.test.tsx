import { once } from 'es-toolkit'

import { LINK_PASSWORD, ONE_TIME_CODE, PASSWORD } from './flows'
import { gatherTraces } from './traces'
import { ARCHIVE_PASSWORD, ISSUED_MARK, PASSWORD_MARK } from '../../support/secrets'

const CODE = new RegExp(`\\b${ONE_TIME_CODE}\\b`)
const TYPED_SECRET = new RegExp(`${PASSWORD_MARK}|${CODE.source}`)
const ANY_SECRET = new RegExp(`${TYPED_SECRET.source}|${ISSUED_MARK}`)

// The flows take a while, so they run once and the tests share the result.
const traces = once(gatherTraces)
jest.setTimeout(300_000)

const matching = (secret: RegExp, texts: string[]) => texts.filter((text) => secret.test(text))

describe('after signing in, browsing, extracting, playing, transferring, sharing and failing', () => {
  test.each([
    ['the cloud store', 'cloud'],
    ['any write to plain storage', 'storage'],
    ['any file on the phone', 'files'],
    ['the export file', 'exports'],
    ['the console', 'logs'],
    ['any text or error on the screen', 'screens'],
  ] as const)('no secret is in %s', async (_, place) => {
    expect(matching(ANY_SECRET, (await traces())[place])).toEqual([])
  })

  test('no password or one-time code is in a URL', async () => {
    expect(matching(TYPED_SECRET, (await traces()).urls)).toEqual([])
  })

  test('the device token is in no URL', async () => {
    const { nas, urls } = await traces()
    const [deviceToken] = nas.trustedDevices.keys()

    expect(matching(new RegExp(deviceToken), urls)).toEqual([])
  })

  test('the one-time code is not even in the keychain', async () => {
    expect(matching(CODE, (await traces()).keychain)).toEqual([])
  })
})

describe('those flows', () => {
  const issued = expect.stringContaining(ISSUED_MARK)

  test.each([
    ['password', { passwd: PASSWORD }],
    ['one-time code', { otp_code: ONE_TIME_CODE }],
    ['session id', { cookie: issued }],
    ['session token', { 'x-syno-token': issued }],
    ['device token', { device_id: issued }],
    ['archive password', { password: ARCHIVE_PASSWORD }],
    ['link password', { password: LINK_PASSWORD }],
  ])('send the marked %s to the server', async (_, field) => {
    const { nas } = await traces()
    const sent = nas.requests.map(({ params, headers }) => ({ ...params, ...headers }))

    expect(sent).toContainEqual(expect.objectContaining(field))
  })

  test.each([
    ['the server', 'cloud', /Home/],
    ['the failed upload', 'storage', /notes\.txt/],
    ['the download', 'files', /a photo/],
    ['the server', 'exports', /Home/],
    ['the broken connection', 'screens', /did not answer/],
  ] as const)('leave word of %s in what is searched as %s', async (_, place, trace) => {
    expect(matching(trace, (await traces())[place])).not.toEqual([])
  })
})
