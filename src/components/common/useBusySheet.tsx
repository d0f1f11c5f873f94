import { useSheets } from '@/context/useSheets'

import BottomSheet from './BottomSheet'
import LoadingState from './LoadingState'

type ShowWhile = <Result>(title: string, work: Promise<Result>) => Promise<Result>

/** Shows a spinner in a sheet until the work ends. If the sheet is dismissed, the work goes on. */
export function useBusySheet(): ShowWhile {
  const sheets = useSheets()
  return (title, work) => {
    const closeSheet = sheets.show((close) => (
      <BottomSheet title={title} onDismiss={close}>
        <LoadingState />
      </BottomSheet>
    ))
    return work.finally(closeSheet)
  }
}
