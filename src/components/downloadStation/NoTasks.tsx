import EmptyState from '@/components/common/EmptyState'
import LoadingState from '@/components/common/LoadingState'
import type { TaskFilter, TaskView } from '@/lib/downloadStation/taskView'
import type { TaskListing } from '@/queries/useTaskLists'

interface Props {
  listings: TaskListing[]
  view: TaskView
}

const EMPTY_TITLES: Record<TaskFilter, string> = {
  All: 'No downloads yet',
  Active: 'Nothing is downloading',
  Paused: 'Nothing is paused',
  Finished: 'Nothing has finished',
  Error: 'Nothing has failed',
}

/** Stands in for an empty list. It claims that there are no tasks only if every server said so. */
export default function NoTasks({ listings, view }: Props) {
  const unread = listings.filter(
    ({ tasks, unreadableCount }) => !tasks || (tasks.length === 0 && unreadableCount),
  )

  if (unread.length === listings.length) {
    if (unread.some(({ tasks, error }) => !tasks && !error)) return <LoadingState />
    return (
      <EmptyState
        glyph="alert"
        title="Could not list the downloads"
        hint="No server gave its tasks. The reasons are above."
      />
    )
  }
  if (view.search) {
    return (
      <EmptyState
        glyph="search"
        title="No task matches"
        hint="Try fewer words, or another filter."
      />
    )
  }
  if (unread.length > 0) {
    return (
      <EmptyState
        glyph="download"
        title="Nothing on the servers that answered"
        hint="The others may have tasks."
      />
    )
  }
  return (
    <EmptyState
      glyph="download"
      title={EMPTY_TITLES[view.filter]}
      hint="Tap + to add a link, or share one to Farbay from another app. What you download to your phone is in Files, under “On this phone”."
    />
  )
}
