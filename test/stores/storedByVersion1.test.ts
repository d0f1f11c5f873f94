import { describeErrorCode } from '@/lib/errorCodes'
import { describeFinishedJob } from '@/lib/files/jobs/describeJob'

import pendingWork from './storedByVersion1.json'
import failedWork from './storedByVersion1WithFailures.json'
import { startCore } from '../support/startCore'
import { createTestPhone } from '../support/testPhone'

let core

// The JSON files are what users have on their phones. A new format takes a migration, not an edit.
async function startOfflineWith(stored) {
  const phone = createTestPhone()
  phone.setOnline(false)
  for (const [place, items] of Object.entries(stored)) {
    for (const [key, value] of Object.entries(items))
      phone[place].items.set(key, JSON.stringify(value))
  }
  core = await startCore(phone)
}

describe('with pending work', () => {
  beforeEach(() => startOfflineWith(pendingWork))

  test('a server keeps its password', async () => {
    const [server] = core.servers.store.getState().servers

    expect(await core.credentials.read(server)).toMatchObject({ account: { password: 'password' } })
  })

  test('the settings are kept', () => {
    expect(core.prefs.store.getState().viewMode).toBe('grid')
  })

  test('a running job is kept', () => {
    expect(core.files.jobs.getState().jobs).toMatchObject([
      { steps: [{ kind: 'delete', stage: 'answered', paths: ['/docs/b.txt'] }] },
    ])
  })

  test('a queued transfer is kept', async () => {
    await core.transfers.restored

    expect(core.transfers.all()).toMatchObject([{ remotePath: '/docs/a.txt', state: 'queued' }])
  })

  test('a queued link is kept', () => {
    const { entries } = core.downloadStation.outbox.store.getState()

    expect(entries).toMatchObject([{ link: 'https://mirror.example/a.iso', state: 'queued' }])
  })
})

describe('with failures', () => {
  beforeEach(() => startOfflineWith(failedWork))

  const jobs = () => core.files.jobs.getState().jobs
  const links = () => core.downloadStation.outbox.store.getState().entries

  test('a failed job is still failed', () => {
    expect(jobs()[0].results).toMatchObject([{ paths: ['/docs/box.zip'], status: 'failed' }])
  })

  test('a failed job keeps its reason', () => {
    expect(describeFinishedJob(jobs()[0])).toContain("The server's disk is full.")
  })

  test.each(failedWork.storage.jobs.data)('a failed job keeps the note $note', ({ id, note }) => {
    expect(describeFinishedJob(jobs().find((job) => job.id === id))).toContain(note)
  })

  test('an upload whose name was taken gets the code that makes Retry ask', async () => {
    await core.transfers.restored

    expect(core.transfers.all()[0]).toMatchObject({ state: 'failed', error: 'uploadNameTaken' })
  })

  test('a pending Replace remembers how far it got', async () => {
    await core.transfers.restored

    expect(core.transfers.all()[1]).toMatchObject({
      state: 'queued',
      replacement: {
        oldVersion: '5-1799282894',
        folderName: '.farbay-5e82b7d1-c940-46fa-b3d7-1f08a6e94c53',
        isSwapping: true,
      },
    })
  })

  test('a failed link is not queued again', () => {
    expect(links()[0]).toMatchObject({ link: 'https://mirror.example/a.iso', state: 'failed' })
  })

  test('a failed link keeps its reason', () => {
    expect(describeErrorCode(links()[0].error)).toBe(
      'The destination folder does not exist. Choose another.',
    )
  })

  test('a link whose password was not stored gets the code for that', () => {
    expect(links()[1].error).toBe('linkPasswordDropped')
  })
})
