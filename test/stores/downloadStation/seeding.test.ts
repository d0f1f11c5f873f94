import { LIST, startDownloads } from '../../support/downloadStation'

const AMPLE_MS = 1_000_000

async function startSeeding(status = 'seeding') {
  const app = await startDownloads()
  app.nas.downloadStation.add({ title: 'Show', destination: 'video/new', type: 'bt', status })
  return app
}

test('a seeded folder is found, as is what lies in it or around it', async () => {
  const { seeding, serverId } = await startSeeding()
  const seeded = ['/video/new', '/video/new/Show', '/video/new/Show/1.mkv']

  expect(await seeding.find(serverId, [...seeded, '/video/new/Show 2'], AMPLE_MS)).toEqual(seeded)
})

test('a paused task seeds nothing', async () => {
  const { seeding, serverId } = await startSeeding('paused')

  expect(await seeding.find(serverId, ['/video/new/Show'], AMPLE_MS)).toEqual([])
})

test.each([
  ['slow', { kind: 'holdRequest' }],
  ['refusing', { kind: 'error', code: 402 }],
])('a %s Download Station holds nothing up', async (_, fault) => {
  const { nas, seeding, serverId } = await startSeeding()
  nas.inject(LIST, fault)

  expect(await seeding.find(serverId, ['/video/new/Show'])).toEqual([])
})
