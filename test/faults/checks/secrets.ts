import { type Check, duplicatesIn, quote } from './check'
import { filesOn, ISSUED_MARK, PASSWORD_MARK, textsWrittenTo } from '../../support/secrets'

export const findRepeatedRefusals: Check = ({ log: { logins } }) =>
  logins
    .filter(({ password }, index) =>
      logins.slice(0, index).some((earlier) => earlier.wasRefused && earlier.password === password),
    )
    .map(({ password }) => `Refused password sent again: ${password}`)

/** A used code counts as a failed login, and enough of those make DSM block the phone. */
export const findLockouts: Check = ({ log, servers }) => [
  ...duplicatesIn(log.logins.flatMap(({ oneTimeCode }) => oneTimeCode ?? [])).map(
    (code) => `Code sent again: ${code}`,
  ),
  ...servers.filter(({ nas }) => nas.logins.isBlocked).map(({ name }) => `Locked out: ${name}`),
]

export const findLeakedSecrets: Check = ({ phone, cloud, log }) => {
  const locations = {
    'plain storage': textsWrittenTo(phone.storage),
    'the cloud': textsWrittenTo(cloud),
    'a file': filesOn(phone),
    'a message': log.events.filter(({ topic }) => topic === 'App').map(({ detail }) => detail),
  }
  return Object.entries(locations).flatMap(([location, texts]) =>
    texts
      .filter((text) => text.includes(PASSWORD_MARK) || text.includes(ISSUED_MARK))
      .map((text) => `Leaked secret: ${location} holds ${quote(text)}`),
  )
}
