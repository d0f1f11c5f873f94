import { startSignedIn } from './rawClient'

async function startWithFiles() {
  const signedIn = await startSignedIn()
  signedIn.nas.files.write('/docs/a.txt', 'longer')
  signedIn.nas.files.write('/docs/B.txt', 'b')
  signedIn.nas.files.makeFolder('/docs/sub')
  return signedIn
}

const namesIn = (reply) => reply.data.files.map((file) => file.name)

test.each([
  [{}, ['sub', 'a.txt', 'B.txt']],
  [{ sort_direction: 'desc' }, ['B.txt', 'a.txt', 'sub']],
  [{ sort_by: 'size' }, ['sub', 'B.txt', 'a.txt']],
  [{ filetype: 'dir' }, ['sub']],
  [{ offset: 1, limit: 1 }, ['a.txt']],
])('a listing with %j holds %j', async (values, names) => {
  const { call } = await startWithFiles()
  expect(namesIn(await call('List', 'list', { folder_path: '/docs', ...values }))).toEqual(names)
})

test('a listing shows a change made since the last one', async () => {
  const { nas, call } = await startWithFiles()
  await call('List', 'list', { folder_path: '/docs' })
  nas.files.remove('/docs/sub')
  expect(namesIn(await call('List', 'list', { folder_path: '/docs' }))).toEqual(['a.txt', 'B.txt'])
})

test.each([
  ['/docs/a.txt', 408],
  ['/docs//sub', 408],
  ['/docs/sub/..', 418],
])('listing %s gives %i', async (path, code) => {
  const { call } = await startWithFiles()
  expect((await call('List', 'list', { folder_path: path })).error.code).toBe(code)
})

test('paths joined by a comma are one path', async () => {
  const { call } = await startWithFiles()
  const path = '/docs/a.txt,/docs/B.txt'
  expect((await call('List', 'getinfo', { path })).data.files).toEqual([{ code: 408, path }])
})

test('a bare name that reads as a number is refused', async () => {
  const { call } = await startWithFiles()
  const reply = await call('CreateFolder', 'create', { folder_path: '/docs', name: '2024' })
  expect(reply.error.code).toBe(400)
})

test.each([
  ['a taken name', '/docs', 'sub', 414],
  ['a missing parent', '/docs/missing', 'new', 408],
  ['a read-only parent', '/archive', 'new', 407],
  ['a name of 256 bytes', '/docs', 'é'.repeat(128), 412],
  ['a colon', '/docs', 'a:b', 418],
])('creating a folder with %s fails inside 1100', async (_, parent, name, code) => {
  const { call } = await startWithFiles()
  const reply = await call('CreateFolder', 'create', { folder_path: [parent], name: [name] })
  expect(reply.error).toMatchObject({ code: 1100, errors: [{ code }] })
})

test('a rename never overwrites', async () => {
  const { call } = await startWithFiles()
  const reply = await call('Rename', 'rename', { path: ['/docs/a.txt'], name: ['B.txt'] })
  expect(reply.error).toMatchObject({ code: 1200, errors: [{ code: 414 }] })
})
