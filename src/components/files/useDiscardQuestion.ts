import { useNavigation, usePreventRemove } from '@react-navigation/native'
import { useEffect, useState } from 'react'

import { useDialogs } from '@/components/common/useDialogs'

/** Asks before a plan with typed text is left. The function that it gives leaves without asking. */
export function useDiscardQuestion(hasTypedText: boolean): () => void {
  const navigation = useNavigation()
  const { confirm } = useDialogs()
  const [isLeaving, setLeaving] = useState(false)

  usePreventRemove(hasTypedText && !isLeaving, async ({ data }) => {
    const question = { title: 'Discard what you typed?', message: 'No file has been changed.' }
    const shouldDiscard = await confirm({
      ...question,
      confirmLabel: 'Discard',
      isDestructive: true,
    })
    if (shouldDiscard) navigation.dispatch(data.action)
  })

  // Only after the next render does `usePreventRemove` stop asking.
  useEffect(() => {
    if (isLeaving) navigation.goBack()
  }, [isLeaving, navigation])

  return () => setLeaving(true)
}
