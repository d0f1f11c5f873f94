import type { ProbeResult } from '@/types/certificates'
import type { Candidate, Endpoint } from '@/types/router'
import type { Address, ServerAccess } from '@/types/server'

import { certificateError, connectionError } from './addressErrors'
import { answerMsFor, type RouteContext } from './routeContext'
import { hostAndPort } from './serverOrigin'

/** A relay ID has one pin, because its addresses come and go. */
export function pinKey(access: ServerAccess, address: Address): string {
  return access.connType === 'relay' ? `relay/${access.relayId}` : hostAndPort(address)
}

/** The vendor's relay has to show a valid certificate, whatever the toggle says. */
export function canBePinned({ access, tunnel }: RouteContext, candidate: Candidate): boolean {
  return access.allowSelfSigned && tunnel !== null && candidate.https && !candidate.portal
}

export async function readPin(context: RouteContext, candidate: Candidate): Promise<string | null> {
  if (!canBePinned(context, candidate)) return null
  const pins = await context.readPins()
  return pins[pinKey(context.access, candidate)] ?? null
}

/** Null when the native module is absent or fails, which must not stop the direct path. */
export async function probe(
  context: RouteContext,
  candidate: Candidate,
): Promise<ProbeResult | null> {
  if (context.tunnel === null) return null
  const { host, port, https } = candidate
  const timeoutMs = answerMsFor(context, candidate)
  return context.tunnel.probe({ host, port, tls: https, timeoutMs }).catch(() => null)
}

/**
 * Looks at the certificate that an address shows now, and sends it no request. Rejects with the
 * reason if the address cannot be used, and resolves to null if there is no way to look.
 */
export async function inspect(
  context: RouteContext,
  candidate: Candidate,
): Promise<Endpoint | null> {
  const shown = await probe(context, candidate)
  if (shown === null) return null
  if (shown.outcome === 'trusted') return { ...candidate, pin: null }
  if (shown.outcome !== 'untrusted') throw connectionError(candidate, shown.outcome)

  const pin = await readPin(context, candidate)
  if (shown.sha256 === pin) return { ...candidate, pin }
  throw certificateError(candidate, { shown, pin })
}
