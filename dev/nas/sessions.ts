import { randomBytes } from 'node:crypto'

import type { Account } from './accounts'
import type { NasOptions } from './types'

const SECRET_LENGTH = 86
const ISSUER_MARK = /_nas_[0-9a-f]{8}/

export interface Session {
  sid: string
  token?: string
  account: Account
  /** The version of SYNO.API.Auth that the login used. */
  loginVersion: number
}

export interface Secrets {
  /** A new session id, token or device token. */
  issue: () => string
  isFromAnotherNas: (secret: string) => boolean
}

/** Each secret ends with its issuer's mark, so that a leak to another NAS can be recognised. */
export function createSecrets(style: NasOptions['sessionIds'] = 'numberLike'): Secrets {
  const prefix = style === 'numberLike' ? '6E5' : 'sid'
  const mark = `_nas_${randomBytes(4).toString('hex')}`
  return {
    issue() {
      const random = randomBytes(SECRET_LENGTH).toString('base64url')
      return `${prefix}${random}`.slice(0, SECRET_LENGTH - mark.length) + mark
    },
    isFromAnotherNas: (secret) => ISSUER_MARK.test(secret) && !secret.includes(mark),
  }
}
