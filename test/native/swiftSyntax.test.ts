import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import swift from '@ast-grep/lang-swift'
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi'

const MODULES = join(__dirname, '../../modules')

registerDynamicLanguage({ swift })

const swiftFiles = readdirSync(MODULES, { recursive: true, encoding: 'utf8' }).filter((name) =>
  name.endsWith('.swift'),
)

/** The parser wraps what it cannot place in an error, and makes up an empty token for a gap. */
function faultsIn(node: SgNode): string[] {
  if (node.kind() === 'ERROR' || node.text() === '') {
    return [`line ${node.range().start.line + 1}: ${node.text() || node.kind()}`]
  }
  return node.children().flatMap(faultsIn)
}

function syntaxErrors(source: string) {
  return faultsIn(parse('swift', source).root())
}

test.each(swiftFiles)('%s has no syntax error', (name) => {
  expect(syntaxErrors(readFileSync(join(MODULES, name), 'utf8'))).toEqual([])
})

test.each([
  ['an unclosed brace', 'func close() {\n  listener.cancel()\n'],
  ['an unclosed call', 'func close() {\n  listener.cancel(\n}\n'],
  ['an unclosed string', 'let loopback = "127.0.0.1\n'],
  ['a guard without else', 'func open() {\n  guard let port { return }\n}\n'],
])('the check notices %s', (_case, source) => {
  expect(syntaxErrors(source)).not.toEqual([])
})
