import type { Account, AccountVault } from '@/types/credential'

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

/** A vault that touches no keychain, for trying a login before anything is saved. */
export function createScratchVault(initial: Account | null = null): AccountVault {
  let account = initial
  return {
    read: async () => account,
    write: async (changed) => {
      account = changed
    },
  }
}
