import { sortEntries } from '@/lib/files/sortEntries'
import { DOWNLOADS_FOLDER } from '@/lib/transfers/localPaths'

import { eventually } from '../../support/eventually'
import { startCore } from '../../support/startCore'
import { createTestPhone } from '../../support/testPhone'
import { DOWNLOAD } from '../../support/transferFaults'
import { startTransfers } from '../transfers/startTransfers'

const inDownloads = (name: string) => `${DOWNLOADS_FOLDER}/${name}`

/** The phone has no server and no network. */
async function startWith(files: Record<string, string>) {
  const phone = createTestPhone()
  phone.setOnline(false)
  Object.entries(files).forEach(([name, text]) => phone.files.write(inDownloads(name), text))
  const core = await startCore(phone)
  const entries = await core.phoneFiles.source.list(DOWNLOADS_FOLDER)
  return { phone, core, entries, ...core.phoneFiles }
}

test('nothing is listed before the first download', async () => {
  expect((await startWith({})).entries).toEqual([])
})

test('a listing tells files from folders', async () => {
  const { entries } = await startWith({ 'a.TXT': 'text', 'b.d/c.txt': '' })
  expect(entries).toMatchObject([
    { name: 'a.TXT', isDir: false, size: 4, ext: 'txt' },
    { name: 'b.d', isDir: true, ext: '' },
  ])
})

test.each([
  ['name', 'asc', ['z', '2.txt', '10.txt']],
  ['size', 'desc', ['z', '10.txt', '2.txt']],
] as const)('sorting by %s (%s) keeps folders first', async (key, direction, names) => {
  const { entries } = await startWith({ '10.txt': 'longer', '2.txt': 'a', 'z/a.txt': '' })
  expect(sortEntries(entries, { key, direction }).map(({ name }) => name)).toEqual(names)
})

test('the space used counts the files of every subfolder', async () => {
  const { measure } = await startWith({ 'a.txt': '1', 'b/c.txt': '22', 'b/d/e.txt': '333' })
  expect(await measure(DOWNLOADS_FOLDER)).toEqual({ fileCount: 3, bytes: 6 })
})

test('a file that another app has removed says so when it is opened', async () => {
  const { phone, source, entries } = await startWith({ 'a.txt': 'text' })
  phone.services.localFiles.remove(entries[0].path)
  await expect(source.fetch(entries[0])).rejects.toThrow('has been moved or deleted')
})

test("a downloaded video's position outlasts a restart", async () => {
  const { phone, core, source, entries } = await startWith({ 'Film.mp4': 'video' })
  core.player.savedPositionOf(source.id, entries[0]).write(60, 600)
  await eventually(async () => expect(await phone.storage.getItem('videoPositions')).toBeTruthy())
  core.lifecycle.stop()
  const restarted = await startCore(phone)
  expect(restarted.player.savedPositionOf(source.id, entries[0]).read()).toBe(60)
})

test('the downloads are kept out of the backup from launch on', async () => {
  const excludeFromBackup = jest.fn(async () => {})
  await startCore(createTestPhone({ excludeFromBackup }))
  expect(excludeFromBackup).toHaveBeenCalledWith(expect.arrayContaining([DOWNLOADS_FOLDER]))
})

describe('deleting', () => {
  test('takes only the chosen items', async () => {
    const { phone, remove } = await startWith({ 'a/b.txt': '', 'a.txt': '', 'ab/c.txt': '' })
    await remove([inDownloads('a')])
    expect(phone.files.downloadedNames()).toEqual(['a.txt', 'ab'])
  })

  test("takes the download's row off the list of transfers", async () => {
    const app = await startTransfers()
    app.nas.files.write('/docs/a.txt', 'text')
    await app.download('/docs/a.txt')
    await app.settled()
    await app.core.phoneFiles.remove([inDownloads('a.txt')])
    expect(app.states()).toEqual([])
  })

  test('finds that row though iOS lists the name decomposed', async () => {
    const app = await startTransfers()
    app.nas.files.write('/docs/caf\u00e9.txt', 'text')
    await app.download('/docs/caf\u00e9.txt')
    await app.settled()
    await app.core.phoneFiles.remove([inDownloads('cafe\u0301.txt')])
    expect(app.states()).toEqual([])
  })

  test('stops music that plays from the folder', async () => {
    const { core, source, remove } = await startWith({ 'Album/1.mp3': 'sound' })
    core.music.playFolder(source, (await source.list(inDownloads('Album')))[0])
    await remove([inDownloads('Album')])
    expect(core.music.queue.getState()).toBeNull()
  })

  test('is refused for a folder that is still downloading', async () => {
    const app = await startTransfers()
    app.nas.files.write('/docs/trip/a.txt', 'text')
    const { reached } = app.nas.inject(DOWNLOAD, { kind: 'holdReply' })
    await app.transfers.downloadFolders(
      app.serverId,
      await app.core.connections.clientFor(app.serverId).list('/docs'),
    )
    await reached
    await expect(app.core.phoneFiles.remove([inDownloads('trip')])).rejects.toThrow(
      '“trip” is still downloading',
    )
  })
})
