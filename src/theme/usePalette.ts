import { createContext, useContext } from 'react'

import { LIGHT, type Palette } from './palettes'

/** A screen that is always dark, such as the player, provides its own. */
export const PaletteContext = createContext(LIGHT)

export function usePalette(): Palette {
  return useContext(PaletteContext)
}
