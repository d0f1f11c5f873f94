import { format } from 'date-fns/format'
import * as v from 'valibot'

import type { Clock } from '@/types/device'
import type { Route } from '@/types/router'

import { NasError } from './api/nasError'
import { UserFacingError } from './errors'
import { joinDetails } from './format'

const MAX_ENTRIES = 200
const MAX_STACK_FRAMES = 4

/** What is asked of a NAS, without its parameters. */
export interface RequestName {
  api: string
  method: string
  version: number
}

export interface DiagnosticEntry {
  time: number
  subject: string
  outcome: string
  isFailure: boolean
}

/**
 * The latest requests and errors, in memory alone. Users paste them in public, so they are built
 * from codes and from names in the source, and never from a message, a parameter or a reply.
 */
export interface Diagnostics {
  /** Oldest first. */
  latest: () => DiagnosticEntry[]
  /** Records how a request ends, and passes its result on. */
  watch: <Result>(name: RequestName, route: Route, request: Promise<Result>) => Promise<Result>
  /** For a request that found no route, or for the reason why its route failed. */
  recordRouteError: (name: RequestName, error: unknown) => void
  /** Ignores an error that the app has words for. */
  recordUnexpected: (error: unknown) => void
}

const unreadableRowsSchema = v.object({ unreadableCount: v.number(), oddField: v.string() })
const expoErrorSchema = v.object({ code: v.pipe(v.string(), v.regex(/^E[A-Z_]+$/)) })

export function createDiagnostics(clock: Pick<Clock, 'now'>): Diagnostics {
  let entries: DiagnosticEntry[] = []

  function add(entry: Omit<DiagnosticEntry, 'time'>): void {
    entries = [...entries, { ...entry, time: clock.now() }].slice(-MAX_ENTRIES)
  }

  return {
    latest: () => entries,

    async watch(name, route, request) {
      const startedAt = clock.now()
      function end(problem: string | null): void {
        const duration = `${clock.now() - startedAt} ms`
        const outcome = joinDetails(problem ?? 'ok', describeRouteKind(route), duration)
        add({ subject: describeRequest(name), outcome, isFailure: problem !== null })
      }
      try {
        const result = await request
        end(describeUnreadableRows(result))
        return result
      } catch (error) {
        end(describeFailure(error))
        throw error
      }
    },

    recordRouteError(name, error) {
      const outcome = joinDetails('no route', describeFailure(error))
      add({ subject: describeRequest(name), outcome, isFailure: true })
    },

    recordUnexpected(error) {
      if (error instanceof UserFacingError) return
      add({ subject: 'Unexpected error', outcome: describeFailure(error), isFailure: true })
    },
  }
}

export function describeDiagnosticTime({ time }: DiagnosticEntry): string {
  return format(time, 'HH:mm:ss')
}

export function describeDiagnostic(entry: DiagnosticEntry): string {
  return joinDetails(describeDiagnosticTime(entry), entry.subject, entry.outcome)
}

function describeRequest({ api, method, version }: RequestName): string {
  return `${api} ${method} v${version}`
}

function describeRouteKind({ endpoint, tunnelled }: Route): string {
  if (endpoint.portal) return 'relay portal'
  if (tunnelled) return `${endpoint.tier} pinned`
  return `${endpoint.tier} ${endpoint.https ? 'https' : 'http'}`
}

function describeUnreadableRows(reply: unknown): string | null {
  const list = [reply, ...Object.values(reply ?? {})].find((part) =>
    v.is(unreadableRowsSchema, part),
  )
  return list ? `${list.unreadableCount} unreadable, field ${list.oddField}` : null
}

function describeFailure(error: unknown): string {
  if (error instanceof NasError) {
    const { kind, code, httpStatus, errorCode, diagnosis } = error
    const cause = code === undefined ? errorCode !== kind && errorCode : `code ${code}`
    return joinDetails(kind, cause, !!httpStatus && `HTTP ${httpStatus}`, diagnosis)
  }
  if (!(error instanceof Error)) return typeof error
  const code = v.is(expoErrorSchema, error) && error.code
  return joinDetails(error.name, code, functionNamesIn(error).join(' < '))
}

/** The rest of a stack can quote a URL or a path. */
function functionNamesIn({ stack = '', message }: Error): string[] {
  const frames = stack.replace(message, '').matchAll(/^\s*at ([\w$.]+) \(/gm)
  return [...frames].slice(0, MAX_STACK_FRAMES).map(([, name]) => name)
}
