import { newAccount, refusalOf } from '@/lib/servers/account'
import { signInError } from '@/lib/servers/signInProblems'
import { singleFlight } from '@/lib/singleFlight'
import type { Account, AccountStore, Session } from '@/types/credential'

import type { SignIn } from './signIn'

export interface Sessions {
  /** A login that the user asked for. A failure leaves the stored account as it was. */
  login: (username: string, password: string, code?: string) => Promise<Session>
  /** Rejects when there is no password, or when DSM refused the last login. */
  stored: () => Promise<Session | null>
  /** Resolves to a session other than `dead`. All callers share one login. */
  replace: (dead: Session | null) => Promise<Session>
  /** Notes that this server wants its session id as a parameter. */
  preferParameter: () => Promise<void>
}

export function createSessions(
  accountStore: AccountStore,
  signIn: SignIn,
  onSignIn?: () => void,
): Sessions {
  async function usableAccount(): Promise<Account> {
    const account = await accountStore.read()
    if (!account) throw signInError('passwordNeeded')
    if (account.refusal) throw signInError(account.refusal)
    return account
  }

  async function signInAndStore(account: Account, code?: string): Promise<Session> {
    const signedIn = await signIn(account, code)
    // Told first, since other calls use the session as soon as the store has it.
    onSignIn?.()
    await accountStore.write(signedIn)
    return signedIn.session
  }

  const signInUnprompted = singleFlight(async (account: Account) => {
    try {
      return await signInAndStore(account)
    } catch (error) {
      const refusal = refusalOf(error)
      if (!refusal) throw error
      // DSM bans an address after a few failed logins, so the first refusal is the last.
      await accountStore.write({ ...account, refusal, session: null })
      throw signInError(refusal)
    }
  })

  return {
    async login(username, password, code) {
      const known = await accountStore.read()
      const deviceToken = known?.username === username ? known.deviceToken : null
      return signInAndStore({ ...newAccount(username, password), deviceToken }, code)
    },

    async stored() {
      const account = await usableAccount()
      return account.session
    },

    async replace(dead) {
      const account = await usableAccount()
      // A late reply can report a session that another call has already replaced.
      if (account.session && account.session.id !== dead?.id) return account.session
      return signInUnprompted(account)
    },

    async preferParameter() {
      const account = await accountStore.read()
      if (!account?.session) return
      await accountStore.write({
        ...account,
        session: { ...account.session, carrier: 'parameter' },
      })
    },
  }
}
