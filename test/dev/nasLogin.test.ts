import { startRaw } from './rawClient'
import { ACCOUNTS, ONE_TIME_CODES } from '../../dev/fakeNas'

const WRONG_LOGIN = { ...ACCOUNTS.owner, password: 'wrong' }
const WITH_CODE = { otp_code: ONE_TIME_CODES[0], enable_device_token: 'yes', device_name: 'Phone' }

test.each([
  ['a quoted password', { ...ACCOUNTS.owner, password: `"${ACCOUNTS.owner.password}"` }, 400],
  ['a disabled account', ACCOUNTS.disabled, 401],
  ['an account that must name an application', ACCOUNTS.filesOnly, 402],
  ['a missing one-time code', ACCOUNTS.twoFactor, 403],
  ['an expired password', ACCOUNTS.expired, 409],
  ['a wrong password for an expired account', { ...ACCOUNTS.expired, password: 'wrong' }, 400],
])('a login is refused for %s', async (_, account, code) => {
  const { login } = await startRaw()
  expect((await login(account)).error.code).toBe(code)
})

test('a one-time code works only once', async () => {
  const { login } = await startRaw()
  await login(ACCOUNTS.twoFactor, WITH_CODE)
  expect((await login(ACCOUNTS.twoFactor, WITH_CODE)).error.code).toBe(404)
})

test.each([
  ['6.2', 'did'],
  ['7.2', 'device_id'],
])('on %s the token in %s stands in for later codes', async (profile, field) => {
  const { login } = await startRaw({ profile })
  const { data } = await login(ACCOUNTS.twoFactor, WITH_CODE)
  const again = await login(ACCOUNTS.twoFactor, { device_id: data[field], device_name: 'Phone' })
  expect(again.success).toBe(true)
})

test.each([
  [9, undefined],
  [10, { code: 407 }],
])('after %i failed logins, another account gets the error %j', async (failures, error) => {
  const { login } = await startRaw()
  for (let count = 0; count < failures; count += 1) await login(WRONG_LOGIN)
  expect((await login(ACCOUNTS.family)).error).toEqual(error)
})

test('Auto Block forgets failures that are five minutes old', async () => {
  const { nas, login } = await startRaw()
  nas.switches.autoBlockAfter = 2
  await login(WRONG_LOGIN)
  nas.clock.advance(5 * 60_000)
  await login(WRONG_LOGIN)
  expect(nas.logins.isBlocked).toBe(false)
})
