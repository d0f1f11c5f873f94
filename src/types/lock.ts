import type { Foreground } from './device'

export type LockAnswer = 'confirmed' | 'cancelled' | 'failed' | 'noPasscode'

/** What the app lock needs from the phone. */
export interface Lock {
  /** Asks for Face ID, a fingerprint or the passcode. It cancels a prompt that is still open. */
  authenticate: (reason: string) => Promise<LockAnswer>
  /** On Android this stops screenshots too. */
  hideInSwitcher: (isHidden: boolean) => Promise<void>
  /** Unlike the foreground, it also ends in iOS's app switcher and under a system prompt. */
  focus: Foreground
}
