import { useSheets } from '@/context/useSheets'
import type { DuplicateAnswer, DuplicateQuestion } from '@/stores/servers/testAndSave'

import DuplicateSheet from './DuplicateSheet'

export function useAskAboutDuplicate(): (
  question: DuplicateQuestion,
) => Promise<DuplicateAnswer | undefined> {
  const sheets = useSheets()
  return (question) =>
    sheets.open<DuplicateAnswer>((close) => <DuplicateSheet {...question} onClose={close} />)
}
