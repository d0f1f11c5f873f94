import { toContent, type Content } from '../files/content'

/** Thrown by a handler to answer `success: false`. */
export class DsmError extends Error {
  readonly code: number
  readonly errors?: unknown

  constructor(code: number, errors?: unknown) {
    super(`DSM error ${code}`)
    this.code = code
    this.errors = errors
  }
}

/** A reply as it goes on the wire. It is chunked unless its headers give a length. */
export class RawReply {
  readonly status: number
  readonly headers: Record<string, string>
  readonly body: Content

  constructor(status: number, headers: Record<string, string>, body: string | Buffer | Content) {
    this.status = status
    this.headers = headers
    this.body = toContent(body)
  }
}

export function successReply(data: unknown, headers: Record<string, string> = {}): RawReply {
  return jsonReply({ data, success: true }, headers)
}

export function errorReply(code: number, errors?: unknown): RawReply {
  const envelope = { error: { code, errors }, success: false }
  return jsonReply(envelope, code === 119 ? { 'x-request-error': 'unauth' } : {})
}

export function htmlReply(status: number): RawReply {
  const page = `<!DOCTYPE html><html><body><h1>${status}</h1></body></html>`
  return new RawReply(status, { 'Content-Type': 'text/html' }, page)
}

function jsonReply(envelope: object, headers: Record<string, string>): RawReply {
  const type = { 'Content-Type': 'application/json; charset="UTF-8"' }
  return new RawReply(200, { ...type, ...headers }, JSON.stringify(envelope))
}
