import type { RunningDemoServer } from '../demo/startDemoServers'
import { ACCOUNTS, ONE_TIME_CODES } from '../fakeNas'

export function describeLogins(servers: RunningDemoServer[]): string {
  const { family, twoFactor } = ACCOUNTS
  return [
    ...servers.map(
      ({ name, nas, url, username, password }) =>
        `${name.padEnd(7)} DSM ${nas.profile}  ${url}  ${username} / ${password}`,
    ),
    '',
    `The same passwords sign in "${family.username}", an ordinary account, and "${twoFactor.username}".`,
    `Each of its codes works once: ${ONE_TIME_CODES.join(', ')}.`,
  ].join('\n')
}
