import { useIsFocused } from '@react-navigation/native'
import { useCallback, useMemo, useState } from 'react'

import { useAndroidBack } from '@/components/common/useAndroidBack'
import { useCore } from '@/context/useCore'
import { keyOf } from '@/lib/downloadStation/taskRules'
import { toggled } from '@/lib/toggled'
import type { ServerTask } from '@/types/downloadStation'

export interface TaskSelection {
  /** Only tasks that are in the list count, each as the last poll saw it. */
  tasks: ServerTask[]
  has: (task: ServerTask) => boolean
  toggle: (task: ServerTask) => void
  selectAll: () => void
  clear: () => void
}

export function useTaskSelection(shown: ServerTask[]): TaskSelection {
  const { haptics } = useCore().services
  const [keys, setKeys] = useState(new Set<string>())
  const tasks = useMemo(
    () => (keys.size > 0 ? shown.filter((task) => keys.has(keyOf(task))) : []),
    [keys, shown],
  )
  const clear = () => setKeys(new Set())
  useAndroidBack(clear, useIsFocused() && tasks.length > 0)

  const toggle = useCallback(
    (task: ServerTask) => {
      haptics.tick()
      setKeys((before) => toggled(before, keyOf(task)))
    },
    [haptics],
  )

  return {
    tasks,
    toggle,
    clear,
    has: (task) => keys.has(keyOf(task)),
    selectAll: () => setKeys(new Set(shown.map(keyOf))),
  }
}
