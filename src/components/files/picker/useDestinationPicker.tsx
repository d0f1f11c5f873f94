import type { ComponentProps } from 'react'

import { useSheets } from '@/context/useSheets'

import DestinationPicker from './DestinationPicker'

type Request = Omit<ComponentProps<typeof DestinationPicker>, 'onClose'>

/** Resolves to the path of the chosen folder, or to undefined when the user cancels. */
export function useDestinationPicker(): (request: Request) => Promise<string | undefined> {
  const sheets = useSheets()
  return (request) =>
    sheets.open<string>((close) => <DestinationPicker {...request} onClose={close} />)
}
