import { connectOwner } from '../../support/connectOwner'
import { CREATE, LINK, linksOn } from '../../support/downloadStation'
import { PROFILES, startNas } from '../../support/nas'
import { startCoreWith } from '../../support/startCore'

describe.each(PROFILES)('adding a task on DSM %s', (profile) => {
  test.each([
    'https://mirror.example/a,b.iso',
    'magnet:?xt=urn:btih:abc&dn=Big+Buck+Bunny&tr=udp%3A%2F%2Ftracker.example',
    'ftp://mirror.example/影片"1".mkv',
  ])('%s becomes one task with that very link', async (link) => {
    const { nas, client } = await connectOwner({ profile })

    await client.addTask(link, '/video')

    expect(linksOn(nas)).toEqual([link])
  })

  test.each([
    ['/', 'downloads'],
    ['/video', 'video'],
    ['/video/', 'video'],
    ['/video/2024 ', 'video/2024 '],
  ])('the folder "%s" is sent as "%s"', async (folder, destination) => {
    const { nas, client } = await connectOwner({ profile })
    nas.files.makeFolder('/video/2024 ')

    await client.addTask(LINK, folder)

    expect(nas.callsTo(CREATE.api)).toMatchObject([{ params: { destination } }])
  })

  test('the folder "/" is refused when the account has no default', async () => {
    const { nas, client } = await connectOwner({ profile })
    nas.downloadStation.defaultFolders.clear()

    await expect(client.addTask(LINK, '/')).rejects.toThrow(/no default folder/)
  })

  test.each([
    ['/video/missing', /does not exist/],
    ['/archive', /may not write/],
  ])('the folder %s is refused in the words of Download Station', async (folder, message) => {
    const { client } = await connectOwner({ profile })

    await expect(client.addTask(LINK, folder)).rejects.toThrow(message)
  })

  test('an older Download Station gets one task for a link with a comma', async () => {
    const nas = await startNas({ profile })
    nas.downloadStation.switches.isOldRelease = true
    const { client } = await startCoreWith(nas)

    await client.addTask('https://mirror.example/a,b.iso', '/video')

    expect(linksOn(nas)).toEqual(['https://mirror.example/a%2Cb.iso'])
  })

  test('a finished task leaves its file', async () => {
    const { nas, client } = await connectOwner({ profile })
    await client.addTask(LINK, '/video')

    nas.clock.advance(3_600_000)

    const [task] = await client.listTasks()
    expect(await client.list('/video')).toMatchObject([{ name: task.title, size: task.size }])
  })

  test('a dead link fails only after it was added', async () => {
    const { nas, client } = await connectOwner({ profile })
    await client.addTask('https://dead.example/a.iso', '/')

    nas.clock.advance(5000)

    expect(await client.listTasks()).toMatchObject([{ statusNote: 'The link is broken' }])
  })

  test('a default folder can be set', async () => {
    const { client } = await connectOwner({ profile })

    await client.setDefaultTaskFolder('/video')

    expect(await client.defaultTaskFolder()).toBe('/video')
  })
})

test('a missing folder, whose code asks for two-factor at login, starts no login', async () => {
  const { nas, client } = await connectOwner()

  await Promise.allSettled([client.addTask(LINK, '/video/missing')])

  expect(nas.callsTo('API.Auth', 'login')).toHaveLength(1)
})

test('the older call is used when the newer one is advertised but not served', async () => {
  const { nas, client } = await connectOwner()
  nas.inject(CREATE, { kind: 'error', code: 103 })

  await client.addTask(LINK, '/')

  expect(linksOn(nas)).toEqual([LINK])
})

test('a create whose answer is lost is not sent again', async () => {
  const { nas, client } = await connectOwner()
  nas.inject(CREATE, { kind: 'dropAfter' })

  await Promise.allSettled([client.addTask(LINK, '/')])

  expect(linksOn(nas)).toEqual([LINK])
})

test('text that is no link is refused by the client itself', async () => {
  const { client } = await connectOwner()

  await expect(client.addTask('hello', '/')).rejects.toMatchObject({ kind: 'invalidInput' })
})

test('a default folder that the NAS does not keep is reported', async () => {
  const { nas, client } = await connectOwner()
  nas.inject({ method: 'setserverconfig' }, { kind: 'data', data: {} })

  await expect(client.setDefaultTaskFolder('/video')).rejects.toThrow(/did not keep/)
})
