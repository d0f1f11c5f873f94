import type { Pins } from './certificates'
import type { ErrorCode } from './errors'

export interface Session {
  id: string
  /** DSM's token against request forgery, when it issued one. */
  token: string | null
  /** A few servers refuse the cookie and need the id as a parameter. */
  carrier: 'cookie' | 'parameter'
}

/** What the client needs in order to sign in, and what it learns by doing so. */
export interface Account {
  username: string
  password: string
  /** Why DSM turned the login down. No login is sent again until the user acts. */
  refusal: ErrorCode | null
  /** Stands in for the one-time code at later logins. */
  deviceToken: string | null
  /** An account that is barred from the DSM desktop has to name File Station at login. */
  namesApplication: boolean
  session: Session | null
}

/** Where one client keeps its account. */
export interface AccountStore {
  read: () => Promise<Account | null>
  write: (account: Account) => Promise<void>
}

/** A server's secrets. They live in the keychain and nowhere else. */
export interface Credential {
  account: Account
  pins: Pins
}
