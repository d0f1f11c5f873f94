import * as v from 'valibot'

import type { Candidate, Endpoint } from '@/types/router'

import { openRoute } from './openRoute'
import type { RouteContext } from './routeContext'
import { hostAndPort } from './serverOrigin'
import { inspect, readPin } from './trust'
import { cancelledError, hasKind, NasError } from '../nasError'
import { sendRequest } from '../sendRequest'

const PING_PATH = '/webman/pingpong.cgi?action=cors&quickconnect=true'
const INFO_PATH = '/webapi/query.cgi?api=SYNO.API.Info&version=1&method=query&query=SYNO.API.Auth'

const answerSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.object({ success: v.literal(true), ezid: v.optional(v.pipe(v.string(), v.toLowerCase())) }),
)

/** Resolves once the address has shown a valid or pinned certificate and answered as the NAS. */
export async function checkAddress(
  context: RouteContext,
  candidate: Candidate,
  signal: AbortSignal,
): Promise<Endpoint> {
  const pin = await readPin(context, candidate)
  // A relay ID's pin says nothing about which of its addresses need it, so look first.
  const inspected = pin === null ? null : await inspect(context, candidate)
  const endpoint = inspected ?? { ...candidate, pin }
  try {
    await ping(context, endpoint, signal)
    return endpoint
  } catch (error) {
    // To the transport, a refused certificate looks like a dead address.
    if (pin === null && hasKind(error, 'unreachable')) await inspect(context, candidate)
    throw error
  }
}

/** Asks who is there. It sends no password, session or token. */
export async function ping(
  context: RouteContext,
  endpoint: Endpoint,
  signal: AbortSignal,
): Promise<void> {
  if (signal.aborted) throw cancelledError()
  const { baseUrl, headers, cookies } = await openRoute(context, endpoint)
  const response = await sendRequest(context.http, {
    method: 'GET',
    url: baseUrl + (endpoint.ezid === null ? INFO_PATH : PING_PATH),
    headers: cookies.length > 0 ? { ...headers, Cookie: cookies.join('; ') } : headers,
    signal,
  })

  const answer = v.safeParse(answerSchema, response.body)
  const isDsm = response.status === 200 && answer.success
  if (isDsm && (endpoint.ezid === null || answer.output.ezid === endpoint.ezid)) return
  throw new NasError('notDsm', `Something other than the NAS answers at ${hostAndPort(endpoint)}.`)
}
