import { useSheets } from '@/context/useSheets'
import type { Server } from '@/types/server'

import PasswordSheet from './PasswordSheet'

/** Opens the password sheet, and resolves to whether the user has signed in. */
export function useAskForPassword(): (server: Server) => Promise<boolean> {
  const sheets = useSheets()
  return async (server) => {
    const answer = await sheets.open<true>((close) => (
      <PasswordSheet server={server} onClose={close} />
    ))
    return answer === true
  }
}
