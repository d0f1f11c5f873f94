import type { Certificate, ProbeResult } from '@/types/certificates'
import type { Candidate, RouterOptions } from '@/types/router'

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

interface FoundCertificates {
  untrusted: UntrustedCertificate[]
  /** The pins that could not be checked from this network, and so are worth keeping. */
  unseenPinKeys: string[]
}

interface ProbedAddress {
  candidate: Candidate
  shown: ProbeResult | null
}

/** The certificates that a server needs pinned, for Test & Save to show. Nothing secret is sent. */
export async function findCertificates(
  options: RouterOptions,
  signal: AbortSignal,
): Promise<FoundCertificates> {
  const { access } = options
  if (!access.allowSelfSigned) return { untrusted: [], unseenPinKeys: [] }

  const context = createRouteContext(options)
  const isRelay = access.connType === 'relay'
  const probedAddresses = isRelay
    ? [await lookAtBestRoute(context, signal)]
    : await Promise.all(typedCandidates(access).map((candidate) => lookAt(context, candidate)))

  const certificates: FoundCertificates = { untrusted: [], unseenPinKeys: [] }
  for (const { candidate, shown } of probedAddresses) {
    const key = pinKey(access, candidate)
    if (shown?.outcome === 'untrusted') {
      certificates.untrusted.push({ ...shown, address: hostAndPort(candidate), pinKey: key })
    } else if (isRelay || shown?.outcome !== 'trusted') {
      certificates.unseenPinKeys.push(key)
    }
  }
  return certificates
}

/** Only an address that answers as this NAS counts, so that a stranger's device is not offered. */
async function lookAtBestRoute(context: RouteContext, signal: AbortSignal): Promise<ProbedAddress> {
  const found: ProbedAddress[] = []
  const report = await searchServer(context, {
    async check(candidate, deadline) {
      const { shown } = await lookAt(context, candidate)
      const pin = shown?.outcome === 'untrusted' ? shown.sha256 : null
      await ping(context, { ...candidate, pin }, deadline)
      return { candidate, shown }
    },
    onFound: (probed) => found.push(probed),
    signal,
  })
  const best = found.at(-1)
  if (!best) throw explainFailure(report)
  return best
}

async function lookAt(context: RouteContext, candidate: Candidate): Promise<ProbedAddress> {
  const shown = canBePinned(context, candidate) ? await probe(context, candidate) : null
  return { candidate, shown }
}
