import { answering, restart, startTransfers } from './startTransfers'
import { UPLOAD } from '../../support/transferFaults'

describe('a file that is picked while the NAS is silent', () => {
  async function pickInSilence() {
    const app = await startTransfers()
    const { reached, release } = app.nas.inject({ method: 'getinfo' }, { kind: 'holdReply' })
    const picking = Promise.allSettled([app.upload({ 'a.txt': 'text' })])
    await reached
    return { ...app, release, picking }
  }

  test('is in the list at once', async () => {
    expect((await pickInSilence()).statuses()).toEqual(['Checking the name · 4 B'])
  })

  test('survives a restart', async () => {
    const app = await restart(await pickInSilence())
    await app.settled()
    expect(app.onNas()).toEqual({ 'a.txt': 'text' })
  })

  test('stays cancelled when the NAS answers after all', async () => {
    const app = await pickInSilence()
    await app.transfers.cancel(app.transfers.all().map(({ id }) => id))
    app.release()
    await app.picking
    expect(app.statuses()).toEqual(['Cancelled'])
  })
})

describe('a file that is picked again while it is on its way', () => {
  async function startUploading() {
    const app = await startTransfers()
    const { reached, release } = app.nas.inject(UPLOAD, { kind: 'holdRequest' })
    await app.upload({ 'a.txt': 'text' })
    await reached
    return { ...app, release }
  }

  test.each(['a.txt', 'A.TXT'])('is asked about as %s, with Skip first', async (name) => {
    const { transfers, docs, phone } = await startUploading()
    const ask = jest.fn(answering('skip'))
    await transfers.upload(docs, [phone.files.picked(name, 'text')], ask)
    expect(ask.mock.calls).toMatchObject([[{ isOnItsWay: true, choices: ['skip', 'keepBoth'] }]])
  })

  test('is not sent if the app ends during the question', async () => {
    const before = await startUploading()
    await new Promise((onAsked) => {
      const picked = before.phone.files.picked('a.txt', 'text')
      void before.transfers.upload(before.docs, [picked], () => new Promise(onAsked))
    })

    const app = await restart(before)
    await app.settled()

    expect(app.statuses()).toEqual(['Uploaded · 4 B', expect.stringMatching(/already on its way/)])
  })

  test.each([
    ['skip', ['a.txt']],
    ['keepBoth', ['a (2).txt', 'a.txt']],
  ] as const)('follows the choice %s', async (choice, names) => {
    const app = await startUploading()
    await app.upload({ 'a.txt': 'text' }, choice)
    app.release()
    await app.settled()
    expect(app.nas.files.names('/docs').sort()).toEqual(names)
  })
})

test('a name with a colon arrives with an underscore', async () => {
  const app = await startTransfers()
  await app.upload({ 'scan 10:42.jpg': 'scan' })
  await app.settled()
  expect(app.onNas()).toEqual({ 'scan 10_42.jpg': 'scan' })
})

test("another app's document arrives under a number with Keep both", async () => {
  const app = await startTransfers()
  const uri = 'content://documents/a.txt'
  app.nas.files.write('/docs/a.txt', 'old')
  app.phone.files.write(uri, 'lent')
  await app.transfers.upload(
    app.docs,
    [{ uri, name: 'a.txt', size: 4, mtime: 0 }],
    answering('keepBoth'),
  )
  await app.settled()
  expect(app.onNas()).toEqual({ 'a.txt': 'old', 'a (2).txt': 'lent' })
})

test("another app's document needs no room on the phone", async () => {
  const app = await startTransfers()
  const uri = 'content://documents/a.txt'
  app.phone.files.write(uri, 'lent')
  app.phone.files.state.freeBytes = 0
  await app.transfers.upload(app.docs, [{ uri, name: 'a.txt', size: 4, mtime: 0 }], answering())
  expect(await app.settled()).toEqual(['done'])
})
