import { useState } from 'react'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'

import LinkForm from './LinkForm'
import NoServerSheet from './NoServerSheet'

interface Props {
  shareId: string
  onDismiss: () => void
}

const TITLE = 'Download on your NAS'

export default function LinkShareSheet({ shareId, onDismiss }: Props) {
  const { shares } = useCore().downloadStation
  const share = useStore(shares.store, ({ waiting }) => waiting.find(({ id }) => id === shareId))
  const [destination] = useState(shares.defaultDestination)
  if (!share) return null
  if (!destination) return <NoServerSheet title={TITLE} shared="link" onDismiss={onDismiss} />
  return (
    <LinkForm title={TITLE} share={share} initialDestination={destination} onDismiss={onDismiss} />
  )
}
