import { compact } from 'es-toolkit'

import type { Action } from '@/components/common/ActionSheet'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { downloadedFileOf, isFinished, isPending } from '@/lib/transfers/transfer'
import type { Transfer } from '@/types/transfers'

import { useDownloadedFiles } from './useDownloadedFiles'

const idsOf = (rows: Transfer[]) => rows.map(({ id }) => id)

/** Returns a function that builds the menu for all transfers from their current states. */
export function useListActions(): () => Action[] {
  const { transfers, toasts } = useCore()
  const askAboutClash = useClashPrompt()
  const { areOnlyInApp, saveToFolder } = useDownloadedFiles()

  return () => {
    const all = transfers.all()
    const pending = all.filter(isPending)
    const failed = all.filter(({ state }) => state === 'failed')
    const finished = all.filter(isFinished)
    const files = compact(finished.map(downloadedFileOf))
    const { isPaused } = transfers.gate.store.getState()

    return compact<Action | false>([
      pending.length > 0 && {
        glyph: isPaused ? 'play' : 'pause',
        label: isPaused ? 'Resume all' : 'Pause all',
        onPress: () => transfers.gate.setPaused(!isPaused),
      },
      finished.length > 0 && {
        glyph: 'done',
        label: 'Clear finished',
        onPress: () => transfers.remove(idsOf(finished)).catch(toasts.showError),
      },
      areOnlyInApp &&
        files.length > 0 && {
          glyph: 'saveToFolder',
          label: 'Save all downloads to folder…',
          onPress: () => saveToFolder(files),
        },
      failed.length > 0 && {
        glyph: 'retry',
        label: 'Retry failed',
        onPress: () => transfers.retry(idsOf(failed), askAboutClash).catch(toasts.showError),
      },
      failed.length > 0 && {
        glyph: 'alert',
        label: 'Clear failed',
        onPress: () => transfers.remove(idsOf(failed)).catch(toasts.showError),
      },
      pending.length > 0 && {
        glyph: 'close',
        label: 'Cancel all',
        isDestructive: true,
        onPress: () => transfers.cancel(idsOf(pending)).catch(toasts.showError),
      },
    ])
  }
}
