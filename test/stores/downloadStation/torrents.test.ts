import { ACCOUNTS } from '../../../dev/fakeNas'
import { CREATE, SINTEL_TORRENT, startDownloads } from '../../support/downloadStation'
import { PROFILES } from '../../support/nas'

const TEN_MIB = 10 * 1024 * 1024

async function inspect(content = SINTEL_TORRENT, profile) {
  const started = await startDownloads({}, { profile })
  const file = started.phone.files.picked('シンテル.torrent', content)
  return { ...started, ...(await started.torrents.upload(started.place, file)) }
}

describe.each(PROFILES)('a torrent file on DSM %s', (profile) => {
  test('shows its files, whatever it is called', async () => {
    const { draft } = await inspect(SINTEL_TORRENT, profile)

    expect(draft.files).toEqual([
      { index: 0, name: 'Sintel.mp4', size: 5000 },
      { index: 1, name: 'Sintel.srt', size: 40 },
    ])
  })

  test('is no task until it is started', async () => {
    const { nas } = await inspect(SINTEL_TORRENT, profile)

    expect(nas.downloadStation.tasks()).toEqual([])
  })

  test('downloads only the chosen files', async () => {
    const { nas, torrents, place, draft } = await inspect(SINTEL_TORRENT, profile)

    await torrents.start(place, draft, [1])

    nas.clock.advance(60_000)
    expect(nas.files.names('/downloads/Sintel')).toEqual(['Sintel.srt'])
  })

  test('is taken off the NAS when it is discarded', async () => {
    const { nas, torrents, serverId, draft } = await inspect(SINTEL_TORRENT, profile)

    await torrents.discard(serverId, draft)

    expect(nas.downloadStation.torrentDrafts.size).toBe(0)
  })
})

test.each([
  ['a web page', '<!DOCTYPE html>', /is not a .torrent file/],
  ['an empty file', '', /is not a .torrent file/],
  ['a torrent that is cut short', SINTEL_TORRENT.slice(0, 40), /could not read that file/],
])('%s is refused clearly', async (_, content, message) => {
  await expect(inspect(content)).rejects.toThrow(message)
})

test('a file of 10 MiB is accepted', async () => {
  const { draft } = await inspect(SINTEL_TORRENT.padEnd(TEN_MIB))

  expect(draft.title).toBe('Sintel')
})

test('a file one byte larger is refused', async () => {
  await expect(inspect(SINTEL_TORRENT.padEnd(TEN_MIB + 1))).rejects.toThrow(/up to 10 MiB/)
})

test.each([
  [{ kind: 'dropAfter' }, 'added'],
  [{ kind: 'dropBefore' }, 'unknown'],
  [{ kind: 'error', code: 402 }, 'failed'],
])('a start that meets %j ends as %s', async (fault, outcome) => {
  const { nas, torrents, place, draft } = await inspect()
  nas.inject({ api: 'Task.List.Polling', method: 'download' }, fault)

  expect((await torrents.start(place, draft, [0])).results).toMatchObject([{ outcome }])
})

test('an account without the right is told so before anything is uploaded', async () => {
  const { nas, phone, torrents, place } = await startDownloads()
  nas.downloadStation.switches.barsEveryAccount = true

  const inspecting = torrents.upload(place, phone.files.picked('a.torrent', SINTEL_TORRENT))

  await expect(inspecting).rejects.toThrow('This account may not use Download Station')
})

describe('a torrent of one file, which starts at once', () => {
  async function uploadTo(path, { account, fault } = {}) {
    const { nas, phone, torrents, serverId } = await startDownloads(account)
    if (fault) nas.inject(CREATE, fault)
    const file = phone.files.picked('a.torrent', 'd4:infod6:lengthi5000e4:name5:a.isoee')
    return { nas, ...(await torrents.upload({ serverId, path }, file)) }
  }

  test('is reported as added', async () => {
    expect(await uploadTo('/video')).toMatchObject({ draft: null, results: [{ outcome: 'added' }] })
  })

  test('goes to the chosen folder', async () => {
    const { nas } = await uploadTo('/video')

    expect(nas.downloadStation.tasks()).toMatchObject([{ destination: 'video' }])
  })

  test('is found in the list when its answer is lost', async () => {
    const { results } = await uploadTo('/video', { fault: { kind: 'dropAfter' } })

    expect(results).toMatchObject([{ outcome: 'added' }])
  })

  test('is not uploaded until there is a folder for it', async () => {
    const { nas } = await uploadTo('/', { account: ACCOUNTS.family })

    expect(nas.callsTo(CREATE.api)).toEqual([])
  })
})
