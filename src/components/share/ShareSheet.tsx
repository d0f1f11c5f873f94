import { useState } from 'react'
import { useStore } from 'zustand'

import BottomSheet from '@/components/common/BottomSheet'
import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'

import ShareForm from './ShareForm'

interface Props {
  shareId: string
  onDismiss: () => void
}

const TITLE = 'Download on your NAS'

export default function ShareSheet({ shareId, onDismiss }: Props) {
  const { shares } = useCore().downloadStation
  const navigation = useRootNavigation()
  const share = useStore(shares.store, ({ waiting }) => waiting.find(({ id }) => id === shareId))
  const [destination] = useState(shares.defaultDestination)
  if (!share) return null
  if (destination)
    return (
      <ShareForm
        title={TITLE}
        share={share}
        initialDestination={destination}
        onDismiss={onDismiss}
      />
    )

  function addServer(): void {
    onDismiss()
    navigation.navigate('ServerForm', {})
  }

  return (
    <BottomSheet
      title={TITLE}
      onDismiss={onDismiss}
      footer={<Button label="Add a server" onPress={addServer} />}
    >
      <EmptyState
        glyph="server"
        title="Add a server in the app first"
        hint="Then share the link again."
      />
    </BottomSheet>
  )
}
