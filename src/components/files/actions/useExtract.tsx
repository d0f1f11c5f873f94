import { useDialogs } from '@/components/common/useDialogs'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { describeItems } from '@/lib/files/describeEntry'
import { parentOf } from '@/lib/files/paths'
import type { PasswordQuestion } from '@/types/jobs'

import ArchivePasswordSheet from './ArchivePasswordSheet'

/** Asks where to, then extracts the archives in turn. `onBegin` runs unless the user backs out. */
export function useExtract(serverId: string): (archives: string[], onBegin: () => void) => void {
  const { files, toasts } = useCore()
  const sheets = useSheets()
  const { showMenu } = useDialogs()
  const pickFolder = useDestinationPicker()
  const askAboutClash = useClashPrompt()
  const askForPassword = (question: PasswordQuestion) =>
    sheets.open<string>((close) => <ArchivePasswordSheet {...question} onClose={close} />)

  async function extractEach(archives: string[], folder?: string): Promise<void> {
    const dialogs = { askAboutClash, askForPassword }
    for (const path of archives) {
      const finishedJob = await files.extract({ serverId, path }, folder ?? parentOf(path), dialogs)
      if (!finishedJob) return
    }
  }

  return (archives, onBegin) => {
    function begin(folder?: string): void {
      onBegin()
      extractEach(archives, folder).catch(toasts.showError)
    }

    async function beginInChosenFolder(): Promise<void> {
      const words = { title: 'Extract to', confirmLabel: 'Extract here' }
      const folder = await pickFolder({ ...words, serverId, startAt: parentOf(archives[0]) })
      if (folder) begin(folder)
    }

    showMenu({
      title: `Extract ${describeItems(archives)}`,
      actions: [
        { glyph: 'extract', label: 'Here', onPress: () => begin() },
        { glyph: 'saveToFolder', label: 'To folder…', onPress: beginInChosenFolder },
      ],
    })
  }
}
