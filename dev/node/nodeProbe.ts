import { once } from 'node:events'
import net, { type Socket } from 'node:net'
import tls, { type TLSSocket } from 'node:tls'

import type { ProbeResult, ProbeTarget } from '@/types/certificates'
import type { Address } from '@/types/server'

import { LOOPBACK } from './listen'
import type { NodeHttpOptions } from './nodeHttp'

export function connect({ loopbackPortOf }: NodeHttpOptions, { host, port }: Address): Socket {
  if (!loopbackPortOf) return net.connect({ host, port })
  const loopbackPort = loopbackPortOf(host, port)
  return loopbackPort === undefined
    ? new net.Socket().destroy(new Error(`No local listener stands for ${host}`))
    : net.connect({ host: LOOPBACK, port: loopbackPort })
}

/** Finishes the handshake whatever the certificate, so that the caller can inspect it. */
export async function startTls(
  { trustedRoots }: NodeHttpOptions,
  plain: Socket,
  host: string,
): Promise<TLSSocket> {
  await once(plain, 'connect')
  const servername = net.isIP(host) ? undefined : host
  const secure = { socket: plain, host, servername, ca: trustedRoots, rejectUnauthorized: false }
  return new Promise((resolve, reject) => {
    const socket = tls.connect(secure, () => resolve(socket))
    socket.on('error', reject).on('close', () => reject(new Error('Closed during the handshake')))
  })
}

export function fingerprintOf(socket: TLSSocket): string {
  return socket.getPeerCertificate().fingerprint256.replaceAll(':', '').toLowerCase()
}

export async function probe(options: NodeHttpOptions, target: ProbeTarget): Promise<ProbeResult> {
  const plain = connect(options, target)
  let timer: NodeJS.Timeout | undefined
  const timeUp = new Promise<ProbeResult>((resolve) => {
    timer = setTimeout(() => resolve({ outcome: 'timeout' }), target.timeoutMs)
  })
  const shown: Promise<ProbeResult> = target.tls
    ? startTls(options, plain, target.host).then(checkCertificate)
    : once(plain, 'connect').then(() => ({ outcome: 'trusted' }))
  try {
    return await Promise.race([shown.catch(nameFailure), timeUp])
  } finally {
    clearTimeout(timer)
    plain.destroy()
  }
}

function checkCertificate(socket: TLSSocket): ProbeResult {
  if (socket.authorized) return { outcome: 'trusted' }
  const { subject, valid_to: validTo } = socket.getPeerCertificate()
  const sha256 = fingerprintOf(socket)
  return {
    outcome: 'untrusted',
    sha256,
    subject: String(subject.CN),
    notAfter: Date.parse(validTo),
  }
}

function nameFailure({ code = '' }: NodeJS.ErrnoException): ProbeResult {
  if (code === 'ENOTFOUND') return { outcome: 'dns' }
  return { outcome: code.startsWith('ERR_SSL') ? 'notTls' : 'refused' }
}
