import { useEffect, useState } from 'react'

import { useCore } from '@/context/useCore'
import { createTimer } from '@/lib/timer'

const FADE_AFTER_MS = 4000

export interface ControlsVisibility {
  isShown: boolean
  show: () => void
  toggle: () => void
  /** Shows the controls, and keeps them from fading until `show` or `toggle` is called. */
  hold: () => void
  putOffFading: () => void
}

export function useControlsVisibility(mayFade: boolean): ControlsVisibility {
  const { clock } = useCore().services
  const [state, setState] = useState<'shown' | 'held' | 'hidden'>('shown')
  const [fade] = useState(() => createTimer(clock, FADE_AFTER_MS, () => setState('hidden')))
  const willFade = mayFade && state === 'shown'

  useEffect(() => {
    if (willFade) fade.set()
    return fade.clear
  }, [willFade, fade])

  return {
    isShown: state !== 'hidden',
    show: () => setState('shown'),
    toggle: () => setState((current) => (current === 'hidden' ? 'shown' : 'hidden')),
    hold: () => setState('held'),
    putOffFading: () => willFade && fade.set(),
  }
}
