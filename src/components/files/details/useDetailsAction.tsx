import type { Action } from '@/components/common/ActionSheet'
import { useSheets } from '@/context/useSheets'
import type { FileEntry } from '@/types/files'

import DetailsSheet from './DetailsSheet'

export function useDetailsAction(serverId: string): (entry: FileEntry) => Action {
  const sheets = useSheets()
  return (entry) => ({
    glyph: 'info',
    label: 'Details',
    onPress: () =>
      sheets.open((close) => <DetailsSheet serverId={serverId} entry={entry} onClose={close} />),
  })
}
