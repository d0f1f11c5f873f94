import { virtualContent } from '../../../dev/fakeNas'
import { DELETE, startDownloads } from '../../support/downloadStation'
import { PROFILES } from '../../support/nas'

const FILE = { title: 'debian.iso', size: 1024 }
const FOLDER = {
  title: 'Sintel',
  type: 'bt',
  size: 5040,
  files: [
    { name: 'Sintel.mp4', size: 5000 },
    { name: 'Subtitles/en.srt', size: 40 },
  ],
}

const finished = (nas, details) =>
  nas.downloadStation.add({ status: 'finished', downloaded: 1024, ...details })

const TASKS_WITH_UNPROVEN_FILES = {
  'an older file of the same name and size'(nas) {
    nas.files.write('/downloads/debian.iso', virtualContent(1024), { modifiedMs: 1e12 })
    const task = nas.downloadStation.addFinished(FILE)
    nas.files.remove('/downloads/debian.iso.1')
    return task
  },
  'a file of the same name and size that came later'(nas) {
    const task = nas.downloadStation.addFinished(FILE)
    nas.clock.advance(600_000)
    nas.files.write('/downloads/debian.iso', virtualContent(1024))
    return task
  },
  'a namesake that arrived while it ran'(nas) {
    nas.files.write('/downloads/debian.iso', virtualContent(1024))
    return nas.downloadStation.addFinished(FILE)
  },
  'a copy with a number in brackets'(nas) {
    nas.files.write('/downloads/Debian (1).iso', virtualContent(1024))
    return nas.downloadStation.addFinished(FILE)
  },
  "a file of another name in place of the torrent's"(nas) {
    const task = nas.downloadStation.addFinished(FOLDER)
    nas.files.remove('/downloads/Sintel/Subtitles/en.srt')
    nas.files.write('/downloads/Sintel/Subtitles/mine.srt', virtualContent(40))
    return task
  },
  'files that Download Station no longer names'(nas) {
    nas.downloadStation.switches.forgetsIdleFiles = true
    return nas.downloadStation.addFinished(FOLDER)
  },
  "an unreadable row in the torrent's list of files"(nas) {
    const oddRow = { kind: 'oddField', field: `items.${FOLDER.files.length}`, value: {} }
    nas.inject({ api: 'Task.BT.File' }, oddRow)
    return nas.downloadStation.addFinished(FOLDER)
  },
  'an unreadable task beside it'(nas) {
    nas.downloadStation.add({ title: null })
    return nas.downloadStation.addFinished(FILE)
  },
  'a foreign file in its folder'(nas) {
    const task = nas.downloadStation.addFinished(FOLDER)
    nas.files.write('/downloads/Sintel/My notes.txt', 'mine')
    return task
  },
  'a file of another size under its title'(nas) {
    nas.files.write('/downloads/debian.iso', 'mine')
    return nas.downloadStation.addFinished(FILE)
  },
  'a folder under the title of a web download'(nas) {
    nas.files.write('/downloads/Unknown/mine.bin', virtualContent(1024))
    return finished(nas, { title: 'Unknown' })
  },
  'a second task on the same path'(nas) {
    nas.downloadStation.addFinished(FILE)
    return finished(nas, FILE)
  },
  'an error, as a duplicate has'(nas) {
    nas.files.write('/downloads/debian.iso', virtualContent(1024))
    return finished(nas, { ...FILE, status: 'error', errorDetail: 'torrent_duplicate' })
  },
  'data still to come'(nas) {
    nas.files.write('/downloads/debian.iso', virtualContent(1024))
    return nas.downloadStation.add({ ...FILE, status: 'paused', downloaded: 10 })
  },
  'an unknown size'(nas) {
    nas.files.write('/downloads/debian.iso', '')
    return finished(nas, { ...FILE, size: 0 })
  },
  'no destination and the name of a shared folder'(nas) {
    nas.files.write('/video/mine.bin', virtualContent(1024))
    return finished(nas, { title: 'video', type: 'bt', destination: '' })
  },
}

describe.each(PROFILES)('deleting a task on DSM %s', (profile) => {
  const start = () => startDownloads({}, { profile })

  test('the task leaves the list', async () => {
    const { nas, client } = await start()

    await client.deleteTask(nas.downloadStation.add().id, false)

    expect(nas.downloadStation.tasks()).toEqual([])
  })

  test('a task that is already gone counts as deleted', async () => {
    const { client } = await start()

    await expect(client.deleteTask('dbid_9', true)).resolves.toBe('kept')
  })

  test('its file stays unless asked for', async () => {
    const { nas, client } = await start()

    await client.deleteTask(nas.downloadStation.addFinished(FILE).id, false)

    expect(nas.files.names('/downloads')).toEqual(['debian.iso'])
  })

  test.each([FILE, FOLDER])(
    'with its files, $title goes and its neighbour stays',
    async (details) => {
      const { nas, client } = await start()
      nas.files.write('/downloads/neighbour.txt', 'mine')

      await client.deleteTask(nas.downloadStation.addFinished(details).id, true)

      expect(nas.files.names('/downloads')).toEqual(['neighbour.txt'])
    },
  )

  test.each(Object.keys(TASKS_WITH_UNPROVEN_FILES))(
    'nothing is removed for a task with %s',
    async (name) => {
      const { nas, client } = await start()

      await client.deleteTask(TASKS_WITH_UNPROVEN_FILES[name](nas).id, true)

      expect(nas.callsTo('FileStation.Delete')).toEqual([])
    },
  )

  test.each(['', '.', '..', 'inner/mine.bin', 'inner\0x', '#recycle'])(
    'nothing is removed for the title %j',
    async (title) => {
      const { nas, client } = await start()
      const folder = title === '#recycle' ? title : 'inner'
      nas.files.write(`/downloads/${folder}/mine.bin`, virtualContent(1024))

      await client.deleteTask(finished(nas, { title, type: 'bt' }).id, true)

      expect(nas.callsTo('FileStation.Delete')).toEqual([])
    },
  )
})

test.each([
  ['the task is deleted unanswered', DELETE, { kind: 'dropAfter' }, 'removed'],
  ['File Station refuses', { api: 'FileStation.Delete' }, { kind: 'error', code: 407 }, 'kept'],
  ['File Station does not answer', { api: 'FileStation.Delete' }, { kind: 'dropAfter' }, 'unknown'],
])('when %s, the result says what happened to the files', async (_, request, fault, removal) => {
  const { nas, client } = await startDownloads()
  const { id } = nas.downloadStation.addFinished(FILE)
  nas.inject(request, fault)

  expect(await client.deleteTask(id, true)).toBe(removal)
})
