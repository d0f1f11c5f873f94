import type { BackgroundNotice } from '@/types/device'

import { startTransfers } from './startTransfers'
import { eventually } from '../../support/eventually'
import { createTestPhone } from '../../support/testPhone'
import { DOWNLOAD } from '../../support/transferFaults'

/** An Android phone with a download that has stalled at half. */
async function downloadHalf({ isServiceRefused = false } = {}) {
  const service = { isRunning: false, notice: null as BackgroundNotice | null }
  const phone = createTestPhone({
    backgroundWork: {
      isRunning: () => service.isRunning,
      async start() {
        if (isServiceRefused) throw new Error('Not allowed')
        service.isRunning = true
      },
      show: async (notice) => void (service.notice = notice),
      stop: async () => void (service.isRunning = false),
    },
  })
  let skippedMs = 0
  phone.services.clock = { ...phone.services.clock, now: () => Date.now() + skippedMs }

  const app = await startTransfers(phone)
  app.nas.files.write('/docs/a.txt', 'x'.repeat(1000), { modifiedMs: Date.UTC(2020, 0, 1) })
  const { release } = app.nas.inject(DOWNLOAD, { kind: 'holdReply', afterBytes: 500 })
  await app.download('/docs/a.txt')
  await eventually(() => expect(app.transfers.all()).toMatchObject([{ bytesDone: 500 }]))
  expect(service.isRunning).toBe(!isServiceRefused)
  const skipMinutes = (minutes: number) => (skippedMs += minutes * 60_000)
  return { ...app, service, release, skipMinutes }
}

test("the service's notice shows how far the transfers are", async () => {
  const { service } = await downloadHalf()
  await eventually(() => expect(service.notice).toEqual({ text: '500 B of 1000 B', percent: 50 }))
})

test('in the background, a transfer goes on when its server is back', async () => {
  const app = await downloadHalf()
  app.phone.setActive(false)
  app.nas.setReachability('dropping')
  await app.waitsForServer()
  app.nas.setReachability('up')
  expect(await app.settled()).toEqual(['done'])
})

test('transfers run although Android refuses the service', async () => {
  const app = await downloadHalf({ isServiceRefused: true })
  app.release()
  expect(await app.settled()).toEqual(['done'])
})

describe('the service stops', () => {
  test('when the last transfer has ended', async () => {
    const { service, release } = await downloadHalf()
    release()
    await eventually(() => expect(service.isRunning).toBe(false))
  })

  test('at Pause all', async () => {
    const { service, transfers } = await downloadHalf()
    transfers.gate.setPaused(true)
    await eventually(() => expect(service.isRunning).toBe(false))
  })

  test('when the app is swiped away', async () => {
    const { service, core } = await downloadHalf()
    core.lifecycle.stop()
    await eventually(() => expect(service.isRunning).toBe(false))
  })

  test('after five minutes of waiting for a server', async () => {
    const app = await downloadHalf()
    app.phone.setActive(false)
    app.nas.setReachability('dropping')
    await app.waitsForServer()
    app.skipMinutes(5)
    await eventually(() => expect(app.service.isRunning).toBe(false))
  })

  test("before Android's six hours in the background are up", async () => {
    const app = await downloadHalf()
    app.phone.setActive(false)
    app.skipMinutes(5.5 * 60)
    await eventually(() => expect(app.service.isRunning).toBe(false))
  })
})
