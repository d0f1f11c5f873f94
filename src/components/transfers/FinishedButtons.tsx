import type { Action } from '@/components/common/ActionSheet'
import GlyphButton from '@/components/common/GlyphButton'
import { useDialogs } from '@/components/common/useDialogs'
import { useCore } from '@/context/useCore'
import { useShowFolder } from '@/context/useShowFolder'
import { parentOf } from '@/lib/files/paths'
import { downloadedFileOf, nameOfTransfer } from '@/lib/transfers/transfer'
import type { Transfer } from '@/types/transfers'

import { useDownloadedFiles } from './useDownloadedFiles'

interface Props {
  transfer: Transfer
}

export default function FinishedButtons({ transfer }: Props) {
  const { transfers, toasts } = useCore()
  const { showMenu } = useDialogs()
  const showFolder = useShowFolder()
  const { areOnlyInApp, whereabouts, openIn, saveToFolder } = useDownloadedFiles()
  const { id, serverId, remotePath } = transfer
  const name = nameOfTransfer(transfer)
  const file = downloadedFileOf(transfer)
  const remove = (withFiles: boolean) =>
    transfers.remove([id], { withFiles }).catch(toasts.showError)

  if (!file) {
    return (
      <GlyphButton
        glyph="folderOpen"
        label={`Show the folder of ${name}`}
        tone="accent"
        onPress={() => showFolder({ serverId, path: parentOf(remotePath) })}
      />
    )
  }

  const actions: Action[] = [
    { glyph: 'share', label: 'Share or open in…', onPress: () => openIn(file) },
    areOnlyInApp
      ? { glyph: 'saveToFolder', label: 'Save to folder…', onPress: () => saveToFolder([file]) }
      : { glyph: 'close', label: 'Remove from the list', onPress: () => remove(false) },
    {
      glyph: 'delete',
      label: 'Delete from this device',
      isDestructive: true,
      onPress: () => remove(true),
    },
  ]
  return (
    <>
      <GlyphButton
        glyph="openIn"
        label={`Open ${name}`}
        tone="accent"
        onPress={() => openIn(file)}
      />
      <GlyphButton
        glyph="more"
        label={`More for ${name}`}
        onPress={() => showMenu({ title: name, message: whereabouts, actions })}
      />
    </>
  )
}
