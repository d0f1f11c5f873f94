import { execFile } from 'node:child_process'
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { promisify } from 'node:util'

export const ROOT = join(__dirname, '../../..')

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets', 'plugins']

/** Runs one of the expo package's commands, offline, and resolves to what it printed. */
export async function runExpo(command: 'cli' | 'autolinking', words: string[], cwd = ROOT) {
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' }
  const script = join(ROOT, 'node_modules/expo/bin', command)
  const { stdout } = await promisify(execFile)(process.execPath, [script, ...words], { cwd, env })
  return stdout
}

/** The folder is removed after the file's last test. */
export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'farbay-build-'))
  afterAll(() => rmSync(folder, { recursive: true }))
  return folder
}

/** Generates a native project in a scratch copy before the file's tests, and returns its folder. */
export function prebuiltProject(platform: 'ios' | 'android') {
  const copy = scratchFolder()
  beforeAll(async () => {
    for (const name of PREBUILD_INPUTS) {
      cpSync(join(ROOT, name), join(copy, name), { recursive: true })
    }
    symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'))
    await runExpo('cli', ['prebuild', '--no-install', '--platform', platform], copy)
  })
  return join(copy, platform)
}

export async function autolinking(query: 'resolve' | 'react-native-config', platform: string) {
  return JSON.parse(await runExpo('autolinking', [query, '--platform', platform, '--json']))
}
