import { useWindowDimensions } from 'react-native'

import { RAIL_WIDTH } from './metrics'

const WIDE_FROM = 840
const SIDEWAYS_FROM = 600

/** A wide window has a side rail. So has a phone on its side, which lacks the height for a bar. */
export function useWindowClass(): 'narrow' | 'wide' {
  const { width, height } = useWindowDimensions()
  const isSideways = width >= SIDEWAYS_FROM && width > height
  return width >= WIDE_FROM || isSideways ? 'wide' : 'narrow'
}

/** The width that the rail leaves to a screen. */
export function useContentWidth(): number {
  const { width } = useWindowDimensions()
  return useWindowClass() === 'wide' ? width - RAIL_WIDTH : width
}
