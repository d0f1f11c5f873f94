import { attempt } from 'es-toolkit'
import { useMemo } from 'react'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import ErrorText from '@/components/common/ErrorText'
import DestinationCard from '@/components/downloadStation/adding/DestinationCard'
import LineResults from '@/components/downloadStation/adding/LineResults'
import LinkLine from '@/components/downloadStation/adding/LinkLine'
import SlowSendingNote from '@/components/downloadStation/adding/SlowSendingNote'
import { useSending } from '@/components/downloadStation/adding/useSending'
import { useCore } from '@/context/useCore'
import { findLinks } from '@/lib/downloadStation/findLinks'
import { describeError } from '@/lib/errors'
import type { Share } from '@/stores/downloadStation/sharesStore'
import type { ServerPath } from '@/types/files'

interface Props {
  title: string
  share: Share
  initialDestination: ServerPath
  onDismiss: () => void
}

// Only a few lines are shown, and a phone is slow to lay out a whole article.
const SHOWN_CHARACTERS = 500

export default function LinkForm({ title, share, initialDestination, onDismiss }: Props) {
  const { shares } = useCore().downloadStation
  const sending = useSending(initialDestination)
  const [problem, links] = useMemo(() => attempt(() => findLinks(share.text)), [share.text])
  const hasMoreThanLinks = share.text.trim() !== links?.join('\n')
  const send = () => sending.submit((destination) => shares.send(share.id, destination))

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Send" disabled={!links} isBusy={sending.isBusy} onPress={send} />}
    >
      {sending.isBusy && <SlowSendingNote />}
      {hasMoreThanLinks && (
        <AppText tone="inkSoft" numberOfLines={4}>
          {share.text.slice(0, SHOWN_CHARACTERS)}
        </AppText>
      )}
      {sending.results.length === 0 && links?.map((link) => <LinkLine key={link} link={link} />)}
      <LineResults results={sending.results} />
      <ErrorText message={links ? sending.error : describeError(problem)} />
      {links && (
        <DestinationCard
          destination={sending.destination}
          disabled={sending.isBusy}
          onChange={sending.setDestination}
        />
      )}
    </BottomSheet>
  )
}
