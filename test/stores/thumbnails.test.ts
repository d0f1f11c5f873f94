import { eventually } from '../support/eventually'
import { startNas } from '../support/nas'
import { startCoreWith } from '../support/startCore'

const MIB = 1024 * 1024

async function startWithPhoto() {
  const nas = await startNas()
  nas.files.write('/photo/bay.jpg', 'picture')
  const { phone, core, serverId, client } = await startCoreWith(nas)
  const [photo] = await client.list('/photo')
  const load = (entry = photo, signal = new AbortController().signal) =>
    core.thumbnails.load(serverId, entry, signal)
  const fetches = () => nas.callsTo('FileStation.Thumb', 'get')
  return { phone, core, serverId, photo, load, fetches, files: phone.thumbnailFolder.files }
}

test('a thumbnail is fetched once', async () => {
  const { load, fetches } = await startWithPhoto()

  await load()
  await load()

  expect(fetches()).toHaveLength(1)
})

test('a changed photo gets a new thumbnail', async () => {
  const { photo, load } = await startWithPhoto()

  expect(await load({ ...photo, mtime: photo.mtime + 1000 })).not.toBe(await load())
})

test('a row that has scrolled away fetches nothing', async () => {
  const { photo, load, fetches } = await startWithPhoto()

  await load(photo, AbortSignal.abort())

  expect(fetches()).toHaveLength(0)
})

test('a file that the NAS has no picture of has no thumbnail', async () => {
  const { photo, load } = await startWithPhoto()

  expect(await load({ ...photo, path: '/photo/gone.jpg' })).toBeNull()
})

test('a thumbnail that fails does not clear the offline banner', async () => {
  const { phone, core, serverId, load } = await startWithPhoto()
  phone.setOnline(false)
  await expect(core.connections.clientFor(serverId).list('/photo')).rejects.toThrow()

  await load()

  expect(core.connections.problems.getState()[serverId]).toMatchObject({ kind: 'unreachable' })
})

test('deleting a server removes its thumbnails', async () => {
  const { core, serverId, load, files } = await startWithPhoto()
  await load()

  await core.servers.remove(serverId)

  await eventually(() => expect(files.size).toBe(0))
})

test.each([
  ['at 200 MiB keeps everything', 100 * MIB, ['new', 'old']],
  ['one byte over drops the oldest', 100 * MIB + 1, ['new']],
])('a cache %s', async (_case, size, kept) => {
  const { core, files } = await startWithPhoto()
  files.set('new', { name: 'new', size: 100 * MIB, savedAt: 2 })
  files.set('old', { name: 'old', size, savedAt: 1 })

  await core.thumbnails.trim()

  expect([...files.keys()]).toEqual(kept)
})
