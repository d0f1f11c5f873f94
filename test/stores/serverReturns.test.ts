import { systemClock } from '@/lib/clock'
import { describeFinishedJob } from '@/lib/files/jobs/describeJob'

import { startTransfers } from './transfers/startTransfers'
import { LINK, linksOn } from '../support/downloadStation'
import { eventually } from '../support/eventually'
import { createTestPhone } from '../support/testPhone'

const FIRST_BACKOFF_MS = 2000
const HOUR_MS = 3_600_000

/** On this phone a backoff never runs out, so only an answer from the server can end it. */
async function startWithEndlessBackoff() {
  const wait = jest.fn((durationMs, signal) =>
    systemClock.wait(durationMs < FIRST_BACKOFF_MS ? durationMs / 50 : HOUR_MS, signal),
  )
  const app = await startTransfers(createTestPhone({ clock: { ...systemClock, wait } }))
  const client = app.core.connections.clientFor(app.serverId)
  app.nas.files.write('/docs/a.txt', 'A')

  return {
    ...app,
    client,
    dropRequests: (match = {}) => app.nas.inject(match, { kind: 'dropBefore' }, Infinity),

    /** Once the work waits, the server comes back and the user opens a folder on it. */
    async browseAfter(outage) {
      await eventually(() => expect(wait).toHaveBeenCalledWith(FIRST_BACKOFF_MS, expect.anything()))
      outage.release()
      await client.list('/video')
    },
  }
}

describe('as soon as any request to its server succeeds,', () => {
  test('a waiting transfer goes on', async () => {
    const app = await startWithEndlessBackoff()
    const entries = await app.client.list('/docs')
    const outage = app.dropRequests()
    await app.transfers.download(app.serverId, entries)

    await app.browseAfter(outage)

    expect(await app.settled()).toEqual(['done'])
  })

  test('a waiting job is followed to its end', async () => {
    const app = await startWithEndlessBackoff()
    const outage = app.dropRequests({ method: 'status' })
    const deleting = app.core.files.delete(app.serverId, ['/docs/a.txt'])

    await app.browseAfter(outage)

    expect(describeFinishedJob(await deleting)).toBe('Deleted “a.txt”')
  })

  test('a waiting link is sent', async () => {
    const app = await startWithEndlessBackoff()
    await app.client.listTasks()
    const outage = app.dropRequests()
    await app.core.downloadStation.outbox.send({ serverId: app.serverId, path: '/' }, [LINK])

    await app.browseAfter(outage)

    await eventually(() => expect(linksOn(app.nas)).toEqual([LINK]))
  })
})
