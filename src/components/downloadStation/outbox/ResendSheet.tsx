import Banner from '@/components/common/Banner'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import ErrorText from '@/components/common/ErrorText'
import AddTaskSheet from '@/components/downloadStation/adding/AddTaskSheet'
import DestinationCard from '@/components/downloadStation/adding/DestinationCard'
import LinkLine from '@/components/downloadStation/adding/LinkLine'
import SlowSendingNote from '@/components/downloadStation/adding/SlowSendingNote'
import { useSending } from '@/components/downloadStation/adding/useSending'
import { useCore } from '@/context/useCore'
import { failedLinks, hasLostPassword } from '@/lib/downloadStation/outboxRules'
import type { OutboxEntry } from '@/types/outbox'

interface Props {
  entry: OutboxEntry
  onClose: () => void
}

export default function ResendSheet({ entry, onClose }: Props) {
  const { outbox } = useCore().downloadStation
  const sending = useSending({ serverId: entry.serverId, path: entry.folder })

  async function send(): Promise<void> {
    const outcome = await sending.submit((destination) => outbox.resend(entry.id, destination))
    if (outcome && failedLinks(outcome).length === 0) onClose()
  }

  if (hasLostPassword(entry)) {
    return (
      <AddTaskSheet
        initialDestination={sending.destination}
        initialText={entry.link}
        notice="Put the password back after the username, as in name:password@host."
        onClose={onClose}
      />
    )
  }
  return (
    <BottomSheet
      title="Link in the outbox"
      onDismiss={onClose}
      footer={<Button label="Send now" isBusy={sending.isBusy} onPress={send} />}
    >
      <LinkLine link={entry.link} />
      {entry.attempt && entry.error && (
        <Banner message="This link was sent once and got no answer. It could end up being downloaded twice." />
      )}
      <ErrorText message={sending.error ?? sending.results.at(0)?.reason} />
      {sending.isBusy && <SlowSendingNote />}
      <DestinationCard
        destination={sending.destination}
        disabled={sending.isBusy}
        onChange={sending.setDestination}
      />
    </BottomSheet>
  )
}
