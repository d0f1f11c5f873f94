import { noop } from 'es-toolkit'

import type { Action } from '@/components/common/ActionSheet'
import { useDialogs } from '@/components/common/useDialogs'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { deleteQuestion } from '@/lib/files/deleteQuestion'
import type { Clipboard } from '@/types/jobs'

import RenameSheet from './RenameSheet'
import { useExtract } from './useExtract'

type Operation = 'cut' | 'copy' | 'rename' | 'delete' | 'compress' | 'extract' | 'restore'

/** `onBegin` waits for the first question to be answered, so that Cancel keeps a selection. */
type ActionsFor = (paths: string[], onBegin?: () => void) => Record<Operation, Action>

/** The file operations, each with the questions that come before it. */
export function useOperationActions(serverId: string): ActionsFor {
  const { files, servers, toasts } = useCore()
  const sheets = useSheets()
  const { confirm } = useDialogs()
  const askAboutClash = useClashPrompt()
  const extract = useExtract(serverId)

  return (paths, onBegin = noop) => {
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
        <RenameSheet item={{ serverId, path: paths[0] }} onClose={close} />
      ))
      if (newPath) onBegin()
    }

    async function askAndDelete(): Promise<void> {
      const question = deleteQuestion(paths, servers.find(serverId)?.name ?? 'this server')
      const isConfirmed = await confirm({ ...question, isDestructive: true })
      if (isConfirmed) begin(files.delete(serverId, paths))
    }

    const compress = () => begin(files.compress(serverId, paths))
    const restore = () => begin(files.restore(serverId, paths, askAboutClash))
    return {
      cut: { glyph: 'cut', label: 'Cut', onPress: () => putOnClipboard('cut') },
      copy: { glyph: 'copy', label: 'Copy', onPress: () => putOnClipboard('copy') },
      rename: { glyph: 'edit', label: 'Rename', onPress: askAndRename },
      delete: { glyph: 'delete', label: 'Delete', isDestructive: true, onPress: askAndDelete },
      compress: { glyph: 'compress', label: 'Compress', onPress: compress },
      extract: { glyph: 'extract', label: 'Extract', onPress: () => extract(paths, onBegin) },
      restore: { glyph: 'restore', label: 'Restore', onPress: restore },
    }
  }
}
