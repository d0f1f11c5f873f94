import type { Address } from './server'

export interface Certificate {
  /** SHA-256 of the certificate's DER bytes, as 64 lower-case hex digits. */
  sha256: string
  subject: string
  /** Null where the phone cannot read it. */
  notAfter: number | null
}

/** Trusted fingerprints, by address or relay ID. */
export type Pins = Record<string, string>

export type ProbeResult =
  | { outcome: 'trusted' | 'notTls' | 'dns' | 'refused' | 'timeout' | 'localNetworkDenied' }
  | ({ outcome: 'untrusted' } & Certificate)

export interface ProbeTarget extends Address {
  tls: boolean
  timeoutMs: number
}

export interface TunnelTarget extends Address {
  serverId: string
  sha256: string
}

/** The native module that lets every network stack of the app reach a pinned server. */
export interface PinnedTunnel {
  /** Connects and sends no HTTP. Without `tls`, any accepted connection is `trusted`. */
  probe: (target: ProbeTarget) => Promise<ProbeResult>
  /** Resolves to a loopback base URL. Ask before every request, and never store the answer. */
  ensure: (target: TunnelTarget) => Promise<string>
  /** Closes every tunnel of that server. */
  close: (serverId: string) => Promise<void>
}
