import { restart, startTransfers } from './startTransfers'
import { eventually } from '../../support/eventually'
import { DOWNLOAD, UPLOAD } from '../../support/transferFaults'

const MOBILE_LIMIT = 500 * 1024 * 1024
const CONTENT = '0123456789'.repeat(100)

type App = Awaited<ReturnType<typeof startTransfers>>

const pauseReasonsOf = ({ transfers }: App) => transfers.all().map(transfers.gate.pauseReasonOf)

async function downloadHalf() {
  const app = await startTransfers()
  app.nas.files.write('/docs/a.txt', CONTENT, { modifiedMs: Date.UTC(2020, 0, 1) })
  app.nas.inject(DOWNLOAD, { kind: 'holdReply', afterBytes: 500 })
  await app.download('/docs/a.txt')
  await eventually(() => expect(app.transfers.all()).toMatchObject([{ bytesDone: 500 }]))
  return app
}

async function uploadWithWifiOnly() {
  const app = await startTransfers()
  app.transfers.gate.setWifiOnly(true)
  app.phone.setNetworkKind('mobile')
  await app.upload({ 'a.txt': 'new' })
  return app
}

/** The listing gives that size, and the file itself is small. */
async function downloadOnMobileData(sizes: Record<string, number>) {
  const app = await startTransfers()
  app.phone.setNetworkKind('mobile')
  const entries = Object.entries(sizes).map(([name, size]) => {
    app.nas.files.write(`/docs/${name}`, name)
    return { path: `/docs/${name}`, name, size, isDir: false, mtime: 0, ext: 'iso' }
  })
  await app.transfers.download(app.serverId, entries)
  return app
}

describe('Pause all', () => {
  test('puts a running download back in the queue', async () => {
    const app = await downloadHalf()
    app.transfers.gate.setPaused(true)
    await eventually(() => expect(app.phone.files.state.isKeptAwake).toBe(false))
    expect(app.states()).toEqual(['queued'])
  })

  test('is ended by Resume all, and the file arrives whole', async () => {
    const app = await downloadHalf()
    app.transfers.gate.setPaused(true)
    app.transfers.gate.setPaused(false)
    await app.settled()
    expect(app.phone.files.readDownloaded('a.txt').toString()).toBe(CONTENT)
  })

  test('lets an upload finish that has sent its last byte', async () => {
    const app = await startTransfers()
    const { reached, release } = app.nas.inject(UPLOAD, { kind: 'holdReply' })
    await app.upload({ 'a.txt': 'new' })
    await reached
    app.transfers.gate.setPaused(true)
    release()
    expect(await app.settled()).toEqual(['done'])
  })

  test('outlasts a restart', async () => {
    const app = await downloadHalf()
    app.transfers.gate.setPaused(true)
    await eventually(() => expect(app.phone.files.state.isKeptAwake).toBe(false))
    const restarted = await restart(app)
    expect(pauseReasonsOf(restarted)).toEqual(['paused'])
  })

  test('does not hold a new transfer once the paused ones are cancelled', async () => {
    const app = await downloadHalf()
    app.transfers.gate.setPaused(true)
    await app.transfers.cancel(app.transfers.all().map(({ id }) => id))
    await app.upload({ 'b.txt': 'new' })
    expect(await app.settled()).toEqual(['cancelled', 'done'])
  })
})

describe('Wi-Fi only', () => {
  test('holds a transfer on mobile data', async () => {
    const app = await uploadWithWifiOnly()
    expect(app.transfers.all()).toMatchObject([{ state: 'queued', wasStarted: false }])
  })

  test('still holds it after a restart', async () => {
    expect(pauseReasonsOf(await restart(await uploadWithWifiOnly()))).toEqual(['noWifi'])
  })

  test('lets it go once there is Wi-Fi', async () => {
    const app = await uploadWithWifiOnly()
    app.phone.setNetworkKind('wifi')
    expect(await app.settled()).toEqual(['done'])
  })

  test('stops a running transfer when the phone leaves Wi-Fi', async () => {
    const app = await downloadHalf()
    app.transfers.gate.setWifiOnly(true)
    app.phone.setNetworkKind('mobile')
    expect(app.states()).toEqual(['queued'])
  })

  test('is lifted by Transfer anyway for those transfers alone', async () => {
    const app = await uploadWithWifiOnly()
    app.transfers.gate.allowAnyNetwork(app.transfers.all())
    await app.upload({ 'b.txt': 'later' })
    await eventually(() => expect(app.states()).toEqual(['done', 'queued']))
  })
})

describe('on mobile data', () => {
  test('a transfer over 500 MiB waits, and one of 500 MiB passes it', async () => {
    const app = await downloadOnMobileData({ 'a.iso': MOBILE_LIMIT + 1, 'b.iso': MOBILE_LIMIT })
    await eventually(() => expect(app.states()).toEqual(['queued', 'done']))
  })

  test('a zip waits once its folder proves that large', async () => {
    const app = await startTransfers()
    app.phone.setNetworkKind('mobile')
    app.nas.files.write('/docs/films/a.mkv', 'film')
    const data = { finished: true, num_dir: 0, num_file: 1, total_size: MOBILE_LIMIT + 1 }
    app.nas.inject({ api: 'DirSize', method: 'status' }, { kind: 'data', data })
    app.nas.inject(DOWNLOAD, { kind: 'holdReply' })

    await app.download('/docs/films')

    await eventually(() => expect(pauseReasonsOf(app)).toEqual(['overMobileLimit']))
  })

  test('it runs once the user agrees', async () => {
    const app = await downloadOnMobileData({ 'a.iso': MOBILE_LIMIT + 1 })
    app.transfers.gate.allowAnyNetwork(app.transfers.gate.takeUnasked())
    expect(await app.settled()).toEqual(['done'])
  })

  test('it is asked about once, however often the signal comes and goes', async () => {
    const app = await downloadOnMobileData({ 'a.iso': MOBILE_LIMIT + 1 })
    expect(app.transfers.gate.takeUnasked()).toHaveLength(1)
    app.phone.setNetworkKind('other')
    app.phone.setNetworkKind('mobile')
    expect(app.transfers.gate.takeUnasked()).toEqual([])
  })
})
