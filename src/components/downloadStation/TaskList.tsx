import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'

import EmptyState from '@/components/common/EmptyState'
import { usePullToRefresh } from '@/components/common/usePullToRefresh'
import { keyOf } from '@/lib/downloadStation/taskRules'
import type { TaskFilter, TaskView } from '@/lib/downloadStation/taskView'
import { ADD_BUTTON_CLEARANCE, GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { ServerTask } from '@/types/downloadStation'

import DownloadCard from './DownloadCard'
import type { TaskSelection } from './useTaskSelection'

interface Props {
  tasks: ServerTask[]
  view: TaskView
  selection: TaskSelection
  header: ReactElement
  onRefresh: () => Promise<unknown>
}

const NO_MATCH = {
  glyph: 'search',
  title: 'No task matches',
  hint: 'Try fewer words, or another filter.',
} as const

const EMPTY_TITLES: Record<TaskFilter, string> = {
  All: 'No downloads yet',
  Active: 'Nothing is downloading',
  Paused: 'Nothing is paused',
  Finished: 'Nothing has finished',
  Error: 'Nothing has failed',
}

export default function TaskList({ tasks, view, selection, header, onRefresh }: Props) {
  const refreshControl = usePullToRefresh(onRefresh)
  const emptyState = view.search ? (
    <EmptyState {...NO_MATCH} />
  ) : (
    <EmptyState
      glyph="download"
      title={EMPTY_TITLES[view.filter]}
      hint="Tap + to add a link, or share one to Farbay from another app."
    />
  )

  return (
    <View style={styles.column}>
      <FlashList
        data={tasks}
        keyExtractor={keyOf}
        renderItem={({ item }) => (
          <DownloadCard
            task={item}
            showsServerName={view.spansServers}
            isSelected={selection.tasks.length > 0 ? selection.has(item) : undefined}
            onToggle={selection.toggle}
          />
        )}
        // Keeping the scroll position would hide a new task, which arrives above the first row.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        ListHeaderComponent={header}
        ListEmptyComponent={<View style={styles.empty}>{emptyState}</View>}
        contentContainerStyle={styles.list}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, flex: 1 },
  list: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: ADD_BUTTON_CLEARANCE },
  empty: { paddingTop: 48 },
})
