import { isWithin } from '@/lib/files/paths'
import { createSelection } from '@/stores/files/selectionStore'

import { cancel, startFileManager } from './fileManager'
import { eventually } from '../../support/eventually'
import { writeArchive } from '../../support/nasFiles'

const BOX = { '/docs/box/inner/a': 'A', '/docs/b': 'B' }

const CHANGES = {
  renamed: ({ files, at }) => files.rename(at('/docs/box'), 'crate'),
  deleted: ({ files, serverId }) => files.delete(serverId, ['/docs/box']),
  moved: ({ move }) => move(['/docs/box'], '/video'),
}

/** Gives a function that tells whether a folder's listing has since been marked as stale. */
function watchFolders({ folderChanges }) {
  const changed = []
  folderChanges.subscribe(({ path }) => changed.push(path))
  return (folder) => changed.some((path) => isWithin(folder, path))
}

test('the recycle bin is read again after a delete', async () => {
  const { core, files, serverId } = await startFileManager({ '/home/Taxes/a': 'A' })
  const isStale = watchFolders(core)

  await files.delete(serverId, ['/home/Taxes/a'])

  expect(isStale('/home/#recycle')).toBe(true)
})

test('the folder in which Restore makes the old parents is read again', async () => {
  const { core, files, serverId } = await startFileManager({ '/home/#recycle/Taxes/2031/a': 'A' })
  const isStale = watchFolders(core)

  await files.restore(serverId, ['/home/#recycle/Taxes/2031/a'], cancel)

  expect(isStale('/home')).toBe(true)
})

test.each([
  ['renamed', ['/docs/crate/inner', '/docs/b']],
  ['deleted', ['/docs/b']],
])('the clipboard follows a folder that is %s', async (change, expected) => {
  const manager = await startFileManager(BOX)
  const { files, serverId } = manager
  files.clipboard.put({ serverId, paths: ['/docs/box/inner', '/docs/b'], mode: 'copy' })

  await CHANGES[change](manager)

  expect(files.clipboard.store.getState().content.paths).toEqual(expected)
})

test('a favourite keeps a name of its own when its folder is renamed', async () => {
  const manager = await startFileManager(BOX)
  const { core, serverId } = manager
  await core.connections.clientFor(serverId).addFavourite('/docs/box', 'Receipts')
  await core.favourites.refresh(serverId)

  await CHANGES.renamed(manager)

  const favourites = () => core.favourites.store.getState()[serverId]
  await eventually(() =>
    expect(favourites()).toMatchObject([{ path: '/docs/crate', name: 'Receipts' }]),
  )
})

test.each([
  ['renamed', ['/docs/crate/inner']],
  ['moved', ['/video/box/inner']],
  ['deleted', []],
])('a favourite follows a folder that is %s', async (change, expected) => {
  const manager = await startFileManager(BOX)
  const { core, at, serverId } = manager
  await core.favourites.add(at('/docs/box/inner'))

  await CHANGES[change](manager)

  const paths = () => core.favourites.store.getState()[serverId].map(({ path }) => path)
  await eventually(() => expect(paths()).toEqual(expected))
})

test.each([
  ['renamed', ['/docs/crate', '/docs/b']],
  ['moved', ['/docs/b']],
  ['deleted', ['/docs/b']],
])('a selection follows an item that is %s', async (change, expected) => {
  const manager = await startFileManager(BOX)
  const { core, serverId } = manager
  const selection = createSelection()
  selection.selectAll(await core.connections.clientFor(serverId).list('/docs'))
  core.pathChanges.subscribe(selection.follow)

  await CHANGES[change](manager)

  expect([...selection.store.getState().entries.keys()]).toEqual(expected)
})

test("an extraction's temporary folder is hidden while it runs", async () => {
  const { nas, core, files, serverId } = await startFileManager()
  await writeArchive(nas, '/docs/box.zip', { a: 'A' })
  const poll = nas.inject({ api: 'Extract', method: 'status' }, { kind: 'holdRequest' })
  const outcome = files.extract(serverId, ['/docs/box.zip'], {})
  await poll.reached

  const entries = await core.connections.clientFor(serverId).list('/docs')

  expect([entries.length, core.hiddenFolders.leaveOut(entries).length]).toEqual([2, 1])
  poll.release()
  await outcome
})
