import { describeFinishedJob } from '@/lib/files/jobs/describeJob'

import { abandon, answer, cancel, startFileManager } from './fileManager'
import { textsIn, writeArchive } from '../../support/nasFiles'

const CONTENT = { a: 'A', b: 'B' }
const EDITED = { '/docs/a': 'edited' }
const PASSWORD = 'open sesame'

async function startWithArchive(texts = {}, password = undefined) {
  const manager = await startFileManager(texts)
  await writeArchive(manager.nas, '/docs/box.zip', CONTENT, password)

  /** Types the passwords in turn, and cancels when they run out. */
  const extract = (askAboutClash = cancel, passwords = []) =>
    manager.files.extract(manager.serverId, ['/docs/box.zip'], {
      askAboutClash,
      askForPassword: async () => passwords.shift(),
    })
  return { ...manager, extract }
}

describe('a zip', () => {
  test.each([
    ['/docs/report.txt', '/docs/report.txt', '/docs/report.zip'],
    ['/docs/v1.2', '/docs/v1.2/a', '/docs/v1.2.zip'],
    ['/docs/old.zip', '/docs/old.zip', '/docs/old (2).zip'],
  ])('of %s gets a free name after it', async (item, file, zip) => {
    const { nas, files, serverId } = await startFileManager({ [file]: 'text' })

    await files.compress(serverId, [item])

    expect(nas.files.exists(zip)).toBe(true)
  })

  test('of an item with the longest name gets a name that still fits', async () => {
    const item = `/docs/${'文'.repeat(85)}`
    const { nas, files, serverId } = await startFileManager({ [item]: 'text' })

    await files.compress(serverId, [item])

    expect(nas.files.names('/docs')).toContain(`${'文'.repeat(83)}.zip`)
  })

  test('is made once after a double tap', async () => {
    const { nas, files, serverId } = await startFileManager(EDITED)
    const compress = () => files.compress(serverId, ['/docs/a'])

    await Promise.allSettled([compress(), compress()])

    expect(nas.callsTo('Compress', 'start')).toHaveLength(1)
  })
})

describe('extracting onto an edited file', () => {
  test.each([
    ['newFolder', { a: 'edited', 'box/a': 'A', 'box/b': 'B' }],
    ['skip', { a: 'edited', b: 'B' }],
    ['replace', CONTENT],
  ])('with the choice %s gives %j', async (choice, expected) => {
    const { nas, extract } = await startWithArchive(EDITED)

    await extract(answer(choice))

    expect(textsIn(nas, '/docs')).toEqual(expected)
  })

  test('writes nothing when the question is cancelled', async () => {
    const { nas, extract } = await startWithArchive(EDITED)

    await extract(cancel)

    expect(nas.files.names('/docs')).toEqual(['a', 'box.zip'])
  })

  test('says that files were kept after Skip', async () => {
    const { extract } = await startWithArchive(EDITED)

    expect(describeFinishedJob(await extract(answer('skip')))).toBe(
      'Extracted “box.zip” to “docs”. Any files that were already there were kept.',
    )
  })

  test('never deletes a temporary folder that is not empty', async () => {
    const { nas, extract } = await startWithArchive(EDITED)
    const move = nas.inject({ api: 'CopyMove', method: 'start' }, { kind: 'holdRequest' })
    const extracting = extract(answer('replace'))
    await move.reached

    const temporary = nas.files.names('/docs').find((name) => name.startsWith('.farbay-'))
    nas.files.write(`/docs/${temporary}/notes`, 'added meanwhile')
    move.release()
    await extracting

    expect(textsIn(nas, '/docs')).toEqual({
      ...CONTENT,
      'box (extracted)/notes': 'added meanwhile',
    })
  })

  test('leaves no temporary folder after Replace', async () => {
    const { nas, extract } = await startWithArchive(EDITED)

    await extract(answer('replace'))

    expect(nas.files.names('/docs')).toEqual(['a', 'b', 'box.zip'])
  })
})

describe('a protected archive', () => {
  test.each([
    ['at the end of the job', false],
    ['at its start', true],
  ])('comes out whole after a wrong password that is refused %s', async (_, checksFirst) => {
    const { nas, extract } = await startWithArchive({}, PASSWORD)
    nas.switches.checksArchivePasswordFirst = checksFirst

    await extract(cancel, ['wrong', PASSWORD])

    expect(textsIn(nas, '/docs')).toEqual(CONTENT)
  })

  test('is not tried without a password when even its list needs one', async () => {
    const { nas, extract } = await startWithArchive({}, PASSWORD)
    nas.inject({ api: 'Extract', method: 'list' }, { kind: 'error', code: 1403 })

    await extract(cancel, [PASSWORD])

    expect(nas.callsTo('Extract', 'start').map(({ params }) => params.password)).toEqual([PASSWORD])
  })

  test('fails when no password is given', async () => {
    const { extract } = await startWithArchive({}, PASSWORD)

    expect(describeFinishedJob(await extract())).toMatch(/^Could not extract “box.zip”.*password/)
  })

  test('leaves nothing behind when no password is given', async () => {
    const { nas, extract } = await startWithArchive({}, PASSWORD)

    await extract()

    expect(nas.files.names('/docs')).toEqual(['box.zip'])
  })

  test('leaves nothing behind when the app is closed at the question', async () => {
    const { nas, files, serverId, restart } = await startWithArchive({}, PASSWORD)
    await new Promise((onAsked) => {
      const askForPassword = () => new Promise(() => onAsked())
      abandon(files.extract(serverId, ['/docs/box.zip'], { askForPassword }))
    })

    expect(await restart()).toBe('Could not extract “box.zip”. The archive needs its password.')
    expect(nas.files.names('/docs')).toEqual(['box.zip'])
  })

  test('replaces nothing without the right password', async () => {
    const { nas, extract } = await startWithArchive(EDITED, PASSWORD)

    await extract(answer('replace'), ['wrong'])

    expect(nas.files.readText('/docs/a')).toBe('edited')
  })

  test('adds whole files after Skip', async () => {
    const { nas, extract } = await startWithArchive(EDITED, PASSWORD)

    await extract(answer('skip'), [PASSWORD])

    expect(textsIn(nas, '/docs')).toEqual({ a: 'edited', b: 'B' })
  })

  test('leaves no failed try in the list of jobs', async () => {
    const { files, extract } = await startWithArchive({}, PASSWORD)

    await extract(cancel, ['wrong', PASSWORD])

    expect(files.jobs.getState().jobs).toEqual([])
  })

  test('has its password in no URL, storage or state', async () => {
    const { nas, phone, files, extract } = await startWithArchive({}, 'MARKER')
    const states = []
    files.jobs.subscribe((state) => states.push(state))

    await extract(cancel, ['MARKER'])

    const urls = nas.requests.map(({ url }) => url)
    const kept = [urls, states, phone.storage.writes, phone.keychain.writes]
    expect(JSON.stringify(kept)).not.toContain('MARKER')
  })
})

test('a file that is no archive says so', async () => {
  const { nas, extract } = await startWithArchive()
  nas.files.write('/docs/box.zip', 'plain text')

  expect(describeFinishedJob(await extract())).toMatch(/^Could not extract.*not an archive/)
})

test('an extraction whose last status is lost is not called done', async () => {
  const { nas, extract } = await startWithArchive({}, PASSWORD)
  nas.switches.losesFinalStatus = true

  expect(describeFinishedJob(await extract())).toMatch(/not confirmed/)
})
