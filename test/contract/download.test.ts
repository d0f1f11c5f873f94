import { noop } from 'es-toolkit'

import { type Fault, matches } from '../../dev/nas/faults'
import { htmlReply } from '../../dev/nas/http/replies'
import { PROFILES, startNas } from '../support/nas'
import { startCoreWith } from '../support/startCore'
import { DEAD_SESSION_REPLY, DOWNLOAD } from '../support/transferFaults'

const PATH = '/docs/a.txt'
const DESTINATION = 'cache/a.txt'
const CONTENT = '0123456789'.repeat(100)

describe.each(PROFILES)('a download from DSM %s', (profile) => {
  async function start(content = CONTENT) {
    const nas = await startNas({ profile })
    nas.files.write(PATH, content, { modifiedMs: Date.UTC(2020, 0, 1) })
    const { client, phone } = await startCoreWith(nas)
    async function download(path = PATH) {
      await client.download(path, DESTINATION)
      return phone.files.read(DESTINATION).toString()
    }
    const rangesAsked = () =>
      nas
        .callsTo(DOWNLOAD.api)
        .filter(DOWNLOAD.when)
        .map(({ headers }) => headers.range)
    return { nas, phone, client, download, rangesAsked }
  }

  test('signs in again when the first byte shows that the session has ended', async () => {
    const { nas, download, rangesAsked } = await start()
    const held = nas.inject({ api: DOWNLOAD.api }, { kind: 'holdRequest' })
    const downloading = download()
    await held.reached
    nas.expireSessions()
    held.release()
    await downloading
    expect(rangesAsked()).toHaveLength(1)
  })

  test.each<[string, Fault, number]>([
    ["DSM's error", { kind: 'error', code: 119 }, DEAD_SESSION_REPLY.length],
    ['a web page', { kind: 'html', status: 200 }, htmlReply(200).body.size],
  ])('does not keep %s that is exactly as long as the file', async (_what, fault, length) => {
    const { nas, download } = await start('x'.repeat(length))
    nas.inject(DOWNLOAD, fault)
    expect(await download()).toBe('x'.repeat(length))
  })

  test.each([200, 404, 502])(
    'leaves no file when every answer is a page with HTTP %i',
    async (status) => {
      const { nas, phone, download } = await start()
      nas.inject(DOWNLOAD, { kind: 'html', status }, Infinity)
      await download().catch(noop)
      expect(phone.services.localFiles.exists(DESTINATION)).toBe(false)
    },
  )

  test('tells a file that has just been deleted from a fault of the server', async () => {
    const { nas, download } = await start()
    const held = nas.inject({ api: DOWNLOAD.api }, { kind: 'holdRequest' })
    const downloading = download()
    await held.reached
    nas.files.remove(PATH)
    held.release()
    await expect(downloading).rejects.toMatchObject({ kind: 'notFound' })
  })

  test('names an error page that comes for a file that exists', async () => {
    const { nas, download } = await start()
    nas.inject({ api: DOWNLOAD.api }, { kind: 'html', status: 502 })
    await expect(download()).rejects.toThrow('error page')
  })

  test('goes on from the byte at which it was cut', async () => {
    const { nas, download, rangesAsked } = await start()
    nas.inject(DOWNLOAD, { kind: 'cutBody' })
    await download().catch(noop)
    await download()
    expect(rangesAsked()).toEqual([undefined, 'bytes=500-'])
  })

  test.each([false, true])(
    'arrives whole after a cut (ranges ignored: %s)',
    async (ignoresRange) => {
      const { nas, download } = await start()
      nas.switches.ignoresRange = ignoresRange
      nas.inject(DOWNLOAD, { kind: 'cutBody', afterBytes: 333 })
      await download().catch(noop)
      expect(await download()).toBe(CONTENT)
    },
  )

  test('does not go on from the start of an error that was cut short', async () => {
    const { nas, download } = await start()
    nas.decideFaultsWith((request) => {
      if (!matches(request, DOWNLOAD)) return undefined
      nas.decideFaultsWith(undefined)
      nas.expireSessions()
      return { kind: 'cutBody' }
    })
    await download().catch(noop)
    expect(await download()).toBe(CONTENT)
  })

  test('starts again when the file is replaced half way by one of the same size', async () => {
    const { nas, download } = await start()
    nas.inject(DOWNLOAD, { kind: 'cutBody' })
    await download().catch(noop)
    const secondHalf = nas.inject(DOWNLOAD, { kind: 'holdRequest' })
    const downloading = download()
    await secondHalf.reached
    nas.files.write(PATH, 'n'.repeat(CONTENT.length))
    secondHalf.release()
    expect(await downloading).toBe('n'.repeat(CONTENT.length))
  })

  describe('of a log that gains a line with every request', () => {
    async function startWithLog() {
      const app = await start()
      app.nas.decideFaultsWith(() => {
        app.nas.files.write(PATH, `${app.nas.files.readText(PATH)}line\n`)
        return undefined
      })
      return app
    }

    test('gives the text as it was when it was fetched', async () => {
      const { download } = await startWithLog()
      expect(await download()).toMatch(new RegExp(`^${CONTENT}(line\n)+$`))
    })

    test('says that the file was changing', async () => {
      const { client } = await startWithLog()
      expect(await client.download(PATH, DESTINATION)).toEqual({ wasChanging: true })
    })

    test('never takes an error for the text', async () => {
      const { nas, download } = await startWithLog()
      nas.files.write(PATH, 'x'.repeat(DEAD_SESSION_REPLY.length - 35))
      nas.inject(DOWNLOAD, { kind: 'error', code: 119 }, Infinity)
      await expect(download()).rejects.toThrow('does not arrive whole')
    })
  })

  test("refuses a folder's zip that has no end record", async () => {
    const { nas, download } = await start()
    nas.files.write('/docs/box/a.txt', 'text')
    nas.inject(DOWNLOAD, { kind: 'html', status: 200 }, Infinity)
    await expect(download('/docs/box')).rejects.toThrow('does not arrive whole')
  })

  test('refuses a whole shared folder, which DSM cannot send', async () => {
    const { download } = await start()
    await expect(download('/docs')).rejects.toMatchObject({ kind: 'invalidInput' })
  })
})
