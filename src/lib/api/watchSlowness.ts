import type { Http } from '@/types/http'

const SLOW_AFTER_MS = 4000

/** Reports true when a request has waited too long with no reply to any, and false at each reply. */
export function watchSlowness(http: Http, report: (isSlow: boolean) => void): Http {
  let replies = 0
  return async (request) => {
    const repliesBefore = replies
    const timer = setTimeout(() => replies === repliesBefore && report(true), SLOW_AFTER_MS)
    const response = await http(request).finally(() => clearTimeout(timer))
    replies += 1
    report(false)
    return response
  }
}
