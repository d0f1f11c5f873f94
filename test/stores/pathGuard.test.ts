import { describeError } from '@/lib/errors'
import { describeStatus } from '@/lib/transfers/describeTransfer'

import { answering, restart, startTransfers } from './transfers/startTransfers'
import { ACCOUNTS } from '../../dev/fakeNas'
import { DELETE as DELETE_TASK } from '../support/downloadStation'
import { startNas } from '../support/nas'
import { saveServer } from '../support/saveServer'
import { startCore } from '../support/startCore'
import { createTestPhone } from '../support/testPhone'
import { DOWNLOAD, UPLOAD } from '../support/transferFaults'

const FOLDER = '/downloads/Sintel'
const FILE = `${FOLDER}/film.mp4`
const REFUSAL = /Wait for|still using it/

/** The request at which each kind of work is held up, and how it starts. It resolves to its words. */
const WORK = {
  job: {
    request: { api: 'CopyMove', method: 'start' },
    start({ core: { files }, serverId, docs }, path) {
      files.clipboard.put({ serverId, paths: [path], mode: 'cut' })
      return files.paste(docs, answering())
    },
  },
  upload: {
    request: UPLOAD,
    async start({ transfers, phone, serverId }) {
      const picked = phone.files.picked('film.mp4', 'x'.repeat(transfers.all().length + 1))
      const rows = await transfers.upload(
        { serverId, path: FOLDER },
        [picked],
        answering('replace'),
      )
      return rows.map(describeStatus).join()
    },
  },
  download: { request: DOWNLOAD, start: ({ download }, path) => download(path) },
  rename: {
    request: { api: 'Rename' },
    start: ({ core, serverId }, path) => core.files.rename({ serverId, path }, 'renamed'),
  },
  'task removal': {
    request: DELETE_TASK,
    async start({ core, serverId, tasks }, path) {
      const [result] = await core.downloadStation.tasks.remove(serverId, [tasks[path].id], [path])
      return result.reason
    },
  },
}

/** The folder and the file in it each belong to a finished task. */
async function startWithFilm() {
  const app = await startTransfers()
  const { add, addFinished } = app.nas.downloadStation
  const size = 10
  const tasks = {
    [FILE]: add({
      title: 'film.mp4',
      destination: FOLDER.slice(1),
      status: 'finished',
      size,
      downloaded: size,
    }),
    [FOLDER]: addFinished({
      title: 'Sintel',
      type: 'bt',
      size,
      files: [{ name: 'film.mp4', size }],
    }),
  }
  return { ...app, tasks }
}

async function holdUp(app, kind, path) {
  const { request, start } = WORK[kind]
  const held = app.nas.inject(request, { kind: 'holdRequest' })
  void Promise.allSettled([start(app, path)])
  await held.reached
}

const USES = Object.keys(WORK).flatMap((kind) =>
  (kind === 'upload' ? [FILE] : [FILE, FOLDER]).map((path) => [kind, path]),
)

describe.each(USES)('during the %s of %s', (firstKind, firstPath) => {
  // Two downloads only read. A second upload gets the question of any other name clash.
  const sharesPaths = (kind) => kind === firstKind && ['download', 'upload'].includes(kind)

  test.each(USES.filter(([kind]) => !sharesPaths(kind)))(
    'the %s of %s is refused',
    async (kind, path) => {
      const app = await startWithFilm()
      await holdUp(app, firstKind, firstPath)

      expect(await WORK[kind].start(app, path).catch(describeError)).toMatch(REFUSAL)
    },
  )
})

test('a folder and a file in it can be downloaded at once', async () => {
  const app = await startWithFilm()
  await holdUp(app, 'download', FOLDER)

  expect(await app.download(FILE)).toHaveLength(1)
})

test('two uploads never go to one path', async () => {
  const app = await startWithFilm()
  await holdUp(app, 'upload', FILE)

  await WORK.upload.start(app).catch(describeError)

  const pending = app.transfers
    .all()
    .filter(({ state }) => state === 'queued' || state === 'running')
  expect(pending.filter(({ remotePath }) => remotePath === FILE)).toHaveLength(1)
})

test('no folder can be made inside one that is being moved', async () => {
  const app = await startWithFilm()
  await holdUp(app, 'job', FOLDER)

  await expect(
    app.core.files.createFolder({ ...app.docs, path: FOLDER }, 'Extras'),
  ).rejects.toThrow(REFUSAL)
})

test.each(['job', 'upload', 'download'])('a %s holds its path after a restart', async (kind) => {
  const app = await startWithFilm()
  await holdUp(app, kind, FILE)
  app.phone.setOnline(false)

  await expect(WORK.rename.start(await restart(app), FOLDER)).rejects.toThrow(REFUSAL)
})

test('a stored transfer holds its path as soon as the app is ready', async () => {
  const app = await startWithFilm()
  await holdUp(app, 'download', FILE)
  app.core.lifecycle.stop()

  const core = await startCore(app.phone)

  await expect(WORK.rename.start({ ...app, core }, FILE)).rejects.toThrow(REFUSAL)
})

test('a move holds its item while a slow NAS is still being asked about it', async () => {
  const app = await startWithFilm()
  const { reached } = app.nas.inject({ method: 'getinfo' }, { kind: 'holdRequest' })
  void Promise.allSettled([WORK.job.start(app, FILE)])
  await reached

  await expect(app.core.files.delete(app.serverId, [FOLDER])).rejects.toThrow(REFUSAL)
})

test('a file can be deleted once its download is cancelled', async () => {
  const app = await startWithFilm()
  await holdUp(app, 'download', FILE)
  await app.transfers.cancel(app.transfers.all().map(({ id }) => id))

  await app.core.files.delete(app.serverId, [FILE])

  expect(app.nas.files.exists(FILE)).toBe(false)
})

const changing = (serverId, path) => ({ serverId, kind: 'job', reads: [], changes: [path] })

test.each([
  ['/docs/Plan', '/DOCS/plan', true],
  ['/docs/caf\u00e9', '/docs/cafe\u0301', true],
  ['/home/a', `/homes/${ACCOUNTS.owner.username}/a`, true],
  ['/home/a', '/homes/another/a', false],
  ['/docs/a', '/docs/ab', false],
])('that %s and %s are one path is %s', async (held, wanted, isSame) => {
  const { core, serverId } = await startTransfers()

  core.pathGuard.claim('work', changing(serverId, held))

  expect(core.pathGuard.findConflict(changing(serverId, wanted)) !== null).toBe(isSame)
})

test.each([
  ['one NAS share their paths', true],
  ['different NASes do not', false],
])('two saved servers that are %s', async (_, isOneNas) => {
  const [phone, nas] = [createTestPhone(), await startNas()]
  const home = await saveServer(phone, nas)
  const other = await saveServer(phone, isOneNas ? nas : await startNas(), { name: 'Other' })
  const { servers, connections, identities, pathGuard } = await startCore(phone)
  for (const id of [home, other]) {
    await identities.learn(servers.find(id), await connections.clientFor(id).readNasId())
  }

  pathGuard.claim('work', changing(home, '/docs/a'))

  expect(pathGuard.findConflict(changing(other, '/docs/a')) !== null).toBe(isOneNas)
})
