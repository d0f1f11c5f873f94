import { emptyRecycleBin } from '@/stores/files/emptyRecycleBin'

import { startNas } from '../../support/nas'
import { writeTexts } from '../../support/nasFiles'
import { startCoreWith } from '../../support/startCore'

const BIN = '/home/#recycle'

async function startWithFullBin() {
  const nas = await startNas()
  writeTexts(nas, {
    [`${BIN}/Taxes/a.txt`]: 'A',
    [`${BIN}/b.txt`]: 'B',
    '/home/Backup/#recycle/c.txt': 'C',
  })
  const { core, serverId } = await startCoreWith(nas)
  return { nas, core, serverId, empty: (path = BIN) => emptyRecycleBin(core, { serverId, path }) }
}

test('emptying deletes what the bin holds and keeps the bin', async () => {
  const { nas, empty } = await startWithFullBin()

  await empty()

  expect(nas.files.names(BIN)).toEqual([])
})

test.each(['/home', '/home/Backup', '/home/Backup/#recycle', `${BIN}/Taxes`])(
  '%s is no bin, and cannot be emptied',
  async (path) => {
    const { empty } = await startWithFullBin()

    await expect(empty(path)).rejects.toThrow('Only a recycle bin can be emptied.')
  },
)

test('nothing is deleted when a row of the bin cannot be read', async () => {
  const { nas, empty } = await startWithFullBin()
  nas.inject(
    { api: 'FileStation.List', method: 'list' },
    { kind: 'oddField', field: 'files.0.name', value: null },
  )

  await expect(empty()).rejects.toThrow('1 item could not be read')

  expect(nas.files.names(BIN)).toEqual(['Taxes', 'b.txt'])
})

test('a bin is not emptied while a file in it is being downloaded', async () => {
  const { core, serverId, empty } = await startWithFullBin()
  const reads = [`${BIN}/Taxes/a.txt`]
  core.pathGuard.claim('download', { serverId, kind: 'transfer', reads, changes: [] })

  await expect(empty()).rejects.toMatchObject({ errorCode: 'pathInUse' })
})

test('emptying an empty bin says so', async () => {
  const { empty } = await startWithFullBin()
  await empty()

  await expect(empty()).rejects.toThrow('The recycle bin is already empty.')
})
