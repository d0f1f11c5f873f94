import { compact } from 'es-toolkit'

import type { Action } from '@/components/common/ActionSheet'
import GlyphButton from '@/components/common/GlyphButton'
import { useDialogs } from '@/components/common/useDialogs'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { useRootNavigation } from '@/context/useRootNavigation'
import { useShowFolder } from '@/context/useShowFolder'
import { parentOf } from '@/lib/files/paths'
import { canRetry, downloadedFileOf, isPending, nameOfTransfer } from '@/lib/transfers/transfer'
import { receiverIdOf } from '@/lib/transfers/trees/tree'
import type { Transfer } from '@/types/transfers'

import { useDownloadedFiles } from './useDownloadedFiles'

interface Props {
  transfer: Transfer
}

export default function TransferButtons({ transfer }: Props) {
  const { transfers, toasts } = useCore()
  const askAboutClash = useClashPrompt()
  const { id, state } = transfer
  const name = nameOfTransfer(transfer)

  if (state === 'done') return <FinishedButtons transfer={transfer} />
  if (!canRetry(transfer)) {
    return (
      <GlyphButton
        glyph="close"
        label={`Cancel ${name}`}
        disabled={!isPending(transfer)}
        onPress={() => transfers.cancel([id]).catch(toasts.showError)}
      />
    )
  }
  return (
    <>
      <GlyphButton
        glyph="retry"
        label={`Retry ${name}`}
        tone="accent"
        onPress={() => transfers.retry([id], askAboutClash).catch(toasts.showError)}
      />
      <GlyphButton
        glyph="close"
        label={`Remove ${name} from the list`}
        onPress={() => transfers.remove([id]).catch(toasts.showError)}
      />
    </>
  )
}

function FinishedButtons({ transfer }: Props) {
  const { transfers, toasts } = useCore()
  const { showMenu } = useDialogs()
  const navigation = useRootNavigation()
  const showFolder = useShowFolder()
  const { areOnlyInApp, locationHint, openIn, share, saveToFolder } = useDownloadedFiles()
  const { id, tree } = transfer
  const path = tree?.target?.path ?? transfer.remotePath
  const name = nameOfTransfer(transfer)
  const file = downloadedFileOf(transfer)
  const remove = (withFiles: boolean) =>
    transfers.remove([id], { withFiles }).catch(toasts.showError)

  function showWhereItWent(): void {
    if (tree?.localFolder) navigation.navigate('PhoneFolder', { path: tree.localFolder })
    else showFolder({ serverId: receiverIdOf(transfer), path: parentOf(path) })
  }

  if (!file) {
    return (
      <GlyphButton
        glyph="folderOpen"
        label={`Show the folder of ${name}`}
        tone="accent"
        onPress={showWhereItWent}
      />
    )
  }

  const actions = compact<Action | false>([
    { glyph: 'share', label: 'Share or open in…', onPress: () => share(file) },
    areOnlyInApp && {
      glyph: 'saveToFolder',
      label: 'Save to folder…',
      onPress: () => saveToFolder([file]),
    },
    { glyph: 'close', label: 'Remove from the list', onPress: () => remove(false) },
    {
      glyph: 'delete',
      label: 'Delete from this device',
      isDestructive: true,
      onPress: () => remove(true),
    },
  ])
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
        onPress={() => showMenu({ title: name, message: locationHint, actions })}
      />
    </>
  )
}
