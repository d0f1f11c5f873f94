import { answering, startTransfers } from './startTransfers'
import { eventually } from '../../support/eventually'
import { UPLOAD } from '../../support/transferFaults'

async function startWithOldFile(name = 'a.txt') {
  const app = await startTransfers()
  app.nas.files.write(`/docs/${name}`, 'old')
  return app
}

describe('an upload whose name is taken', () => {
  test.each([
    ['keepBoth', { 'a.txt': 'old', 'a (2).txt': 'new', 'b.txt': 'other' }],
    ['skip', { 'a.txt': 'old', 'b.txt': 'other' }],
    ['replace', { 'a.txt': 'new', 'b.txt': 'other' }],
    [undefined, { 'a.txt': 'old' }],
  ] as const)('follows the choice %s', async (choice, expected) => {
    const app = await startWithOldFile()
    await app.upload({ 'a.txt': 'new', 'b.txt': 'other' }, choice)
    await app.settled()
    await eventually(() => expect(app.onNas()).toEqual(expected))
  })

  test('gets a number that is free on the NAS and in its own batch', async () => {
    const app = await startWithOldFile()
    app.nas.files.write('/docs/a (2).txt', 'older')
    await app.upload({ 'a.txt': 'new', 'a (3).txt': 'other' }, 'keepBoth')
    await app.settled()
    expect(app.onNas()).toMatchObject({ 'a (3).txt': 'other', 'a (4).txt': 'new' })
  })

  test('replaces a file whose accent is spelt in the other way', async () => {
    const decomposed = 'é.txt'.normalize('NFD')
    const app = await startWithOldFile(decomposed)
    await app.upload({ ['é.txt'.normalize('NFC')]: 'new' }, 'replace')
    await eventually(() => expect(app.onNas()).toEqual({ [decomposed]: 'new' }))
  })

  test('is not offered Replace when a folder has the name', async () => {
    const app = await startTransfers()
    app.nas.files.makeFolder('/docs/box')
    const ask = jest.fn(answering('skip'))
    await app.transfers.upload(app.docs, [app.phone.files.picked('box')], ask)
    expect(ask).toHaveBeenCalledWith(expect.objectContaining({ choices: ['keepBoth', 'skip'] }))
  })

  test('can be decided on later if it was queued offline', async () => {
    const app = await startWithOldFile()
    app.phone.setOnline(false)
    const [id] = await app.upload({ 'a.txt': 'new' })
    app.phone.setOnline(true)
    await app.settled()

    await app.transfers.retry([id], answering('keepBoth'))
    await app.settled()
    expect(app.onNas()).toEqual({ 'a.txt': 'old', 'a (2).txt': 'new' })
  })
})

describe('two uploads of the same name', () => {
  const BOTH = { 'IMG_1.jpg': 'first', 'IMG_1 (2).jpg': 'second' }

  test('both arrive from one batch', async () => {
    const app = await startTransfers()
    const files = ['first', 'second'].map((text) => app.phone.files.picked('IMG_1.jpg', text))
    await app.transfers.upload(app.docs, files, answering())
    await app.settled()
    expect(app.onNas()).toEqual(BOTH)
  })

  test('both arrive from two batches at once', async () => {
    const app = await startTransfers()
    const held = app.nas.inject(UPLOAD, { kind: 'holdRequest' })
    await Promise.all([app.upload({ 'IMG_1.jpg': 'first' }), app.upload({ 'IMG_1.jpg': 'second' })])
    held.release()
    await app.settled()
    expect(app.onNas()).toEqual(BOTH)
  })
})
