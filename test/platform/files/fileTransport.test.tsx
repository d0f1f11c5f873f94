import { randomBytes } from 'node:crypto'

import { noop } from 'es-toolkit'
import { AppState, type AppStateStatus, Platform } from 'react-native'

import { withStallTimeout } from '@/platform/files/withStallTimeout'

import {
  adapters,
  libraries,
  pickDocument,
  readDownloaded,
  startOnAdapters,
} from './startOnAdapters'
import { answering } from '../../stores/transfers/startTransfers'
import { afterTest } from '../../support/cleanup'
import { sessionTypes } from '../../support/doubles/fileSystem/nativeTasks'
import { eventually } from '../../support/eventually'
import { DEAD_SESSION_REPLY, DOWNLOAD, UPLOAD } from '../../support/transferFaults'

const CONTENT = randomBytes(500).toString('hex')
const FROM_HALF = 'bytes=500-'
const FROM_START = undefined

/** Stalls a download at half. `finish` gives how its last request began, and what was saved. */
async function downloadHalf() {
  const app = await startOnAdapters()
  app.nas.files.write('/docs/a.txt', CONTENT, { modifiedMs: Date.UTC(2020, 0, 1) })
  const { release } = app.nas.inject(DOWNLOAD, { kind: 'holdReply', afterBytes: 500 })
  const ids = await app.download('/docs/a.txt')
  await eventually(() => expect(app.transfers.all()).toMatchObject([{ bytesDone: 500 }]))

  function cutConnection() {
    app.nas.setReachability('dropping')
    app.nas.setReachability('up')
  }

  async function finish() {
    await app.settled()
    const { range } = app.nas.callsTo(DOWNLOAD.api).at(-1)!.headers
    return { range, content: readDownloaded('a.txt').toString() }
  }
  return { ...app, ids, release, cutConnection, finish }
}

function reportOffline() {
  const [listener] = libraries.addNetworkStateListener.mock.lastCall
  listener({ isConnected: false })
}

function setAppState(state: AppStateStatus) {
  AppState.currentState = state
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!
  listener(state)
}

function sendThroughTunnel() {
  const { download } = adapters.fileTransport
  const spy = jest.spyOn(adapters.fileTransport, 'download')
  spy.mockImplementation((fileRequest) => download({ ...fileRequest, tunnelled: true }))
  afterTest(() => spy.mockRestore())
}

test.each([
  ['empty.bin', Buffer.alloc(0)],
  ['é 中 [1] #%.mkv', randomBytes(2_200_000)],
  ['%2e%2e?|.txt', Buffer.from('text')],
  ['error.json', Buffer.from(DEAD_SESSION_REPLY)],
])('%s goes up and comes back byte for byte', async (name, content) => {
  const app = await startOnAdapters()
  const { picked } = await pickDocument(name, content)
  await app.transfers.upload(app.docs, [picked], answering())
  await app.settled()
  await app.download(`/docs/${name}`)
  await app.settled()
  expect(content.equals(readDownloaded(name))).toBe(true)
})

test('a Korean name of 253 bytes arrives exactly', async () => {
  const name = `${'한'.repeat(83)}.txt`
  const app = await startOnAdapters()
  const { picked } = await pickDocument(name, 'text')
  await app.transfers.upload(app.docs, [picked], answering())
  await app.settled()
  expect(app.onNas()).toEqual({ [name]: 'text' })
})

test('a file with an accent in its name is replaced, even after a lost answer', async () => {
  const app = await startOnAdapters()
  app.nas.files.write('/docs/é.txt', 'old')
  app.nas.inject(UPLOAD, { kind: 'dropAfter' })
  const { picked } = await pickDocument('é.txt', 'new')
  await app.transfers.upload(app.docs, [picked], answering('replace'))
  await eventually(() => expect(app.onNas()).toEqual({ 'é.txt': 'new' }))
})

test("a folder's zip is found whole by its end record", async () => {
  const app = await startOnAdapters()
  app.nas.files.write('/docs/box/a.bin', randomBytes(100_000))
  await app.download('/docs/box')
  expect(await app.settled()).toEqual(['done'])
})

test('after an error, only Android resumes from the last byte', async () => {
  const { cutConnection, finish } = await downloadHalf()
  cutConnection()
  const range = Platform.OS === 'android' ? FROM_HALF : FROM_START
  expect(await finish()).toEqual({ range, content: CONTENT })
})

test('a download whose source has changed starts again', async () => {
  const { nas, cutConnection, finish } = await downloadHalf()
  const content = 'n'.repeat(CONTENT.length)
  nas.files.write('/docs/a.txt', content)
  Platform.select({ ios: reportOffline, default: cutConnection })()
  expect(await finish()).toEqual({ range: FROM_START, content })
})

test('a cancelled download lets the screen sleep', async () => {
  const { transfers, ids } = await downloadHalf()
  libraries.deactivateKeepAwake.mockClear()
  await transfers.cancel(ids)
  const [tag] = libraries.activateKeepAwakeAsync.mock.lastCall
  await eventually(() => expect(libraries.deactivateKeepAwake).toHaveBeenCalledWith(tag))
})

describe('a task that never settles', () => {
  beforeEach(() => jest.useFakeTimers())
  afterEach(() => jest.useRealTimers())

  test.each([
    ['is given up after two minutes of silence', 0, 1],
    ['is left alone while it reports progress', 60_000, 0],
  ])('%s', async (_outcome, progressAtMs, failures) => {
    const onFailure = jest.fn()
    const { signal } = new AbortController()
    withStallTimeout(
      { target: { url: '', headers: {} }, tunnelled: false, signal },
      ({ report }) => {
        setTimeout(() => report(1), progressAtMs)
        return new Promise(noop)
      },
    ).catch(onFailure)
    await jest.advanceTimersByTimeAsync(120_000)
    expect(onFailure).toHaveBeenCalledTimes(failures)
  })
})

if (Platform.OS === 'ios') {
  describe('on iOS, a download', () => {
    test('resumes from the byte at which the network went', async () => {
      const { finish } = await downloadHalf()
      reportOffline()
      expect(await finish()).toEqual({ range: FROM_HALF, content: CONTENT })
    })

    test('does not resume with the id of a session that has ended', async () => {
      const { nas, finish } = await downloadHalf()
      nas.expireSessions()
      reportOffline()
      await finish()
      expect(nas.requests.map(({ headers }) => headers.range)).not.toContain(FROM_HALF)
    })

    test('runs on in the background', async () => {
      const { release, finish } = await downloadHalf()
      setAppState('background')
      release()
      await finish()
      expect(sessionTypes).toEqual(['background'])
    })

    test('uses a foreground session while Wi-Fi only is on', async () => {
      const app = await startOnAdapters()
      app.transfers.gate.setWifiOnly(true)
      afterTest(() => adapters.fileTransport.allowWhileSuspended(true))
      app.nas.files.write('/docs/a.txt', CONTENT)
      await app.download('/docs/a.txt')
      await app.settled()
      expect(sessionTypes).toEqual(['foreground'])
    })

    test('resumes from the byte at which the user paused it', async () => {
      const { transfers, finish } = await downloadHalf()
      transfers.gate.setPaused(true)
      transfers.gate.setPaused(false)
      expect(await finish()).toEqual({ range: FROM_HALF, content: CONTENT })
    })

    test('uses a foreground session through the tunnel', async () => {
      sendThroughTunnel()
      await downloadHalf()
      expect(sessionTypes).toEqual(['foreground'])
    })

    test('through the tunnel resumes from the byte at which the app went to the background', async () => {
      sendThroughTunnel()
      const { finish } = await downloadHalf()
      const listeners = jest.mocked(AppState.addEventListener).mock.calls
      const countBefore = listeners.length
      setAppState('background')
      // Once paused, it listens for the app's return.
      await eventually(() => expect(listeners).toHaveLength(countBefore + 1))
      setAppState('active')
      expect(await finish()).toEqual({ range: FROM_HALF, content: CONTENT })
    })
  })
}
