import { UserFacingError } from '@/lib/errors'
import type { Account, AccountStore } from '@/types/credential'

export function newAccount(username: string, password: string): Account {
  return {
    username,
    password,
    refused: false,
    deviceToken: null,
    namesApplication: false,
    session: null,
  }
}

/** Keeps the account in memory, for trying a login before anything is saved in the keychain. */
export function createMemoryAccountStore(initial: Account | null = null): AccountStore {
  let account = initial
  return {
    read: async () => account,
    write: async (changed) => {
      account = changed
    },
  }
}

/** Authenticator apps show '012 345'. The code stays text, so that a leading zero survives. */
export function readOneTimeCode(typed: string): string {
  const code = typed.normalize('NFKC').replace(/[\s-]/g, '')
  if (!/^\d{6}$/.test(code)) throw new UserFacingError('Enter the 6 digits of the code.')
  return code
}
