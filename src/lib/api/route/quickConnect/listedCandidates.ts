import { compact, partition, uniqBy } from 'es-toolkit'

import { md5Hex } from '@/lib/md5'
import { isHomeHost, isHost, isIpAddress, isPort, isUnroutable } from '@/lib/servers/hosts'
import type { Candidate, Tier } from '@/types/router'
import type { ServerAccess } from '@/types/server'

import type { ServerInfo } from './serverInfo'
import { hostAndPort, HTTPS_PORT } from '../serverOrigin'

/** The vendor's names for public addresses. They also turn up in its list of LAN names. */
const PUBLIC_NAME = /^syn[46]-/i

/** The addresses in a directory entry that are worth a try. */
export function listedCandidates(access: ServerAccess, info: ServerInfo): Candidate[] {
  const { server, service, smartdns } = info
  const ownIps = server.interface.flatMap(({ ip, ipv6 }) => [
    ip,
    ...ipv6.map((each) => each.address),
  ])
  const [homeIps, publicIps] = partition(compact(ownIps), isHomeHost)
  const ownNames = smartdns ? [...smartdns.lan, ...smartdns.lanv6] : []
  const [publicNames, homeNames] = partition(ownNames, (name) => PUBLIC_NAME.test(name))

  const wanHosts = [
    server.fqdn,
    server.ddns,
    smartdns?.host,
    smartdns?.external,
    smartdns?.externalv6,
    ...publicNames,
    server.external?.ip,
    server.external?.ipv6,
    ...publicIps,
  ]
  const relayHost = service.relay_dualstack || service.relay_dn || service.relay_ip
  const all = [
    ...candidatesOf(info, 'lan', [...homeNames, ...homeIps], [service.port]),
    ...candidatesOf(info, 'wan', wanHosts, [service.ext_port, service.port]),
    ...candidatesOf(info, 'relay', [relayHost], [service.relay_port]),
    ...(relayHost ? portalCandidates(access, info) : []),
  ]
  // No valid certificate names a bare IP address.
  const usable = all.filter(({ host }) => access.allowSelfSigned || !isIpAddress(host))
  return uniqBy(usable, hostAndPort)
}

/** The relay on port 443 is not listed. Its name is built from the ID and the region. */
function portalCandidates({ relayId }: ServerAccess, info: ServerInfo): Candidate[] {
  const region = info.env?.relay_region
  if (!region || !/^[a-z0-9-]+$/i.test(region)) return []
  const domain = info.env?.control_host?.endsWith('.cn') ? 'quickconnect.cn' : 'quickconnect.to'
  const found = candidatesOf(info, 'relay', [`${relayId}.${region}.${domain}`], [HTTPS_PORT])
  return found.map((candidate) => ({ ...candidate, portal: true }))
}

function candidatesOf(
  info: ServerInfo,
  tier: Tier,
  hosts: (string | undefined)[],
  ports: number[],
): Candidate[] {
  const shared = { https: true, tier, portal: false, ezid: md5Hex(info.server.serverID) }
  return compact(hosts)
    .map((host) => host.toLowerCase())
    .filter(isReachableHost)
    .flatMap((host) => ports.filter(isPort).map((port) => ({ ...shared, host, port })))
}

/** The directory writes "NULL" for a name that is not set, and "::" for a missing IPv6 address. */
function isReachableHost(host: string): boolean {
  return host !== 'null' && isHost(host) && !isUnroutable(host)
}
