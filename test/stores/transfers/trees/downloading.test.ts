import { compact } from 'es-toolkit'

import { DOWNLOADS_FOLDER } from '@/lib/transfers/localPaths'

import { startTwoServers } from './startTwoServers'
import { DOWNLOAD } from '../../../support/transferFaults'

const BOX = { '/docs/box/a.txt': 'a', '/docs/box/inner/b.txt': 'bb' }
const LOCAL_BOX = `${DOWNLOADS_FOLDER}/box`

/** Office's /docs/box is on the phone already. */
async function startWithBox(texts: Record<string, string> = BOX) {
  const app = await startTwoServers(texts)
  app.office.files.makeFolder('/docs/box/empty')

  async function download(serverId = app.officeId, path = '/docs/box') {
    const folders = await app.core.connections.clientFor(serverId).lookUp([path])
    await app.transfers.downloadFolders(serverId, compact(folders))
    await app.settled()
  }

  await download()
  return {
    ...app,
    download,
    localFiles: app.phone.services.localFiles,
    textOf: (name: string) => app.phone.files.readDownloaded(name).toString(),
  }
}

test('a folder arrives with its tree, as one row', async () => {
  const { settled, textOf } = await startWithBox()

  expect(await settled()).toEqual(['Downloaded · 3 B'])
  expect([textOf('box/a.txt'), textOf('box/inner/b.txt')]).toEqual(['a', 'bb'])
})

test("empty folders are kept, and DSM's own are left out", async () => {
  const { localFiles } = await startWithBox({ '/docs/box/@eaDir/thumb.jpg': 'thumb' })

  expect(localFiles.namesIn(LOCAL_BOX)).toEqual(['empty'])
})

test('a repeat fetches only what is new or changed', async () => {
  const { office, download } = await startWithBox()
  office.files.write('/docs/box/a.txt', 'changed')
  office.files.write('/docs/box/new.txt', 'new')
  office.requests.length = 0

  await download()

  const fetched = office.callsTo(DOWNLOAD.api).filter(DOWNLOAD.when)
  expect(fetched.flatMap(({ params }) => params.path).sort()).toEqual([
    '/docs/box/a.txt',
    '/docs/box/new.txt',
  ])
})

test('a file that was swapped for an older one of the same size is brought up to date', async () => {
  const { office, download, textOf } = await startWithBox()
  office.files.write('/docs/box/a.txt', 'z', { modifiedMs: Date.UTC(2001, 0, 1) })

  await download()

  expect(textOf('box/a.txt')).toBe('z')
})

test('a file that changed on both sides is kept, with the new version beside it once', async () => {
  const { office, localFiles, download, textOf } = await startWithBox()
  localFiles.writeText(`${LOCAL_BOX}/a.txt`, 'my notes')
  office.files.write('/docs/box/a.txt', 'changed')

  await download()
  await download()

  const texts = localFiles.namesIn(LOCAL_BOX).filter((name) => name.endsWith('.txt'))
  expect(texts.map((name) => [name, textOf(`box/${name}`)])).toEqual([
    ['a (2).txt', 'changed'],
    ['a.txt', 'my notes'],
  ])
})

test('a file that the user put into the folder is never written over', async () => {
  const { office, localFiles, download, textOf } = await startWithBox()
  localFiles.writeText(`${LOCAL_BOX}/new.txt`, 'mine')
  office.files.write('/docs/box/new.txt', 'from the NAS')

  await download()

  expect([textOf('box/new.txt'), textOf('box/new (2).txt')]).toEqual(['mine', 'from the NAS'])
})

test.each([
  ['another server', 'home', '/docs/box'],
  ['another folder', 'office', '/video/box'],
] as const)('a namesake from %s gets a folder of its own', async (_title, name, path) => {
  const app = await startWithBox()
  app[name].files.write(`${path}/a.txt`, 'other')

  await app.download(app[`${name}Id`], path)

  expect([app.textOf('box/a.txt'), app.textOf('box (2)/a.txt')]).toEqual(['a', 'other'])
})

test('a deleted folder has no claim on the next one to get its name', async () => {
  const { home, homeId, localFiles, download, textOf } = await startWithBox()
  localFiles.remove(LOCAL_BOX)
  home.files.write('/docs/box/a.txt', 'other')
  await download(homeId)

  await download()

  expect([textOf('box/a.txt'), textOf('box (2)/a.txt')]).toEqual(['other', 'a'])
})
