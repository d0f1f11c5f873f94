import { restart, startTransfers } from './startTransfers'
import type { Fault } from '../../../dev/nas/faults'
import { eventually } from '../../support/eventually'
import { UPLOAD } from '../../support/transferFaults'

async function uploadUntil(fault: Fault) {
  const app = await startTransfers()
  const { reached, release } = app.nas.inject(UPLOAD, fault)
  const ids = await app.upload({ 'a.txt': 'new' })
  await reached
  return { ...app, ids, release }
}

async function cancelOfflineAfter(fault: Fault) {
  const app = await uploadUntil(fault)
  app.phone.setOnline(false)
  await app.waitsForServer()
  await app.transfers.cancel(app.ids)
  return app
}

describe('an upload that is cancelled after its last byte', () => {
  test('turns out done if the NAS stores it only later', async () => {
    const app = await uploadUntil({ kind: 'holdRequest' })
    const firstLook = app.nas.inject({ method: 'getinfo' }, { kind: 'delay', delayMs: 0 })
    await app.transfers.cancel(app.ids)
    await firstLook.reached
    app.release()
    await eventually(() => expect(app.states()).toEqual(['done']))
  })

  test('does not read as cancelled while the NAS cannot be asked', async () => {
    const app = await cancelOfflineAfter({ kind: 'holdReply' })
    expect(app.statuses()).toEqual(['Checking whether it had already arrived'])
  })

  test.each([
    ['holdReply', 'Uploaded · 3 B'],
    ['holdRequest', 'Cancelled'],
  ] as const)('learns the truth after a restart (%s)', async (kind, status) => {
    const app = await restart(await cancelOfflineAfter({ kind }))
    app.phone.setOnline(true)
    await eventually(() => expect(app.statuses()).toEqual([status]))
  })
})
