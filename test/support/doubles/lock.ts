import type { Foreground } from '@/types/device'
import type { Lock, LockAnswer } from '@/types/lock'

/** The phone's prompt, which gives whatever `answer` holds. */
export function createLock(focus: Foreground) {
  const lock = {
    answer: 'confirmed' as LockAnswer | Promise<LockAnswer>,
    prompts: [] as string[],
    isHiddenInSwitcher: false,
  }
  const service: Lock = {
    focus,
    async authenticate(reason) {
      lock.prompts.push(reason)
      return lock.answer
    },
    hideInSwitcher: async (isHidden) => void (lock.isHiddenInSwitcher = isHidden),
  }
  return Object.assign(lock, { service })
}
