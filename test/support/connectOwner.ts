import { connect } from './connect'
import { startNas } from './nas'
import { ACCOUNTS } from '../../dev/fakeNas'
import type { NasOptions } from '../../dev/nas/types'

/** A fake NAS, and a client signed in to it as its administrator. */
export async function connectOwner(options?: NasOptions) {
  const nas = await startNas(options)
  const client = await connect(nas.url, ACCOUNTS.owner.username, ACCOUNTS.owner.password)
  return { nas, client }
}
