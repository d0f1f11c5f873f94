import { execFileSync } from 'node:child_process'
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { sortBy, uniq, uniqBy } from 'es-toolkit'

const OUTPUT = 'src/components/settings/licences.json'
const PACKAGE_FOLDER = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/
const LICENCE_FILE = /^licen[cs]e/i

const readJson = (path: string) => JSON.parse(readFileSync(path, 'utf8'))

/** The source maps of a release export name every package whose code ships. */
function findBundledFolders(): string[] {
  const exported = mkdtempSync(join(tmpdir(), 'farbay-licences-'))
  try {
    const platforms = ['--platform', 'ios', '--platform', 'android']
    const options = ['--source-maps', '--no-bytecode', '--output-dir', exported]
    execFileSync('npx', ['expo', 'export', ...platforms, ...options], { stdio: 'inherit' })
    return readdirSync(exported, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith('.map'))
      .flatMap((path): string[] => readJson(join(exported, path)).sources)
      .flatMap((source) => PACKAGE_FOLDER.exec(source)?.[0] ?? [])
  } finally {
    rmSync(exported, { recursive: true })
  }
}

function readLibrary(folder: string): { name: string; licence: string; text: string } {
  const { name, license: licence } = readJson(join(folder, 'package.json'))
  const file = readdirSync(folder).find((entry) => LICENCE_FILE.test(entry))
  const text = file
    ? unwrap(readFileSync(join(folder, file), 'utf8'))
    : `This library is published under the ${licence} licence. Its package holds no licence text.`
  return { name, licence, text }
}

/** Lines that were broken for a terminal look ragged on a phone. */
function unwrap(text: string): string {
  const paragraphs = text.trim().split(/\n\s*\n/)
  return paragraphs.map((paragraph) => paragraph.trim().replace(/\s+/g, ' ')).join('\n\n')
}

// A direct dependency can ship native code without any JavaScript.
const directFolders = Object.keys(readJson('package.json').dependencies).map(
  (name) => `node_modules/${name}`,
)
const found = uniq([...directFolders, ...findBundledFolders()]).map(readLibrary)
const shipped = sortBy(
  uniqBy(found, ({ name }) => name),
  ['name'],
)
const texts = uniq(shipped.map(({ text }) => text))
const libraries = shipped.map(({ name, licence, text }) => ({
  name,
  licence,
  textIndex: texts.indexOf(text),
}))

writeFileSync(OUTPUT, `${JSON.stringify({ libraries, texts }, null, 2)}\n`)
console.log(`Wrote ${libraries.length} libraries to ${OUTPUT}`)
