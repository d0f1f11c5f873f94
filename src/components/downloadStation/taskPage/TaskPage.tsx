import CardPage from '@/components/common/CardPage'
import type { DetailedServerTask } from '@/types/downloadStation'

import TaskOverview from './TaskOverview'
import TorrentPage from './TorrentPage'

interface Props {
  task: DetailedServerTask
}

export default function TaskPage({ task }: Props) {
  if (task.type === 'bt') return <TorrentPage task={task} />
  return (
    <CardPage>
      <TaskOverview task={task} />
    </CardPage>
  )
}
