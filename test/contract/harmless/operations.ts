import { delay } from 'es-toolkit'

import type { Scratch } from './scratch'
import { runJob } from '../../support/jobs'

export function operationTests(scratch: Scratch) {
  const at = (path: string) => `${scratch.folder}/${path}`

  async function namesIn(folder: string) {
    const entries = await scratch.client.list(folder)
    return entries.map((entry) => entry.name)
  }

  beforeEach(async () => {
    await scratch.client.ensureFolder(at('box/inner'))
    await scratch.client.createFolder(scratch.folder, 'target')
  })

  test('a new folder can be named like a number', async () => {
    await scratch.client.createFolder(at('target'), '2031')

    expect(await namesIn(at('target'))).toEqual(['2031'])
  })

  test('a new folder cannot take a name that is in use', async () => {
    await expect(scratch.client.createFolder(scratch.folder, 'box')).rejects.toThrow(
      'Already exists',
    )
  })

  test('a rename can change only the letter case', async () => {
    await scratch.client.rename(at('box'), 'Box')

    expect(await namesIn(scratch.folder)).toEqual(['Box', 'target'])
  })

  test('a rename cannot take a name that is in use', async () => {
    await expect(scratch.client.rename(at('box'), 'target')).rejects.toThrow('Already exists')
  })

  test.each(['copy', 'move'])('a %s includes the contents of a folder', async (kind) => {
    await runJob(scratch.client, kind, [at('box')], { destination: at('target') })

    expect(await namesIn(at('target/box'))).toEqual(['inner'])
  })

  test.each([
    ['copy', ['box', 'target']],
    ['move', ['target']],
  ])('a %s leaves %j behind', async (kind, names) => {
    await runJob(scratch.client, kind, [at('box')], { destination: at('target') })

    expect(await namesIn(scratch.folder)).toEqual(names)
  })

  test('a delete removes a folder with its content', async () => {
    await runJob(scratch.client, 'delete', [at('box')])

    expect(await namesIn(scratch.folder)).toEqual(['target'])
  })

  test('a delete of nothing does not pass for done', async () => {
    expect(await runJob(scratch.client, 'delete', [at('missing')])).toMatchObject({
      state: 'failed',
    })
  })

  test('the end of a job can be read only once', async () => {
    const { id } = await runJob(scratch.client, 'delete', [at('box')])

    expect(await scratch.client.jobStatus(id)).toMatchObject({ state: 'unknown' })
  })

  test('a job can be found by what it works on', async () => {
    const job = ['copy', [at('box')], { destination: at('target') }]
    const id = await scratch.client.startJob(...job)

    expect(await scratch.client.findJobs(...job)).toEqual([id])
  })

  test('a zip of several items contains them all', async () => {
    await runJob(scratch.client, 'compress', [at('box'), at('target')])

    expect(await scratch.client.listArchive(at('box.zip'))).toEqual(['box', 'target'])
  })

  test('a zip can be extracted into another folder', async () => {
    await runJob(scratch.client, 'compress', [at('box')])

    await runJob(scratch.client, 'extract', [at('box.zip')], { destination: at('target') })

    expect(await namesIn(at('target/box'))).toEqual(['inner'])
  })

  test('a copy onto a name that is in use says that it skipped', async () => {
    const copyZip = () =>
      runJob(scratch.client, 'copy', [at('box.zip')], { destination: at('target') })
    await runJob(scratch.client, 'compress', [at('box')])
    await copyZip()

    expect(await copyZip()).toMatchObject({ skippedSome: true })
  })

  test('an item has an owner and a date of creation', async () => {
    expect(await scratch.client.readDetails(at('box'))).toEqual({
      owner: expect.any(String),
      createdAt: expect.any(Number),
    })
  })

  test('the contents of a folder can be counted', async () => {
    const size = await scratch.client.measureFolder(scratch.folder, () => delay(50))

    expect(size).toMatchObject({ files: 0, folders: 3 })
  })
}
