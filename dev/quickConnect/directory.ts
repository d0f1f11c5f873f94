import type { IncomingMessage, RequestListener } from 'node:http'
import { text } from 'node:stream/consumers'

import * as v from 'valibot'

import { RELAY_ID } from './addresses'
import { describeServer, type Registration } from './registration'

const MAX_BODY_BYTES = 350
const NOT_FOUND = { errno: 4, errinfo: 'Alias not found' }
/** The real number is not known. */
const RELAY_OFF = { errno: 19 }

/** Strict, so that a credential among the fields is flagged. */
const querySchema = v.strictObject({
  version: v.literal(1),
  command: v.picklist(['get_server_info', 'request_tunnel']),
  id: v.picklist(['mainapp_https', 'dsm_portal_https']),
  serverID: v.string(),
  stop_when_error: v.optional(v.boolean()),
  stop_when_success: v.optional(v.boolean()),
  is_gofile: v.optional(v.boolean()),
  path: v.optional(v.string()),
})
const bodySchema = v.pipe(v.string(), v.parseJson(), v.union([querySchema, v.array(querySchema)]))

export type DirectoryQuery = v.InferOutput<typeof querySchema>
export type DirectoryHandler = (question: DirectoryQuery) => object

/** One host of the QuickConnect directory. */
export function directoryListener(
  answer: DirectoryHandler,
  flag: (problem: string) => void,
): RequestListener {
  return async (request, response) => {
    const body = await text(request).catch(() => null)
    if (body === null) return
    if (body.length > MAX_BODY_BYTES) return response.writeHead(413).end()

    const parsed = v.safeParse(bodySchema, body)
    if (!parsed.success || !isPlainPost(request)) {
      flag(`The directory got a malformed question: ${request.method} ${request.url} ${body}`)
      return response.writeHead(400).end()
    }
    const asked = parsed.output
    response.end(JSON.stringify(Array.isArray(asked) ? asked.map(answer) : answer(asked)))
  }
}

/** A global host holds no entries. It names the region that does. */
export function answerGlobally({ addresses }: Registration, question: DirectoryQuery): object {
  if (question.serverID !== RELAY_ID) return NOT_FOUND
  return { errno: 4, suberrno: 2, errinfo: 'Ds info not found', sites: [addresses.control.host] }
}

export function answerInRegion(registration: Registration, question: DirectoryQuery): object {
  const service = registration.isDsm6 ? 'dsm_portal_https' : 'mainapp_https'
  if (question.serverID !== RELAY_ID || question.id !== service) return NOT_FOUND
  if (question.command === 'request_tunnel') {
    if (registration.tunnel === 'off') return RELAY_OFF
    registration.tunnel = 'open'
  }
  return describeServer(registration)
}

function isPlainPost({ method, url, headers }: IncomingMessage): boolean {
  return method === 'POST' && url === '/Serv.php' && !headers.cookie
}
