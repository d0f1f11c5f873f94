import http, { type ClientRequest, type IncomingMessage } from 'node:http'
import https from 'node:https'
import { isIP } from 'node:net'
import { checkServerIdentity } from 'node:tls'
import { URL } from 'node:url'

import { mapValues } from 'es-toolkit'

import { assertReplyFits } from '@/lib/api/readBody'
import type { Http, HttpTarget } from '@/types/http'

import { LOOPBACK } from './listen'

/** With an idle limit set, Node also retires a socket just before the server says it will. */
const AGENT_OPTIONS = { keepAlive: true, timeout: 60_000 }

export interface NodeHttpOptions {
  /** PEM certificates to trust instead of the system's. */
  trustedRoots?: string[]
  /** The loopback port that stands for an address. An address with none is never dialled. */
  loopbackPortOf?: (host: string, port: number) => number | undefined
  /** Lifts the app's limit on a reply's size, for a benchmark that plays another app. */
  readsAnySize?: boolean
}

interface OpenedRequest {
  /** Write the body to it, then end it. */
  request: ClientRequest
  /** Resolves when the headers have come. */
  response: Promise<IncomingMessage>
}

/** It throws at once for an address that is not mapped. */
export type OpenRequest = (
  target: HttpTarget & { method: string; signal?: AbortSignal },
) => OpenedRequest

/** The app's transport on plain Node. It avoids `fetch`, which crashes under `--jitless`. */
export function createNodeHttp(options: NodeHttpOptions = {}): Http {
  const openRequest = createRequestOpener(options)
  return async ({ body, headersOnly, ...target }) => {
    const { request, response } = openRequest(target)
    request.end(body)
    const message = await response
    if (headersOnly) message.destroy()
    return {
      status: message.statusCode ?? 0,
      headers: mapValues(message.headers, (value) => value?.toString()),
      body: headersOnly ? '' : await readText(message, options),
    }
  }
}

/** Requests share kept-alive connections. None is ever resent, as the server may have acted. */
export function createRequestOpener(options: NodeHttpOptions = {}): OpenRequest {
  const plainAgent = new http.Agent(AGENT_OPTIONS)
  // A resumed TLS session would skip the check of a certificate that has since changed.
  const secureAgent = new https.Agent({ ...AGENT_OPTIONS, maxCachedSessions: 0 })

  return ({ url: address, method, headers, signal }) => {
    const url = new URL(address)
    const shared = { method, headers: { Host: url.host, ...headers }, ...reroute(url, options) }
    const request =
      url.protocol === 'https:'
        ? https.request(url, { ...shared, agent: secureAgent, ca: options.trustedRoots })
        : http.request(url, { ...shared, agent: plainAgent })
    const response = new Promise<IncomingMessage>((resolve, reject) => {
      request.on('response', resolve).on('error', reject)
    })
    if (signal) destroyOnAbort(request, signal)
    return { request, response }
  }
}

/** Dials loopback, while SNI and the certificate check keep the real name. */
function reroute(url: URL, { loopbackPortOf }: NodeHttpOptions): https.RequestOptions {
  if (!loopbackPortOf) return {}
  const host = url.hostname.replace(/^\[|\]$/g, '')
  const defaultPort = url.protocol === 'https:' ? 443 : 80
  const port = loopbackPortOf(host, Number(url.port) || defaultPort)
  if (port === undefined) throw new Error(`No local listener stands for ${url.host}`)
  return {
    hostname: LOOPBACK,
    port,
    servername: isIP(host) ? '' : host,
    checkServerIdentity: (_, certificate) => checkServerIdentity(host, certificate),
  }
}

function destroyOnAbort(request: ClientRequest, signal: AbortSignal): void {
  const destroy = () => request.destroy(new Error('The request was aborted'))
  if (signal.aborted) destroy()
  signal.addEventListener('abort', destroy)
  request.on('close', () => signal.removeEventListener('abort', destroy))
}

/** Leaving the loop early destroys the connection. */
async function readText(
  message: IncomingMessage,
  { readsAnySize }: NodeHttpOptions,
): Promise<string> {
  const chunks: Buffer[] = []
  let receivedBytes = 0
  for await (const chunk of message) {
    receivedBytes += chunk.length
    if (!readsAnySize) assertReplyFits(receivedBytes)
    chunks.push(chunk)
  }
  return Buffer.concat(chunks).toString()
}
