import type { Address } from '@/types/server'

export const HTTP_PORT = 80
export const HTTPS_PORT = 443

/** Such as `nas.example.org:5001` or `[fd00::5]:5001`. */
export function hostAndPort({ host, port }: Address): string {
  return `${bracketed(host)}:${port}`
}

/** Such as `https://nas.example.org:5001`. The scheme's own port is left out, as browsers do. */
export function serverOrigin(address: Address & { https: boolean }): string {
  const scheme = address.https ? 'https' : 'http'
  const isImplied = address.port === (address.https ? HTTPS_PORT : HTTP_PORT)
  return `${scheme}://${isImplied ? bracketed(address.host) : hostAndPort(address)}`
}

function bracketed(host: string): string {
  return host.includes(':') ? `[${host}]` : host
}
