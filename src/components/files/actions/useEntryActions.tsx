import { compact, noop } from 'es-toolkit'

import type { Action } from '@/components/common/ActionSheet'
import DetailsSheet from '@/components/files/details/DetailsSheet'
import { useSheets } from '@/context/useSheets'
import { fileKindOf } from '@/lib/files/fileKinds'
import { isProtected } from '@/lib/files/guards'
import { isInRecycleBin } from '@/lib/files/recycleBin'
import type { FileEntry } from '@/types/files'

import { useFileCommands } from './useFileCommands'

/** The entries may lie in different folders. `onBegin` runs when an action goes ahead. */
type ActionsFor = (entries: FileEntry[], onBegin?: () => void) => Action[]

/** All that can be done with some entries, for a row's menu and for the selection bar alike. */
export function useEntryActions(serverId: string): ActionsFor {
  const sheets = useSheets()
  const commandsFor = useFileCommands(serverId)

  return (entries, onBegin = noop) => {
    const paths = entries.map(({ path }) => path)
    const commands = commandsFor(paths, onBegin)
    const only = entries.length === 1 ? entries[0] : undefined
    const isChangeable = !paths.some(isProtected)
    const areArchives = entries.every((entry) => fileKindOf(entry) === 'archive')
    const showDetails = (entry: FileEntry) =>
      sheets.open((close) => <DetailsSheet serverId={serverId} entry={entry} onClose={close} />)

    return compact<Action | false | undefined>([
      paths.every(isInRecycleBin) && {
        glyph: 'restore',
        label: 'Restore',
        onPress: commands.restore,
      },
      isChangeable && { glyph: 'cut', label: 'Cut', onPress: commands.cut },
      { glyph: 'copy', label: 'Copy', onPress: commands.copy },
      isChangeable && only && { glyph: 'edit', label: 'Rename', onPress: commands.rename },
      isChangeable && {
        glyph: 'delete',
        label: 'Delete',
        isDestructive: true,
        onPress: commands.delete,
      },
      areArchives && { glyph: 'extract', label: 'Extract', onPress: commands.extract },
      isChangeable && { glyph: 'compress', label: 'Compress', onPress: commands.compress },
      only && { glyph: 'info', label: 'Details', onPress: () => showDetails(only) },
    ])
  }
}
