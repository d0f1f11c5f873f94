import { attempt } from 'es-toolkit'
import { useMemo } from 'react'

import AppText from '@/components/common/AppText'
import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import ErrorText from '@/components/common/ErrorText'
import LineResults from '@/components/downloads/adding/LineResults'
import LinkLine from '@/components/downloads/adding/LinkLine'
import PlaceCard from '@/components/downloads/adding/PlaceCard'
import { useSending } from '@/components/downloads/adding/useSending'
import { useCore } from '@/context/useCore'
import { findLinks } from '@/lib/downloads/findLinks'
import { describeError } from '@/lib/errors'
import type { Share } from '@/stores/downloads/sharesStore'
import type { Place } from '@/types/files'

interface Props {
  title: string
  share: Share
  initialPlace: Place
  onDismiss: () => void
}

// Only a few lines are shown, and a phone is slow to lay out a whole article.
const SHOWN_CHARACTERS = 500

export default function ShareForm({ title, share, initialPlace, onDismiss }: Props) {
  const { shares } = useCore().downloads
  const sending = useSending(initialPlace)
  const [problem, links] = useMemo(() => attempt(() => findLinks(share.text)), [share.text])
  const hasMoreThanLinks = share.text.trim() !== links?.join('\n')
  const send = () => sending.submit((place) => shares.send(share.id, place))

  return (
    <BottomSheet
      title={title}
      onDismiss={onDismiss}
      footer={<Button label="Send" disabled={!links} isBusy={sending.isBusy} onPress={send} />}
    >
      {hasMoreThanLinks && (
        <AppText tone="inkSoft" numberOfLines={4}>
          {share.text.slice(0, SHOWN_CHARACTERS)}
        </AppText>
      )}
      {sending.results.length === 0 && links?.map((link) => <LinkLine key={link} link={link} />)}
      <LineResults results={sending.results} />
      <ErrorText message={links ? sending.error : describeError(problem)} />
      {links && (
        <PlaceCard place={sending.place} disabled={sending.isBusy} onChange={sending.setPlace} />
      )}
    </BottomSheet>
  )
}
