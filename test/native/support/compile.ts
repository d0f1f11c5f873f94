import { execFileSync } from 'node:child_process'
import { rmSync } from 'node:fs'
import { delimiter, join } from 'node:path'

const ROOT = join(__dirname, '../../..')
const KOTLIN_HOME = join(ROOT, 'node_modules/kotlin-compiler')

export const MODULE_FOLDER = join(ROOT, 'modules/pinned-tunnel')
export const CLASSES_FOLDER = join(ROOT, 'dist/kotlin')
export const CLASS_PATH = [CLASSES_FOLDER, join(KOTLIN_HOME, 'lib/kotlin-stdlib.jar')].join(
  delimiter,
)

/** Compiles the Kotlin core, without its Expo glue, in the language version of React Native. */
export default function compile() {
  const core = join(MODULE_FOLDER, 'android/src/main/java/app/farbay/pinnedtunnel/core')
  const sources = [core, join(__dirname, 'Driver.kt')]
  const options = ['-language-version', '2.1', '-Xsuppress-version-warnings', '-Xjdk-release=8']
  rmSync(CLASSES_FOLDER, { recursive: true, force: true })
  execFileSync(join(KOTLIN_HOME, 'bin/kotlinc'), [...sources, ...options, '-d', CLASSES_FOLDER])
}
