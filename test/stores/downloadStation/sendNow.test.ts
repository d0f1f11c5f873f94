import { LINK, LIST, startDownloads } from '../../support/downloadStation'

test('Send now leaves a waiting link queued while Download Station is unavailable', async () => {
  const { nas, phone, outbox, place } = await startDownloads()
  phone.setOnline(false)
  await outbox.send(place, [LINK])
  nas.inject(LIST, { kind: 'html', status: 502 }, Infinity)
  // No event tells of the network, so the outbox does not get there first.
  phone.state.isOnline = true

  const { results } = await outbox.resend(outbox.store.getState().entries[0].id, place)

  expect(results).toMatchObject([
    { outcome: 'queued', reason: expect.stringMatching(/unavailable/) },
  ])
})
