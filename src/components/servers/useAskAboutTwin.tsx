import { useSheets } from '@/context/useSheets'
import type { TwinAnswer, TwinQuestion } from '@/stores/servers/testAndSave'

import TwinSheet from './TwinSheet'

export function useAskAboutTwin(): (question: TwinQuestion) => Promise<TwinAnswer | undefined> {
  const sheets = useSheets()
  return (question) =>
    sheets.open<TwinAnswer>((close) => <TwinSheet {...question} onClose={close} />)
}
