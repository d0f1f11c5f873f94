import { type ComponentProps, useMemo } from 'react'

import { useSheets } from '@/context/useSheets'

import ActionSheet from './ActionSheet'
import ConfirmSheet from './ConfirmSheet'

interface Questions {
  confirm: (question: Omit<ComponentProps<typeof ConfirmSheet>, 'onClose'>) => Promise<boolean>
  offer: (menu: Omit<ComponentProps<typeof ActionSheet>, 'onClose'>) => void
}

/** Opens the two commonest sheets. */
export function useQuestions(): Questions {
  const sheets = useSheets()
  return useMemo(
    () => ({
      async confirm(question) {
        const answer = await sheets.open<true>((close) => (
          <ConfirmSheet {...question} onClose={close} />
        ))
        return answer === true
      },
      offer: (menu) => void sheets.open((close) => <ActionSheet {...menu} onClose={close} />),
    }),
    [sheets],
  )
}
