import type { Account } from './accounts'
import type { Params } from './http/params'
import type { RawReply } from './http/replies'
import type { NasRequest } from './http/request'
import type { Session } from './sessions'
import type { NasState } from './state'

export type Profile = '6.2' | '7.2'

export type PackageId =
  'DownloadStation' | 'SynologyDrive' | 'CloudStation' | 'CloudSync' | 'HyperBackup'

export type PackageState = 'absent' | 'stopped' | 'starting' | 'running'

export type SampleSet = 'home' | 'office'

export interface NasOptions {
  /** The DSM release to behave as. 7.2 by default. */
  profile?: Profile
  /** By default Download Station runs and the others are absent. */
  packages?: Partial<Record<PackageId, PackageState>>
  /** Without it the shared folders are empty. */
  samples?: SampleSet
  /** By default ids begin like a JSON number, the rare case that breaks a bare `_sid`. */
  sessionIds?: 'numberLike' | 'ordinary'
  /** Turn it off for a long run, as the log keeps every upload. */
  logsRequests?: boolean
  /** The time that the clock adds its advances to. A constant stops the clock between them. */
  now?: () => number
  onViolation?: (message: string) => void
  hostname?: string
  host?: string
  port?: number
}

export interface Endpoint {
  /** The CGI under `/webapi/`. */
  path: string
  minVersion: number
  maxVersion: number
}

export interface OpenCall {
  nas: NasState
  request: NasRequest
  version: number
  params: Params
}

export interface Call extends OpenCall {
  session: Session
  account: Account
}

/** The `data` of a success, or a reply that is not JSON. A refusal is a thrown `DsmError`. */
export type Answer = object | RawReply | void

export interface Api {
  name: string
  /** A profile that is left out lacks the API. */
  endpoints: Partial<Record<Profile, Endpoint>>
  /** With `json`, each value is tried as JSON first, and the session's token is required. */
  format: 'json' | 'bare'
  package?: PackageId
  /** 119 by default. */
  deadSessionCode?: number
  /** What a missing or mistyped parameter gives. 400 by default. */
  badParameterCode?: number
  methods?: Record<string, (call: Call) => Answer | Promise<Answer>>
  /** Methods that need no session. */
  openMethods?: Record<string, (call: OpenCall) => Answer>
}

/** A group of APIs with state of its own, and the controls that tests get for it. */
export interface Feature<Controls> {
  apis: Api[]
  controls: Controls
  /** Flags what a client has left behind. */
  checkAtClose?: () => void
}
