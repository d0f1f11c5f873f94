import { compact, noop } from 'es-toolkit'

import type { Action } from '@/components/common/ActionSheet'
import { useDialogs } from '@/components/common/useDialogs'
import { useDownloadedFiles } from '@/components/transfers/useDownloadedFiles'
import { useCore } from '@/context/useCore'
import { describeItems } from '@/lib/files/describeEntry'
import { describeCount } from '@/lib/format'
import type { FileEntry } from '@/types/files'
import type { LocalPath } from '@/types/localFiles'

/** What can be done with downloaded items. `onDeleting` is called once the user has agreed. */
export function usePhoneActions(onDeleting: () => void = noop): (entries: FileEntry[]) => Action[] {
  const { phoneFiles, toasts } = useCore()
  const { confirm } = useDialogs()
  const { areOnlyInApp, openIn, share, saveToFolder } = useDownloadedFiles()

  async function remove(paths: LocalPath[]): Promise<void> {
    const isAgreed = await confirm({
      title: `Delete ${describeCount(paths.length, 'item')} from this phone?`,
      message: `This deletes ${describeItems(paths)} here for good. Nothing changes on your servers.`,
      confirmLabel: 'Delete from phone',
      isDestructive: true,
    })
    if (!isAgreed) return
    onDeleting()
    await phoneFiles.remove(paths)
    toasts.show(`Deleted ${describeItems(paths)}`)
  }

  return (entries) => {
    const paths = entries.map(({ path }) => path)
    const areFiles = entries.every(({ isDir }) => !isDir)
    const isOneFile = areFiles && paths.length === 1
    return compact<Action | false>([
      isOneFile && { glyph: 'share', label: 'Share', onPress: () => share(paths[0]) },
      isOneFile && { glyph: 'openIn', label: 'Open in…', onPress: () => openIn(paths[0]) },
      areFiles &&
        areOnlyInApp && {
          glyph: 'saveToFolder',
          label: 'Save to folder…',
          onPress: () => saveToFolder(paths),
        },
      {
        glyph: 'delete',
        label: 'Delete',
        isDestructive: true,
        onPress: () => remove(paths).catch(toasts.showError),
      },
    ])
  }
}
