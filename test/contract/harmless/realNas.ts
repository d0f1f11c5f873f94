import { randomUUID } from 'node:crypto'
import { env } from 'node:process'

import { trim } from 'es-toolkit'

import { harmlessTests } from './harmlessTests'
import { type Scratch, signIn } from './scratch'
import { runJob } from '../../support/jobs'

const missing = ['NAS_URL', 'NAS_USERNAME', 'NAS_PASSWORD', 'NAS_FOLDER'].filter(
  (name) => !env[name],
)
if (missing.length > 0) throw new Error(`Set ${missing.join(', ')}. See docs/checklist.md.`)

const scratch = {} as Scratch
let runFolder: string | undefined

// One login serves every test. If it is refused, Jest runs none of them.
beforeAll(async () => {
  const login = { username: env.NAS_USERNAME, password: env.NAS_PASSWORD, code: env.NAS_CODE }
  Object.assign(scratch, await signIn(env.NAS_URL, login))
  const parent = `/${trim(env.NAS_FOLDER, '/')}`
  runFolder = await scratch.client.createFolder(parent, `farbay-test-${randomUUID()}`)
})

beforeEach(async () => {
  scratch.folder = await scratch.client.createFolder(runFolder, randomUUID())
})

afterEach(() => scratch.files?.dispose())

afterAll(async () => {
  if (runFolder) await runJob(scratch.client, 'delete', [runFolder])
})

harmlessTests(scratch)
