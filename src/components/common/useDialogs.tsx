import { type ComponentProps, useMemo } from 'react'

import { useSheets } from '@/context/useSheets'

import ActionSheet from './ActionSheet'
import ConfirmSheet from './ConfirmSheet'

interface Dialogs {
  confirm: (question: Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'>) => Promise<boolean>
  showMenu: (menu: Omit<ComponentProps<typeof ActionSheet>, 'onClose'>) => void
}

/** Opens a confirmation or a menu as a bottom sheet. */
export function useDialogs(): Dialogs {
  const sheets = useSheets()
  return useMemo(
    () => ({
      async confirm(question) {
        const answer = await sheets.open<true>((close) => (
          <ConfirmSheet {...question} onClose={close} />
        ))
        return answer === true
      },
      showMenu: (menu) => void sheets.open((close) => <ActionSheet {...menu} onClose={close} />),
    }),
    [sheets],
  )
}
