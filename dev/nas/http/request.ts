import type { IncomingHttpHeaders, IncomingMessage } from 'node:http'
import { unescape } from 'node:querystring'

import { mapValues, omit, takeWhile } from 'es-toolkit'

import type { Api } from '../types'
import { parseMultipart, type Part } from './multipart'
import { parseJsonOrText } from './params'

export const FORM_TYPE = 'application/x-www-form-urlencoded'
export const STREAM_PREFIX = '/fbdownload/'

const STREAM_ROUTING = { api: 'SYNO.FileStation.Download', version: '2', method: 'download' }

export interface NasRequest {
  httpMethod: string
  /** The path and query, as sent. */
  url: string
  pathname: string
  query: string
  headers: IncomingHttpHeaders
  /** As sent. A multipart body is in `parts` instead. */
  body: string
  /** Empty unless the body is multipart and whole. */
  parts: Part[]
  /** Empty if the request names none. So is `method`. */
  api: string
  method: string
  version: number
  /** The values that DSM reads, percent-decoded. */
  raw: Record<string, string | undefined>
  /** The same values, parsed as JSON where the API does that. */
  params: Record<string, unknown>
}

export function parseRequest(message: IncomingMessage, bytes: Buffer, apis: Api[]): NasRequest {
  const { headers, url = '/', method: httpMethod = 'GET' } = message
  const [pathname, ...queryPieces] = url.split('?')
  const boundary = /^multipart\/form-data;.*boundary="?([^";]+)/.exec(headers['content-type'] ?? '')
  const sent = {
    httpMethod,
    url,
    pathname,
    query: queryPieces.join('?'),
    headers,
    body: boundary ? '' : bytes.toString(),
    parts: (boundary && parseMultipart(bytes, boundary[1])) ?? [],
  }

  const raw = readValues(sent, boundary !== null)
  const { api = '', method = '', version } = raw
  const isJson = apis.some(({ name, format }) => name === api && format === 'json')
  const params = isJson ? mapValues(raw, parseJsonOrText) : raw
  return { ...sent, api, method, version: Number(version), raw, params }
}

type Sent = Pick<NasRequest, 'httpMethod' | 'pathname' | 'query' | 'headers' | 'body' | 'parts'>

function readValues(sent: Sent, isMultipart: boolean): Record<string, string> {
  const query = parseForm(sent.query)
  if (sent.pathname.startsWith(STREAM_PREFIX)) return { ...query, ...STREAM_ROUTING }
  if (sent.httpMethod !== 'POST') return query
  // DSM checks the session before it reads any part.
  if (isMultipart) return { ...omit(textParts(sent.parts), ['_sid', 'SynoToken']), ...query }
  // Some releases ignore the query of a form POST.
  return sent.headers['content-type']?.startsWith(FORM_TYPE) ? parseForm(sent.body) : {}
}

/** DSM stops reading at the file. */
function textParts(parts: Part[]): Record<string, string> {
  const leading = takeWhile(parts, (part) => part.filename === undefined)
  return Object.fromEntries(leading.map((part) => [part.name, part.bytes.toString()]))
}

/** Unlike `URLSearchParams`, this leaves `+` alone, as parts of DSM do. */
function parseForm(form: string): Record<string, string> {
  const pairs = form.split('&').filter(Boolean)
  return Object.fromEntries(
    pairs.map((pair) => {
      const [name, ...value] = pair.split('=')
      return [unescape(name), unescape(value.join('='))]
    }),
  )
}
