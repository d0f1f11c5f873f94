import { answering, restart, startTransfers } from './startTransfers'

const BOTH_KEPT = { a: 'old', b: 'old', 'a (2)': 'new a', 'b (2)': 'new b' }

/** Uploads that are queued offline meet their taken names only later. */
async function failOnTakenNames() {
  const app = await startTransfers()
  app.nas.files.write('/docs/a', 'old')
  app.nas.files.write('/docs/b', 'old')
  app.phone.setOnline(false)
  const ids = await app.upload({ a: 'new a', b: 'new b' })
  app.phone.setOnline(true)
  await app.settled()
  return { ...app, ids }
}

describe('Retry of uploads whose names are taken', () => {
  test('asks one question that can apply to all', async () => {
    const app = await failOnTakenNames()
    const ask = jest.fn(answering('keepBoth'))
    await app.transfers.retry(app.ids, ask)
    expect(ask.mock.calls).toMatchObject([[{ othersLeft: 1 }]])
  })

  test('takes a second row while the first is being decided', async () => {
    const app = await failOnTakenNames()
    await Promise.all(app.ids.map((id) => app.retry([id], 'keepBoth')))
    await app.settled()
    expect(app.onNas()).toEqual(BOTH_KEPT)
  })

  test('sends each file once after a double tap', async () => {
    const app = await failOnTakenNames()
    await Promise.all([app.retry(app.ids, 'keepBoth'), app.retry(app.ids, 'keepBoth')])
    await app.settled()
    expect(app.onNas()).toEqual(BOTH_KEPT)
  })

  test('leaves them failed if the question is cancelled', async () => {
    const app = await failOnTakenNames()
    await app.retry(app.ids)
    expect(app.transfers.all()).toMatchObject(
      Array(2).fill({ state: 'failed', error: 'uploadNameTaken' }),
    )
  })

  test('takes those that are skipped off the list', async () => {
    const app = await failOnTakenNames()
    await app.retry(app.ids, 'skip')
    expect(app.transfers.all()).toEqual([])
  })

  test('keeps the waiting copies while storage is full', async () => {
    const full = await failOnTakenNames()
    full.phone.storage.failsToWrite = true
    await Promise.allSettled([full.retry(full.ids, 'keepBoth')])
    await full.waitsForServer()
    full.core.lifecycle.stop()
    full.phone.storage.failsToWrite = false

    const app = await restart(full)
    await app.settled()
    await app.retry(full.ids, 'keepBoth')
    await app.settled()
    expect(app.onNas()).toEqual(BOTH_KEPT)
  })
})
