import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import DestinationPicker from '@/components/files/picker/DestinationPicker'
import { useBetweenServersPrompts } from '@/components/transfers/useBetweenServersPrompts'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { describeItems } from '@/lib/files/describeEntry'
import { assertDestination } from '@/lib/files/guards'
import { commonFolderOf, parentOf } from '@/lib/files/paths'
import type { ServerPath } from '@/types/files'
import type { Clipboard } from '@/types/jobs'

import { useSeedingQuestion } from './useSeedingQuestion'
import { useSubtitleQuestion } from './useSubtitleQuestion'

type SendTo = (mode: Clipboard['mode'], paths: string[], onBegin: () => void) => Promise<void>

/** Move to… and Copy to…, which ask for a folder on any server and leave the user where they are. */
export function useSendTo(serverId: string): SendTo {
  const { files, recentFolders, toasts } = useCore()
  const sheets = useSheets()
  const askAboutSubtitles = useSubtitleQuestion()
  const confirmIfSeeding = useSeedingQuestion(serverId)
  const askAboutClash = useClashPrompt()
  const prompts = useBetweenServersPrompts()

  /** Resolves to all that is to be moved, or to null if nothing is. */
  async function askBeforeMove(selected: string[], folder: ServerPath): Promise<string[] | null> {
    if (folder.serverId === serverId && selected.every((path) => parentOf(path) === folder.path)) {
      toasts.show('Already in that folder')
      return null
    }
    const subtitles = await askAboutSubtitles('Move', { serverId, paths: selected })
    if (!subtitles) return null
    const paths = [...selected, ...subtitles.map(({ path }) => path)]
    return (await confirmIfSeeding('move', paths)) ? paths : null
  }

  return async (mode, selected, onBegin) => {
    const verb = mode === 'cut' ? 'Move' : 'Copy'
    const folder = await sheets.open<ServerPath>((close) => (
      <DestinationPicker
        serverId={serverId}
        origin={commonFolderOf(selected)}
        title={`${verb} ${describeItems(selected)}`}
        confirmLabel={`${verb} here`}
        onClose={close}
      />
    ))
    if (!folder) return
    // A folder that is refused must neither end the selection nor become a recent one.
    if (folder.serverId === serverId) assertDestination(folder.path, selected)
    const paths = mode === 'cut' ? await askBeforeMove(selected, folder) : selected
    if (!paths) return
    onBegin()
    recentFolders.add('files', folder)
    await files.copyOrMove({ serverId, paths, mode }, folder, askAboutClash, prompts)
  }
}
