import { describeFinishedJob } from '@/lib/files/jobs/describeJob'
import { planRenames } from '@/lib/files/planRenames'
import { EMPTY_RULE } from '@/lib/files/renameRules'

import { startFileManager } from './fileManager'
import { planningTools } from '../../support/planning'

test.each([
  ['to new names', { name: 'Lake', start: '1' }],
  ['each to the name of the next', { name: 'IMG_', start: '1001' }],
])('renaming 1,000 files %s takes at most 10 requests, with its plan', async (_, numbering) => {
  const { nas, core, files, serverId, fill } = await startFileManager()
  fill('/photo/Lake', 1000, (index) => `IMG_${1000 + index}.jpg`)
  const tools = planningTools((folder) => core.connections.clientFor(serverId).list(folder))
  const entries = await tools.list('/photo/Lake')
  const requestsBefore = nas.requests.length

  const { renames } = await planRenames(tools, entries, {
    ...EMPTY_RULE,
    mode: 'number',
    ...numbering,
  })
  const job = await files.relocate(serverId, { action: 'rename', placements: renames })

  expect(describeFinishedJob(job!)).toBe('Renamed 1,000 items')
  expect(nas.requests.length - requestsBefore).toBeLessThanOrEqual(10)
})
