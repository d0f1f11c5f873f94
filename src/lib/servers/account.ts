import { hasKind } from '@/lib/api/nasError'
import { errorCodeOf } from '@/lib/errorCodes'
import { UserFacingError } from '@/lib/errors'
import type { Account, AccountStore } from '@/types/credential'
import type { ErrorCode } from '@/types/errors'

export function newAccount(username: string, password: string): Account {
  return {
    username,
    password,
    refusal: null,
    deviceToken: null,
    namesApplication: false,
    session: null,
  }
}

/** Null for a login that failed without DSM turning it down. */
export function refusalOf(error: unknown): ErrorCode | null {
  if (hasKind(error, 'codeNeeded')) return 'codeNeeded'
  return hasKind(error, 'loginRefused') ? errorCodeOf(error) : null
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
