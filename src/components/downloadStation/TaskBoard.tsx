import { useMemo } from 'react'

import AddButton from '@/components/common/AddButton'
import SelectionBar from '@/components/common/SelectionBar'
import TabStrip from '@/components/common/TabStrip'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { isConnectionError } from '@/lib/api/nasError'
import { defaultDestinationOn } from '@/lib/downloadStation/quickShare'
import {
  arrangeTasks,
  countByFilter,
  searchTasks,
  TASK_FILTERS,
  type TaskView,
} from '@/lib/downloadStation/taskView'
import type { TaskListing } from '@/queries/useTaskLists'
import type { ServerTask } from '@/types/downloadStation'

import AddTaskSheet from './adding/AddTaskSheet'
import NoTaskList from './NoTaskList'
import TotalSpeeds from './speed/TotalSpeeds'
import TaskList from './TaskList'
import { useTaskCommands } from './useTaskCommands'
import { useTaskSelection } from './useTaskSelection'

interface Props {
  listings: TaskListing[]
  tasks: ServerTask[]
  view: TaskView
  onChangeView: (change: Partial<TaskView>) => void
  onRefresh: () => Promise<unknown>
}

/** The tasks of one server or of all, with their filters and what can be done with them. */
export default function TaskBoard({ listings, tasks, view, onChangeView, onRefresh }: Props) {
  const { filter, search, order } = view
  const { servers, downloadStation } = useCore()
  const sheets = useSheets()
  const { actionsFor } = useTaskCommands()
  const found = useMemo(() => searchTasks(tasks, search), [tasks, search])
  const counts = useMemo(() => countByFilter(found), [found])
  const shown = useMemo(() => arrangeTasks(found, filter, order), [found, filter, order])
  const selection = useTaskSelection(shown)

  const only = listings.length === 1 ? listings[0] : null
  const isAnyRead = listings.some((listing) => listing.tasks)

  function addTask(): void {
    const { quickShare } = servers.store.getState()
    const destination = only
      ? defaultDestinationOn(only.serverId, quickShare)
      : downloadStation.shares.defaultDestination()
    if (destination)
      void sheets.open((close) => <AddTaskSheet initialDestination={destination} onClose={close} />)
  }

  const addButton = <AddButton label="Add task" onPress={addTask} />
  if (only && !only.tasks) {
    return (
      <>
        <NoTaskList listing={only} />
        {isConnectionError(only.error) && addButton}
      </>
    )
  }
  return (
    <>
      <TotalSpeeds listings={listings} tasks={tasks} />
      <TabStrip
        tabs={TASK_FILTERS.map((name) => ({
          value: name,
          label: name,
          count: isAnyRead ? counts[name] : undefined,
        }))}
        value={filter}
        onChange={(chosen) => {
          selection.clear()
          onChangeView({ filter: chosen })
        }}
      />
      <TaskList
        key={`${filter} ${order}`}
        tasks={shown}
        view={view}
        selection={selection}
        listings={listings}
        onRefresh={onRefresh}
      />
      {selection.tasks.length > 0 ? (
        <SelectionBar
          count={selection.tasks.length}
          actions={actionsFor(selection.tasks, selection.clear)}
          onSelectAll={selection.selectAll}
          onClose={selection.clear}
        />
      ) : (
        addButton
      )}
    </>
  )
}
