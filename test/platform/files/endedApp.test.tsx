import { pickDocument, startOnAdapters } from './startOnAdapters'
import { answering, restart } from '../../stores/transfers/startTransfers'
import { eventually } from '../../support/eventually'
import { UPLOAD } from '../../support/transferFaults'

test('an upload that the system finishes for an ended app is not doubled by the next launch', async () => {
  const app = await startOnAdapters()
  const { picked } = await pickDocument('a.txt', 'text')
  const sent = (count: number) =>
    eventually(() => expect(app.nas.callsTo(UPLOAD.api)).toHaveLength(count))
  app.nas.inject(UPLOAD, { kind: 'holdRequest' })
  await app.transfers.upload(app.docs, [picked], answering())
  await sent(1)
  const second = app.nas.inject(UPLOAD, { kind: 'holdRequest' })
  const relaunched = await restart(app)
  await sent(2)

  app.nas.files.write('/docs/a.txt', 'text', { modifiedMs: picked.mtime })
  second.release()

  expect(await relaunched.settled()).toEqual(['done'])
  expect(relaunched.onNas()).toEqual({ 'a.txt': 'text' })
})
