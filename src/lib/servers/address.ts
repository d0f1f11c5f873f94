import { HTTP_PORT, HTTPS_PORT } from '@/lib/api/route/serverOrigin'
import { withoutInvisibleMarks } from '@/lib/typedText'

import { isHost, isIpAddress, isPort, MAX_HOST_LENGTH, MAX_PORT } from './hosts'

type Invalid = { kind: 'invalid'; problem: string }
type RelayId = { kind: 'relay'; relayId: string }
/** `port` and `https` are null where the text does not say. */
type Direct = { kind: 'address'; host: string; port: number | null; https: boolean | null }

export const PORT_PROBLEM = `A port is a number from 1 to ${MAX_PORT}`

const MAX_RELAY_ID_LENGTH = 63
const RELAY_ID = /^[a-z][a-z0-9-]*$/
const QUICK_CONNECT_HOST = /(^|\.)quickconnect\.(to|cn)$/
const LOOKS_LIKE_LINK = /:\/\/|quickconnect\.(to|cn)/
const MISTYPED_SCHEME = /^https?(\/|:\/[^/])/
const URL_PARTS = /^(?:([a-z][a-z0-9+.-]*):\/\/)?([^/?#]*)([^?#]*)/
const HOST_AND_PORT = /^(?:\[(.*)\]|([^:]*))(?::([^:]*))?$/
const SEPARATORS = /[\s<>"'“”(),]+/

/** Reads what people type or paste for an address: a host, `host:port`, a URL or a relay link. */
export function readAddress(text: string): Direct | RelayId | Invalid {
  const words = addressWords(text)
  if (words.length === 0) return invalid('Enter a host name or an IP address')
  if (words.length > 1) return invalid('Enter one address, without spaces')
  if (MISTYPED_SCHEME.test(words[0])) return invalid('Write the start as https:// or http://')

  const [, scheme, authority = '', path = ''] = URL_PARTS.exec(words[0]) ?? []
  if (scheme && scheme !== 'http' && scheme !== 'https') {
    return invalid('Use the address that opens DSM in a browser, with http:// or https://')
  }
  const address = readAuthority(authority)
  if (address.kind === 'invalid') return address
  if (QUICK_CONNECT_HOST.test(address.host)) return checkRelayId(linkedId(address.host, path))
  if (!scheme) return address

  const https = scheme === 'https'
  return { ...address, https, port: address.port ?? (https ? HTTPS_PORT : HTTP_PORT) }
}

/** Reads a bare QuickConnect ID, or any link that holds one. */
export function readRelayId(text: string): RelayId | Invalid {
  const link = readAddress(text)
  return link.kind === 'relay' ? link : checkRelayId(addressWords(text).join(' '))
}

export function readPort(text: string): number | null {
  const digits = text.normalize('NFKC').trim()
  return /^\d+$/.test(digits) && isPort(Number(digits)) ? Number(digits) : null
}

/** A shared link comes with a title or quotes around it, and CJK keyboards type wide colons. */
function addressWords(text: string): string[] {
  const plain = withoutInvisibleMarks(text.normalize('NFKC')).toLowerCase()
  const words = plain
    .split(SEPARATORS)
    .map((word) => word.replace(/\.$/, ''))
    .filter((word) => word !== '')
  const links = words.filter((word) => LOOKS_LIKE_LINK.test(word))
  return links.length > 0 ? links : words
}

function readAuthority(authority: string): Direct | Invalid {
  if (authority.includes('@')) return invalid('An address has no @. The username has its own field')
  if (authority.includes('%')) return invalid('An address has no %. Leave out the IPv6 zone')
  if (isIpAddress(authority)) return { kind: 'address', host: authority, port: null, https: null }

  const [, ipv6, name = '', portText] = HOST_AND_PORT.exec(authority) ?? []
  const host = ipv6 ?? name.replace(/\.$/, '')
  if (!isHost(host)) return invalid(hostProblem(host))

  const port = portText ? readPort(portText) : null
  if (portText && port === null) return invalid(PORT_PROBLEM)
  return { kind: 'address', host, port, https: null }
}

function hostProblem(host: string): string {
  if (host.length > MAX_HOST_LENGTH) return `A host name has at most ${MAX_HOST_LENGTH} characters`
  // The phone's URL parser does not convert international names.
  if (/[^ -~]/.test(host)) return 'Write an international host name in its xn-- form'
  return 'This is not a host name or an IP address'
}

/** The forms are `quickconnect.to/ID`, `ID.region.quickconnect.to` and `….ID.direct.quickconnect.to`. */
function linkedId(host: string, path: string): string {
  const labels = host.split('.').slice(0, -2)
  if (labels.length === 0 || labels[0] === 'www') return path.split('/')[1] ?? ''
  return labels.at(-1) === 'direct' ? (labels.at(-2) ?? '') : labels[0]
}

function checkRelayId(relayId: string): RelayId | Invalid {
  if (relayId === '') return invalid('Enter the QuickConnect ID')
  if (relayId.length > MAX_RELAY_ID_LENGTH) {
    return invalid(`An ID has at most ${MAX_RELAY_ID_LENGTH} characters`)
  }
  if (!RELAY_ID.test(relayId)) {
    return invalid('An ID starts with a letter and has only letters, digits and hyphens')
  }
  return { kind: 'relay', relayId }
}

function invalid(problem: string): Invalid {
  return { kind: 'invalid', problem }
}
