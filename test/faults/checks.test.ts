import { DOWNLOADS_FOLDER } from '@/lib/transfers/localPaths'

import { act } from './actions'
import { judge } from './checks'
import { createRandom } from './random'
import { settle } from './settle'
import { createLedger } from './world/ledger'
import { passwordOf } from './world/servers'
import { createWorld, type World } from './world/world'
import { afterTest } from '../support/cleanup'
import { createClient } from '../support/connect'
import { eventually } from '../support/eventually'

const DELETED = '/docs/delete/a.txt'
const NEIGHBOUR = '/docs/delete/b'

/** The user has deleted some items, downloaded others and added links, and nothing went wrong. */
async function afterFaultlessRun() {
  const world = await createWorld(createLedger())
  afterTest(world.close)
  for (const name of ['delete', 'download', 'add links']) act(world, name, name, createRandom(1))
  await settle(world)
  return world
}

const home = (world: World) => world.servers[0].nas
const work = (world: World) => world.servers[1].nas
const client = (world: World) => world.app.core.connections.clientFor(world.servers[0].id)

async function signInWrongly(world: World) {
  const stranger = createClient(home(world).url, { services: world.app.core.services })
  await expect(stranger.login('owner', 'wrong')).rejects.toThrow()
}

const PLANTED: [string, string, (world: World) => unknown][] = [
  ['a file that is gone', 'Lost file', (world) => home(world).files.remove(NEIGHBOUR)],
  ['a file with other content', 'Unasked change', (world) => home(world).files.write(NEIGHBOUR)],
  ['a delete on the other server', 'Unasked change', (world) => work(world).files.remove(DELETED)],
  [
    'a deleted file that is still there',
    'False done',
    (world) => home(world).files.write(DELETED, world.ledger.planted.get(`Home${DELETED}`)),
  ],
  [
    'an error page saved as a download',
    'Wrong download',
    (world) => world.phone.files.write(`${DOWNLOADS_FOLDER}/a.txt`, '<html>'),
  ],
  [
    'a job that was started again',
    'Done twice',
    async (world) => {
      await client(world).startJob('delete', [DELETED])
      await client(world).startJob('delete', [DELETED])
    },
  ],
  [
    'a second task for a link',
    'Done twice',
    (world) => client(world).addTask(home(world).downloadStation.tasks()[0].uri, '/'),
  ],
  [
    'a link that is neither a task nor in the outbox',
    'Lost link',
    (world) => client(world).deleteTask(home(world).downloadStation.tasks()[0].id, false),
  ],
  [
    'a second login with a refused password',
    'Refused password sent again',
    (world) => signInWrongly(world).then(() => signInWrongly(world)),
  ],
  [
    'a password in plain storage',
    'Leaked secret',
    (world) => world.phone.storage.setItem('note', passwordOf(world.servers[0])),
  ],
  [
    'a session id in a file',
    'Leaked secret',
    (world) => world.phone.files.write('cache/note', [...home(world).sessions.keys()].join()),
  ],
]

test('the judge finds nothing after a faultless run', async () => {
  expect(await judge(await afterFaultlessRun())).toEqual([])
})

test.each(PLANTED)('the judge reports %s as "%s"', async (_, kind, plant) => {
  const world = await afterFaultlessRun()

  await plant(world)

  await eventually(async () => {
    expect(await judge(world)).toContainEqual(expect.stringContaining(`${kind}:`))
  })
})
