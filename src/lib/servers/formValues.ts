import { isEqual, pickBy } from 'es-toolkit'
import * as v from 'valibot'

import { hostAndPort } from '@/lib/api/route/serverOrigin'
import type { ConnectionType, ServerSettings } from '@/types/server'

import { readAddress } from './address'
import {
  type Connection,
  connectionSchema,
  DSM_HTTP_PORT,
  DSM_HTTPS_PORT,
  MAX_NAME_LENGTH,
} from './form'
import { isIpAddress } from './hosts'

/** The server form's fields, as they are typed. */
export interface ServerFormValues {
  name: string
  connType: ConnectionType
  relayId: string
  host: string
  port: string
  https: boolean
  allowSelfSigned: boolean
  furtherAddresses: { text: string }[]
  username: string
  password: string
  saveAnyway: boolean
}

export function initialValues(server: ServerSettings | null): ServerFormValues {
  return {
    name: server?.name ?? '',
    connType: server?.connType ?? 'address',
    relayId: server?.relayId ?? '',
    host: server?.host ?? '',
    port: String(server?.port ?? DSM_HTTPS_PORT),
    https: server?.https ?? true,
    allowSelfSigned: server?.allowSelfSigned ?? false,
    furtherAddresses: server?.furtherAddresses.map((each) => ({ text: hostAndPort(each) })) ?? [],
    username: server?.username ?? '',
    password: '',
    saveAnyway: false,
  }
}

/** Takes another device's edit into an open form. The fields that the user has changed stay. */
export function mergeEdits(
  original: ServerFormValues,
  typed: ServerFormValues,
  theirs: ServerFormValues,
): ServerFormValues {
  return { ...theirs, ...pickBy(typed, (value, field) => !isEqual(value, original[field])) }
}

/** Spreads a pasted URL or relay link over the fields that it speaks of. */
export function fieldsFromAddress(text: string): Partial<ServerFormValues> {
  const address = readAddress(text)
  if (address.kind === 'invalid') return {}
  if (address.kind === 'relay') return { connType: 'relay', relayId: address.relayId, host: '' }
  return {
    host: address.host,
    ...(address.port !== null && { port: String(address.port) }),
    ...(address.https !== null && { https: address.https }),
  }
}

/** DSM's standard port follows the HTTPS switch. Any other port is the user's choice, and stays. */
export function portForScheme(port: string, https: boolean): string {
  const isStandard = [DSM_HTTP_PORT, DSM_HTTPS_PORT].includes(Number(port))
  return isStandard ? String(https ? DSM_HTTPS_PORT : DSM_HTTP_PORT) : port
}

/** Where the form would connect as it stands, or null while it has no valid address. */
export function previewConnection(values: object): Connection | null {
  const connection = v.safeParse(connectionSchema, { ...values, furtherAddresses: [] })
  return connection.success ? connection.output : null
}

/** The relay ID, the first part of a host name, or a whole IP address. */
export function suggestName(values: object): string {
  const connection = previewConnection(values)
  const address = connection?.relayId ?? connection?.host ?? ''
  return (isIpAddress(address) ? address : address.split('.')[0]).slice(0, MAX_NAME_LENGTH)
}
