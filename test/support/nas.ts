import { afterTest } from './cleanup'
import { startFakeNas, type FakeNas } from '../../dev/fakeNas'
import type { NasOptions, Profile } from '../../dev/nas/types'

export const PROFILES: Profile[] = ['6.2', '7.2']

/** A fake NAS for one test, which fails if any violation is left when it ends. */
export async function startNas(options?: NasOptions): Promise<FakeNas> {
  const nas = await startFakeNas(options)
  afterTest(async () => {
    await nas.close()
    if (nas.violations.length > 0) {
      throw new Error(['The fake NAS flagged:', ...nas.violations].join('\n- '))
    }
  })
  return nas
}
