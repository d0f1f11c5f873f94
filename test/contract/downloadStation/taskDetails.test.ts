import { ACCOUNTS } from '../../../dev/fakeNas'
import { startDownloads } from '../../support/downloadStation'
import { PROFILES } from '../../support/nas'

const TORRENT = {
  type: 'bt',
  size: 5040,
  downloaded: 2520,
  files: [
    { name: 'Sintel.mp4', size: 5000 },
    { name: 'en.srt', size: 40 },
  ],
}

async function startWith(details, profile) {
  const { nas, client } = await startDownloads({}, { profile })
  return { nas, client, id: nas.downloadStation.add({ ...TORRENT, ...details }).id }
}

describe.each(PROFILES)('on DSM %s', (profile) => {
  test('a torrent tells who is connected', async () => {
    const peers = [{ address: '192.0.2.1:6881', agent: 'Deluge', progress: 1 }]
    const { client, id } = await startWith({ peers }, profile)

    expect(await client.readTask(id)).toMatchObject({
      seeders: 1,
      leechers: 0,
      peers: [{ address: '192.0.2.1:6881', client: 'Deluge', progress: 1 }],
    })
  })

  test('a new destination shows in the next poll', async () => {
    const { client, id } = await startWith({}, profile)
    await client.listTasks()

    await client.setTaskFolder(id, '/video')

    expect(await client.listTasks()).toMatchObject([{ destination: '/video' }])
  })

  test.each(['skip', 'high'])('a file can be set to %s', async (priority) => {
    const { client, id } = await startWith({}, profile)

    await client.setFilePriority(id, [1], priority)

    expect((await client.listTorrentFiles(id)).files).toMatchObject([
      { priority: 'normal' },
      { priority },
    ])
  })

  test('a manager changes one speed limit and leaves the others', async () => {
    const { client } = await startWith({}, profile)

    await client.setSpeedLimits({ webDown: 500 })

    expect(await client.readSpeedLimits()).toEqual({ torrentDown: 0, torrentUp: 20, webDown: 500 })
  })
})

test.each([
  ['udp://tracker.example:6969/announce', 'udp://tracker.example:6969'],
  ['https://members.example/secret/announce', 'https://members.example/•••'],
  ['https://members.example/announce?passkey=secret', 'https://members.example/•••'],
  ['https://me:secret@members.example/announce', 'https://members.example'],
])('the tracker %s is given as %s', async (url, address) => {
  const { client, id } = await startWith({ trackers: [{ url, status: '', seeds: -1, peers: -1 }] })

  expect((await client.readTask(id)).trackers).toEqual([
    { address, status: '', seeders: 0, peers: 0 },
  ])
})

test('a missing destination is not taken for a service that is down', async () => {
  const { client, id } = await startWith()

  await expect(client.setTaskFolder(id, '/video/missing')).rejects.toThrow(/does not exist/)
})

test('a destination that the NAS agrees to and ignores is reported', async () => {
  const { client, id } = await startWith({ status: 'finished' })

  await expect(client.setTaskFolder(id, '/video')).rejects.toThrow(/did not change/)
})

test('a change whose answer is lost counts once it is read back', async () => {
  const { nas, client, id } = await startWith()
  nas.inject({ method: 'edit' }, { kind: 'dropAfter' })

  await expect(client.setTaskFolder(id, '/video')).resolves.toBeUndefined()
})

test('a file choice that the NAS agrees to and ignores is reported', async () => {
  const { nas, client, id } = await startWith({ status: 'paused' })
  nas.downloadStation.switches.forgetsIdleFiles = true

  await expect(client.setFilePriority(id, [1], 'skip')).rejects.toThrow(/did not keep/)
})

test("the older API gives a torrent's files when the newer one refuses", async () => {
  const { nas, client, id } = await startWith()
  nas.inject({ api: 'Task.BT.File' }, { kind: 'error', code: 103 })

  expect((await client.listTorrentFiles(id)).files).toMatchObject([
    { name: 'Sintel.mp4', size: 5000, downloaded: 2500 },
    { name: 'en.srt', size: 40, downloaded: 20 },
  ])
})

describe('an odd row', () => {
  const FILE_LIST = { api: 'Task.BT.File', method: 'list' }
  const ODD_FIRST_FILE = { kind: 'oddField', field: 'items.0.name' }
  const ONLY_THE_SECOND = { files: [{ name: 'en.srt', index: 1 }], unreadableCount: 1 }

  test("among a torrent's files is counted, and the others are read", async () => {
    const { nas, client, id } = await startWith()
    nas.inject(FILE_LIST, ODD_FIRST_FILE)

    expect(await client.listTorrentFiles(id)).toMatchObject(ONLY_THE_SECOND)
  })

  test("among the older API's files is counted too", async () => {
    const { nas, client, id } = await startWith()
    nas.inject(FILE_LIST, { kind: 'error', code: 103 })
    const field = 'tasks.0.additional.file.0.filename'
    nas.inject({ api: 'DownloadStation.Task', method: 'getinfo' }, { kind: 'oddField', field })

    expect(await client.listTorrentFiles(id)).toMatchObject(ONLY_THE_SECOND)
  })

  test('in a full page of files does not shift the next page', async () => {
    const files = Array.from({ length: 2002 }, (_, index) => ({ name: `${index}.jpg`, size: 1 }))
    const { nas, client, id } = await startWith({ files })
    nas.inject(FILE_LIST, ODD_FIRST_FILE)

    expect((await client.listTorrentFiles(id)).files).toHaveLength(2001)
  })

  test('does not confirm a file choice', async () => {
    const { nas, client, id } = await startWith()
    nas.inject(FILE_LIST, ODD_FIRST_FILE)

    await expect(client.setFilePriority(id, [0, 1], 'high')).rejects.toThrow(/did not keep/)
  })

  test.each([
    ['tracker', { trackers: [], unreadableTrackerCount: 1 }],
    ['peer', { peers: [], unreadablePeerCount: 1 }],
  ])('among the %ss is counted', async (list, details) => {
    const { nas, client, id } = await startWith()
    const fault = { kind: 'oddField', field: `tasks.0.additional.${list}`, value: [{}] }
    nas.inject({ api: 'DownloadStation.Task', method: 'getinfo' }, fault)

    expect(await client.readTask(id)).toMatchObject(details)
  })
})

test('an ordinary account has no speed limits to read', async () => {
  const { client } = await startDownloads(ACCOUNTS.family)

  expect(await client.readSpeedLimits()).toBeNull()
})

test("an ordinary account's limit, which DSM accepts and ignores, is reported", async () => {
  const { client } = await startDownloads(ACCOUNTS.family)

  await expect(client.setSpeedLimits({ torrentDown: 100 })).rejects.toThrow(/did not keep/)
})
