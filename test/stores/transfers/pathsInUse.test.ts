import { restart, startTransfers } from './startTransfers'
import { eventually } from '../../support/eventually'
import { DOWNLOAD, UPLOAD } from '../../support/transferFaults'

const PLAN = '/docs/plan.txt'
const IN_USE = { errorCode: 'pathInUse' }

async function startWithPlan() {
  const app = await startTransfers()
  app.nas.files.write(PLAN, 'old')
  const useInJob = (path: string) =>
    app.core.pathGuard.claim('job', {
      serverId: app.serverId,
      kind: 'job',
      reads: [],
      changes: [path],
    })
  return { ...app, useInJob }
}

describe('while a file is being downloaded', () => {
  async function startDownloading() {
    const app = await startWithPlan()
    const { release } = app.nas.inject(DOWNLOAD, { kind: 'holdRequest' }, Infinity)
    await app.download(PLAN)
    return { ...app, release }
  }

  async function finishAfterRefusedReplace() {
    const app = await startDownloading()
    await Promise.allSettled([app.upload({ 'plan.txt': 'new text' }, 'replace')])
    app.release()
    await app.settled()
    return app
  }

  test('a Replace is refused, after a restart too', async () => {
    const app = await restart(await startDownloading())
    await expect(app.upload({ 'plan.txt': 'new' }, 'replace')).rejects.toMatchObject(IN_USE)
  })

  test('a refused Replace leaves the download its old text', async () => {
    const { phone } = await finishAfterRefusedReplace()
    expect(String(phone.files.readDownloaded('plan.txt'))).toBe('old')
  })

  test('a refused Replace can be retried afterwards', async () => {
    const app = await finishAfterRefusedReplace()
    await app.retry(app.transfers.all().map(({ id }) => id))
    await eventually(() => expect(app.onNas()).toEqual({ 'plan.txt': 'new text' }))
  })

  test('Keep both goes ahead', async () => {
    const app = await startDownloading()
    await app.upload({ 'plan.txt': 'new' }, 'keepBoth')
    await eventually(() =>
      expect(app.onNas()).toEqual({ 'plan.txt': 'old', 'plan (2).txt': 'new' }),
    )
  })
})

describe('while a job changes a folder', () => {
  test('an upload into it is refused', async () => {
    const app = await startWithPlan()
    app.useInJob('/docs')
    await expect(app.upload({ 'a.txt': '' })).rejects.toMatchObject(IN_USE)
  })

  test('a download from it is refused', async () => {
    const app = await startWithPlan()
    app.useInJob('/docs')
    await expect(app.download(PLAN)).rejects.toMatchObject(IN_USE)
  })

  test('Retry of an upload into it is refused', async () => {
    const app = await startWithPlan()
    app.nas.inject(UPLOAD, { kind: 'error', code: 401 })
    const ids = await app.upload({ 'a.txt': '' })
    await app.settled()
    app.useInJob('/docs')
    await expect(app.retry(ids)).rejects.toMatchObject(IN_USE)
  })

  test('Retry with Keep both is refused', async () => {
    const app = await startWithPlan()
    app.phone.setOnline(false)
    const ids = await app.upload({ 'plan.txt': 'new text' })
    app.phone.setOnline(true)
    await app.settled()
    app.useInJob('/docs')
    await expect(app.retry(ids, 'keepBoth')).rejects.toMatchObject(IN_USE)
  })
})

test('a refused download of several files holds none of them', async () => {
  const app = await startWithPlan()
  app.nas.files.write('/docs/other.txt', '')
  app.useInJob(PLAN)
  await Promise.allSettled([app.download('/docs/other.txt', PLAN)])
  expect(() => app.useInJob('/docs/other.txt')).not.toThrow()
})
