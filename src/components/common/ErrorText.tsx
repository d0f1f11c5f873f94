import AppText from './AppText'
import { useAnnouncement } from './useAnnouncement'

interface Props {
  /** Nothing is drawn while there is no message. */
  message: string | null | undefined
}

export default function ErrorText({ message }: Props) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <AppText role="alert" variant="hint" tone="error">
      {message}
    </AppText>
  )
}
