import { useQuestions } from '@/components/common/useQuestions'
import { useClashPrompt } from '@/components/files/clash/useClashPrompt'
import { useCore } from '@/context/useCore'
import { useSheets } from '@/context/useSheets'
import { deleteQuestion } from '@/lib/files/deleteQuestion'
import type { Clipboard } from '@/types/operations'

import RenameSheet from './RenameSheet'
import { useExtract } from './useExtract'

type CommandName = 'cut' | 'copy' | 'rename' | 'delete' | 'compress' | 'extract' | 'restore'

/** `onBegin` runs once the user can no longer back out, so that Cancel keeps a selection. */
type CommandsFor = (paths: string[], onBegin: () => void) => Record<CommandName, () => void>

/** The file operations, each with the questions that come before it. */
export function useFileCommands(serverId: string): CommandsFor {
  const { files, servers, toasts } = useCore()
  const sheets = useSheets()
  const { confirm } = useQuestions()
  const askAboutClash = useClashPrompt()
  const extract = useExtract(serverId)

  return (paths, onBegin) => {
    function begin(operation: Promise<unknown>): void {
      onBegin()
      operation.catch(toasts.showError)
    }

    function hold(mode: Clipboard['mode']): void {
      onBegin()
      files.clipboard.hold({ serverId, paths, mode })
    }

    return {
      cut: () => hold('cut'),
      copy: () => hold('copy'),
      compress: () => begin(files.compress(serverId, paths)),
      extract: () => extract(paths, onBegin),
      restore: () => begin(files.restore(serverId, paths, askAboutClash)),

      async rename() {
        const item = { serverId, path: paths[0] }
        const newPath = await sheets.open<string>((close) => (
          <RenameSheet item={item} onClose={close} />
        ))
        if (newPath) onBegin()
      },

      async delete() {
        const question = deleteQuestion(paths, servers.find(serverId)?.name ?? 'this server')
        const isConfirmed = await confirm({ ...question, isDestructive: true })
        if (isConfirmed) begin(files.delete(serverId, paths))
      },
    }
  }
}
