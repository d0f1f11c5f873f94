import { restart, startTransfers } from './startTransfers'
import { fileEntries } from '../../support/fileEntries'

const LENGTH_KEY = 'transfers.changes'
const SECOND_ENTRY_KEY = 'transfers.changes.1'
const DAMAGED_TEXT = '{"version":1,"da'

/** Of five queued downloads, the first three are cancelled, each in a log entry of its own. */
async function logThreeCancels() {
  const app = await startTransfers()
  app.phone.setOnline(false)
  const rows = await app.transfers.download(app.serverId, fileEntries(5))
  for (const { id } of rows.slice(0, 3)) await app.transfers.cancel([id])
  return app
}

async function restartWithDamageAt(key: string) {
  const before = await logThreeCancels()
  before.phone.storage.items.set(key, DAMAGED_TEXT)
  return restart(before)
}

async function cancelLastTwo({ transfers }: Awaited<ReturnType<typeof restart>>) {
  for (const { id } of transfers.all().slice(-2)) await transfers.cancel([id])
}

describe('a damaged log of changes', () => {
  test('keeps the entries that can be read', async () => {
    const app = await restartWithDamageAt(SECOND_ENTRY_KEY)
    expect(app.states()).toEqual(['cancelled', 'queued', 'cancelled', 'queued', 'queued'])
  })

  test('is reported', async () => {
    const { core } = await restartWithDamageAt(SECOND_ENTRY_KEY)
    expect(core.toasts.store.getState().current?.message).toContain('could not be read')
  })

  test('is not reported again at the next launch', async () => {
    const app = await restartWithDamageAt(SECOND_ENTRY_KEY)
    await cancelLastTwo(app)
    const { core } = await restart(app)
    expect(core.toasts.store.getState().current).toBeNull()
  })

  test('loses no change that is made afterwards', async () => {
    const app = await restartWithDamageAt(SECOND_ENTRY_KEY)
    await cancelLastTwo(app)
    expect((await restart(app)).states()).toEqual(app.states())
  })

  test.each([LENGTH_KEY, SECOND_ENTRY_KEY])('is not written over at %s', async (key) => {
    const app = await restartWithDamageAt(key)
    await cancelLastTwo(app)
    await app.upload({ 'a.txt': '' })
    expect(app.phone.storage.items.get(key)).toBe(DAMAGED_TEXT)
  })
})

test('a log entry that storage fails to hand over is not written over', async () => {
  const before = await logThreeCancels()
  const { storage } = before.phone
  const { getItem } = storage
  const text = await getItem(SECOND_ENTRY_KEY)
  storage.getItem = (key) =>
    key === SECOND_ENTRY_KEY ? Promise.reject(new Error('Not available')) : getItem(key)

  await cancelLastTwo(await restart(before))

  expect(storage.items.get(SECOND_ENTRY_KEY)).toBe(text)
})
