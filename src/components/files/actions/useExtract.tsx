import PromptSheet from '@/components/common/PromptSheet'
import { useDialogs } from '@/components/common/useDialogs'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useDestinationPicker } from '@/components/files/picker/useDestinationPicker'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { UserFacingError } from '@/lib/errors'
import { describeItems, quoteName } from '@/lib/files/describeEntry'
import { parentOf } from '@/lib/files/paths'
import type { PasswordQuestion } from '@/types/jobs'

/** Asks where to, then extracts the archives as one job. `onBegin` runs unless the user backs out. */
export function useExtract(serverId: string): (archives: string[], onBegin: () => void) => void {
  const { files, toasts } = useCore()
  const sheets = useSheets()
  const { showMenu } = useDialogs()
  const pickFolder = useDestinationPicker()
  const askAboutClash = useClashPrompt()
  const askForPassword = (question: PasswordQuestion) =>
    sheets.open<string>((close) => <ArchivePasswordSheet {...question} onClose={close} />)

  return (archives, onBegin) => {
    function begin(folder?: string): void {
      onBegin()
      files
        .extract(serverId, archives, { askAboutClash, askForPassword }, folder)
        .catch(toasts.showError)
    }

    async function beginInChosenFolder(): Promise<void> {
      const labels = { title: 'Extract to', confirmLabel: 'Extract here' }
      const folder = await pickFolder({ ...labels, serverId, startAt: parentOf(archives[0]) })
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

interface ArchivePasswordSheetProps extends PasswordQuestion {
  onClose: (password?: string) => void
}

function ArchivePasswordSheet({ archivePath, wasWrong, onClose }: ArchivePasswordSheetProps) {
  const name = quoteName(archivePath)

  function submit(password: string): void {
    if (password === '') throw new UserFacingError('Enter the password.')
    onClose(password)
  }

  return (
    <PromptSheet
      title={wasWrong ? 'Wrong password' : 'Protected archive'}
      message={wasWrong ? `That password did not open ${name}.` : `${name} needs a password.`}
      field={{
        label: 'Archive password',
        hint: 'It is not saved.',
        isSecret: true,
        autoComplete: 'off',
      }}
      submitLabel="Extract"
      onSubmit={submit}
      onDismiss={onClose}
    />
  )
}
