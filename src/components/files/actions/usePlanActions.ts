import type { Action } from '@/components/common/ActionSheet'
import { useRootNavigation } from '@/context/useRootNavigation'
import type { FileEntry } from '@/types/files'

type ActionsFor = (entries: FileEntry[]) => Record<'renameMany' | 'tidyUp', Action>

/** The actions that show a plan on a screen of their own before anything changes. */
export function usePlanActions(serverId: string): ActionsFor {
  const navigation = useRootNavigation()
  return (entries) => ({
    renameMany: {
      glyph: 'edit',
      label: 'Rename many…',
      isUnderMore: true,
      onPress: () => navigation.navigate('RenameMany', { serverId, entries }),
    },
    tidyUp: {
      glyph: 'tidy',
      label: 'Tidy up',
      isUnderMore: true,
      onPress: () => navigation.navigate('TidyUp', { serverId, entries }),
    },
  })
}
