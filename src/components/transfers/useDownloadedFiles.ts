import { useCore } from '@/context/useCore'
import { describeItems } from '@/lib/files/describeEntry'
import { FILE_IS_GONE } from '@/stores/phone/phoneSource'
import type { LocalPath } from '@/types/localFiles'

interface DownloadedFiles {
  /** No other app can see them until they are saved to a folder. */
  areOnlyInApp: boolean
  locationHint: string
  openIn: (file: LocalPath) => void
  share: (file: LocalPath) => void
  saveToFolder: (files: LocalPath[]) => void
}

export function useDownloadedFiles(): DownloadedFiles {
  const { services, toasts } = useCore()
  const { localFiles, fileDialogs } = services
  const areOnlyInApp = fileDialogs.saveToFolder !== null

  async function save(files: LocalPath[]): Promise<void> {
    const wereSaved = await fileDialogs.saveToFolder?.(files)
    if (wereSaved) toasts.show(`Saved ${describeItems(files)}`)
  }

  function handOver(file: LocalPath, how: 'openIn' | 'share'): void {
    if (localFiles.exists(file)) fileDialogs[how](file).catch(toasts.showError)
    else toasts.showFailure(FILE_IS_GONE)
  }

  return {
    areOnlyInApp,
    locationHint: areOnlyInApp
      ? 'Downloads stay inside Farbay until you save them to a folder.'
      : "Downloads are in the Files app, in Farbay's own folder.",
    openIn: (file) => handOver(file, 'openIn'),
    share: (file) => handOver(file, 'share'),
    saveToFolder: (files) => save(files).catch(toasts.showError),
  }
}
