import PromptSheet from '@/components/common/PromptSheet'
import { UserFacingError } from '@/lib/errors'
import { quoteName } from '@/lib/files/describeEntry'
import type { PasswordQuestion } from '@/types/jobs'

interface Props extends PasswordQuestion {
  onClose: (password?: string) => void
}

export default function ArchivePasswordSheet({ archivePath, wasWrong, onClose }: Props) {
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
