import { readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'

import { runExpo, scratchFolder } from './support/expo'

const MAX_BYTECODE_BYTES = 7.5 * 1024 * 1024

// Hermes ships no compiler for Linux on Arm.
const hasCompiler = process.platform !== 'linux' || process.arch !== 'arm64'
const itWithCompiler = hasCompiler ? it : it.skip

const output = scratchFolder()

beforeAll(async () => {
  const platforms = ['--platform', 'ios', '--platform', 'android']
  const format = hasCompiler ? [] : ['--no-bytecode']
  await runExpo('cli', ['export', ...platforms, ...format, '--source-maps', '--output-dir', output])
})

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'))

describe.each(['ios', 'android'])('the release bundle for %s', (platform) => {
  function bundlePath() {
    const { fileMetadata } = readJson(join(output, 'metadata.json'))
    return join(output, fileMetadata[platform].bundle)
  }

  function sourcesUnder(folder: string) {
    const { sources } = readJson(`${bundlePath()}.map`)
    return sources.filter((path: string) => path.startsWith(`/${folder}/`))
  }

  test('holds the app', () => {
    expect(sourcesUnder('src')).toContain('/src/App.tsx')
  })

  test.each(['dev', 'test'])('holds nothing from %s/', (folder) => {
    expect(sourcesUnder(folder)).toEqual([])
  })

  itWithCompiler('is under 7.5 MiB of bytecode', () => {
    expect(statSync(bundlePath()).size).toBeLessThan(MAX_BYTECODE_BYTES)
  })
})
