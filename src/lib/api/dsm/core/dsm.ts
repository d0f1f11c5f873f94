import * as v from 'valibot'

import { hasCode } from '@/lib/api/nasError'
import { sendRequest } from '@/lib/api/sendRequest'
import { appError } from '@/lib/errorCodes'
import type { Session } from '@/types/credential'
import type { Http } from '@/types/http'

import type { ApiName } from './apis'
import type { Catalog } from './catalog'
import { formPost, type Invocation, type Params } from './encode'
import { readReply, type ReplySchema } from './reply'
import type { Sessions } from './sessions'
import type { Transport } from './transport'

type Effect = 'read' | 'write'

interface Call {
  api: ApiName
  method: string
  params?: Params
  /** For a method that needs a lower version than the rest of its API. */
  version?: number
  /**
   * For a call that this account may not make, so that error 105 is not taken for an ended session.
   */
  refusalExpected?: boolean
}

interface JsonCall<Data> extends Call {
  schema: ReplySchema<Data>
  timeoutMs?: number
  signal?: AbortSignal
}

type Send<Result> = (invocation: Invocation & { session: Session }) => Promise<Result>

/** Signed-in calls to one NAS. The modules for each DSM API are written on this. */
export interface Dsm {
  read: <Data>(call: JsonCall<Data>) => Promise<Data>
  /** Sent again only after DSM refused the session. Rejects as `answerLost` without a readable reply. */
  write: <Data>(call: JsonCall<Data>) => Promise<Data>
  /** For a request that is no JSON form POST. `send` gets the same retries as the two above. */
  invoke: <Result>(effect: Effect, call: Call, send: Send<Result>) => Promise<Result>
  catalog: Catalog
  http: Http
}

interface Options {
  http: Http
  transport: Transport
  catalog: Catalog
  sessions: Sessions
  /** Runs once a write has its session, and rejects to keep it from being sent. */
  beforeWrite?: () => Promise<void>
}

const NO_PERMISSION = 105
export const SESSION_UNKNOWN = 119
const APPLICATION_DENIED = 160
const SESSION_ENDED = [106, 107, SESSION_UNKNOWN, 150]

export function createDsm({ http, transport, catalog, sessions, beforeWrite }: Options): Dsm {
  async function sendOnce<Result>(
    session: Session,
    effect: Effect,
    { api, method, params, version }: Call,
    send: Send<Result>,
  ): Promise<Result> {
    if (effect === 'write') await beforeWrite?.()
    const advertised = await catalog.endpoint(api)
    const endpoint = { ...advertised, version: version ?? advertised.version }
    return transport[effect]({ ...endpoint, method }, (route) =>
      send({ route, session, endpoint, method, params }),
    )
  }

  function postJson<Data>({ api, schema, timeoutMs, signal }: JsonCall<Data>): Send<Data> {
    return async (invocation) => {
      const response = await sendRequest(http, { ...formPost(invocation), timeoutMs, signal })
      return readReply(api, response, schema)
    }
  }

  /** Download Station answers 105 both to a dead session and to an account without the right. */
  async function isAlive(session: Session): Promise<boolean> {
    const call = { api: 'SYNO.FileStation.Info', method: 'get', schema: v.unknown() } as const
    try {
      await sendOnce(session, 'read', call, postJson(call))
      return true
    } catch (error) {
      if (hasCode(error, NO_PERMISSION, ...SESSION_ENDED)) return false
      if (hasCode(error, APPLICATION_DENIED)) return true
      throw error
    }
  }

  async function hasEnded(session: Session, call: Call, error: unknown): Promise<boolean> {
    if (hasCode(error, ...SESSION_ENDED)) return true
    if (!hasCode(error, NO_PERMISSION) || call.refusalExpected) return false
    return !(await isAlive(session))
  }

  async function withNewSession<Result>(
    session: Session,
    attempt: (session: Session) => Promise<Result>,
  ): Promise<Result> {
    try {
      return await attempt(session)
    } catch (error) {
      const cookieWasRefused = hasCode(error, SESSION_UNKNOWN) && session.carrier === 'cookie'
      if (!cookieWasRefused) {
        throw hasCode(error, ...SESSION_ENDED) ? appError('signInFailed') : error
      }
    }
    const result = await withNewSession({ ...session, carrier: 'parameter' }, attempt)
    await sessions.preferParameter()
    return result
  }

  async function invoke<Result>(effect: Effect, call: Call, send: Send<Result>): Promise<Result> {
    const attempt = (session: Session) => sendOnce(session, effect, call, send)
    const stored = await sessions.stored()
    if (stored) {
      try {
        return await attempt(stored)
      } catch (error) {
        if (!(await hasEnded(stored, call, error))) throw error
      }
    }
    return withNewSession(await sessions.replace(stored), attempt)
  }

  return {
    read: (call) => invoke('read', call, postJson(call)),
    write: (call) => invoke('write', call, postJson(call)),
    invoke,
    catalog,
    http,
  }
}
