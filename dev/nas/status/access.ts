import { DsmError } from '../http/replies'
import type { Answer, Call } from '../types'

type Handler = (call: Call) => Answer

export function forAdministrators(handler: Handler): Handler {
  return (call) => {
    if (!call.account.isAdmin) throw new DsmError(105)
    return handler(call)
  }
}

/** Methods that change a service or reveal its secrets. A status screen must never call them. */
export function offLimits(...methods: string[]): Record<string, Handler> {
  const flag: Handler = ({ nas, request }) =>
    nas.flag(`${request.api} ${request.method} does more than read a status`)
  return Object.fromEntries(methods.map((method) => [method, flag]))
}
