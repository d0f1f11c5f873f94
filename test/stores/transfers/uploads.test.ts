import { range } from 'es-toolkit'

import { describeStatus } from '@/lib/transfers/describeTransfer'
import { SCRATCH_FOLDER, WORKING_FOLDERS } from '@/lib/transfers/localPaths'

import { answering, restart, startTransfers } from './startTransfers'
import type { Fault } from '../../../dev/nas/faults'
import { eventually } from '../../support/eventually'
import { UPLOAD } from '../../support/transferFaults'

describe('uploads', () => {
  test('arrive under their real names', async () => {
    const app = await startTransfers()
    const files = { 'a b.txt': 'one', 'é 中 [1] #%.mkv': 'two', 2024: '' }
    await app.upload(files)
    await app.settled()
    expect(app.onNas()).toEqual(files)
  })

  test('have their names checked in one request', async () => {
    const app = await startTransfers()
    await app.upload({ a: '', b: '', c: '' })
    await app.settled()
    expect(app.nas.callsTo('FileStation.List')).toHaveLength(1)
  })

  test('leave no copy on the phone', async () => {
    const app = await startTransfers()
    app.nas.files.write('/docs/skipped', 'old')
    await app.upload({ first: 'new', second: 'new', skipped: 'new' }, 'skip')
    const { namesIn } = app.phone.services.localFiles
    await eventually(() => expect([SCRATCH_FOLDER, WORKING_FOLDERS].flatMap(namesIn)).toEqual([]))
  })

  test.each(['lent.txt', 'lent "1".txt'])(
    "leave another app's document %s where it is",
    async (name) => {
      const app = await startTransfers()
      const uri = `content://documents/${name}`
      app.phone.files.write(uri, 'text')
      await app.transfers.upload(app.docs, [{ uri, name, size: 4, mtime: 0 }], answering())
      expect([await app.settled(), app.phone.files.read(uri).toString()]).toEqual([
        ['done'],
        'text',
      ])
    },
  )

  test('have their folder listed again', async () => {
    const app = await startTransfers()
    const changed = new Promise((resolve) => app.core.folderChanges.subscribe(resolve))
    await app.upload({ a: '' })
    expect(await changed).toEqual(app.docs)
  })

  test.each<[string, Fault]>([
    ['disk is full', { kind: 'error', code: 416 }],
    ['quota', { kind: 'error', code: 415 }],
    ['HTTP 413', { kind: 'html', status: 413 }],
  ])('go on after one has failed with “%s”', async (cause, fault) => {
    const app = await startTransfers()
    app.nas.inject({ ...UPLOAD, when: ({ parts }) => parts.at(-1)?.filename === 'big' }, fault)
    await app.upload({ big: '', small: '' })
    await app.settled()
    expect(app.transfers.all().map(describeStatus)).toEqual([
      expect.stringContaining(cause),
      expect.stringContaining('Uploaded'),
    ])
  })

  test('end with a word on how they went', async () => {
    const app = await startTransfers()
    app.nas.space.quotaLeftBytes = 5
    await app.upload({ a: '1', b: '2', big: 'too much' })
    await app.settled()
    expect(app.core.toasts.store.getState().current?.message).toBe(
      'Uploaded 2 items · “big” failed. See Transfers.',
    )
  })
})

describe('an upload that gets no answer', () => {
  test.each(['dropAfter', 'cutBody'] as const)(
    'is not sent again if it arrived (%s)',
    async (kind) => {
      const app = await startTransfers()
      app.nas.inject(UPLOAD, { kind })
      await app.upload({ 'a.txt': 'new' })
      expect([await app.settled(), app.nas.callsTo('FileStation.Upload').length]).toEqual([
        ['done'],
        1,
      ])
    },
  )

  test('is sent again if it did not arrive', async () => {
    const app = await startTransfers()
    app.nas.inject(UPLOAD, { kind: 'html', status: 502 })
    await app.upload({ 'a.txt': 'new' })
    await app.settled()
    expect(app.onNas()).toEqual({ 'a.txt': 'new' })
  })

  test('is not called done because another file of that name and size has appeared', async () => {
    const app = await startTransfers()
    const dropped = app.nas.inject(UPLOAD, { kind: 'dropBefore' })
    await app.upload({ 'a.txt': 'new' })
    await dropped.reached
    app.nas.files.write('/docs/a.txt', 'odd')
    expect(await app.settled()).toEqual(['failed'])
  })

  test('fails in the end if the server answers everything else', async () => {
    const app = await startTransfers()
    app.nas.inject(UPLOAD, { kind: 'dropBefore' }, Infinity)
    await app.upload({ 'a.txt': 'new' })
    expect(await app.settled()).toEqual(['failed'])
  })

  test('turns out done if it was cancelled after its last byte', async () => {
    const app = await startTransfers()
    const held = app.nas.inject(UPLOAD, { kind: 'holdReply' })
    const ids = await app.upload({ 'a.txt': 'new' })
    await held.reached
    await app.transfers.cancel(ids)
    await eventually(() => expect(app.states()).toEqual(['done']))
  })
})

describe('when the app is killed during 20 uploads', () => {
  const FILES = Object.fromEntries(range(20).map((index) => [`${index}.txt`, `text ${index}`]))

  async function startAndStall() {
    const app = await startTransfers()
    app.nas.inject(UPLOAD, { kind: 'holdReply' }, 4)
    await app.upload(FILES)
    await eventually(() => expect(app.nas.files.names('/docs')).toHaveLength(4))
    return app
  }

  test('the next launch finishes them', async () => {
    const app = await restart(await startAndStall())
    expect([await app.settled(), app.onNas()]).toEqual([Array(20).fill('done'), FILES])
  })

  test('none is sent twice', async () => {
    const app = await restart(await startAndStall())
    await app.settled()
    expect(app.nas.callsTo('FileStation.Upload')).toHaveLength(20)
  })

  test('those whose copies the system has removed fail with that cause', async () => {
    const killed = await startAndStall()
    killed.phone.services.localFiles.remove(WORKING_FOLDERS)
    const app = await restart(killed)
    await app.settled()
    const errors = app.transfers.all().flatMap(({ error }) => error ?? [])
    expect(errors).toEqual(Array(16).fill('sourceUnreadable'))
  })
})
