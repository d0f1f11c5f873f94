import { useEffect, useState } from 'react'

import { useCore } from '@/context/useCore'
import { createTimer } from '@/lib/timer'

const FADE_AFTER_MS = 4000

type State = 'shown' | 'held' | 'hidden' | 'faded'

const isVisible = (state: State) => state === 'shown' || state === 'held'

export interface ControlsVisibility {
  isShown: boolean
  show: () => void
  toggle: () => void
  /** Shows the controls, and keeps them from fading until `show` or `toggle` is called. */
  hold: () => void
  putOffFading: () => void
}

interface Options {
  isLandscape: boolean
  isPlaying: boolean
  isPaused: boolean
}

/** The controls fade only on a phone's side. Upright, they have room above and below the picture. */
export function useControlsVisibility({
  isLandscape,
  isPlaying,
  isPaused,
}: Options): ControlsVisibility {
  const { clock } = useCore().services
  const [state, setState] = useState<State>('shown')
  const [fade] = useState(() => createTimer(clock, FADE_AFTER_MS, () => setState('faded')))
  const willFade = isLandscape && isPlaying && state === 'shown'
  if (state === 'faded' && (isPaused || !isLandscape)) setState('shown')

  useEffect(() => {
    if (willFade) fade.set()
    return fade.clear
  }, [willFade, fade])

  return {
    isShown: isVisible(state),
    show: () => setState('shown'),
    toggle: () => setState((current) => (isVisible(current) ? 'hidden' : 'shown')),
    hold: () => setState('held'),
    putOffFading: () => willFade && fade.set(),
  }
}
