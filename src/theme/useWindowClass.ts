import { useWindowDimensions } from 'react-native'

const WIDE_FROM = 840
const SIDEWAYS_FROM = 600

/** A wide window has a side rail. So has a phone on its side, which lacks the height for a bar. */
export function useWindowClass(): 'narrow' | 'wide' {
  const { width, height } = useWindowDimensions()
  const isSideways = width >= SIDEWAYS_FROM && width > height
  return width >= WIDE_FROM || isSideways ? 'wide' : 'narrow'
}
