export interface Login {
  username: string
  password: string
}

export interface Account extends Login {
  uid: number
  isAdmin?: boolean
  hasTwoFactor?: boolean
  /** It may not open the DSM desktop, so its login has to name an application. */
  needsSessionName?: boolean
  /** The error that its login gives. */
  refusal?: number
}

function loginOf(username: string): Login {
  // These characters break a client that encodes its forms carelessly.
  return { username, password: `${username} p+ss&w#rd%` }
}

export const ACCOUNTS = {
  owner: loginOf('owner'),
  family: loginOf('family'),
  twoFactor: loginOf('two-factor'),
  filesOnly: loginOf('files only'),
  disabled: loginOf('guest'),
  mustSetUpTwoFactor: loginOf('no-two-factor'),
  expiredForGood: loginOf('expired-for-good'),
  expired: loginOf('expired'),
  mustChangePassword: loginOf('new-account'),
}

/** A NAS accepts each of these codes once. */
export const ONE_TIME_CODES = ['012345', '123456', '234567', '345678', '456789']

const TRAITS: Record<string, Partial<Account>> = {
  owner: { isAdmin: true },
  twoFactor: { hasTwoFactor: true },
  filesOnly: { needsSessionName: true },
  disabled: { refusal: 401 },
  mustSetUpTwoFactor: { refusal: 406 },
  expiredForGood: { refusal: 408 },
  expired: { refusal: 409 },
  mustChangePassword: { refusal: 410 },
}

const FIRST_UID = 1026

export function createAccounts(): Map<string, Account> {
  return new Map(
    Object.entries(ACCOUNTS).map(([role, login], index) => [
      login.username,
      { ...login, ...TRAITS[role], uid: FIRST_UID + index },
    ]),
  )
}
