import { randomUUID } from 'node:crypto'

import { range, sumBy } from 'es-toolkit'

import { DOWNLOADS_FOLDER } from '@/lib/transfers/localPaths'
import { newTransfer } from '@/lib/transfers/transfer'
import { createCoreDeps } from '@/stores/coreDeps'
import { createStoredTransfers } from '@/stores/transfers/storedTransfers'

import { startTransfers } from './startTransfers'
import { fileEntries } from '../../support/fileEntries'
import { createTestPhone } from '../../support/testPhone'

const USUAL_FOLDER = '/photo/Holidays/2024/Two weeks in the mountains/Second camera'

const bytesWrittenOn = (phone) => sumBy(phone.storage.writes, ({ value }) => value.length)

describe('downloads whose every step is stored by itself', () => {
  async function bytesWrittenFor(count: number) {
    const phone = createTestPhone()
    const deps = createCoreDeps(phone.services)
    const storage = createStoredTransfers(deps)
    await deps.storageRegistry.load()
    const common = {
      serverId: randomUUID(),
      direction: 'down',
      bytesTotal: 4e6,
      mtime: Date.now(),
    } as const
    const entries = fileEntries(count, USUAL_FOLDER)
    const rows = entries.map(({ path }) =>
      newTransfer({ ...common, id: randomUUID(), remotePath: path }),
    )

    await storage.add(rows)
    for (const [index, row] of rows.entries()) {
      const running = { ...row, state: 'running', wasStarted: true } as const
      const named = { ...running, localUri: `${DOWNLOADS_FOLDER}/${entries[index].name}` }
      for (const step of [running, named, { ...named, state: 'done' } as const])
        await storage.update([step])
    }
    return bytesWrittenOn(phone)
  }

  let forTenThousand
  beforeAll(async () => (forTenThousand = await bytesWrittenFor(10_000)))

  test('write under 35 MB for 10,000', () => {
    expect(forTenThousand).toBeLessThan(35_000_000)
  })

  test('write at most twelve times as much for ten times as many', async () => {
    expect(forTenThousand).toBeLessThanOrEqual(12 * (await bytesWrittenFor(1000)))
  })
})

describe('120 small downloads of one name', () => {
  async function downloadCovers(count = 120) {
    const app = await startTransfers()
    const paths = range(count).map((index) => `${USUAL_FOLDER}/${index}/cover.jpg`)
    paths.forEach((path) => app.nas.files.write(path, path))
    const diskChecks = jest.spyOn(app.phone.services.localFiles, 'exists').mock.calls
    await app.download(...paths)
    await app.settled()
    return { ...app, paths, diskChecks }
  }

  test('each get a file of their own', async () => {
    const { phone, paths } = await downloadCovers()
    const contents = phone.files
      .downloadedNames()
      .map((name) => String(phone.files.readDownloaded(name)))
    expect(contents.sort()).toEqual(paths.sort())
  })

  test('write under 3,500 bytes each to storage', async () => {
    expect(bytesWrittenOn((await downloadCovers()).phone)).toBeLessThan(120 * 3500)
  })

  test('check the disk at most twelve times as often as 12 do', async () => {
    const [few, many] = [await downloadCovers(12), await downloadCovers()]
    expect(many.diskChecks.length).toBeLessThanOrEqual(12 * few.diskChecks.length)
  })

  test('take one request each, and one probe for all', async () => {
    expect((await downloadCovers()).nas.callsTo('FileStation.Download')).toHaveLength(121)
  })
})

describe('Keep both beside 300 namesakes', () => {
  async function keepBoth() {
    const app = await startTransfers()
    app.nas.files.write('/docs/a.txt', '')
    range(2, 301).forEach((number) => app.nas.files.write(`/docs/a (${number}).txt`, ''))
    await app.upload({ 'a.txt': 'new' }, 'keepBoth')
    await app.settled()
    return app
  }

  test('takes the first free number', async () => {
    expect((await keepBoth()).onNas()['a (301).txt']).toBe('new')
  })

  test('makes fewer than ten look-ups', async () => {
    expect((await keepBoth()).nas.callsTo('FileStation.List').length).toBeLessThan(10)
  })
})
