import { virtualContent } from '../../dev/fakeNas'
import { connectOwner } from '../support/connectOwner'
import { PROFILES } from '../support/nas'

const namesOf = (entries) => entries.map((entry) => entry.name)

async function readEveryPage(client, path, order) {
  const entries = []
  let cursor = null
  do {
    const page = await client.listPage(path, { order, cursor })
    entries.push(...page.entries)
    cursor = page.next
  } while (cursor)
  return entries
}

describe.each(PROFILES)('listing on DSM %s', (profile) => {
  let nas, client
  beforeEach(async () => ({ nas, client } = await connectOwner({ profile })))

  test('an entry has its size, its date and its extension', async () => {
    const size = 5 * 1024 ** 3
    const mtime = Date.UTC(2026, 4, 17)
    nas.files.write('/video/Film.MKV', virtualContent(size), { modifiedMs: mtime })

    expect(await client.list('/video')).toEqual([
      { path: '/video/Film.MKV', name: 'Film.MKV', isDir: false, size, mtime, ext: 'mkv' },
    ])
  })

  test('the largest size that can be exact comes through to the byte', async () => {
    const size = Number.MAX_SAFE_INTEGER
    nas.files.write('/video/Disk.img', virtualContent(size))

    expect(await client.list('/video')).toMatchObject([{ size }])
  })

  test.each(['2024', 'true', 'a,b', 'a+b c', '50%#&?', 'q"x', 'b\\s', 'end ', '中文 🎉'])(
    'a folder named %j opens',
    async (name) => {
      nas.files.write(`/docs/${name}/inside.txt`, '')

      expect(namesOf(await client.list(`/docs/${name}`))).toEqual(['inside.txt'])
    },
  )

  test.each([
    ['name', 'asc', ['m', 'a', 'b', 'z']],
    ['name', 'desc', ['m', 'z', 'b', 'a']],
    ['size', 'asc', ['m', 'b', 'z', 'a']],
    ['size', 'desc', ['m', 'a', 'z', 'b']],
    ['date', 'asc', ['m', 'z', 'a', 'b']],
    ['date', 'desc', ['m', 'b', 'a', 'z']],
  ])('sorted by %s, %s, the folder comes first', async (key, direction, expected) => {
    nas.files.makeFolder('/docs/m')
    nas.files.write('/docs/a', '123', { modifiedMs: 2000 })
    nas.files.write('/docs/b', '1', { modifiedMs: 3000 })
    nas.files.write('/docs/z', '12', { modifiedMs: 1000 })

    const page = await client.listPage('/docs', { order: { key, direction } })

    expect(namesOf(page.entries)).toEqual(expected)
  })

  test('the pages of a large folder add up to the folder', async () => {
    nas.files.fill('/docs', 1200)

    expect(namesOf(await readEveryPage(client, '/docs'))).toEqual(nas.files.names('/docs'))
  })

  test('descending, every page of folders comes before the first file', async () => {
    nas.files.fill('/docs', 150)
    for (let index = 100; index < 250; index += 1) nas.files.makeFolder(`/docs/folder-${index}`)

    const entries = await readEveryPage(client, '/docs', { key: 'name', direction: 'desc' })

    expect(namesOf(entries)).toEqual(nas.files.names('/docs').reverse())
  })

  test('a page notices that one entry came and another went', async () => {
    nas.files.fill('/docs', 300)
    const first = await client.listPage('/docs')
    nas.files.write('/docs/a-new.txt', '')
    nas.files.remove('/docs/file-000299.txt')

    const second = await client.listPage('/docs', { cursor: first.next })

    expect(second.shifted).toBe(true)
  })

  test('a whole listing equals the folder even if it changes between pages', async () => {
    nas.files.fill('/docs', 5100)
    const secondPage = nas.inject(
      { when: ({ params }) => params.offset > 0 },
      { kind: 'holdRequest' },
    )

    const listing = client.list('/docs')
    await secondPage.reached
    nas.files.remove('/docs/file-000000.txt')
    secondPage.release()

    expect(namesOf(await listing)).toEqual(nas.files.names('/docs'))
  })

  test('a listing of folders only leaves the files out', async () => {
    nas.files.makeFolder('/docs/folder')
    nas.files.write('/docs/file', '')

    const page = await client.listPage('/docs', { foldersOnly: true })

    expect(page).toMatchObject({ entries: [{ name: 'folder' }], next: null })
  })

  test('JSON that is labelled as plain text is read', async () => {
    nas.inject({}, { kind: 'textPlain' })

    expect(await client.list('/docs')).toEqual([])
  })

  test('a NAS that is switched off is reported as unreachable', async () => {
    nas.setReachability('dropping')

    await expect(client.list('/docs')).rejects.toMatchObject({ kind: 'unreachable' })
  })
})
