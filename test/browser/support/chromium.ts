import { existsSync } from 'node:fs'
import path from 'node:path'

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test'

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome']

export const PHONE: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
}

export const launchOptions: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findOnPath(),
  // Nothing that the browser does may leave this computer.
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-quic',
    '--disable-sync',
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
  ],
}

function findOnPath(): string {
  const folders = process.env.PATH?.split(path.delimiter) ?? []
  const programs = PROGRAM_NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)))
  const program = programs.find(existsSync)
  if (!program) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.')
  return program
}
