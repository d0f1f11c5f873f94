import { randomUUID } from 'node:crypto'

import { browsingTests } from './browsing'
import { operationTests } from './operations'
import type { Scratch } from './scratch'
import { ACCOUNTS } from '../../../dev/fakeNas'
import { connect } from '../../support/connect'
import { PROFILES, startNas } from '../../support/nas'

describe.each(PROFILES)('the fake DSM %s', (profile) => {
  const scratch = {} as Scratch

  beforeEach(async () => {
    const nas = await startNas({ profile })
    scratch.client = await connect(nas.url, ACCOUNTS.owner.username, ACCOUNTS.owner.password)
    scratch.folder = `/docs/${randomUUID()}`
    nas.files.makeFolder(scratch.folder)
  })

  describe('browsing', () => browsingTests(scratch))
  describe('file operations', () => operationTests(scratch))
})
