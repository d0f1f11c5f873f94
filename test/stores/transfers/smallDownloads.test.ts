import { startTransfers } from './startTransfers'
import type { Fault } from '../../../dev/nas/faults'
import { htmlReply } from '../../../dev/nas/http/replies'
import { DEAD_SESSION_REPLY, DOWNLOAD } from '../../support/transferFaults'

const PATHS = ['/docs/a', '/docs/b', '/docs/c']

/** `download` goes by the listing as it was at the start, and resolves to what became of `b`. */
async function listThreeFiles(content = 'text') {
  const app = await startTransfers()
  PATHS.forEach((path) => app.nas.files.write(path, content, { modifiedMs: Date.UTC(2020, 0, 1) }))
  const entries = await app.core.connections.clientFor(app.serverId).list('/docs')

  async function download() {
    await app.transfers.download(app.serverId, entries)
    await app.settled()
    return app.transfers.all()[1].error ?? String(app.phone.files.readDownloaded('b'))
  }
  return { ...app, download }
}

describe('a small file in a batch', () => {
  test.each<[string, Fault, number]>([
    ["DSM's error", { kind: 'error', code: 119 }, DEAD_SESSION_REPLY.length],
    ['a web page', { kind: 'html', status: 200 }, htmlReply(200).body.size],
  ])('is not mistaken for %s of the same length', async (_what, fault, length) => {
    const app = await listThreeFiles('x'.repeat(length))
    app.nas.inject(DOWNLOAD, fault, PATHS.length)
    expect(await app.download()).toBe('x'.repeat(length))
  })

  test.each(['a', 'TEXT', 'longer text'])(
    'arrives as “%s” if it has changed since its listing',
    async (text) => {
      const app = await listThreeFiles()
      app.nas.files.write('/docs/b', text)
      expect(await app.download()).toBe(text)
    },
  )

  test('fails as missing if it has been deleted since its listing', async () => {
    const app = await listThreeFiles()
    app.nas.files.remove('/docs/b')
    expect(await app.download()).toBe('file:408')
  })

  test('says so if it kept growing', async () => {
    const app = await listThreeFiles()
    app.nas.decideFaultsWith(
      () => void app.nas.files.write('/docs/b', `${app.nas.files.readText('/docs/b')}.`),
    )
    await app.download()
    expect(app.statuses()[1]).toMatch(/^Downloaded .* still changing/)
  })
})
