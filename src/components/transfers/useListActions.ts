import { compact } from 'es-toolkit'

import type { Action } from '@/components/common/ActionSheet'
import { useDialogs } from '@/components/common/useDialogs'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { describeCount } from '@/lib/format'
import { downloadedFileOf, isFinished, isPending } from '@/lib/transfers/transfer'
import type { Transfer } from '@/types/transfers'

import { useDownloadedFiles } from './useDownloadedFiles'

const idsOf = (rows: Transfer[]) => rows.map(({ id }) => id)

/** Returns a function that builds the menu for all transfers from their current states. */
export function useListActions(): () => Action[] {
  const { transfers, toasts } = useCore()
  const { confirm } = useDialogs()
  const askAboutClash = useClashPrompt()
  const { areOnlyInApp, saveToFolder } = useDownloadedFiles()

  async function clear(finished: Transfer[], fileCount: number): Promise<void> {
    const withFiles = areOnlyInApp && fileCount > 0
    const question = {
      title: 'Clear finished transfers?',
      message: `This also deletes ${describeCount(fileCount, 'downloaded file')} from Farbay. Copies that you have saved to a folder stay.`,
      confirmLabel: 'Clear and delete',
      isDestructive: true,
    }
    if (withFiles && !(await confirm(question))) return
    await transfers.remove(idsOf(finished), { withFiles })
  }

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
        onPress: () => clear(finished, files.length).catch(toasts.showError),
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
