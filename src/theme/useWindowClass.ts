import { useWindowDimensions } from 'react-native'

import { RAIL_WIDTH, SLIM_RAIL_WIDTH } from './metrics'

const WIDE_FROM = 840
const SIDEWAYS_FROM = 560
const SHORT_BELOW = 480

/** A wide window has a side rail. So has a phone on its side, which lacks the height for a bar. */
export function useWindowClass(): 'narrow' | 'wide' {
  const { width, height } = useWindowDimensions()
  const isSideways = width >= SIDEWAYS_FROM && width > height
  return width >= WIDE_FROM || isSideways ? 'wide' : 'narrow'
}

/** True for a phone on its side, where bars share a row to leave room for the list. */
export function useIsShortWindow(): boolean {
  const { height } = useWindowDimensions()
  return useWindowClass() === 'wide' && height < SHORT_BELOW
}

/** A tablet's rail has labels beside its icons, and the favourites. A phone's is slim. */
export function useHasFullRail(): boolean {
  const isShort = useIsShortWindow()
  return useWindowClass() === 'wide' && !isShort
}

/** 0 where there is no rail. */
export function useRailWidth(): number {
  const hasFullRail = useHasFullRail()
  if (useWindowClass() === 'narrow') return 0
  return hasFullRail ? RAIL_WIDTH : SLIM_RAIL_WIDTH
}

/** The width that the rail leaves to a screen. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions()
  return width - useRailWidth()
}

export function useIsLandscape(): boolean {
  const { width, height } = useWindowDimensions()
  return width > height
}
