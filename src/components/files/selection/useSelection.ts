import { differenceBy } from 'es-toolkit'
import { useEffect, useState } from 'react'
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated'
import { useStore } from 'zustand'

import { useCore } from '@/context/useCore'
import { createSelection, type Selection } from '@/stores/files/selectionStore'

const MOTION = { duration: 160 }

/** A selection that lives as long as its screen. Its changes do not render that screen again. */
export function useSelection(serverId: string): Selection {
  const { files, pathChanges, identities } = useCore()
  const [selection] = useState(createSelection)

  useEffect(() => {
    const subscriptions = [
      pathChanges.subscribe((change) => change.serverId === serverId && selection.follow(change)),
      identities.onChanged((id) => id === serverId && selection.clear()),
      // Rename many and Tidy up begin on screens of their own, and Back from those keeps it.
      files.jobs.subscribe(({ jobs }, before) => {
        const begun = differenceBy(jobs, before.jobs, ({ id }) => id)
        if (begun.some(({ action }) => action === 'rename' || action === 'tidy')) selection.clear()
      }),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [files, pathChanges, identities, selection, serverId])

  return selection
}

export function useIsSelecting(selection: Selection): boolean {
  return useStore(selection.store, selection.isActive)
}

/** Runs from 0 to 1 as selecting begins, so that every row shows its checkbox without a render. */
export function useCheckboxReveal({ store, isActive }: Selection): SharedValue<number> {
  const reveal = useSharedValue(Number(isActive()))
  useEffect(
    () => store.subscribe(() => reveal.set(withTiming(Number(isActive()), MOTION))),
    [store, isActive, reveal],
  )
  return reveal
}
