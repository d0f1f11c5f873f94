import { compact } from 'es-toolkit'

import type { Certificate } from '@/types/certificates'
import type { Candidate, RouterOptions } from '@/types/route'

import { ping } from './checkAddress'
import { createRouteContext, type RouteContext } from './routeContext'
import { explainFailure } from './searchReport'
import { searchServer } from './searchServer'
import { hostAndPort } from './serverOrigin'
import { canBePinned, pinKey, probe } from './trust'
import { typedCandidates } from './typedCandidates'

export interface UntrustedCertificate extends Certificate {
  /** Where it was seen, in words for the user. */
  address: string
  /** Its key among the server's pins. */
  pinKey: string
}

/** The certificates that a server needs pinned, for Test & Save to show. Nothing secret is sent. */
export async function findCertificates(
  options: RouterOptions,
  signal: AbortSignal,
): Promise<UntrustedCertificate[]> {
  const { access, tunnel } = options
  if (!access.allowSelfSigned || tunnel === null) return []

  const context = createRouteContext(options)
  if (access.connType === 'relay') return findOnBestRoute(context, signal)
  const shown = typedCandidates(access).map((candidate) => untrustedAt(context, candidate))
  return compact(await Promise.all(shown))
}

/** Only an address that answers as this NAS counts, so that a stranger's device is not offered. */
async function findOnBestRoute(
  context: RouteContext,
  signal: AbortSignal,
): Promise<UntrustedCertificate[]> {
  const found: (UntrustedCertificate | null)[] = []
  const report = await searchServer(context, {
    async check(candidate, open) {
      const certificate = await untrustedAt(context, candidate)
      await ping(context, { ...candidate, pin: certificate?.sha256 ?? null }, open)
      return certificate
    },
    onFound: (certificate) => found.push(certificate),
    signal,
  })
  if (found.length === 0) throw explainFailure(report)
  return compact([found.at(-1)])
}

async function untrustedAt(
  context: RouteContext,
  candidate: Candidate,
): Promise<UntrustedCertificate | null> {
  const shown = canBePinned(context, candidate) ? await probe(context, candidate) : null
  if (shown?.outcome !== 'untrusted') return null
  const { sha256, subject, notAfter } = shown
  const address = hostAndPort(candidate)
  return { sha256, subject, notAfter, address, pinKey: pinKey(context.access, candidate) }
}
