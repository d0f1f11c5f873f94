export type Unsubscribe = () => void

export interface KeyValueStore {
  /** Null means that nothing is stored. A store that cannot be read rejects instead. */
  getItem: (key: string) => Promise<string | null>
  setItem: (key: string, value: string) => Promise<void>
  removeItem: (key: string) => Promise<void>
}

/** 'wifi' includes a cable. 'other' is no network, or one that the phone cannot name. */
export type NetworkKind = 'wifi' | 'mobile' | 'other'

export interface Network {
  /** Tells the present kind soon, and then each change at once. */
  watchKind: (listener: (kind: NetworkKind) => void) => Unsubscribe
  /** Only a hint: a NAS can be within reach while the phone believes itself offline. */
  onChange: (listener: (isConnected: boolean) => void) => Unsubscribe
}

/** Whether the app is in the foreground. */
export interface Foreground {
  isActive: () => boolean
  onChange: (listener: (isActive: boolean) => void) => Unsubscribe
}

export interface BackgroundNotice {
  text: string
  percent: number
}

/** Keeps the app running outside the foreground, under a notification. */
export interface BackgroundWork {
  /** Only an app that is in the foreground may start it. Call `stop` only after this has settled. */
  start: (notice: BackgroundNotice) => Promise<void>
  show: (notice: BackgroundNotice) => Promise<void>
  stop: () => Promise<void>
  isRunning: () => boolean
}

export interface Clock {
  now: () => number
  /** Resolves after that long, or as soon as the signal aborts. */
  wait: (durationMs: number, signal: AbortSignal) => Promise<void>
}

/** The user's language, region and clock settings. */
export interface Locale {
  /** BCP 47, such as 'de-AT'. */
  languageTag: string
  /** The Region setting, such as 'CH', which need not be that of the language. */
  region: string | null
  uses24HourClock: boolean
}

export interface Haptics {
  tick: () => void
}

/** The system's clipboard of text. The app's own clipboard holds paths on a NAS. */
export interface Pasteboard {
  read: () => Promise<string>
  write: (text: string) => Promise<void>
}
