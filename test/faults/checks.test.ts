import { DOWNLOADS_FOLDER } from '@/lib/transfers/localPaths'

import { startAction } from './actions'
import { findViolations } from './checks'
import { createEnvironment, type Environment } from './environment/createEnvironment'
import { createRunLog } from './environment/runLog'
import { passwordOf } from './environment/servers'
import { createRandom } from './random'
import { settle } from './settle'
import { afterTest } from '../support/cleanup'
import { createClient } from '../support/connect'
import { eventually } from '../support/eventually'

const DELETED = '/docs/delete/a.txt'
const NEIGHBOUR = '/docs/delete/b'

/** The user has deleted some items, downloaded others and added links, and nothing went wrong. */
async function afterFaultlessRun() {
  const env = await createEnvironment(createRunLog())
  afterTest(env.close)
  for (const name of ['delete', 'download', 'add links'])
    startAction(env, name, name, createRandom(1))
  await settle(env)
  return env
}

const home = (env: Environment) => env.servers[0].nas
const work = (env: Environment) => env.servers[1].nas
const client = (env: Environment) => env.app.core.connections.clientFor(env.servers[0].id)

async function signInWrongly(env: Environment) {
  const otherClient = createClient(home(env).url, { services: env.app.core.services })
  await expect(otherClient.login('owner', 'wrong')).rejects.toThrow()
}

const VIOLATIONS: [string, string, (env: Environment) => unknown][] = [
  ['a file that is gone', 'Lost file', (env) => home(env).files.remove(NEIGHBOUR)],
  ['a file with other content', 'Unasked change', (env) => home(env).files.write(NEIGHBOUR)],
  ['a delete on the other server', 'Unasked change', (env) => work(env).files.remove(DELETED)],
  [
    'a deleted file that is still there',
    'False done',
    (env) => home(env).files.write(DELETED, env.log.seeded.get(`Home${DELETED}`)),
  ],
  [
    'an error page saved as a download',
    'Wrong download',
    (env) => env.phone.files.write(`${DOWNLOADS_FOLDER}/a.txt`, '<html>'),
  ],
  [
    'a job that was started again',
    'Done twice',
    async (env) => {
      await client(env).startJob('delete', [DELETED])
      await client(env).startJob('delete', [DELETED])
    },
  ],
  [
    'a second task for a link',
    'Done twice',
    (env) => client(env).addTask(home(env).downloadStation.tasks()[0].uri, '/'),
  ],
  [
    'a link that is neither a task nor in the outbox',
    'Lost link',
    (env) => client(env).deleteTask(home(env).downloadStation.tasks()[0].id, false),
  ],
  [
    'a second login with a refused password',
    'Refused password sent again',
    (env) => signInWrongly(env).then(() => signInWrongly(env)),
  ],
  ['a blocked phone', 'Locked out', (env) => (home(env).logins.isBlocked = true)],
  ['a job that was given no result', 'Lost job', (env) => env.log.jobItems.reported.clear()],
  [
    'a password in plain storage',
    'Leaked secret',
    (env) => env.phone.storage.setItem('note', passwordOf(env.servers[0])),
  ],
  [
    'a session id in a file',
    'Leaked secret',
    (env) => env.phone.files.write('cache/note', [...home(env).sessions.keys()].join()),
  ],
]

test('the checks find nothing after a faultless run', async () => {
  expect(await findViolations(await afterFaultlessRun())).toEqual([])
})

test.each(VIOLATIONS)('the checks report %s as "%s"', async (_, kind, causeViolation) => {
  const env = await afterFaultlessRun()

  await causeViolation(env)

  await eventually(async () => {
    expect(await findViolations(env)).toContainEqual(expect.stringContaining(`${kind}:`))
  })
})
