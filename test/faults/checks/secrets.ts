import { type Check, quote } from './check'
import { filesOn, ISSUED_MARK, PASSWORD_MARK, textsWrittenTo } from '../../support/secrets'

export const findRepeatedRefusals: Check = ({ log: { logins } }) =>
  logins
    .filter(({ password }, index) =>
      logins.slice(0, index).some((earlier) => earlier.wasRefused && earlier.password === password),
    )
    .map(({ password }) => `Refused password sent again: ${password}`)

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
