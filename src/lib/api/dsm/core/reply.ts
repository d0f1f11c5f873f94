import * as v from 'valibot'

import { NasError } from '@/lib/api/nasError'
import { describeErrorCode } from '@/lib/errorCodes'
import type { HttpResponse } from '@/types/http'

import { dsmError } from './dsmError'
import { fieldOf } from './rows'

export type ReplySchema<Data> = v.GenericSchema<unknown, Data>

const failureSchema = v.object({
  code: v.number(),
  // File operations list their causes here. Other APIs put other things here, or nothing.
  errors: v.fallback(v.array(v.object({ code: v.number() })), []),
})

const envelopeSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.variant('success', [
    v.object({ success: v.literal(true), data: v.optional(v.unknown()) }),
    v.object({ success: v.literal(false), error: failureSchema }),
  ]),
)

/** Returns a reply's checked data, or throws its error. Some APIs label their JSON as plain text. */
export function readReply<Data>(
  api: string,
  response: Pick<HttpResponse, 'status' | 'body'>,
  schema: ReplySchema<Data>,
): Data {
  const envelope = v.safeParse(envelopeSchema, response.body)
  if (!envelope.success) throw notDsmError(response.status)

  if (!envelope.output.success) {
    const { code, errors } = envelope.output.error
    throw dsmError(api, errors[0]?.code ?? code)
  }

  const data = v.safeParse(schema, envelope.output.data)
  if (data.success) return data.output
  const diagnosis = `field ${fieldOf(data.issues[0])}`
  throw new NasError('unreadableReply', describeErrorCode('unreadableReply'), { diagnosis })
}

function notDsmError(httpStatus: number): NasError {
  // DSM's web server answers 400 when it is spoken to in plain HTTP on its HTTPS port.
  const message =
    httpStatus === 400
      ? 'The server did not understand the request. Check the port and the HTTPS switch.'
      : `The reply was cut short or did not come from DSM (HTTP ${httpStatus}).`
  return new NasError('notDsm', message, { httpStatus })
}
