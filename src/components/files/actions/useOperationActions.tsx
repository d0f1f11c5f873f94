import { noop } from 'es-toolkit'

import type { Action } from '@/components/common/ActionSheet'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import type { FileEntry } from '@/types/files'
import type { Clipboard } from '@/types/jobs'

import DeleteSheet from './DeleteSheet'
import RenameSheet from './RenameSheet'
import { useExtract } from './useExtract'
import { useSendTo } from './useSendTo'

type ActionName =
  'cut' | 'copy' | 'moveTo' | 'copyTo' | 'rename' | 'delete' | 'compress' | 'extract' | 'restore'

/** `onBegin` waits for the first question to be answered, so that Cancel keeps a selection. */
type ActionsFor = (entries: FileEntry[], onBegin?: () => void) => Record<ActionName, Action>

/** The file operations, each with the questions that come before it. */
export function useOperationActions(serverId: string): ActionsFor {
  const { files, toasts } = useCore()
  const sheets = useSheets()
  const askAboutClash = useClashPrompt()
  const extract = useExtract(serverId)
  const sendTo = useSendTo(serverId)

  return (entries, onBegin = noop) => {
    const paths = entries.map(({ path }) => path)

    function begin(operation: Promise<unknown>): void {
      onBegin()
      operation.catch(toasts.showError)
    }

    function putOnClipboard(mode: Clipboard['mode']): void {
      onBegin()
      files.clipboard.put({ serverId, paths, mode })
    }

    async function askAndRename(): Promise<void> {
      const newPath = await sheets.open<string>((close) => (
        <RenameSheet item={{ serverId, path: paths[0] }} isDir={entries[0].isDir} onClose={close} />
      ))
      if (newPath) onBegin()
    }

    async function askAndDelete(): Promise<void> {
      const isConfirmed = await sheets.open<true>((close) => (
        <DeleteSheet serverId={serverId} entries={entries} onClose={close} />
      ))
      if (isConfirmed) begin(files.delete(serverId, paths))
    }

    const send = (mode: Clipboard['mode']) => () =>
      sendTo(mode, paths, onBegin).catch(toasts.showError)
    const compress = () => begin(files.compress(serverId, paths))
    const restore = () => begin(files.restore(serverId, paths, askAboutClash))
    return {
      cut: { glyph: 'cut', label: 'Cut', onPress: () => putOnClipboard('cut') },
      copy: { glyph: 'copy', label: 'Copy', onPress: () => putOnClipboard('copy') },
      moveTo: { glyph: 'saveToFolder', label: 'Move to…', isUnderMore: true, onPress: send('cut') },
      copyTo: { glyph: 'paste', label: 'Copy to…', isUnderMore: true, onPress: send('copy') },
      rename: { glyph: 'edit', label: 'Rename', onPress: askAndRename },
      delete: { glyph: 'delete', label: 'Delete', isDestructive: true, onPress: askAndDelete },
      compress: { glyph: 'compress', label: 'Compress', onPress: compress },
      extract: { glyph: 'extract', label: 'Extract', onPress: () => extract(paths, onBegin) },
      restore: { glyph: 'restore', label: 'Restore', onPress: restore },
    }
  }
}
