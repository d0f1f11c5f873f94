import { type ReactNode, useState } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { Keyboard, StyleSheet, View } from 'react-native'
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated'

import { type Sheets, SheetsContext } from '@/context/useSheets'

interface Props {
  onOpen: () => void
  /** Draws what must stay above every sheet. */
  renderOverlay: (isSheetOpen: boolean) => ReactNode
  children: ReactNode
}

interface OpenSheet {
  id: number
  content: ReactNode
  dismiss: () => void
}

const FADE_MS = 150

/**
 * Draws every sheet over the app. They are views and not native modals, because iOS shows only
 * one modal at a time, while a question such as the one-time code can come over any sheet.
 */
export default function SheetHost({ onOpen, renderOverlay, children }: Props) {
  const [stack, setStack] = useState<OpenSheet[]>([])
  const [sheets] = useState(() => createSheets(setStack, onOpen))
  const top = stack.at(-1)

  return (
    <SheetsContext value={sheets}>
      <View aria-hidden={top !== undefined} collapsable={false} style={styles.app}>
        {children}
      </View>
      {stack.map((sheet) => (
        <Animated.View
          key={sheet.id}
          aria-hidden={sheet !== top}
          entering={FadeIn.duration(FADE_MS)}
          exiting={FadeOut.duration(FADE_MS)}
          style={StyleSheet.absoluteFill}
        >
          <ErrorBoundary fallback={null} onError={sheet.dismiss}>
            {sheet.content}
          </ErrorBoundary>
        </Animated.View>
      ))}
      {renderOverlay(top !== undefined)}
    </SheetsContext>
  )
}

function createSheets(
  setStack: (change: (stack: OpenSheet[]) => OpenSheet[]) => void,
  onOpen: () => void,
): Sheets {
  let lastId = 0

  function push<Answer>(
    render: (close: (answer?: Answer) => void) => ReactNode,
    onClose?: (answer?: Answer) => void,
  ): () => void {
    lastId += 1
    const id = lastId
    Keyboard.dismiss()
    onOpen()
    function close(answer?: Answer): void {
      setStack((stack) => stack.filter((sheet) => sheet.id !== id))
      onClose?.(answer)
    }
    const sheet = { id, content: render(close), dismiss: () => close() }
    setStack((stack) => [...stack, sheet])
    return sheet.dismiss
  }

  return { show: push, open: (render) => new Promise((resolve) => push(render, resolve)) }
}

const styles = StyleSheet.create({
  app: { flex: 1 },
})
