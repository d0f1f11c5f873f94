import { useIsFocused } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import { useStore } from 'zustand'

import Screen from '@/components/common/Screen'
import TopBar from '@/components/common/TopBar'
import NoTask from '@/components/downloadStation/taskPage/NoTask'
import TaskButtons from '@/components/downloadStation/taskPage/TaskButtons'
import TaskPage from '@/components/downloadStation/taskPage/TaskPage'
import ServerContent from '@/components/shell/ServerContent'
import { useCore } from '@/context/useCore'
import { useServer } from '@/context/useServers'
import { isConnectionError } from '@/lib/api/nasError'
import { withPendingActions } from '@/lib/downloadStation/taskView'
import { useTaskDetails } from '@/queries/useTaskDetails'
import type { RootRoutes } from '@/types/navigation'

type Props = NativeStackScreenProps<RootRoutes, 'Task'>

export default function TaskScreen({ route, navigation }: Props) {
  const { serverId, id } = route.params
  const server = useServer(serverId)
  const { pendingActions } = useStore(useCore().downloadStation.tasks.store)
  const { data, error } = useTaskDetails(serverId, id, useIsFocused())

  // Only the offline banner can say that what is shown is old, so any other error replaces it.
  const known = data && (!error || isConnectionError(error)) ? [{ ...data, serverId }] : []
  const task = withPendingActions(known, pendingActions).at(0)

  return (
    <Screen>
      <TopBar title={server ? `Task on ${server.name}` : 'Task'} onBack={navigation.goBack}>
        {task && <TaskButtons task={task} onDelete={navigation.goBack} />}
      </TopBar>
      <ServerContent serverId={serverId}>
        {task ? (
          <TaskPage task={task} />
        ) : (
          <NoTask serverId={serverId} error={error} onBack={navigation.goBack} />
        )}
      </ServerContent>
    </Screen>
  )
}
