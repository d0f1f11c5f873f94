import { ACCOUNTS } from '../../dev/fakeNas'
import { PROFILES, startNas } from '../support/nas'
import { expectCard, openSync } from '../support/statusScreen'

const CASES = PROFILES.flatMap((profile) => ['owner', 'family'].map((role) => ({ profile, role })))

test.each(CASES)(
  'check 12: without the sync services both cards read "Not installed" (DSM $profile, $role)',
  async ({ profile, role }) => {
    await openSync(await startNas({ profile }), ACCOUNTS[role])

    await expectCard('drive', /Not installed/)
    await expectCard('cloudStation', /Not installed/)
  },
)
