import { execFileSync } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'
import { join } from 'node:path'

import { CLASSES_FOLDER } from './support/compile'

const JDK_MEMBER = /= (?:Field|Method|InterfaceMethod)ref .*\/\/ +(javax?\/\S+)/g

function jdkMembersInUse() {
  const folder = join(CLASSES_FOLDER, 'app/farbay/pinnedtunnel/core')
  const listing = execFileSync('javap', ['-verbose', ...readdirSync(folder)], { cwd: folder })
  return [...new Set(Array.from(String(listing).matchAll(JDK_MEMBER), ([, member]) => member))]
}

// A desktop JDK runs calls that would crash on Android 7, so each one is listed by hand.
test('the Kotlin core uses exactly the JDK members that are listed for Android API 24', () => {
  const lines = readFileSync(join(__dirname, 'support/androidApi24.txt'), 'utf8').split(/\r?\n/)
  const listed = lines.filter((line) => line.startsWith('java'))
  expect(jdkMembersInUse().sort()).toEqual(listed.sort())
})
