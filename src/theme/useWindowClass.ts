import { useWindowDimensions } from 'react-native'

const WIDE_FROM = 840

/** A wide window has a side rail in place of the tab bar. */
export function useWindowClass(): 'narrow' | 'wide' {
  const { width } = useWindowDimensions()
  return width >= WIDE_FROM ? 'wide' : 'narrow'
}
