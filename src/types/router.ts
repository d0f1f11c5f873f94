import type { CachedValue } from './cachedValue'
import type { PinnedTunnel, Pins } from './certificates'
import type { Foreground } from './device'
import type { Http } from './http'
import type { Address, ServerAccess } from './server'

/** From best to worst: the home network, the internet, the vendor's relay. */
export type Tier = 'lan' | 'wan' | 'relay'

/** An address at which a NAS may be. */
export interface Candidate extends Address {
  https: boolean
  tier: Tier
  /** The relay on port 443, where the vendor's own web server takes the request. */
  portal: boolean
  /** What the NAS behind a relay ID answers to a ping. Null for an address that the user typed. */
  ezid: string | null
}

/** An address that requests may go to. */
export interface Endpoint extends Candidate {
  /** Its fingerprint, if the phone does not trust its certificate by itself. */
  pin: string | null
}

/** One way to reach a NAS. It is good for a single request: ask the router again for the next. */
export interface Route {
  /** Without a trailing slash. For a pinned certificate it is the loopback tunnel's URL. */
  baseUrl: string
  headers: Record<string, string>
  /** `name=value` pairs that go in the Cookie header, beside the session's. */
  cookies: string[]
  tunnelled: boolean
  endpoint: Endpoint
}

/** Chooses among the addresses of one server. Every method rejects with a `NasError`. */
export interface Router {
  route: () => Promise<Route>
  /** As `route`, but an address that was chosen earlier is verified again. Used for a login. */
  verifiedRoute: () => Promise<Route>
  /**
   * A request on `failed` got no DSM reply. Resolves when another try is worthwhile, and
   * otherwise rejects with the best explanation, which may be `error` itself.
   */
  recover: (failed: Route, error: Error) => Promise<void>
}

export interface ServerRouter extends Router {
  /** The network changed, so the next request searches again. */
  forget: () => void
  /** The app is back in the foreground, so the chosen address has to be verified again. */
  markUnverified: () => void
  /** Cancels any search and closes the server's tunnels. The router cannot be used again. */
  close: () => Promise<void>
}

/** Where the QuickConnect directory knew an ID. */
export interface DirectoryLocation {
  host: string
  service: string
}

/** What a router keeps between launches. It holds no secret and never syncs. */
export interface CachedRoute {
  /** The settings under which this route was found. After an edit, the cached route is ignored. */
  accessKey: string
  endpoint: (Candidate & { resolvedAt: number }) | null
  /** Every better tier had its chance before `endpoint` was chosen. */
  isSettled: boolean
  listing: DirectoryLocation | null
  /** The last home-network address that worked, for when the directory is out of reach. */
  home: Candidate | null
}

export interface RouteTimings {
  /** Between the starts of two tiers. */
  staggerMs: number
  /** How long an address or a directory host has to answer. */
  answerMs: number
  /** How long a relay address has instead, after a search that found nothing. */
  slowRelayMs: number
  /** How long a cached address has to answer before a new search begins. */
  headStartMs: number
  /** Before a relay tunnel is asked for, and between pings while it opens. */
  relayWaitMs: number
  /** For a whole directory lookup, referrals included. */
  lookupMs: number
}

export interface RouterOptions {
  serverId: string
  access: ServerAccess
  http: Http
  /** Null in a build without the native module. */
  tunnel: PinnedTunnel | null
  readPins: () => Promise<Pins>
  cache: CachedValue<CachedRoute>
  now: () => number
  /** Without it the app counts as being in the foreground. */
  foreground?: Pick<Foreground, 'isActive'>
  timings?: Partial<RouteTimings>
}
