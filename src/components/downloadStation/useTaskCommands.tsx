import { compact, keyBy } from 'es-toolkit'

import type { Action } from '@/components/common/ActionSheet'
import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import {
  describeClearing,
  describeDeletion,
  describeTaskFailures,
  type TaskReport,
  tasksWithKeptFiles,
} from '@/lib/downloadStation/describeResults'
import { canPause, canResume, idsByServer, keyOf } from '@/lib/downloadStation/taskRules'
import { describeCount } from '@/lib/format'
import type { ServerTaskFiles } from '@/queries/useTaskFiles'
import type { ServerTask, TaskResult } from '@/types/downloadStation'

import DeleteTasksSheet, { type ConfirmedDeletion } from './DeleteTasksSheet'
import { useShowDestination } from './useShowDestination'

interface TaskCommands {
  /** Pause and Resume where any of the tasks allows them, and Delete. */
  actionsFor: (tasks: ServerTask[], onBegin?: () => void) => Action[]
  /** A failure is shown in a toast. */
  change: (action: 'pause' | 'resume', tasks: ServerTask[]) => Promise<void>
  askAndRemove: (tasks: ServerTask[], onBegin?: () => void) => Promise<void>
  /** Deletes the finished ones among these tasks, after asking. */
  clearFinished: (tasks: ServerTask[]) => Promise<void>
}

export function useTaskCommands(): TaskCommands {
  const { downloadStation, toasts } = useCore()
  const sheets = useSheets()
  const { confirm } = useDialogs()
  const showDestination = useShowDestination()

  async function change(
    action: 'pause' | 'resume',
    tasks: ServerTask[],
    onBegin?: () => void,
  ): Promise<void> {
    onBegin?.()
    const failure = describeTaskFailures(
      action,
      await onEachServer(tasks, downloadStation.tasks[action]),
    )
    if (failure) toasts.showFailure(failure)
  }

  async function remove(tasks: ServerTask[], files?: ServerTaskFiles[]): Promise<void> {
    const reports = await onEachServer(tasks, (serverId, ids) => {
      const paths = files?.filter((found) => found.serverId === serverId).map(({ path }) => path)
      return downloadStation.tasks.remove(serverId, ids, paths)
    })
    const kept = tasksWithKeptFiles(reports).at(0)
    const showKept = kept && { label: 'Show', onPress: () => showDestination(kept) }
    const failure = describeTaskFailures('delete', reports)
    if (failure)
      toasts.showFailure(
        files?.length ? `${failure} Files go only with their task.` : failure,
        showKept,
      )
    else if (reports.some(({ whyKept }) => whyKept))
      toasts.showFailure(describeDeletion(reports), showKept)
    else toasts.show(describeDeletion(reports), showKept)
  }

  async function askAndRemove(tasks: ServerTask[], onBegin?: () => void): Promise<void> {
    const deletion = await sheets.open<ConfirmedDeletion>((close) => (
      <DeleteTasksSheet tasks={tasks} onClose={close} />
    ))
    if (!deletion) return
    onBegin?.()
    await remove(tasks, deletion.files)
  }

  return {
    change,
    askAndRemove,
    actionsFor: (tasks, onBegin) =>
      compact<Action | false>([
        tasks.some(canPause) && {
          glyph: 'pause',
          label: 'Pause',
          onPress: () => change('pause', tasks.filter(canPause), onBegin),
        },
        tasks.some(canResume) && {
          glyph: 'play',
          label: 'Resume',
          onPress: () => change('resume', tasks.filter(canResume), onBegin),
        },
        {
          glyph: 'delete',
          label: 'Delete',
          isDestructive: true,
          onPress: () => askAndRemove(tasks, onBegin),
        },
      ]),

    async clearFinished(tasks) {
      const finished = tasks.filter(({ status }) => status === 'finished')
      const isConfirmed = await confirm({
        title: `Clear ${describeCount(finished.length, 'finished task')}?`,
        message: describeClearing(tasks),
        confirmLabel: 'Clear',
      })
      if (isConfirmed) await remove(finished)
    },
  }
}

/** The servers are asked in parallel, so that an unreachable one does not delay the others. */
async function onEachServer(
  tasks: ServerTask[],
  act: (serverId: string, ids: string[]) => Promise<TaskResult[]>,
): Promise<TaskReport[]> {
  const byKey = keyBy(tasks, keyOf)
  const reports = idsByServer(tasks).map(async ([serverId, ids]) => {
    const results = await act(serverId, ids)
    return results.map((result) => ({ ...result, task: byKey[keyOf({ serverId, id: result.id })] }))
  })
  return (await Promise.all(reports)).flat()
}
