import type { ReactNode } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'

import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import Screen from '@/components/common/Screen'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'

interface Props {
  children: ReactNode
}

/** Keeps a crash to the screen that it happened in. */
export default function CrashGuard({ children }: Props) {
  const { diagnostics } = useCore()
  const navigation = useRootNavigation()
  const startOver = () => navigation.resetRoot({ routes: [{ name: 'Servers' }] })

  const renderFallback = ({ resetErrorBoundary }: FallbackProps) => (
    <Screen>
      <EmptyState
        glyph="alert"
        title="This screen stopped working"
        hint="Transfers and jobs are still running."
      >
        <Button label="Try again" onPress={resetErrorBoundary} />
        <Button label="Back to servers" look="plain" onPress={startOver} />
      </EmptyState>
    </Screen>
  )
  return (
    <ErrorBoundary fallbackRender={renderFallback} onError={diagnostics.recordUnexpected}>
      {children}
    </ErrorBoundary>
  )
}
