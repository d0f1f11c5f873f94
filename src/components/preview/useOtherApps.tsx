import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import type { FileEntry } from '@/types/files'
import type { LocalPath } from '@/types/localFiles'

import FetchSheet from './FetchSheet'

type OtherApps = Record<'openIn' | 'share', (entry: FileEntry) => void>

/** Another app only ever gets a file from the cache, never an address on the NAS. */
export function useOtherApps(serverId: string): OtherApps {
  const { services, previews, toasts } = useCore()
  const sheets = useSheets()

  async function handOver(entry: FileEntry, how: keyof OtherApps): Promise<void> {
    const source = previews.sourceFor(serverId)
    const file = await sheets.open<LocalPath>((close) => (
      <FetchSheet source={source} entry={entry} onFetched={close} onClose={close} />
    ))
    if (file) await services.fileDialogs[how](file)
  }

  return {
    openIn: (entry) => handOver(entry, 'openIn').catch(toasts.showError),
    share: (entry) => handOver(entry, 'share').catch(toasts.showError),
  }
}
