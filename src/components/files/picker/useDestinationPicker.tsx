import type { ComponentProps } from 'react'

import { useSheets } from '@/context/useSheets'
import type { ServerPath } from '@/types/files'

import DestinationPicker from './DestinationPicker'

type Request = Omit<ComponentProps<typeof DestinationPicker>, 'origin' | 'onClose'>

/** Resolves to the path of the chosen folder, or to undefined when the user cancels. */
export function useDestinationPicker(): (request: Request) => Promise<string | undefined> {
  const sheets = useSheets()
  return async (request) => {
    const folder = await sheets.open<ServerPath>((close) => (
      <DestinationPicker {...request} onClose={close} />
    ))
    return folder?.path
  }
}
