import { useEffect } from 'react'
import { useStore } from 'zustand'

import PromptSheet from '@/components/common/PromptSheet'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { readOneTimeCode } from '@/lib/servers/account'

const NO_APPROVAL = 'Approving the sign-in in Secure SignIn is not supported, so a code is needed.'

/** Asks for a one-time code whenever a login waits for one. */
export function useCodePrompts(): void {
  const sheets = useSheets()
  const prompt = useStore(useCore().codePrompts.store, (state) => state.waiting.at(0))

  useEffect(() => {
    if (!prompt) return
    const message = prompt.lastWasWrong
      ? `That code was wrong. Enter the next one for ${prompt.serverName}.`
      : `Enter the code that your authenticator app shows for ${prompt.serverName}.`

    void sheets
      .open<string>((close) => (
        <PromptSheet
          title="Two-factor sign-in"
          message={`${message} ${NO_APPROVAL}`}
          field={{ label: '6-digit code', inputMode: 'numeric', autoComplete: 'one-time-code' }}
          submitLabel="Verify"
          onSubmit={(typed) => close(readOneTimeCode(typed))}
          onDismiss={close}
        />
      ))
      .then((code) => prompt.answer(code ?? null))
  }, [prompt, sheets])
}
