import { ACCOUNTS, virtualContent } from '../../dev/fakeNas'
import { connect } from '../support/connect'
import { connectOwner } from '../support/connectOwner'
import { runJob, waitForJob } from '../support/jobs'
import { PROFILES } from '../support/nas'
import { textsIn, writeArchive, writeTexts } from '../support/nasFiles'

describe.each(PROFILES)('on DSM %s', (profile) => {
  async function connectWith(texts = { '/docs/a.txt': 'A' }) {
    const { nas, client } = await connectOwner({ profile })
    writeTexts(nas, texts)
    return { nas, client }
  }

  test('a job can be followed from its id alone, by another client', async () => {
    const { nas, client } = await connectWith()
    const id = await client.startJob('move', ['/docs/a.txt'], { destination: '/video' })

    const other = await connect(nas.url, ACCOUNTS.owner.username, ACCOUNTS.owner.password)

    expect(await waitForJob(other, id)).toMatchObject({ kind: 'move', state: 'done', progress: 1 })
  })

  test('a job that is still counting has a progress of 0', async () => {
    const { nas, client } = await connectWith()
    nas.jobs.isPaused = true

    const id = await client.startJob('delete', ['/docs/a.txt'])

    expect(await client.jobStatus(id)).toMatchObject({ state: 'running', progress: 0 })
  })

  test('a job that finishes with an error is reported as a failure of that item', async () => {
    const { client } = await connectWith({ '/docs/a.txt': 'A', '/archive/b.txt': 'B' })

    expect(await runJob(client, 'delete', ['/docs/a.txt', '/archive/b.txt'])).toMatchObject({
      state: 'failed',
      failures: [{ path: '/archive/b.txt', reason: 'This account does not have permission here.' }],
    })
  })

  test.each([{ status: 'FAIL' }, { error: { code: 416 } }])(
    'a job that ends with %j has failed',
    async (sign) => {
      const { nas, client } = await connectWith()
      nas.inject(
        { method: 'status' },
        { kind: 'data', data: { finished: true, progress: 1, ...sign } },
      )

      expect(await runJob(client, 'delete', ['/docs/a.txt'])).toMatchObject({ state: 'failed' })
    },
  )

  test('a move replaces nothing unless it is told to', async () => {
    const texts = { '/docs/a.txt': 'new', '/docs/old/a.txt': 'old' }
    const { nas, client } = await connectWith(texts)

    await runJob(client, 'move', ['/docs/a.txt'], { destination: '/docs/old' })

    expect(textsIn(nas, '/docs')).toEqual({ 'a.txt': 'new', 'old/a.txt': 'old' })
  })

  test('a second zip of the same item leaves the first as it was', async () => {
    const { nas, client } = await connectWith()
    await runJob(client, 'compress', ['/docs/a.txt'])
    const first = nas.files.read('/docs/a.zip')
    nas.files.write('/docs/a.txt', 'edited')

    await runJob(client, 'compress', ['/docs/a.txt'])

    expect(nas.files.read('/docs/a.zip')).toEqual(first)
  })

  test('a zip is not made over a file even when that is asked for', async () => {
    const { client } = await connectWith({ '/docs/a.txt': 'A', '/docs/a.zip': 'old' })

    const started = client.startJob('compress', ['/docs/a.txt'], { destination: '/docs/a.zip' })

    await expect(started).rejects.toThrow('Already exists')
  })

  test('an archive is extracted where it lies', async () => {
    const { nas, client } = await connectWith({})
    await writeArchive(nas, '/docs/box.zip', { 'a.txt': 'A' })

    await runJob(client, 'extract', ['/docs/box.zip'])

    expect(textsIn(nas, '/docs')).toEqual({ 'a.txt': 'A' })
  })

  test('an archive with a name that is in use is extracted into a new folder', async () => {
    const { nas, client } = await connectWith({ '/docs/a.txt': 'edited' })
    await writeArchive(nas, '/docs/box.zip', { 'a.txt': 'A' })

    await runJob(client, 'extract', ['/docs/box.zip'])

    expect(textsIn(nas, '/docs')).toEqual({ 'a.txt': 'edited', 'box/a.txt': 'A' })
  })

  test('deleting one spelling of an accented name leaves the other', async () => {
    const { nas, client } = await connectWith({
      '/docs/\u00e9.txt': 'one',
      '/docs/e\u0301.txt': 'two',
    })

    await runJob(client, 'delete', ['/docs/e\u0301.txt'])

    expect(textsIn(nas, '/docs')).toEqual({ '\u00e9.txt': 'one' })
  })

  describe.each([
    ['rename', (client) => client.rename('/docs/a.txt', 'b')],
    ['create', (client) => client.createFolder('/docs', 'b')],
  ])('a %s without an answer', (method, write) => {
    test('succeeds if its effect shows', async () => {
      const { nas, client } = await connectWith()
      nas.inject({ method }, { kind: 'dropAfter' })

      expect(await write(client)).toBe('/docs/b')
    })

    test('is otherwise left unconfirmed', async () => {
      const { nas, client } = await connectWith()
      nas.inject({ method }, { kind: 'dropBefore' })

      await expect(write(client)).rejects.toThrow('the outcome is unknown')
    })
  })

  test('a name too long for an encrypted shared folder is explained', async () => {
    const { nas, client } = await connectWith()
    nas.inject({ method: 'rename' }, { kind: 'error', code: 1200, errors: [{ code: 413 }] })

    await expect(client.rename('/docs/a.txt', 'b'.repeat(200))).rejects.toThrow('about 143 bytes')
  })

  test("a folder's size is exact past 4 GiB", async () => {
    const { nas, client } = await connectWith()
    nas.files.write('/docs/film/big.mkv', virtualContent(2 ** 32))

    const size = await client.measureFolder('/docs', async () => undefined)

    expect(size).toEqual({ bytes: 2 ** 32 + 1, files: 2, folders: 1 })
  })

  test('a folder that is gone is not counted as empty', async () => {
    const { client } = await connectWith()

    const size = client.measureFolder('/docs/gone', async () => undefined)

    await expect(size).rejects.toMatchObject({ kind: 'notFound' })
  })

  test('a count that is given up is stopped on the NAS', async () => {
    const { nas, client } = await connectWith()
    nas.jobs.isPaused = true

    await Promise.allSettled([
      client.measureFolder('/docs', () => Promise.reject(new Error('Closed'))),
    ])

    expect(nas.jobs.byId.size).toBe(0)
  })
})
