import ipaddr from 'ipaddr.js'

export const MAX_HOST_LENGTH = 253
export const MAX_PORT = 65_535

const LABEL = /^(?!-)[a-z0-9_-]{1,63}$/
// A URL parser takes a host that ends in a number for an IPv4 address, even in octal or hex.
const ENDS_IN_NUMBER = /(^|\.)(\d+|0x[0-9a-f]*)$/
const HOME_NAME = /^[^.]+$|\.(local|lan|home|internal|home\.arpa)$/

export function isIpAddress(host: string): boolean {
  return ipaddr.IPv4.isValidFourPartDecimal(host) || isIpv6(host)
}

/** A zone, as in `fe80::1%en0`, cannot go into a URL. */
function isIpv6(host: string): boolean {
  return ipaddr.IPv6.isValid(host) && !host.includes('%')
}

/** Whether lower-case text names a host and nothing else, so that it is safe inside a URL. */
export function isHost(host: string): boolean {
  if (isIpAddress(host)) return true
  if (host.length > MAX_HOST_LENGTH || ENDS_IN_NUMBER.test(host)) return false
  return host.split('.').every((label) => LABEL.test(label))
}

export function isPort(port: number): boolean {
  return Number.isInteger(port) && port >= 1 && port <= MAX_PORT
}

/** Whether the host means something only inside one network. */
export function isHomeHost(host: string): boolean {
  if (!isIpAddress(host)) return HOME_NAME.test(host)
  return isInRange(host, ['private', 'uniqueLocal', 'linkLocal', 'loopback'])
}

/** Whether an IP address that a NAS reports for itself would mean another device to the phone. */
export function isUnroutable(host: string): boolean {
  return isIpAddress(host) && isInRange(host, ['unspecified', 'loopback', 'linkLocal'])
}

function isInRange(ip: string, ranges: string[]): boolean {
  return ranges.includes(ipaddr.process(ip).range())
}
