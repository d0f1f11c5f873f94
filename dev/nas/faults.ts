import type { NasRequest } from './http/request'

export type Fault =
  // The NAS does not act.
  | { kind: 'dropBefore' }
  | { kind: 'html'; status: number }
  | { kind: 'error'; code: number; errors?: unknown }
  | { kind: 'data'; data: unknown }
  | { kind: 'redirect'; location: string }
  // The NAS acts once the fault is released.
  | { kind: 'holdRequest' }
  // The NAS acts at once, and the fault affects only its reply.
  | { kind: 'holdReply'; afterBytes?: number }
  | { kind: 'delay'; delayMs: number }
  | { kind: 'dropAfter' }
  | { kind: 'cutBody'; afterBytes?: number }
  | { kind: 'textPlain' }
  /** Sets a field of the reply's data, such as `files.2.name`. Without a value it is left out. */
  | { kind: 'oddField'; field: string; value?: unknown }

/** An empty match fits every request. */
export interface RequestMatch {
  /** The API's whole name, or its end, such as `FileStation.List`. */
  api?: string
  method?: string
  when?: (request: NasRequest) => boolean
}

export interface InjectedFault {
  /** Resolves when the first request meets the fault. */
  reached: Promise<NasRequest>
  /** Lets held requests go on, and removes the fault for later ones. */
  release: () => void
}

/** The fault, if any, that applies to one request. */
export interface MatchedFault {
  fault?: Fault
  released?: Promise<void>
}

type FaultDecider = (request: NasRequest) => Fault | undefined

export interface Faults {
  inject: (match: RequestMatch, fault: Fault, times?: number) => InjectedFault
  /** The decider is asked about each request that no injected fault matches. */
  decideWith: (decider: FaultDecider | undefined) => void
  take: (request: NasRequest) => MatchedFault
}

interface Rule extends MatchedFault {
  match: RequestMatch
  timesLeft: number
  onReached: (request: NasRequest) => void
}

export function isApiNamed(fullName: string, name: string): boolean {
  return fullName === name || fullName.endsWith(`.${name}`)
}

export function matches(request: NasRequest, { api, method, when }: RequestMatch): boolean {
  if (api !== undefined && !isApiNamed(request.api, api)) return false
  if (method !== undefined && request.method !== method) return false
  return when?.(request) ?? true
}

export function createFaults(): Faults {
  const rules: Rule[] = []
  let decide: FaultDecider | undefined

  return {
    inject(match, fault, times = 1) {
      const [reached, onReached] = deferred<NasRequest>()
      const [released, onReleased] = deferred<void>()
      const rule = { match, fault, timesLeft: times, onReached, released }
      rules.push(rule)
      return {
        reached,
        release() {
          rule.timesLeft = 0
          onReleased()
        },
      }
    },
    decideWith(decider) {
      decide = decider
    },
    take(request) {
      const rule = rules.find(({ match, timesLeft }) => timesLeft > 0 && matches(request, match))
      if (!rule) return { fault: decide?.(request) }
      rule.timesLeft -= 1
      rule.onReached(request)
      return rule
    },
  }
}

function deferred<Value>(): [Promise<Value>, (value: Value) => void] {
  let settle!: (value: Value) => void
  const promise = new Promise<Value>((resolve) => {
    settle = resolve
  })
  return [promise, settle]
}
