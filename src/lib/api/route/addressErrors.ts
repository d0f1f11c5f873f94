import { describeFingerprint } from '@/lib/servers/describeServer'
import type { Certificate, ProbeResult } from '@/types/certificates'
import type { Candidate } from '@/types/router'

import { hostAndPort } from './serverOrigin'
import { NasError } from '../nasError'

type ConnectionFailure = Exclude<ProbeResult['outcome'], 'trusted' | 'untrusted'>

interface Mismatch {
  shown: Certificate
  pin: string | null
}

const SHORT_FINGERPRINT_DIGITS = 12
// The certificate that DSM comes with names this, whatever the NAS is called.
const DSM_DEFAULT_SUBJECT = 'synology.com'

export function connectionError(candidate: Candidate, failure: ConnectionFailure): NasError {
  const address = hostAndPort(candidate)
  switch (failure) {
    case 'localNetworkDenied':
      return new NasError(
        'localNetworkDenied',
        'Farbay may not use the local network. Allow Local Network for Farbay in Settings.',
      )
    case 'notTls':
      return new NasError(
        'notDsm',
        `${address} does not use HTTPS. Check the port and the HTTPS switch: DSM normally has HTTPS on 5001 and plain HTTP on 5000.`,
      )
    case 'dns':
      return new NasError(
        'unreachable',
        `Could not find ${candidate.host}. Check the name and your connection.`,
      )
    case 'refused':
      return new NasError(
        'unreachable',
        `Could not connect to ${address}. Check the port and your connection.`,
      )
    case 'timeout':
      return new NasError('unreachable', `${address} did not answer. Check your connection.`)
  }
}

export function certificateError(candidate: Candidate, mismatch: Mismatch): NasError {
  const { shown, pin } = mismatch
  if (pin !== null) {
    return new NasError(
      'certificateChanged',
      `The certificate of ${candidate.host} (${shorten(shown.sha256)}) differs from the one you trusted (${shorten(pin)}), so nothing was sent. If you replaced it, review the new one.`,
    )
  }

  const refusal = `The certificate of ${candidate.host} is not trusted, so nothing was sent.`
  if (candidate.portal) return new NasError('certificateInvalid', refusal)
  const advice = isForAnotherName(shown, candidate.host)
    ? `It was issued to another name, ${shown.subject}. If that is your NAS, use that name or review the certificate.`
    : 'If it is your NAS’s own, review it.'
  return new NasError('certificateInvalid', `${refusal} ${advice}`)
}

function isForAnotherName({ subject }: Certificate, host: string): boolean {
  const name = subject.toLowerCase()
  const wildcard = host.replace(/^[^.]+/, '*')
  return name.includes('.') && ![host, wildcard, DSM_DEFAULT_SUBJECT].includes(name)
}

function shorten(sha256: string): string {
  return `${describeFingerprint(sha256.slice(0, SHORT_FINGERPRINT_DIGITS))}…`
}
