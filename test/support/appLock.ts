import { systemClock } from '@/lib/clock'

import { createTestPhone } from './testPhone'

export const MINUTE_MS = 60_000

/** A phone on which the app lock is on. Its owner answers each prompt until `lock.answer` changes. */
export function createPhoneWithLock() {
  let skippedMs = 0
  const phone = createTestPhone({ clock: { ...systemClock, now: () => Date.now() + skippedMs } })
  phone.storage.items.set('appLock', JSON.stringify({ version: 1, data: true }))
  const skipTime = (durationMs: number) => (skippedMs += durationMs)

  function leaveFor(durationMs: number) {
    phone.setActive(false)
    skipTime(durationMs)
    phone.setActive(true)
  }

  return { ...phone, skipTime, leaveFor }
}
