import { diagnose } from '@/lib/downloadStation/diagnosis'
import { locateOutput } from '@/lib/downloadStation/taskOutput'

import { startDownloads } from '../../support/downloadStation'

const SEEDER = { address: '192.0.2.1:6881', agent: 'Deluge', progress: 1 }

test.each([
  [{ type: 'bt' }, 'Stalled: no seeders connected', 'reconnect'],
  [{ type: 'bt', peers: [SEEDER] }, 'Stalled: nothing is arriving', 'reconnect'],
  [{ type: 'https' }, 'Stalled: nothing is arriving', undefined],
  [{ type: 'bt', status: 'hash_checking' }, 'Checking the data', undefined],
  [{ status: 'waiting' }, 'Waiting for its turn', undefined],
  [{ status: 'extracting' }, 'Extracting', undefined],
  [{ status: 'paused' }, 'Paused', 'resume'],
  [{ status: 'paused', downloaded: 1024 }, 'Finished', 'open'],
  [{ status: 'error', errorDetail: 'disk_full' }, 'The disk is full', 'changeDestination'],
  [{ status: 103 }, 'The destination folder does not exist', 'changeDestination'],
  [{ status: 'error', errorDetail: 'broken_link' }, 'The link is broken', 'retry'],
  [{ status: 'torrent_duplicate' }, 'This torrent has already been added', undefined],
])('a task with %j reads "%s" and offers %s', async (details, headline, remedy) => {
  const { nas, client } = await startDownloads()

  const diagnosis = diagnose(await client.readTask(nas.downloadStation.add(details).id), false)

  expect([diagnosis.headline, diagnosis.remedy]).toEqual([headline, remedy])
})

test('Open does not take an older file of the same name for the download', async () => {
  const { nas, client } = await startDownloads()
  nas.files.write('/downloads/a.iso', 'mine', { modifiedMs: 1e12 })
  const task = await client.readTask(nas.downloadStation.addFinished({ title: 'a.iso' }).id)

  expect(await locateOutput(client, task)).toBe('older')
})

test.each(['Extras/a.mkv', 'Sintel/Extras/a.mkv'])(
  "Open finds the torrent's file %s",
  async (name) => {
    const { nas, client } = await startDownloads()
    const files = [{ name: 'Extras/a.mkv', size: 1024 }]
    const task = await client.readTask(
      nas.downloadStation.addFinished({ title: 'Sintel', files }).id,
    )

    expect(await locateOutput(client, task, name)).toMatchObject({
      path: '/downloads/Sintel/Extras/a.mkv',
    })
  },
)
