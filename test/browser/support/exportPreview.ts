import { execFileSync } from 'node:child_process'
import path from 'node:path'

const DEV_FOLDER = path.resolve(__dirname, '../../../dev')

export const PREVIEW_FOLDER = path.join(DEV_FOLDER, 'dist')

/** Playwright calls the default export once, before all tests. */
export default function exportPreview(): void {
  const expo = require.resolve('expo/bin/cli')
  execFileSync(process.execPath, [expo, 'export', '--platform=web', '--no-minify'], {
    cwd: DEV_FOLDER,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  })
}
