import { nameOf } from '@/lib/files/paths'
import { SCRATCH_FOLDER } from '@/lib/transfers/localPaths'
import { MAX_CACHED_BYTES, MAX_CACHED_FILES } from '@/stores/preview/fileCache'

import { startWithFile } from './startWithFile'
import { virtualContent } from '../../../dev/fakeNas'

const isWholeFile = (request) => !request.headers.range || request.headers.range.endsWith('-')

test('a file that is viewed twice is fetched once', async () => {
  const { source, entry, downloadCalls } = await startWithFile('a.pdf', 'pages')

  await source.fetch(entry)
  await source.fetch(entry)

  expect(downloadCalls().filter(isWholeFile)).toHaveLength(1)
})

test('two views that ask at the same time share one fetch', async () => {
  const { source, entry, downloadCalls } = await startWithFile('a.pdf', 'pages')

  await Promise.all([source.fetch(entry), source.fetch(entry)])

  expect(downloadCalls().filter(isWholeFile)).toHaveLength(1)
})

test('a view gets its file although another view of it is cancelled', async () => {
  const { phone, source, entry } = await startWithFile('a.pdf', 'pages')
  const first = new AbortController()
  const cancelled = source.fetch(entry, first.signal)
  const wanted = source.fetch(entry)

  first.abort()

  await expect(cancelled).rejects.toMatchObject({ kind: 'cancelled' })
  expect(phone.files.read((await wanted).path).toString()).toBe('pages')
})

test('a copy has the name of its file, even the longest', async () => {
  const name = `${'x'.repeat(251)}.pdf`
  const { source, entry } = await startWithFile(name, 'pages')

  expect(nameOf((await source.fetch(entry)).path)).toBe(name)
})

test('a new version takes the place of the old copy', async () => {
  const { nas, phone, source, entry } = await startWithFile('a.pdf', 'pages')
  const old = await source.fetch(entry)
  nas.files.write(entry.path, 'more pages')

  await source.fetch(await source.refresh(entry))

  expect(phone.services.localFiles.exists(old.path)).toBe(false)
})

test('a copy that the system has removed is fetched again', async () => {
  const { phone, source, entry } = await startWithFile('a.pdf', 'pages')
  await source.fetch(entry)
  phone.services.localFiles.remove(SCRATCH_FOLDER)

  const { path } = await source.fetch(entry)

  expect(phone.files.read(path).toString()).toBe('pages')
})

test('one file too many drops the one that was used longest ago', async () => {
  const { nas, phone, client, source, entry } = await startWithFile('a.pdf', 'pages')
  nas.files.fill('/photo', MAX_CACHED_FILES, (index) => `${index}.jpg`)
  const [firstPhoto, ...otherPhotos] = await client.list('/photo')
  const copies = [await source.fetch(entry), await source.fetch(firstPhoto)]

  for (const file of [entry, ...otherPhotos]) await source.fetch(file)

  expect(copies.map(({ path }) => phone.services.localFiles.exists(path))).toEqual([true, false])
})

test('a file that fills the cache by itself drops the others, and stays', async () => {
  const { nas, phone, client, source, entry } = await startWithFile('a.pdf', 'pages')
  nas.files.write('/video/a.iso', virtualContent(MAX_CACHED_BYTES + 1))
  const [large] = await client.list('/video')

  const copies = [await source.fetch(entry), await source.fetch(large)]

  expect(copies.map(({ path }) => phone.services.localFiles.exists(path))).toEqual([false, true])
})

test('nothing is left of a file that was cut off', async () => {
  const { nas, phone, source, entry } = await startWithFile('a.jpg', virtualContent(100_000))
  nas.inject({ api: 'FileStation.Download', when: isWholeFile }, { kind: 'cutBody' }, Infinity)

  await expect(source.fetch(entry)).rejects.toMatchObject({ kind: 'unreachable' })

  expect(phone.services.localFiles.namesIn(SCRATCH_FOLDER)).toEqual([])
})

test('deleting a server removes the copies of its files', async () => {
  const { phone, core, serverId, source, entry } = await startWithFile('a.pdf', 'pages')
  await source.fetch(entry)

  await core.servers.remove(serverId)

  expect(phone.services.localFiles.namesIn(SCRATCH_FOLDER)).toEqual([])
})
