import { useWindowDimensions } from 'react-native'

import { useContentWidth, useIsShortWindow } from '@/theme/useWindowClass'

export interface ColumnWidths {
  size: number
  date: number
}

const COLUMNS_FROM = 600

/** Null where a list has no room for columns, and puts size and date under the name. */
export function useColumnWidths(): ColumnWidths | null {
  const { fontScale } = useWindowDimensions()
  const listWidth = useContentWidth()
  const isShort = useIsShortWindow()
  if (isShort || listWidth < COLUMNS_FROM * fontScale) return null
  return { size: 120 * fontScale, date: 180 * fontScale }
}
