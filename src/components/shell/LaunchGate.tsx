import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import Screen from '@/components/common/Screen'
import { useCore } from '@/context/useCore'

interface Props {
  children: ReactNode
}

/** Shows the app once stored data has been read, so that no screen sees it partly loaded. */
export default function LaunchGate({ children }: Props) {
  const { lifecycle } = useCore()
  const { phase, unreadable } = useStore(lifecycle.store)
  if (phase === 'ready') return children

  return (
    <Screen>
      {phase === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          glyph="warning"
          title={`Could not read the saved ${unreadable.join(', ')}`}
          hint="It may be damaged, or from a newer version of Farbay. Nothing has been changed. If you continue, it is kept aside and the last good copy is used, where there is one."
        >
          <Button label="Try again" onPress={lifecycle.start} />
          <Button label="Continue" look="plain" onPress={lifecycle.continueWithout} />
        </EmptyState>
      )}
    </Screen>
  )
}
