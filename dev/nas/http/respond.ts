import type { ServerResponse } from 'node:http'
import { setTimeout as sleep } from 'node:timers/promises'

import { set } from 'es-toolkit/compat'

import type { Fault, MatchedFault } from '../faults'
import { errorReply, htmlReply, RawReply, successReply } from './replies'
import { type Content, readAll } from '../files/content'

const CHUNK_BYTES = 256 * 1024

/** Lets the NAS act and sends its reply, as far as the fault allows. */
export async function respond(
  response: ServerResponse,
  { fault, released }: MatchedFault,
  act: () => Promise<RawReply>,
): Promise<void> {
  if (fault?.kind === 'dropBefore') return drop(response)
  if (fault?.kind === 'holdRequest') await released

  const { status, headers, body } = substituteReply(fault) ?? withOddField(await act(), fault)
  if (fault?.kind === 'dropAfter') return drop(response)
  if (fault?.kind === 'delay') await sleep(fault.delayMs, undefined, { ref: false })

  const type = fault?.kind === 'textPlain' && { 'Content-Type': 'text/plain; charset="UTF-8"' }
  response.writeHead(status, { ...headers, ...type })

  const pauseAt = Math.min(bytesBeforePause(body, fault), body.size)
  await writeRange(response, body, 0, pauseAt)
  if (fault?.kind === 'cutBody') return drop(response)
  if (fault?.kind === 'holdReply') await released
  await writeRange(response, body, pauseAt, body.size)
  response.end()
}

function drop(response: ServerResponse): void {
  response.destroy()
}

function substituteReply(fault?: Fault): RawReply | undefined {
  switch (fault?.kind) {
    case 'html':
      return htmlReply(fault.status)
    case 'error':
      return errorReply(fault.code, fault.errors)
    case 'data':
      return successReply(fault.data)
    case 'redirect':
      return new RawReply(307, { Location: fault.location }, '')
    default:
      return undefined
  }
}

function withOddField(reply: RawReply, fault?: Fault): RawReply {
  if (fault?.kind !== 'oddField') return reply
  const envelope = JSON.parse(readAll(reply.body).toString())
  set(envelope, `data.${fault.field}`, fault.value)
  return new RawReply(reply.status, reply.headers, JSON.stringify(envelope))
}

function bytesBeforePause(body: Content, fault?: Fault): number {
  if (fault?.kind === 'cutBody') return fault.afterBytes ?? Math.floor(body.size / 2)
  return fault?.kind === 'holdReply' ? (fault.afterBytes ?? 0) : 0
}

/** One chunk at a time, so that a file of many gigabytes is never in memory. */
async function writeRange(response: ServerResponse, body: Content, start: number, end: number) {
  for (let offset = start; offset < end && !response.destroyed; offset += CHUNK_BYTES) {
    const chunk = body.read(offset, Math.min(offset + CHUNK_BYTES, end))
    await new Promise((resolve) => response.write(chunk, resolve))
  }
}
