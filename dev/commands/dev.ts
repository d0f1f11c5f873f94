import { spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { parseArgs } from 'node:util'

import { hostAndPort } from '@/lib/api/route/serverOrigin'

import { describeLogins } from './describeLogins'
import { SELF_SIGNED_ADDRESS } from '../demo/selfSignedAddress'
import type { RunningDemoServer } from '../demo/startDemoServers'
import { startPreviewServers } from '../gateway/startPreviewServers'
import { LOOPBACK } from '../node/listen'
import { RELAY_ID } from '../quickConnect/addresses'

const EXPO_PORT = 8081
const EVERY_INTERFACE = '0.0.0.0'

async function main(): Promise<number> {
  const { values } = parseArgs({ options: { lan: { type: 'boolean', default: false } } })
  const { servers, close } = await startPreviewServers(values.lan ? EVERY_INTERFACE : LOOPBACK)
  console.log(describeSetup(servers, values.lan))
  const exitCode = await runExpo(values.lan)
  await close()
  return exitCode
}

function describeSetup(servers: RunningDemoServer[], isOnLan: boolean): string {
  return [
    `Open http://localhost:${EXPO_PORT} and tap "Add demo servers".`,
    isOnLan
      ? 'For a phone, scan the code below with a development build on the same network.'
      : 'For a phone or an Android emulator, use: npm run dev -- --lan',
    '',
    describeLogins(servers),
    `In the browser, Home also has the relay ID ${RELAY_ID},`,
    `and Office the self-signed address https://${hostAndPort(SELF_SIGNED_ADDRESS)}.`,
    '',
  ].join('\n')
}

/** Resolves to Expo's exit code. In a terminal Expo reads Ctrl-C by itself, as a key. */
async function runExpo(isOnLan: boolean): Promise<number> {
  const host = isOnLan ? 'lan' : 'localhost'
  const expo = spawn(
    process.execPath,
    [
      require.resolve('expo/bin/cli'),
      'start',
      '--dev-client',
      `--host=${host}`,
      `--port=${EXPO_PORT}`,
    ],
    {
      cwd: path.resolve(__dirname, '..'),
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'inherit',
    },
  )
  const stop = () => expo.kill()
  process.on('SIGINT', stop).on('SIGTERM', stop)
  const [exitCode] = await once(expo, 'exit')
  return exitCode ?? 0
}

main().then(process.exit, (error: NodeJS.ErrnoException) => {
  console.error(error.message)
  if (error.code === 'EADDRINUSE') console.error('Is npm run dev or npm run nas already running?')
  process.exit(1)
})
