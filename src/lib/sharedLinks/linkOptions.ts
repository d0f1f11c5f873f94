import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'

export type Lifetime = 'forever' | 'week' | 'month'

export const MAX_LINK_PASSWORD_LENGTH = 16

const LIFETIME_DAYS = { week: 7, month: 30 }

export function findPasswordProblem(password: string): string | undefined {
  if ([...password].length <= MAX_LINK_PASSWORD_LENGTH) return undefined
  return `A link’s password can have at most ${MAX_LINK_PASSWORD_LENGTH} characters.`
}

/** As YYYY-MM-DD, or nothing for a link that never expires. */
export function lastDayOf(lifetime: Lifetime, now: number): string | undefined {
  if (lifetime === 'forever') return undefined
  return format(addDays(now, LIFETIME_DAYS[lifetime]), 'yyyy-MM-dd')
}
