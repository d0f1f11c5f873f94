import { once } from 'node:events'
import { request, type IncomingMessage, type RequestOptions } from 'node:http'
import { connect } from 'node:net'
import { Readable } from 'node:stream'
import { text } from 'node:stream/consumers'
import { pipeline } from 'node:stream/promises'

export const MIB = 1024 * 1024

export function get(url: string, options: RequestOptions = {}) {
  return new Promise<IncomingMessage>((resolve, reject) => {
    request(url, options, resolve).on('error', reject).end()
  })
}

export function post(url: string, chunks: Buffer[]) {
  const headers = { 'Content-Length': chunks.reduce((sum, chunk) => sum + chunk.length, 0) }
  return new Promise<IncomingMessage>((resolve, reject) => {
    const outgoing = request(url, { method: 'POST', headers }, resolve).on('error', reject)
    pipeline(Readable.from(chunks), outgoing).catch(reject)
  })
}

/** Like Android's HTTP client, this reads nothing until it has sent the whole body. */
export async function postThenRead(url: string, body: Buffer) {
  const { hostname, port, pathname } = new URL(url)
  const socket = connect(Number(port), hostname).pause()
  socket.write(`POST ${pathname} HTTP/1.1\r\nContent-Length: ${body.length}\r\n\r\n`)
  socket.write(body)
  await once(socket, 'drain')
  return text(socket)
}

export function mebibytes(count: number): Buffer[] {
  return Array(count).fill(Buffer.alloc(MIB))
}

export async function countBytes(stream: Readable) {
  let bytes = 0
  for await (const chunk of stream) bytes += chunk.length
  return bytes
}
