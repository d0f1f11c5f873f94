import { startSignedIn } from './rawClient'

async function startWithFiles() {
  const { nas, call } = await startSignedIn({ now: () => 0 })
  nas.files.write('/docs/box/a.txt', 'new')
  nas.files.write('/home/a.txt', 'old')

  const start = async (api, values) => `"${(await call(api, 'start', values)).data.taskid}"`

  async function finish(api, taskid) {
    const { data } = await call(api, 'status', { taskid })
    return data.finished ? data : finish(api, taskid)
  }

  const run = async (api, values) => finish(api, await start(api, values))
  return { nas, call, start, finish, run }
}

const DELETE = { path: ['/home/a.txt'] }

describe('a job', () => {
  test('is still counting at its first poll', async () => {
    const { call, start } = await startWithFiles()
    const reply = await call('Delete', 'status', { taskid: await start('Delete', DELETE) })
    expect(reply.data).toMatchObject({ finished: false, total: -1 })
  })

  test('gives its final status only once', async () => {
    const { call, start, finish } = await startWithFiles()
    const taskid = await start('Delete', DELETE)
    await finish('Delete', taskid)
    expect((await call('Delete', 'status', { taskid })).error.code).toBe(599)
  })

  test('is not found by a bare id', async () => {
    const { call, start } = await startWithFiles()
    const taskid = JSON.parse(await start('Delete', DELETE))
    expect((await call('Delete', 'status', { taskid })).error.code).toBe(599)
  })

  test('ends with time when nobody polls it', async () => {
    const { nas, start } = await startWithFiles()
    await start('Delete', DELETE)
    nas.clock.advance(nas.jobs.durationMs)
    expect(nas.files.exists('/home/a.txt')).toBe(false)
  })
})

describe('deleting', () => {
  test('keeps a file in the recycle bin of a share that has one', async () => {
    const { nas, run } = await startWithFiles()
    await run('Delete', DELETE)
    expect(nas.files.readText('/home/#recycle/a.txt')).toBe('old')
  })

  test('a shared folder really removes it, and is flagged', async () => {
    const { nas, run } = await startWithFiles()
    await run('Delete', { path: ['/home'] })
    expect(nas.files.exists('/home')).toBe(false)
    expect(nas.takeViolations()).toEqual(['The shared folder /home was deleted'])
  })
})

describe('a move onto a taken name', () => {
  const MOVE = { path: ['/docs/box/a.txt'], dest_folder_path: '/home', remove_src: true }

  test.each([
    [{}, { status: 'FAIL', errors: [{ code: 1003 }] }, 'old'],
    [{ overwrite: false }, { skipstatus: { status: 'all' } }, 'old'],
    [{ overwrite: true }, { skipstatus: { status: 'none' } }, 'new'],
  ])('with %j ends as %j and leaves the %s file', async (values, status, text) => {
    const { nas, run } = await startWithFiles()
    expect(await run('CopyMove', { ...MOVE, ...values })).toMatchObject(status)
    expect(nas.files.readText('/home/a.txt')).toBe(text)
  })
})

test('a copy that runs out of quota leaves what it had written', async () => {
  const { nas, run } = await startWithFiles()
  nas.files.write('/docs/box/b.txt', 'more')
  nas.space.quotaLeftBytes = 4
  await run('CopyMove', { path: ['/docs/box'], dest_folder_path: '/video' })
  expect(nas.files.names('/video/box')).toEqual(['a.txt'])
})

describe('archives', () => {
  const COMPRESS = { path: ['/docs/box'], dest_file_path: '/docs/box.zip' }
  const EXTRACT = { file_path: '/docs/box.zip', dest_folder_path: '/video' }

  test.each([{}, { password: 'secret' }])('a zip made with %j extracts whole', async (values) => {
    const { nas, run } = await startWithFiles()
    await run('Compress', { ...COMPRESS, ...values })
    await run('Extract', { ...EXTRACT, ...values })
    expect(nas.files.readText('/video/box/a.txt')).toBe('new')
  })

  test.each(['b\\s', 'q"x', 'space ', '相册 📷'])('the name %j survives a zip', async (name) => {
    const { nas, run } = await startWithFiles()
    nas.files.write(`/docs/box/${name}`)
    await run('Compress', COMPRESS)
    await run('Extract', EXTRACT)
    expect(nas.files.names('/video/box')).toContain(name)
  })

  test.each([{}, { password: 'wrong' }])(
    'extracting a locked zip with %j gives 1403 and leaves empty files',
    async (values) => {
      const { nas, run } = await startWithFiles()
      await run('Compress', { ...COMPRESS, password: 'secret' })
      expect((await run('Extract', { ...EXTRACT, ...values })).errors[0].code).toBe(1403)
      expect(nas.files.readText('/video/box/a.txt')).toBe('')
    },
  )

  test('an archive is listed one level at a time', async () => {
    const { call, run } = await startWithFiles()
    await run('Compress', COMPRESS)
    const { items } = (await call('Extract', 'list', EXTRACT)).data
    expect(items).toMatchObject([{ name: 'box', is_dir: true }])
  })
})
