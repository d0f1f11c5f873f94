import { partition } from 'es-toolkit'

import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { titleOf } from '@/lib/downloadStation/describeTask'
import { describeDate, joinDetails } from '@/lib/format'
import type { ServerTask } from '@/types/downloadStation'

import { useShowDestination } from './useShowDestination'
import { useTaskCommands } from './useTaskCommands'

/** Opens all that can be done with one task. */
export function useTaskMenu(): (task: ServerTask, onSelect: () => void) => void {
  const { services, toasts } = useCore()
  const { showMenu } = useDialogs()
  const { actionsFor } = useTaskCommands()
  const showDestination = useShowDestination()

  const copyLink = (task: ServerTask) =>
    services.pasteboard.write(task.uri).then(() => toasts.show('Link copied'), toasts.showError)

  return (task, onSelect) => {
    const [destructive, others] = partition(actionsFor([task]), (action) => !!action.isDestructive)
    showMenu({
      title: titleOf(task),
      message: joinDetails(
        task.destination,
        task.createdAt > 0 && `added ${describeDate(task.createdAt)}`,
      ),
      actions: [
        ...others,
        { glyph: 'folderOpen', label: 'Show in Files', onPress: () => showDestination(task) },
        { glyph: 'link', label: 'Copy link', onPress: () => copyLink(task) },
        { glyph: 'select', label: 'Select', onPress: onSelect },
        ...destructive,
      ],
    })
  }
}
