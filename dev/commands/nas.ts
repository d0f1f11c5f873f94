import { parseArgs } from 'node:util'

import { pick } from 'es-toolkit'

import { startDemoServers, type RunningDemoServer } from '../demo/startDemoServers'
import { ACCOUNTS, ONE_TIME_CODES } from '../fakeNas'

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { json: { type: 'boolean' } } })
  const { servers, close } = await startDemoServers({ whenBusy: 'takeFreePort' })
  process.once('SIGINT', close).once('SIGTERM', close)
  console.log(values.json ? describeForScripts(servers) : describeForPeople(servers))
}

function describeForScripts(servers: RunningDemoServer[]): string {
  return JSON.stringify(
    servers.map((server) => pick(server, ['name', 'url', 'username', 'password'])),
  )
}

function describeForPeople(servers: RunningDemoServer[]): string {
  return [
    ...servers.map(
      ({ name, nas, url, username, password }) =>
        `${name.padEnd(7)} DSM ${nas.profile}  ${url}  ${username} / ${password}`,
    ),
    '',
    `The same passwords sign in "${ACCOUNTS.family.username}", an ordinary account, and "${ACCOUNTS.twoFactor.username}".`,
    `Each of its codes works once: ${ONE_TIME_CODES.join(', ')}.`,
    'Press Ctrl-C to stop. Changes are not kept.',
  ].join('\n')
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
