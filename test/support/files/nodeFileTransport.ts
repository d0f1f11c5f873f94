import { randomUUID } from 'node:crypto'
import { once } from 'node:events'
import fs from 'node:fs'
import { basename } from 'node:path'
import { text } from 'node:stream/consumers'

import { mapValues } from 'es-toolkit'

import type { HttpResponse } from '@/types/http'
import type { FileRequest, UploadRequest } from '@/types/localFiles'

import type { OpenRequest } from '../../../dev/node/nodeHttp'

const CHUNK_BYTES = 64 * 1024

type Request = Omit<FileRequest, 'tunnelled'>
type Form = Pick<UploadRequest, 'fields' | 'fieldName'>

/** Streams a file of this computer as the last part of a form, as both phones do. */
export function streamUp(
  openRequest: OpenRequest,
  file: string,
  { target, fields, fieldName, ...request }: Request & Form,
): Promise<HttpResponse> {
  const boundary = randomUUID()
  const startPart = (name: string) =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`
  const opening = [
    ...Object.entries(fields).map(([name, value]) => `${startPart(name)}\r\n\r\n${value}\r\n`),
    `${startPart(fieldName)}; filename="${basename(file)}"\r\n`,
    'Content-Type: application/octet-stream\r\n\r\n',
  ].join('')
  const closing = `\r\n--${boundary}--\r\n`

  const headers = { ...target.headers, 'Content-Type': `multipart/form-data; boundary=${boundary}` }
  return postFile(openRequest, file, { ...request, target: { ...target, headers } }, [
    opening,
    closing,
  ])
}

/** Streams a file as a request's body, with any text that goes before and after it. */
export async function postFile(
  openRequest: OpenRequest,
  file: string,
  { target, signal, onProgress }: Request,
  [opening, closing] = ['', ''],
): Promise<HttpResponse> {
  const headers = {
    ...target.headers,
    'Content-Length': String(Buffer.byteLength(opening + closing) + fs.statSync(file).size),
  }
  const { request, response } = openRequest({ url: target.url, method: 'POST', headers, signal })

  async function sendBody() {
    let bytesSent = 0
    request.write(opening)
    for (const chunk of chunksOf(file)) {
      request.write(chunk)
      if (request.writableLength > CHUNK_BYTES) await once(request, 'drain')
      bytesSent += chunk.length
      onProgress?.(bytesSent)
    }
    request.end(closing)
  }

  const [message] = await Promise.all([response, sendBody()])
  return {
    status: message.statusCode ?? 0,
    headers: mapValues(message.headers, String),
    body: await text(message),
  }
}

/** Lighter than a read stream, whose cost a benchmark would charge to the app. */
function* chunksOf(file: string) {
  const descriptor = fs.openSync(file, 'r')
  try {
    for (;;) {
      const chunk = Buffer.allocUnsafe(CHUNK_BYTES)
      const length = fs.readSync(descriptor, chunk)
      if (length === 0) return
      yield chunk.subarray(0, length)
    }
  } finally {
    fs.closeSync(descriptor)
  }
}

/** Streams a reply into a file from `offset` on. A reply that ignores the range starts it again. */
export async function streamDown(
  openRequest: OpenRequest,
  file: string,
  offset: number,
  { target, signal, onProgress }: Request,
): Promise<void> {
  const headers = offset > 0 ? { ...target.headers, Range: `bytes=${offset}-` } : target.headers
  const { request, response } = openRequest({ url: target.url, method: 'GET', headers, signal })
  request.end()
  const message = await response
  const status = message.statusCode ?? 0
  if (status >= 300) {
    message.destroy()
    throw new Error(`HTTP ${status}`)
  }

  let bytesWritten = status === 206 ? offset : 0
  const descriptor = fs.openSync(file, 'a')
  try {
    fs.ftruncateSync(descriptor, bytesWritten)
    for await (const chunk of message) {
      bytesWritten += fs.writeSync(descriptor, chunk)
      onProgress?.(bytesWritten)
    }
  } finally {
    fs.closeSync(descriptor)
  }
}
