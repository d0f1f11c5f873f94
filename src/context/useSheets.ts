import { createContext, type ReactNode, useContext } from 'react'

export interface Sheets {
  /**
   * Shows a sheet above all else, other sheets included. Resolves to what the sheet passes to
   * `close`, which is undefined when the user dismisses it.
   */
  open: <Answer = never>(
    render: (close: (answer?: Answer) => void) => ReactNode,
  ) => Promise<Answer | undefined>
  /** The same for a sheet that gives no answer. Returns the function that closes it. */
  show: (render: (close: () => void) => ReactNode) => () => void
}

export const SheetsContext = createContext<Sheets | null>(null)

export function useSheets(): Sheets {
  const sheets = useContext(SheetsContext)
  if (!sheets) throw new Error('useSheets was called outside SheetHost')
  return sheets
}
