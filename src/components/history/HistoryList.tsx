import { FlashList } from '@shopify/flash-list'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'

import Button from '@/components/common/Button'
import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { LIST_END_CLEARANCE, GUTTER } from '@/theme/metrics'

import HistoryCard from './HistoryCard'

export default function HistoryList() {
  const { history } = useCore()
  const { confirm } = useDialogs()
  const { entries, isLoaded } = useStore(history.store)
  const { mutate: load, isError } = useMutation({ mutationFn: history.load })
  useEffect(() => load(), [load])

  async function askAndClear(): Promise<void> {
    const isAgreed = await confirm({
      title: 'Clear the history?',
      message: 'No file is touched, but none of these operations can be undone afterwards.',
      confirmLabel: 'Clear',
      isDestructive: true,
    })
    if (isAgreed) await history.clear()
  }

  if (isError) {
    return (
      <EmptyState glyph="alert" title="Could not read the history">
        <Button label="Retry" onPress={load} />
      </EmptyState>
    )
  }
  if (!isLoaded) return <LoadingState />
  if (entries.length === 0) {
    const hint =
      'What you move, rename, delete or transfer is listed here, with Undo where there is a way back.'
    return <EmptyState glyph="clock" title="No history yet" hint={hint} />
  }
  return (
    <FlashList
      data={entries}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <HistoryCard entry={item} />}
      maintainVisibleContentPosition={{ disabled: true }}
      ListFooterComponent={<Button look="plain" label="Clear history" onPress={askAndClear} />}
      contentContainerStyle={styles.content}
    />
  )
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingBottom: LIST_END_CLEARANCE },
})
