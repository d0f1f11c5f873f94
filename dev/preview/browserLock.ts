import { phoneForeground } from '@/platform/phoneForeground'
import type { Lock, LockAnswer } from '@/types/lock'

const ANSWERS: [LockAnswer, string][] = [
  ['confirmed', 'It is me'],
  ['failed', 'Not recognised'],
  ['noPasscode', 'No passcode'],
  ['cancelled', 'Cancel'],
]

/** A dialog stands for the phone's prompt, and another browser tab for another app. */
export const browserLock: Lock = {
  authenticate: askInDialog,
  hideInSwitcher: async () => undefined,
  focus: phoneForeground,
}

function askInDialog(reason: string): Promise<LockAnswer> {
  const dialog = document.body.appendChild(document.createElement('dialog'))
  dialog.style.cssText = 'display: grid; gap: 8px; margin-bottom: 24px; font: 14px sans-serif'
  dialog.append(`On a phone this is the system’s prompt: “${reason}”`)

  return new Promise<LockAnswer>((resolve) => {
    for (const [answer, label] of ANSWERS) {
      const button = dialog.appendChild(document.createElement('button'))
      button.textContent = label
      button.onclick = () => resolve(answer)
    }
    dialog.onclose = () => resolve('cancelled')
    dialog.showModal()
  }).finally(() => dialog.remove())
}
