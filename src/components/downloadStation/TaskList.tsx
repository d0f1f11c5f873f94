import { FlashList } from '@shopify/flash-list'
import { StyleSheet, View } from 'react-native'

import { usePullToRefresh } from '@/components/common/usePullToRefresh'
import { keyOf } from '@/lib/downloadStation/taskRules'
import type { TaskView } from '@/lib/downloadStation/taskView'
import type { TaskListing } from '@/queries/useTaskLists'
import { LIST_END_CLEARANCE, GUTTER, READABLE_COLUMN } from '@/theme/metrics'
import type { ServerTask } from '@/types/downloadStation'

import DownloadCard from './DownloadCard'
import NoTasks from './NoTasks'
import ServerNotices from './ServerNotices'
import type { TaskSelection } from './useTaskSelection'

interface Props {
  tasks: ServerTask[]
  listings: TaskListing[]
  view: TaskView
  selection: TaskSelection
  onRefresh: () => Promise<unknown>
}

export default function TaskList({ tasks, listings, view, selection, onRefresh }: Props) {
  const refreshControl = usePullToRefresh(onRefresh)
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
        ListHeaderComponent={<ServerNotices listings={listings} />}
        ListEmptyComponent={
          <View style={styles.empty}>
            <NoTasks listings={listings} view={view} />
          </View>
        }
        contentContainerStyle={styles.list}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  column: { ...READABLE_COLUMN, flex: 1 },
  list: { paddingHorizontal: GUTTER, paddingTop: 12, paddingBottom: LIST_END_CLEARANCE },
  empty: { paddingTop: 48 },
})
