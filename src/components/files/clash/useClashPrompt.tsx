import { useSheets } from '@/context/useSheets'
import type { AskAboutClash, ClashAnswer } from '@/types/clashes'

import ClashSheet from './ClashSheet'

export function useClashPrompt(): AskAboutClash {
  const sheets = useSheets()
  return (question) =>
    sheets.open<ClashAnswer>((close) => <ClashSheet question={question} onClose={close} />)
}
