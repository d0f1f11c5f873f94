import { uniqBy } from 'es-toolkit'
import * as v from 'valibot'

import { hostAndPort } from '@/lib/api/route/serverOrigin'
import type { ServerSettings } from '@/types/server'

import { PORT_PROBLEM, readAddress, readPort, readRelayId } from './address'

export const DSM_HTTPS_PORT = 5001
export const DSM_HTTP_PORT = 5000
export const MAX_FURTHER_ADDRESSES = 4

export const MAX_NAME_LENGTH = 40
const MAX_LOGIN_BYTES = 256

export type Connection = Omit<ServerSettings, 'name' | 'allowSelfSigned' | 'username'>

export interface ServerSubmission {
  settings: ServerSettings
  /** Empty if the user left the stored password as it is. */
  password: string
  saveAnyway: boolean
}

/** Turns a reader of pasted text into a schema whose issue is the reader's own problem. */
function readWith<Reading extends object>(read: (text: string) => Reading | { problem: string }) {
  return v.pipe(
    v.string(),
    v.rawTransform(({ dataset, addIssue, NEVER }) => {
      const reading = read(dataset.value)
      if (!('problem' in reading)) return reading as Exclude<Reading, { problem: string }>
      addIssue({ message: reading.problem })
      return NEVER
    }),
  )
}

const nameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter a name'),
  v.check(
    (name) => [...name].length <= MAX_NAME_LENGTH,
    `A name has at most ${MAX_NAME_LENGTH} characters`,
  ),
)

const usernameSchema = v.pipe(
  v.string(),
  v.trim(),
  v.nonEmpty('Enter the username'),
  v.maxBytes(MAX_LOGIN_BYTES, `A username has at most ${MAX_LOGIN_BYTES} bytes`),
)

/** Never trimmed, since spaces can be part of a password. */
const optionalPasswordSchema = v.pipe(
  v.string(),
  v.maxBytes(MAX_LOGIN_BYTES, `A password has at most ${MAX_LOGIN_BYTES} bytes`),
)

export const passwordSchema = v.pipe(optionalPasswordSchema, v.nonEmpty('Enter the password'))

const furtherAddressSchema = readWith((text) => {
  if (text.trim() === '') return []
  const address = readAddress(text)
  if (address.kind === 'invalid') return address
  if (address.kind === 'relay') return { problem: 'A QuickConnect link is used as a Relay ID' }
  if (address.https === false) return { problem: 'A further address has to use HTTPS' }
  return [{ host: address.host, port: address.port ?? DSM_HTTPS_PORT }]
})

const portSchema = v.pipe(v.string(), v.transform(readPort), v.number(PORT_PROBLEM))

const relayEntries = { connType: v.literal('relay'), relayId: readWith(readRelayId) }

const addressEntries = {
  connType: v.literal('address'),
  host: readWith(readAddress),
  port: portSchema,
  https: v.boolean(),
  furtherAddresses: v.pipe(
    v.array(v.object({ text: furtherAddressSchema })),
    v.maxLength(MAX_FURTHER_ADDRESSES, `At most ${MAX_FURTHER_ADDRESSES} further addresses`),
  ),
}

const connectionFieldsSchema = v.variant('connType', [
  v.object(relayEntries),
  v.object(addressEntries),
])

/** The fields that say where the server is. Those of the other connection type are ignored. */
export const connectionSchema = v.pipe(
  connectionFieldsSchema,
  v.transform(toConnection),
  v.forward(
    v.check(
      ({ https, furtherAddresses }) => https || furtherAddresses.length === 0,
      'Several addresses need HTTPS, which is how Farbay tells your NAS from another device',
    ),
    ['https'],
  ),
)

/** The rules of the server form. With a stored password, that field may stay empty. */
export function serverFormSchema(
  hasStoredPassword: boolean,
): v.GenericSchema<unknown, ServerSubmission> {
  const otherFieldsSchema = v.object({
    name: nameSchema,
    allowSelfSigned: v.boolean(),
    username: usernameSchema,
    password: hasStoredPassword ? optionalPasswordSchema : passwordSchema,
    saveAnyway: v.boolean(),
  })
  return v.pipe(
    v.intersect([connectionSchema, otherFieldsSchema]),
    v.transform(({ password, saveAnyway, ...settings }) => ({ settings, password, saveAnyway })),
  )
}

/** A port or scheme inside the address wins over its own field, and a relay link over them all. */
function toConnection(fields: v.InferOutput<typeof connectionFieldsSchema>): Connection {
  if (fields.connType === 'relay') return relayConnection(fields.relayId.relayId)
  if (fields.host.kind === 'relay') return relayConnection(fields.host.relayId)

  const main = { host: fields.host.host, port: fields.host.port ?? fields.port }
  const further = fields.furtherAddresses.flatMap(({ text }) => text)
  return {
    ...main,
    connType: 'address',
    relayId: null,
    https: fields.host.https ?? fields.https,
    furtherAddresses: uniqBy([main, ...further], hostAndPort).slice(1),
  }
}

function relayConnection(relayId: string): Connection {
  return {
    connType: 'relay',
    relayId,
    host: null,
    port: DSM_HTTPS_PORT,
    https: true,
    furtherAddresses: [],
  }
}
