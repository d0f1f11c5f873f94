import * as v from 'valibot'

import type { DirectoryLocation } from '@/types/router'

import { type DirectoryAnswer, replySchema } from './serverInfo'
import { sendRequest } from '../../sendRequest'
import type { RouteContext } from '../routeContext'

interface Question extends DirectoryLocation {
  command: 'get_server_info' | 'request_tunnel'
}

/** Only a name directly under the vendor's domain is the vendor's. Deeper ones are NAS owners'. */
export function isDirectoryHost(host: string): boolean {
  return /^[a-z0-9-]+\.quickconnect\.(to|cn)$/i.test(host)
}

/** Resolves to null if the host gives no readable answer in time. */
export async function askDirectory(
  { access, http, timings }: RouteContext,
  { host, service, command }: Question,
  signal: AbortSignal,
): Promise<DirectoryAnswer | null> {
  const question = {
    version: 1,
    command,
    id: service,
    serverID: access.relayId,
    stop_when_error: false,
    stop_when_success: command === 'request_tunnel',
    is_gofile: false,
    path: '',
  }
  const response = await sendRequest(http, {
    method: 'POST',
    url: `https://${host}/Serv.php`,
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify([question]),
    timeoutMs: timings.answerMs,
    signal,
  }).catch(() => null)

  const reply = v.safeParse(replySchema, response?.body)
  return reply.success ? reply.output : null
}
