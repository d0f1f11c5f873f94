import { startFileManager } from './fileManager'

const LIST = { api: 'FileStation.List', method: 'list' }
const ODD_FIRST_ROW = { kind: 'oddField', field: 'files.0.name' } as const

test('Undo keeps a folder that it made if the row of a later file cannot be read', async () => {
  const { nas, files, serverId } = await startFileManager({ '/video/a.mkv': 'A' })
  const placements = [{ source: '/video/a.mkv', target: '/video/Season 01/a.mkv' }]
  const job = await files.relocate(serverId, { action: 'tidy', placements })
  nas.files.write('/video/Season 01/later.mkv', 'Later')
  nas.inject(LIST, ODD_FIRST_ROW, Infinity)

  await files.undo(job!.id)

  expect(nas.files.readText('/video/Season 01/later.mkv')).toBe('Later')
})
