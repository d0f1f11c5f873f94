import { partition } from 'es-toolkit'

import { useQuestions } from '@/components/common/useQuestions'
import { useCore } from '@/context/useCore'
import { titleOf } from '@/lib/downloads/describeTask'
import { describeDate, joinDetails } from '@/lib/wording'
import type { ServerTask } from '@/types/downloads'

import { useShowDestination } from './useShowDestination'
import { useTaskCommands } from './useTaskCommands'

/** Opens all that can be done with one task. */
export function useTaskMenu(): (task: ServerTask, onSelect: () => void) => void {
  const { services, toasts } = useCore()
  const { offer } = useQuestions()
  const { actionsFor } = useTaskCommands()
  const showDestination = useShowDestination()

  const copyLink = (task: ServerTask) =>
    services.pasteboard.write(task.uri).then(() => toasts.show('Link copied'), toasts.showError)

  return (task, onSelect) => {
    const [destructive, others] = partition(actionsFor([task]), (action) => !!action.isDestructive)
    offer({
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
