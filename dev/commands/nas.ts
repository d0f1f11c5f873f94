import { parseArgs } from 'node:util'

import { pick } from 'es-toolkit'

import { describeLogins } from './describeLogins'
import { startDemoServers, type RunningDemoServer } from '../demo/startDemoServers'

async function main(): Promise<void> {
  const { values } = parseArgs({ options: { json: { type: 'boolean' } } })
  const { servers, close } = await startDemoServers({ whenBusy: 'takeFreePort' })
  process.once('SIGINT', close).once('SIGTERM', close)
  if (values.json) console.log(describeForScripts(servers))
  else console.log(`${describeLogins(servers)}\nPress Ctrl-C to stop. Changes are not kept.`)
}

function describeForScripts(servers: RunningDemoServer[]): string {
  return JSON.stringify(
    servers.map((server) => pick(server, ['name', 'url', 'username', 'password'])),
  )
}

main().catch((error: Error) => {
  console.error(error.message)
  process.exitCode = 1
})
