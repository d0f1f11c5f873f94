import { useIsFocused } from '@react-navigation/native'
import { useMemo, useState } from 'react'
import { useStore } from 'zustand'

import Screen from '@/components/common/Screen'
import OutboxList from '@/components/downloadStation/outbox/OutboxList'
import TaskBoard from '@/components/downloadStation/TaskBoard'
import TaskToolbar from '@/components/downloadStation/TaskToolbar'
import ServerContent from '@/components/shell/ServerContent'
import { useCore } from '@/context/useCore'
import { useActiveServer, useServers } from '@/context/useServers'
import { type TaskView, withPendingActions } from '@/lib/downloadStation/taskView'
import { useTaskLists } from '@/queries/useTaskLists'

const FIRST_VIEW: TaskView = { spansServers: false, filter: 'All', search: null, order: 'newest' }

export default function DownloadsScreen() {
  const servers = useServers()
  const active = useActiveServer()
  const [view, setView] = useState(FIRST_VIEW)
  const changeView = (change: Partial<TaskView>) => setView((before) => ({ ...before, ...change }))

  const serverIds = servers
    .filter((server) => view.spansServers || server === active)
    .map(({ id }) => id)
  const { listings, refresh } = useTaskLists(serverIds, useIsFocused())
  const pendingActions = useStore(
    useCore().downloadStation.tasks.store,
    (state) => state.pendingActions,
  )
  const tasks = useMemo(() => {
    const listed = listings.flatMap((listing) => listing.tasks ?? [])
    return withPendingActions(listed, pendingActions)
  }, [listings, pendingActions])

  const board = (
    <TaskBoard
      key={serverIds.join()}
      listings={listings}
      tasks={tasks}
      view={view}
      onChangeView={changeView}
      onRefresh={refresh}
    />
  )
  return (
    <Screen>
      <TaskToolbar tasks={tasks} view={view} onChangeView={changeView} />
      <OutboxList />
      {serverIds.length > 1 ? (
        board
      ) : (
        <ServerContent serverId={serverIds.at(0)}>{board}</ServerContent>
      )}
    </Screen>
  )
}
