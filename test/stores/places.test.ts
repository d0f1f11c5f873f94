import { range } from 'es-toolkit'

import { nameOf } from '@/lib/files/paths'

import { eventually } from '../support/eventually'
import { startNas } from '../support/nas'
import { startCore, startCoreWith } from '../support/startCore'

const WALL = { viewMode: 'photos', sortOrder: { key: 'date', direction: 'desc' } }

let phone, core, serverId
beforeEach(async () => {
  ;({ phone, core, serverId } = await startCoreWith(await startNas()))
})

function visit(folder) {
  const path = `${folder}/a.jpg`
  const file = { path, name: nameOf(path), ext: 'jpg', isDir: false, size: 1, mtime: 1 }
  core.places.rememberFolder({ serverId, path: folder })
  core.places.rememberView({ serverId, path: folder }, WALL)
  core.places.rememberFile(serverId, file)
}

function remembered({ places } = core) {
  const pathsIn = (store) => (store.getState()[serverId] ?? []).map(({ path }) => path)
  return {
    last: places.lastFolderOn(serverId).path,
    views: pathsIn(places.folderViews),
    files: pathsIn(places.recentFiles),
  }
}

const change = (path, newPath) =>
  core.pathChanges.emit({ serverId, newPaths: new Map([[path, newPath]]) })

test('places outlive a restart', async () => {
  visit('/photo/Trip')
  const before = remembered()
  await eventually(async () =>
    expect(await phone.services.storage.getItem('recentFiles')).toContain('a.jpg'),
  )
  core.lifecycle.stop()

  expect(remembered(await startCore(phone))).toEqual(before)
})

test('places follow the rename of a folder around them', () => {
  visit('/photo/Trip/Day 1')

  change('/photo/Trip', '/photo/Alps')

  expect(remembered()).toEqual({
    last: '/photo/Alps/Day 1',
    views: ['/photo/Alps/Day 1'],
    files: ['/photo/Alps/Day 1/a.jpg'],
  })
})

test('a delete leaves only the nearest parent', () => {
  visit('/photo/Trip/Day 1')

  change('/photo/Trip', null)

  expect(remembered()).toEqual({ last: '/photo', views: [], files: [] })
})

test('a file that is opened again moves to the front', () => {
  for (const folder of ['/a', '/b', '/a']) visit(folder)

  expect(remembered().files).toEqual(['/a/a.jpg', '/b/a.jpg'])
})

test('only the last 200 views and 10 files are kept', () => {
  for (const index of range(250)) visit(`/photo/${index}`)

  const { views, files } = remembered()
  expect([views.at(-1), files.at(-1)]).toEqual(['/photo/50', '/photo/240/a.jpg'])
})

test('deleting the server forgets its places', async () => {
  visit('/photo/Trip')

  await core.servers.remove(serverId)

  expect(remembered()).toEqual({ last: '/', views: [], files: [] })
})
