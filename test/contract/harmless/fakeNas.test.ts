import { harmlessTests } from './harmlessTests'
import { type Scratch, signIn } from './scratch'
import { ACCOUNTS } from '../../../dev/fakeNas'
import { afterTest } from '../../support/cleanup'
import { PROFILES, startNas } from '../../support/nas'

describe.each(PROFILES)('the fake DSM %s', (profile) => {
  const scratch = { folder: '/docs/scratch' } as Scratch

  beforeEach(async () => {
    const nas = await startNas({ profile })
    nas.files.makeFolder(scratch.folder)
    Object.assign(scratch, await signIn(nas.url, ACCOUNTS.owner))
    afterTest(scratch.files.dispose)
  })

  harmlessTests(scratch)
})
